"""The production `MailSender`."""

import smtplib
import ssl
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import formatdate, make_msgid
from typing import Annotated, Literal, Self

from pydantic import Field, FilePath, SecretStr, model_validator

from alder.core.settings import EnvironmentSettings

SmtpSecurity = Literal["starttls", "tls", "none"]

_DEFAULT_PORTS: dict[SmtpSecurity, int] = {"starttls": 587, "tls": 465, "none": 25}
# A 7-bit encoding passes every relay, with or without 8BITMIME.
_MESSAGE_POLICY = SMTP.clone(cte_type="7bit")


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: Annotated[int, Field(ge=1, le=65535)] | None = None
    smtp_security: SmtpSecurity = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_ca_file: FilePath | None = None
    smtp_timeout_seconds: Annotated[float, Field(gt=0)] = 10
    mail_from: Annotated[str, Field(pattern=r"^[^\r\n@]+@[^\s@]+$")]
    """An address, or `Name <address>`."""

    @model_validator(mode="after")
    def _check_credentials(self) -> Self:
        if (self.smtp_username is None) != (self.smtp_password is None):
            raise ValueError("ALDER_SMTP_USERNAME and ALDER_SMTP_PASSWORD must be set together")
        if self.smtp_password and self.smtp_security == "none":
            raise ValueError("ALDER_SMTP_PASSWORD needs ALDER_SMTP_SECURITY=starttls or tls")
        return self


class SmtpMailSender:
    """Opens one connection for each mail, so that job threads share no state."""

    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings
        # smtplib's own default context does not verify the server's certificate.
        self._tls_context = ssl.create_default_context(cafile=settings.smtp_ca_file)

    def send_mail(self, *, recipient: str, subject: str, body: str) -> None:
        settings = self._settings
        message = EmailMessage(_MESSAGE_POLICY)
        message["From"] = settings.mail_from
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message["Auto-Submitted"] = "auto-generated"
        message.set_content(body)

        with self._open_connection() as connection:
            if settings.smtp_security == "starttls":
                connection.starttls(context=self._tls_context)
            if settings.smtp_username and settings.smtp_password:
                connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            connection.send_message(message)

    def _open_connection(self) -> smtplib.SMTP:
        settings = self._settings
        port = settings.smtp_port or _DEFAULT_PORTS[settings.smtp_security]
        timeout = settings.smtp_timeout_seconds
        if settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(
                settings.smtp_host, port, timeout=timeout, context=self._tls_context
            )
        return smtplib.SMTP(settings.smtp_host, port, timeout=timeout)
