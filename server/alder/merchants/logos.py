"""Logo files, named by their content so that a URL never changes its meaning."""

import hashlib
import re
from pathlib import Path

import aiofiles
import aiofiles.os
from sqlalchemy.orm import Session

from alder.core.database import create_upsert
from alder.core.errors import InvalidInputError, NotFoundError, TooLargeError
from alder.core.models import generate_id
from alder.merchants.models import MerchantLogo

MAX_LOGO_BYTES = 512 * 1024

_SIGNATURE_BY_FORMAT = {
    "png": re.compile(rb"\x89PNG\r\n\x1a\n.{4}IHDR", re.DOTALL),
    "jpeg": re.compile(rb"\xff\xd8\xff"),
    "webp": re.compile(rb"RIFF.{4}WEBPVP8", re.DOTALL),
}
_FILE_NAME = re.compile(rf"[0-9a-f]{{64}}\.(?:{'|'.join(_SIGNATURE_BY_FORMAT)})")


def _detect_image_format(content: bytes) -> str:
    for image_format, signature in _SIGNATURE_BY_FORMAT.items():
        if signature.match(content):
            return image_format
    raise InvalidInputError(
        "invalid_input",
        f"file is not a PNG, JPEG or WebP image; it starts with {content[:8]!r}.",
        fields={"file": "unsupported_type"},
    )


async def write_logo_file(directory: Path, content: bytes) -> str:
    """Check the size and the type of `content`, store it and return its file name."""
    if len(content) > MAX_LOGO_BYTES:
        raise TooLargeError(
            "too_large", f"file has {len(content)} bytes; the maximum is {MAX_LOGO_BYTES}."
        )
    file_name = f"{hashlib.sha256(content).hexdigest()}.{_detect_image_format(content)}"
    await aiofiles.os.makedirs(directory, exist_ok=True)
    # Clients cache a logo forever, so they must never read a partly written file.
    temporary_path = directory / f"{generate_id()}.tmp"
    async with aiofiles.open(temporary_path, "wb") as file:
        await file.write(content)
    await aiofiles.os.replace(temporary_path, directory / file_name)
    return file_name


async def read_logo_file(directory: Path, file_name: str) -> bytes:
    path = directory / file_name
    if not _FILE_NAME.fullmatch(file_name) or not await aiofiles.os.path.isfile(path):
        raise NotFoundError("fileName", file_name)
    async with aiofiles.open(path, "rb") as file:
        content: bytes = await file.read()
    return content


def set_merchant_logo(session: Session, *, merchant_id: str, file_name: str) -> None:
    session.execute(
        create_upsert(session, MerchantLogo)
        .values(merchant_id=merchant_id, file_name=file_name)
        .on_conflict_do_update(index_elements=["merchant_id"], set_={"file_name": file_name})
    )
