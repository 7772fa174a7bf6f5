from typing import Annotated

from fastapi import APIRouter, Path, Request, Response
from fastapi.concurrency import run_in_threadpool
from starlette.datastructures import UploadFile

from alder.api.dependencies import Context
from alder.api.signatures import SignedBody
from alder.core.errors import InvalidInputError
from alder.core.schemas import CamelModel, Identifier
from alder.merchants.logos import read_logo_file, set_merchant_logo, write_logo_file
from alder.merchants.summaries import get_logo_url

router = APIRouter(tags=["merchants"])

_LOGO_HEADERS = {
    "Cache-Control": "public, max-age=31536000, immutable",
    "X-Content-Type-Options": "nosniff",
}
_BINARY_SCHEMA = {"type": "string", "format": "binary"}
_IMAGE_CONTENT = {f"image/{name}": {"schema": _BINARY_SCHEMA} for name in ("png", "jpeg", "webp")}
_FORM_CONTENT = {
    "multipart/form-data": {"schema": {"type": "object", "properties": {"file": _BINARY_SCHEMA}}}
}


class LogoUpload(CamelModel):
    logo_url: str | None


async def _read_form_file(request: Request) -> bytes:
    async with request.form(max_files=1) as form:
        for value in form.values():
            if isinstance(value, UploadFile):
                return await value.read()
    raise InvalidInputError("invalid_input", "The form has no file.", fields={"file": "missing"})


# The signature covers the raw body, so the route parses the form itself, after the check.
@router.put(
    "/processor/merchants/{merchantId:path}/logo",
    openapi_extra={"requestBody": {"required": True, "content": _FORM_CONTENT | _IMAGE_CONTENT}},
)
async def upload_merchant_logo(
    context: Context,
    request: Request,
    body: SignedBody,
    merchant_id: Annotated[Identifier, Path(alias="merchantId")],
) -> LogoUpload:
    """Set a merchant's logo: a PNG, JPEG or WebP of at most 512 KiB, as a form file or the body."""
    is_form = request.headers.get("content-type", "").lower().startswith("multipart/form-data")
    content = await _read_form_file(request) if is_form else body
    file_name = await write_logo_file(context.settings.logo_directory, content)

    def save_logo() -> None:
        with context.database.write() as session:
            set_merchant_logo(session, merchant_id=merchant_id, file_name=file_name)

    await run_in_threadpool(save_logo)
    return LogoUpload(logo_url=get_logo_url(file_name))


@router.get(
    "/logos/{fileName}", response_class=Response, responses={200: {"content": _IMAGE_CONTENT}}
)
async def get_logo(context: Context, file_name: Annotated[str, Path(alias="fileName")]) -> Response:
    """Serve a logo without a token. Its name changes with its content, so it never expires."""
    content = await read_logo_file(context.settings.logo_directory, file_name)
    image_format = file_name.rpartition(".")[2]
    return Response(content, media_type=f"image/{image_format}", headers=_LOGO_HEADERS)
