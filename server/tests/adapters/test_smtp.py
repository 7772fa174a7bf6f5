import smtplib
import ssl

import pytest
from pydantic import ValidationError

from alder.adapters.smtp import SmtpMailSender, SmtpSettings
from tests.support.service_servers import (
    LOOPBACK_ADDRESS,
    SMTP_PASSWORD,
    open_silent_port,
    run_smtp_server,
)

MAIL = {
    "recipient": "maya@example.com",
    "subject": "Votre code de réinitialisation Alder",
    "body": "Votre code est 012345.\n.\nCe n’est pas vous\u00a0?\n",
}


@pytest.fixture
def security():
    return "starttls"


@pytest.fixture
def smtp_server(tmp_path, security):
    with run_smtp_server(tmp_path, security) as server:
        yield server


def create_settings(**values):
    defaults = {
        "smtp_host": LOOPBACK_ADDRESS,
        "smtp_username": "alder",
        "smtp_password": SMTP_PASSWORD,
        "mail_from": "Alder <no-reply@example.com>",
    }
    return SmtpSettings(**defaults | values)


def send_mail(smtp_server, mail=MAIL, **values):
    defaults = {"smtp_port": smtp_server.port, "smtp_ca_file": smtp_server.certificate_path}
    SmtpMailSender(create_settings(**defaults | values)).send_mail(**mail)


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_mail_is_sent_encrypted_and_authenticated(smtp_server, security):
    send_mail(smtp_server, smtp_security=security)

    envelope, _ = smtp_server.receive_mail()
    assert envelope == {"isSecure": True, "username": "alder", "recipients": ["maya@example.com"]}


def test_french_text_arrives_unchanged(smtp_server):
    send_mail(smtp_server)

    _, message = smtp_server.receive_mail()
    assert (message["From"], message["Subject"]) == (
        "Alder <no-reply@example.com>",
        MAIL["subject"],
    )
    assert message.get_content().splitlines() == MAIL["body"].splitlines()


@pytest.mark.parametrize("security", ["none"])
def test_server_without_starttls_is_refused_by_default(smtp_server):
    with pytest.raises(smtplib.SMTPNotSupportedError, match="STARTTLS"):
        send_mail(smtp_server)


@pytest.mark.parametrize("security", ["none"])
def test_plain_relay_works_when_it_is_chosen(smtp_server):
    send_mail(smtp_server, smtp_security="none", smtp_username=None, smtp_password=None)

    envelope, _ = smtp_server.receive_mail()
    assert envelope == {"isSecure": False, "username": None, "recipients": ["maya@example.com"]}


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_untrusted_certificate_is_refused(smtp_server, security):
    with pytest.raises(ssl.SSLCertVerificationError):
        send_mail(smtp_server, smtp_security=security, smtp_ca_file=None)


def test_wrong_password_raises(smtp_server):
    with pytest.raises(smtplib.SMTPAuthenticationError):
        send_mail(smtp_server, smtp_password="wrong")


def test_line_break_in_a_header_raises(smtp_server):
    with pytest.raises(ValueError, match="linefeed"):
        send_mail(smtp_server, MAIL | {"subject": "Code\r\nBcc: other@example.com"})


def test_silent_server_times_out():
    with open_silent_port() as port:
        sender = SmtpMailSender(create_settings(smtp_port=port, smtp_timeout_seconds=0.05))

        with pytest.raises(smtplib.SMTPServerDisconnected, match="timed out"):
            sender.send_mail(**MAIL)


@pytest.mark.parametrize(
    ("values", "expected_message"),
    [
        ({"smtp_security": "none"}, "needs ALDER_SMTP_SECURITY"),
        ({"smtp_password": None}, "together"),
    ],
)
def test_unsafe_or_incomplete_credentials_are_refused(values, expected_message):
    with pytest.raises(ValidationError, match=expected_message):
        create_settings(**values)
