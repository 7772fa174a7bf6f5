import io

import httpx
import pytest
from PIL import Image

from alder.merchants.logos import MAX_LOGO_BYTES
from tests.support.processor import COFFEE_SHOP, sign_body

LOGO_PATH = f"/processor/merchants/{COFFEE_SHOP['id']}/logo"


def create_image(image_format="png", color="green"):
    buffer = io.BytesIO()
    Image.new("RGB", (8, 8), color).save(buffer, image_format)
    return buffer.getvalue()


def upload_body(server, body, content_type="image/png"):
    headers = sign_body(body) | {"content-type": content_type}
    return server.client.put(LOGO_PATH, content=body, headers=headers)


def upload_form(server, files):
    request = httpx.Request("PUT", LOGO_PATH, files=files)
    return upload_body(server, request.read(), request.headers["content-type"])


@pytest.mark.parametrize("image_format", ["png", "jpeg", "webp"])
def test_logo_is_served_with_the_type_of_its_content(server, image_format):
    image = create_image(image_format)
    upload = upload_form(server, {"file": ("logo.gif", image, "image/gif")})

    response = server.client.get(upload.json()["logoUrl"])

    assert response.content == image
    assert response.headers["content-type"] == f"image/{image_format}"


def test_image_is_accepted_as_the_request_body(server):
    upload = upload_body(server, create_image())

    assert server.client.get(upload.json()["logoUrl"]).content == create_image()


def test_logo_is_cacheable(server):
    response = server.client.get(upload_body(server, create_image()).json()["logoUrl"])

    assert response.headers["cache-control"] == "public, max-age=31536000, immutable"


def test_logo_may_arrive_before_the_first_purchase(server, cardholder):
    logo_url = upload_body(server, create_image()).json()["logoUrl"]
    cardholder.traffic.post_purchase()

    [item] = cardholder.api.get("/transactions").json()["items"]

    assert item["merchant"]["logoUrl"] == logo_url


def test_new_logo_gets_a_new_url(server, cardholder):
    transaction_id = cardholder.traffic.post_purchase()
    old_url = upload_body(server, create_image(color="green")).json()["logoUrl"]
    new_url = upload_body(server, create_image(color="red")).json()["logoUrl"]

    detail = cardholder.api.get(f"/transactions/{transaction_id}").json()

    assert detail["merchant"]["logoUrl"] == new_url != old_url


@pytest.mark.parametrize("content", [b"", b"<svg></svg>", create_image("gif")], ids=len)
def test_other_content_is_refused(server, content):
    response = upload_form(server, {"file": ("logo.png", content, "image/png")})

    assert response.status_code == 422
    assert response.json()["fields"] == {"file": "unsupported_type"}


def test_form_without_a_file_is_refused(server):
    response = upload_form(server, {"note": (None, "no file")})

    assert response.json()["fields"] == {"file": "missing"}


def test_malformed_form_is_refused(server):
    assert upload_body(server, b"text", "multipart/form-data; boundary=x").status_code == 422


def test_oversized_logo_is_refused(server):
    assert upload_body(server, create_image().ljust(MAX_LOGO_BYTES + 1)).status_code == 413


def test_unsigned_upload_is_refused(server):
    assert server.client.put(LOGO_PATH, content=create_image()).status_code == 401


def test_unknown_logo_is_not_found(server):
    assert server.client.get(f"/logos/{'0' * 64}.png").status_code == 404


def test_only_logo_files_are_served_from_the_directory(server):
    upload_body(server, create_image())
    (server.context.settings.logo_directory / "notes.txt").write_text("text")

    assert server.client.get("/logos/notes.txt").status_code == 404
