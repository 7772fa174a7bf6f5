import pytest

from alder.api.request_limits import MAX_BODY_BYTES

JSON_HEADERS = {"content-type": "application/json"}


@pytest.mark.parametrize(
    "content",
    [b" " * (MAX_BODY_BYTES + 1), iter([b" " * MAX_BODY_BYTES, b" "])],
    ids=["declared length", "chunked"],
)
def test_oversized_body_is_refused(server, content):
    response = server.client.post("/auth/login", content=content, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (413, "too_large")


@pytest.mark.parametrize("content", [b"{", b"[" * 50_000, b"\xff\xfe\xfd"], ids=len)
def test_unreadable_body_is_invalid_input(server, content):
    response = server.client.post("/auth/login", content=content, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_input")


def test_nul_in_the_url_is_invalid_input(cardholder):
    assert cardholder.api.get("/transactions?search=a%00b").status_code == 422


def test_unknown_route_answers_in_the_error_format(server):
    assert server.client.get("/missing").json() == {"code": "not_found", "message": "Not Found"}
