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
