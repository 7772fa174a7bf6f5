from typing import Annotated

from fastapi import Depends, Request

from alder.adapters.webhook_signatures import verify_signature
from alder.context import ServerContext
from alder.core.settings import decode_webhook_keys


async def read_signed_body(request: Request) -> bytes:
    """Return the body of a request that the processor signed, or refuse it with 401."""
    context: ServerContext = request.app.state.context
    body = await request.body()
    verify_signature(
        decode_webhook_keys(context.settings.processor_webhook_secret.get_secret_value()),
        webhook_id=request.headers.get("webhook-id", ""),
        timestamp=request.headers.get("webhook-timestamp", ""),
        signatures=request.headers.get("webhook-signature", ""),
        body=body,
    )
    return body


SignedBody = Annotated[bytes, Depends(read_signed_body)]
