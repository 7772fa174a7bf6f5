from alder.adapters.push import PushMessage, PushService


class PushOutbox:
    """A `PushSender` that keeps its pushes in memory."""

    def __init__(self) -> None:
        self._messages_by_token: dict[str, list[PushMessage]] = {}

    def send_push(self, *, service: PushService, token: str, message: PushMessage) -> None:
        self._messages_by_token.setdefault(token, []).append(message)

    def list_pushes(self, token: str) -> list[PushMessage]:
        """Return the pushes for a device token, oldest first."""
        return list(self._messages_by_token.get(token, []))
