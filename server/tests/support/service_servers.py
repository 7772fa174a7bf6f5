"""Local servers for the production adapters: SMTP, and the simulated processor over HTTP."""

import email.policy
import ipaddress
import json
import queue
import socket
import subprocess
import threading
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta
from pathlib import Path

import uvicorn
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

LOOPBACK_ADDRESS = "127.0.0.1"
SMTP_PASSWORD = "smtp-password"
TIMEOUT_SECONDS = 60


class ProcessOutput:
    """The lines that a child process has written."""

    def __init__(self, stream):
        self.lines = []
        self._unread_lines = queue.Queue()
        self.reader = threading.Thread(target=self._read_stream, args=[stream], daemon=True)
        self.reader.start()

    def read_line(self):
        line = self._unread_lines.get(timeout=TIMEOUT_SECONDS)
        assert line is not None, f"The process ended after: {''.join(self.lines)}"
        return line

    def _read_stream(self, stream):
        for line in stream:
            self.lines.append(line)
            self._unread_lines.put(line)
        self._unread_lines.put(None)


@contextmanager
def run_process(arguments, **options):
    """Yield the `ProcessOutput` of a process, which is complete after the block."""
    with subprocess.Popen(arguments, stdout=subprocess.PIPE, text=True, **options) as process:
        output = ProcessOutput(process.stdout)
        try:
            yield output
        finally:
            process.terminate()
            output.reader.join(TIMEOUT_SECONDS)


def _write_certificate(path):
    """Write a key and a self-signed certificate for the loopback address to one PEM file."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=Alder tests")
    address = x509.IPAddress(ipaddress.ip_address(LOOPBACK_ADDRESS))
    now = datetime.now(UTC)
    certificate = (
        x509.CertificateBuilder()
        .subject_name(name)
        .issuer_name(name)
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(now - timedelta(days=1))
        .not_valid_after(now + timedelta(days=1))
        .add_extension(x509.SubjectAlternativeName([address]), critical=False)
        .sign(key, hashes.SHA256())
    )
    pem = serialization.Encoding.PEM
    key_pem = key.private_bytes(
        pem, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )
    path.write_bytes(key_pem + certificate.public_bytes(pem))


class SmtpServer:
    def __init__(self, output, certificate_path):
        self._output = output
        self.certificate_path = certificate_path
        self.port = int(output.read_line())

    def receive_mail(self):
        """Wait for the next mail. Return its envelope and the parsed message."""
        envelope = json.loads(self._output.read_line())
        source = envelope.pop("source")
        return envelope, email.message_from_string(source, policy=email.policy.default)


@contextmanager
def run_smtp_server(directory, security):
    certificate_path = directory / "smtp.pem"
    _write_certificate(certificate_path)
    script_path = Path(__file__).with_name("smtp-server.mjs")
    with run_process(["node", script_path, security, certificate_path, SMTP_PASSWORD]) as output:
        yield SmtpServer(output, certificate_path)


@contextmanager
def run_http_server(app):
    """Serve an ASGI application on a free port and yield its URL."""
    with socket.create_server((LOOPBACK_ADDRESS, 0)) as listener:
        server = uvicorn.Server(uvicorn.Config(app, log_config=None, lifespan="off"))
        thread = threading.Thread(target=server.run, args=[[listener]], daemon=True)
        thread.start()
        try:
            yield f"http://{LOOPBACK_ADDRESS}:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            thread.join(TIMEOUT_SECONDS)


@contextmanager
def open_silent_port():
    """Yield a port that accepts connections and never answers."""
    with socket.create_server((LOOPBACK_ADDRESS, 0)) as listener:
        yield listener.getsockname()[1]
