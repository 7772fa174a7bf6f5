from datetime import datetime

from alder.auth.challenges import derive_code
from alder.auth.mails import NoticeKind, format_code_mail, format_notice_mail
from alder.auth.models import CodeChallenge
from alder.context import ServerContext
from alder.users.service import get_user


def send_code_mail(context: ServerContext, *, challenge_id: str) -> None:
    """Mail the challenge's current code, unless it was used or has expired meanwhile."""
    with context.database.read() as session:
        challenge = session.get(CodeChallenge, challenge_id)
        if challenge is None or challenge.user_id is None or challenge.code_seed is None:
            return
        user = get_user(session, user_id=challenge.user_id)
    if challenge.code_expires_at <= context.clock.get_now():
        return
    code = derive_code(challenge.code_seed, context.settings)
    mail = format_code_mail(user, purpose=challenge.purpose, code=code)
    context.mail_sender.send_mail(recipient=user.email, subject=mail.subject, body=mail.body)


def send_notice_mail(
    context: ServerContext,
    *,
    user_id: str,
    kind: NoticeKind,
    device_name: str | None,
    occurred_at: str,
) -> None:
    with context.database.read() as session:
        user = get_user(session, user_id=user_id)
    mail = format_notice_mail(
        user, kind=kind, occurred_at=datetime.fromisoformat(occurred_at), device_name=device_name
    )
    context.mail_sender.send_mail(recipient=user.email, subject=mail.subject, body=mail.body)
