from dataclasses import dataclass


@dataclass(frozen=True, slots=True)
class Mail:
    recipient: str
    subject: str
    body: str


class Mailbox:
    """A `MailSender` that keeps its mail in memory."""

    def __init__(self) -> None:
        self._mails: list[Mail] = []

    def send_mail(self, *, recipient: str, subject: str, body: str) -> None:
        self._mails.append(Mail(recipient, subject, body))

    def list_mails(self, recipient: str) -> list[Mail]:
        """Return the recipient's mail, newest first."""
        return [mail for mail in reversed(self._mails) if mail.recipient == recipient]

    def get_latest_recipient(self) -> str | None:
        return self._mails[-1].recipient if self._mails else None

    def delete_mails(self) -> None:
        self._mails.clear()
