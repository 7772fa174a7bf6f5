"""The operations of the OpenAPI document, and requests built from their schemas."""

import json
from dataclasses import dataclass, field
from urllib.parse import quote, urlencode

from alder.app import create_api
from tests.support.processor import sign_body

DOCUMENT = create_api().openapi()


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    parameters: list
    body_schema: dict | None
    takes_token: bool
    variant: str = ""

    @property
    def name(self):
        return f"{self.method} {self.path} {self.variant}".strip()

    @property
    def takes_signature(self):
        return self.path.startswith("/processor/")


@dataclass
class ApiRequest:
    operation: Operation
    values: dict = field(default_factory=lambda: {"path": {}, "query": {}, "body": None})
    """The path parameters, the query parameters and the JSON body."""
    content: bytes | None = None
    """Sent in place of the JSON body."""
    content_type: str = "application/json"


def resolve_schema(schema):
    """Follow a reference, and take the first type of a union."""
    if "$ref" in schema:
        return resolve_schema(DOCUMENT["components"]["schemas"][schema["$ref"].split("/")[-1]])
    return resolve_schema(schema["anyOf"][0]) if "anyOf" in schema else schema


def _list_operations():
    """Yield each operation; one whose body is a tagged union, once for each member."""
    for path, definitions in DOCUMENT["paths"].items():
        for method, definition in definitions.items():
            content = definition.get("requestBody", {}).get("content", {})
            schema = content.get("application/json", {}).get("schema")
            variants = schema.get("oneOf", [schema]) if schema else [None]
            for variant in variants:
                body_schema = variant and resolve_schema(variant)
                yield Operation(
                    method=method.upper(),
                    path=path,
                    parameters=definition.get("parameters", []),
                    body_schema=body_schema,
                    takes_token="security" in definition,
                    variant=body_schema["title"] if len(variants) > 1 else "",
                )


OPERATIONS = list(_list_operations())


def _create_value(name, schema, find_example):
    schema = resolve_schema(schema)
    if "properties" in schema:
        return {
            key: _create_value(key, item, find_example)
            for key, item in schema["properties"].items()
        }
    if (example := find_example(name)) is not None:
        return example
    if schema.get("type") == "array":
        return [_create_value(name, schema["items"], find_example)]
    if "const" in schema or "enum" in schema:
        return schema.get("const") or schema["enum"][0]
    return {"string": "text", "integer": 1000, "number": 45.5, "boolean": False}[schema["type"]]


def create_request(operation, find_example):
    """Fill every field: with `find_example(name)`, or from its schema where that returns None."""
    request = ApiRequest(operation)
    for parameter in operation.parameters:
        name = parameter["name"]
        request.values[parameter["in"]][name] = _create_value(
            name, parameter["schema"], find_example
        )
    if operation.body_schema:
        request.values["body"] = _create_value("body", operation.body_schema, find_example)
    return request


def send_request(client, request, *, token=None, is_signed=True):
    values, operation = request.values, request.operation
    path = operation.path.format_map(
        {
            name: quote(str(value), safe="", errors="surrogatepass")
            for name, value in values["path"].items()
        }
    )
    query = urlencode(values["query"], doseq=True, errors="surrogatepass")
    content = request.content
    if content is None:
        content = json.dumps(values["body"]).encode() if operation.body_schema else b""
    headers = {"content-type": request.content_type}
    if token:
        headers["authorization"] = f"Bearer {token}"
    if operation.takes_signature and is_signed:
        headers |= sign_body(content)
    return client.request(operation.method, f"{path}?{query}", content=content, headers=headers)
