"""Local servers that speak the protocols of APNs (HTTP/2) and FCM (HTTP/1.1 with OAuth)."""

import json
import socketserver
import threading
from contextlib import contextmanager
from dataclasses import dataclass, field
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from urllib.parse import parse_qs

from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from h2 import events
from h2.config import H2Configuration
from h2.connection import H2Connection


@dataclass
class Request:
    path: str
    headers: dict
    body: bytes


@dataclass
class Response:
    status: int = 200
    body: dict | None = None
    headers: dict = field(default_factory=dict)

    def encode_body(self):
        return b"" if self.body is None else json.dumps(self.body).encode()


@dataclass
class PushServer:
    """Records each push. It answers with the entries of `responses` in turn, then with 200."""

    url: str
    requests: list = field(default_factory=list)
    responses: list = field(default_factory=list)
    oauth_assertions: list = field(default_factory=list)

    def receive_push(self, request):
        self.requests.append(request)
        return self.responses.pop(0) if self.responses else Response()


class _ApnsHandler(socketserver.BaseRequestHandler):
    def handle(self):
        connection = H2Connection(H2Configuration(client_side=False, header_encoding="utf-8"))
        connection.initiate_connection()
        requests = {}
        while data := self.request.recv(65535):
            for event in connection.receive_data(data):
                if isinstance(event, events.RequestReceived):
                    headers = dict(event.headers)
                    requests[event.stream_id] = Request(headers[":path"], headers, b"")
                elif isinstance(event, events.DataReceived):
                    requests[event.stream_id].body += event.data
                    connection.acknowledge_received_data(len(event.data), event.stream_id)
                elif isinstance(event, events.StreamEnded):
                    response = self.server.state.receive_push(requests.pop(event.stream_id))
                    headers = {":status": str(response.status)} | response.headers
                    connection.send_headers(event.stream_id, headers.items())
                    connection.send_data(event.stream_id, response.encode_body(), end_stream=True)
            self.request.sendall(connection.data_to_send())


class _FcmHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        state = self.server.state
        body = self.rfile.read(int(self.headers["content-length"]))
        if self.path == "/token":
            state.oauth_assertions += parse_qs(body.decode())["assertion"]
            access_token = f"access-{len(state.oauth_assertions)}"
            response = Response(body={"access_token": access_token, "expires_in": 3600})
        else:
            headers = {name.lower(): value for name, value in self.headers.items()}
            response = state.receive_push(Request(self.path, headers, body))

        self.send_response(response.status)
        for name, value in response.headers.items():
            self.send_header(name, value)
        self.end_headers()
        self.wfile.write(response.encode_body())

    def log_message(self, *_arguments):
        pass


@contextmanager
def _run_server(handler_class):
    with ThreadingHTTPServer(("127.0.0.1", 0), handler_class) as server:
        server.state = PushServer(url=f"http://127.0.0.1:{server.server_port}")
        threading.Thread(target=server.serve_forever, args=[0.01], daemon=True).start()
        yield server.state
        server.shutdown()


def run_apns_server():
    return _run_server(_ApnsHandler)


def run_fcm_server():
    return _run_server(_FcmHandler)


def _encode_private_key(key):
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()


def write_apns_key(path):
    """Write a new .p8 signing key to `path` and return its public key."""
    key = ec.generate_private_key(ec.SECP256R1())
    path.write_text(_encode_private_key(key))
    return key.public_key()


def write_fcm_credentials(path, server_url):
    """Write a service account whose token endpoint is `server_url`; return its public key."""
    key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
    service_account = {
        "type": "service_account",
        "project_id": "alder-test",
        "client_email": "push@alder-test.example.com",
        "private_key": _encode_private_key(key),
        "token_uri": f"{server_url}/token",
    }
    path.write_text(json.dumps(service_account))
    return key.public_key()
