from typing import Protocol


class MailSender(Protocol):
    def send_mail(self, *, recipient: str, subject: str, body: str) -> None:
        """Send a plain-text message, or raise."""
