"""Generates malformed variants of a valid request."""

import base64
import copy
import json
from dataclasses import replace

NESTING_DEPTH = 20_000
_PLACEHOLDER = "<bad value>"

# Each value is JSON text, since Python cannot serialize some of them.
WRONG_TYPES = ["null", "true", "7", '"text"', "[[]]", '{"a": {}}']
NUMBERS = ["0", "-1", "0.5", str(2**63), str(-(2**63) - 1), "1e308", "1e999", "NaN", "9" * 5000]
TEXTS = [
    json.dumps(text)
    for text in (
        "a\ud800",
        "a\x00b",
        "",
        " ",
        "%_\\'\"{0}\r\n../",
        "ﷺ²١😀\u202e",
        "x" * 4000,
        "9" * 5000,
    )
]
DATES = [
    json.dumps(text)
    for text in ("0001-01-01", "1970-01-01", "2200-12-31", "9999-12-31", "2026-02-30")
]
INSTANTS = [
    json.dumps(text)
    for text in (
        "0001-01-01T00:00:00+23:59",
        "1970-01-01T00:00:00+23:59",
        "2200-12-31T23:59:59-23:59",
        "9999-12-31T23:59:59-23:59",
        "2026-04-15T19:00:00",
    )
]
CURSORS = [
    json.dumps(base64.urlsafe_b64encode(f"[{instant}, {row_id}]".encode()).decode())
    for instant in INSTANTS[:3]
    for row_id in ('"a"', '"\\u0000"', '"\\ud800"')
]
BODIES = [
    b"",
    b"{",
    b"\xff\xfe\xfd",
    b"[" * NESTING_DEPTH + b"]" * NESTING_DEPTH,
    b'{"a":' * 900 + b"1" + b"}" * 900,
    b'{"\\ud800": "\\u0000"}',
    b'"' + b"x" * 2 * 1024 * 1024 + b'"',
    *(text.encode() for text in WRONG_TYPES),
]
CONTENT_TYPES = ["text/plain", "multipart/form-data", "multipart/form-data; boundary=x"]


def _list_bad_values(name, valid_value):
    if name == "cursor":
        return TEXTS + NUMBERS + CURSORS
    if isinstance(valid_value, bool) or not isinstance(valid_value, str | int | float):
        return [*WRONG_TYPES, "[]", "{}"]
    if not isinstance(valid_value, str):
        return NUMBERS
    if str(name).lower().endswith("date"):
        return DATES + NUMBERS[:4] + TEXTS[:2]
    return INSTANTS + NUMBERS + TEXTS[:2] if str(name).endswith("At") else TEXTS


def _walk_values(value, key_path):
    yield key_path, value
    if isinstance(value, dict | list):
        for key in value if isinstance(value, dict) else range(len(value)):
            yield from _walk_values(value[key], (*key_path, key))


def _replace_value(key_path, json_text):
    def mutate_request(request):
        values = container = copy.deepcopy(request.values)
        for key in key_path[:-1]:
            container = container[key]
        if key_path[0] != "body":
            container[key_path[-1]] = json.loads(json_text) if json_text[0] == '"' else json_text
            return replace(request, values=values)
        container[key_path[-1]] = _PLACEHOLDER
        body = json.dumps(values["body"]).replace(json.dumps(_PLACEHOLDER), json_text)
        return replace(request, content=body.encode())

    return mutate_request


def _replace_fields(**fields):
    return lambda request: replace(request, **fields)


def generate_mutations(request):
    """Yield a description, and a function that makes that change to a request like `request`."""
    operation = request.operation
    for parameter in operation.parameters:
        key_path = (parameter["in"], parameter["name"])
        valid_value = request.values[parameter["in"]].get(parameter["name"])
        for text in _list_bad_values(
            parameter["name"], "" if isinstance(valid_value, list) else valid_value
        ):
            yield f"{key_path}={text[:40]}", _replace_value(key_path, text)

    for key_path, valid_value in list(_walk_values(request.values["body"], ("body",)))[1:]:
        for text in dict.fromkeys(_list_bad_values(key_path[-1], valid_value) + WRONG_TYPES):
            yield f"{key_path}={text[:40]}", _replace_value(key_path, text)

    if operation.body_schema or request.content:
        for content in BODIES:
            yield f"body={content[:40]}", _replace_fields(content=content)
        for content_type in CONTENT_TYPES:
            yield f"{content_type=}", _replace_fields(content_type=content_type)
