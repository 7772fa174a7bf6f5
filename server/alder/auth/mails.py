"""The text of the account mails, in each language."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Literal
from zoneinfo import ZoneInfo

from babel.dates import format_date, format_time
from sqlalchemy.orm import Session

from alder.auth.challenges import CODE_LIFETIME
from alder.auth.models import ChallengePurpose
from alder.jobs.service import enqueue_job
from alder.users.models import Language, User

NoticeKind = Literal["newDevice", "passwordChanged", "passwordReset"]


@dataclass(frozen=True, slots=True)
class MailText:
    subject: str
    body: str


_CODE_MAILS: dict[Language, dict[ChallengePurpose, MailText]] = {
    "en": {
        "signIn": MailText(
            "Your Alder sign-in code",
            "If you aren’t signing in, someone else knows your password. Change it now.",
        ),
        "stepUp": MailText(
            "Your Alder code to add a card to a wallet",
            "If you aren’t adding a card to a wallet, freeze your cards and call us.",
        ),
        "passwordReset": MailText(
            "Your Alder password reset code",
            "If you didn’t ask to reset your password, you can ignore this message.",
        ),
    },
    "fr": {
        "signIn": MailText(
            "Votre code de connexion Alder",
            "Si ce n’est pas vous, quelqu’un connaît votre mot de passe. Changez-le maintenant.",
        ),
        "stepUp": MailText(
            "Votre code Alder pour ajouter une carte à un portefeuille",
            "Si vous n’ajoutez pas de carte à un portefeuille, gelez vos cartes et appelez-nous.",
        ),
        "passwordReset": MailText(
            "Votre code de réinitialisation Alder",
            "Si vous n’avez pas demandé de nouveau mot de passe, ignorez ce message.",
        ),
    },
}
_CODE_PARAGRAPHS: dict[Language, str] = {
    "en": "Your code is {code}.\n\n"
    "It works once and expires in {minutes} minutes. We will never ask you for it.",
    "fr": "Votre code est {code}.\n\n"
    "Il sert une seule fois et expire dans {minutes} minutes. Nous ne vous le demanderons jamais.",
}

_NOTICE_MAILS: dict[Language, dict[NoticeKind, MailText]] = {
    "en": {
        "newDevice": MailText(
            "New sign-in to Alder",
            "Your account was signed in to on a new device on {date} at {time}.",
        ),
        "passwordChanged": MailText(
            "Your Alder password was changed",
            "Your password was changed on {date} at {time}. Your other devices were signed out.",
        ),
        "passwordReset": MailText(
            "Your Alder password was reset",
            "Your password was reset on {date} at {time}. All your devices were signed out.",
        ),
    },
    "fr": {
        "newDevice": MailText(
            "Nouvelle connexion à Alder",
            "Un nouvel appareil s’est connecté à votre compte le {date} à {time}.",
        ),
        "passwordChanged": MailText(
            "Votre mot de passe Alder a été modifié",
            "Votre mot de passe a été modifié le {date} à {time}. "
            "Vos autres appareils ont été déconnectés.",
        ),
        "passwordReset": MailText(
            "Votre mot de passe Alder a été réinitialisé",
            "Votre mot de passe a été réinitialisé le {date} à {time}. "
            "Tous vos appareils ont été déconnectés.",
        ),
    },
}
_DEVICE_LABELS: dict[Language, str] = {"en": "Device: {name}", "fr": "Appareil\u00a0: {name}"}
_NOTICE_ADVICE: dict[Language, str] = {
    "en": "If this wasn’t you, call the number on the back of your card now.",
    "fr": "Si ce n’était pas vous, appelez sans attendre le numéro au dos de votre carte.",
}
_GREETINGS: dict[Language, str] = {"en": "Hello {name},", "fr": "Bonjour {name},"}


def _format_body(user: User, paragraphs: list[str]) -> str:
    greeting = _GREETINGS[user.language].format(name=user.display_name)
    return "\n\n".join([greeting, *paragraphs]) + "\n"


def format_code_mail(user: User, *, purpose: ChallengePurpose, code: str) -> MailText:
    template = _CODE_MAILS[user.language][purpose]
    minutes = CODE_LIFETIME // timedelta(minutes=1)
    code_paragraphs = _CODE_PARAGRAPHS[user.language].format(code=code, minutes=minutes)
    return MailText(template.subject, _format_body(user, [code_paragraphs, template.body]))


def format_notice_mail(
    user: User, *, kind: NoticeKind, occurred_at: datetime, device_name: str | None
) -> MailText:
    template = _NOTICE_MAILS[user.language][kind]
    local_time = occurred_at.astimezone(ZoneInfo(user.time_zone))
    paragraphs = [
        template.body.format(
            date=format_date(local_time, "long", locale=user.language),
            time=format_time(local_time, "short", locale=user.language),
        )
    ]
    if device_name:
        paragraphs.append(_DEVICE_LABELS[user.language].format(name=device_name))
    paragraphs.append(_NOTICE_ADVICE[user.language])
    return MailText(template.subject, _format_body(user, paragraphs))


def enqueue_notice_mail(
    session: Session, *, user_id: str, kind: NoticeKind, device_name: str | None, now: datetime
) -> None:
    payload = {
        "user_id": user_id,
        "kind": kind,
        "device_name": device_name,
        "occurred_at": now.isoformat(),
    }
    enqueue_job(session, name="send_notice_mail", payload=payload)
