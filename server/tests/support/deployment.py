"""Real `alder` processes with the production adapters, each service behind a `TcpRelay`."""

import json
import os
import re
import signal
import subprocess
import sys
from contextlib import contextmanager, suppress
from dataclasses import replace
from pathlib import Path

import httpx
from websockets.sync.client import connect

from alder.core.clock import SystemClock
from dev.server.processor_api import create_processor_api
from tests.support.processor import WEBHOOK_SECRET, CardTraffic
from tests.support.push_servers import (
    run_apns_server,
    run_fcm_server,
    write_apns_key,
    write_fcm_credentials,
)
from tests.support.server import SESSION_SECRET
from tests.support.service_servers import (
    LOOPBACK_ADDRESS,
    TIMEOUT_SECONDS,
    ProcessOutput,
    run_http_server,
    run_smtp_server,
)
from tests.support.tcp_relay import run_tcp_relay
from tests.support.waiting import wait_until

ALDER_COMMAND = Path(sys.executable).with_name("alder")
API_KEY = "processor-api-key"
METRICS_TOKEN = "metrics-token-0123456789"
SERVICE_TIMEOUT_SECONDS = 10 * TIMEOUT_SECONDS
"""So long that a held call to the processor or the mail server outlasts its test."""


class AlderProcess:
    def __init__(self, process):
        self._process = process
        self.output = ProcessOutput(process.stdout)

    def wait_for_log(self, pattern):
        while not (match := re.search(pattern, self.output.read_line())):
            pass
        return match

    def send_sigterm(self):
        self._process.terminate()

    def send_sigkill(self):
        """Kill the process and its children, which form a process group of their own."""
        if self._process.poll() is None:
            with suppress(ProcessLookupError):
                os.killpg(self._process.pid, signal.SIGKILL)
        self.wait_for_exit()

    def wait_for_exit(self):
        exit_status = self._process.wait(TIMEOUT_SECONDS)
        self.output.reader.join(TIMEOUT_SECONDS)
        return exit_status


class ServerProcess(AlderProcess):
    def __init__(self, process, stack):
        super().__init__(process)
        self._stack = stack

    def wait_until_ready(self):
        self.url = self.wait_for_log(r"running on (\S+)")[1]
        self.client = self.create_client()
        wait_until(self._is_ready)

    def _is_ready(self):
        # With `--processes`, the address is logged before any process listens on it.
        try:
            return self.client.get("/ready").is_success
        except httpx.ConnectError:
            return False

    def create_client(self, token=None):
        authorization = {"Authorization": f"Bearer {token}"} if token else {}
        client = httpx.Client(
            base_url=self.url,
            # httpx can close an idle connection that another thread has just taken from its pool.
            headers={"Connection": "close"} | authorization,
            timeout=TIMEOUT_SECONDS,
            limits=httpx.Limits(max_connections=None, max_keepalive_connections=0),
            trust_env=False,
        )
        return self._stack.enter_context(client)

    def connect_cardholder(self, cardholder):
        """Return a copy of `cardholder` whose requests go to this process."""
        traffic = CardTraffic(self.client, SystemClock(), cardholder.processor_card_id)
        return replace(cardholder, api=self.create_client(cardholder.token), traffic=traffic)

    @contextmanager
    def open_live_socket(self, cardholder, path="/live"):
        url = self.url.replace("http", "ws", 1) + path
        with connect(url, open_timeout=TIMEOUT_SECONDS, proxy=None) as websocket:
            websocket.send(json.dumps({"token": cardholder.token}))
            assert json.loads(websocket.recv(TIMEOUT_SECONDS)) == {"type": "ready"}
            yield websocket


def receive_topic(websocket, topic):
    """Return the first message that reports a change of `topic`."""
    for _ in range(5):
        message = json.loads(websocket.recv(TIMEOUT_SECONDS))
        if topic in message.get("topics", ()):
            return message
    return None


def _get_relay_url(relay):
    return f"http://{LOOPBACK_ADDRESS}:{relay.port}"


class Deployment:
    """Shares the database and the simulated processor of the in-process `server`.

    `variables` holds the settings of the processes that start next, without `ALDER_`.
    """

    def __init__(self, server, directory, stack):
        self._directory = directory
        self._stack = stack
        self.smtp_server = stack.enter_context(run_smtp_server(directory, "none"))
        self.apns_server = stack.enter_context(run_apns_server())
        self.fcm_server = stack.enter_context(run_fcm_server())
        processor_api = create_processor_api(server.processor, api_key=API_KEY)
        self.processor_relay = self._relay_url(stack.enter_context(run_http_server(processor_api)))
        self.smtp_relay = stack.enter_context(run_tcp_relay(self.smtp_server.port))
        self.apns_relay = self._relay_url(self.apns_server.url)
        self.fcm_relay = self._relay_url(self.fcm_server.url)
        write_apns_key(directory / "apns.p8")
        write_fcm_credentials(directory / "fcm.json", _get_relay_url(self.fcm_relay))
        self.variables = {
            "DATABASE_URL": server.context.settings.database_url,
            "SESSION_SECRET": SESSION_SECRET,
            "METRICS_TOKEN": METRICS_TOKEN,
            "BCRYPT_ROUNDS": 10,
            "PROCESSOR_WEBHOOK_SECRET": WEBHOOK_SECRET,
            "PROCESSOR_URL": _get_relay_url(self.processor_relay),
            "PROCESSOR_API_KEY": API_KEY,
            "PROCESSOR_TIMEOUT_SECONDS": SERVICE_TIMEOUT_SECONDS,
            "SMTP_HOST": LOOPBACK_ADDRESS,
            "SMTP_PORT": self.smtp_relay.port,
            "SMTP_SECURITY": "none",
            "SMTP_TIMEOUT_SECONDS": SERVICE_TIMEOUT_SECONDS,
            "MAIL_FROM": "no-reply@example.com",
            "APNS_KEY_FILE": directory / "apns.p8",
            "APNS_KEY_ID": "KEY1234567",
            "APNS_TEAM_ID": "TEAM123456",
            "APNS_TOPIC": "com.example.alder",
            "APNS_URL": _get_relay_url(self.apns_relay),
            "APNS_SANDBOX_URL": _get_relay_url(self.apns_relay),
            "FCM_CREDENTIALS_FILE": directory / "fcm.json",
            "FCM_URL": _get_relay_url(self.fcm_relay),
        }

    def use_broker(self, broker):
        self.variables |= {"BROKER_URL": broker.url, "BROKER_PREFIX": broker.prefix}

    def start_servers(self, count, *options):
        arguments = ["serve", "--host", LOOPBACK_ADDRESS, "--port", "0", *options]
        servers = [ServerProcess(self._spawn_process(arguments), self._stack) for _ in range(count)]
        for server in servers:
            self._stack.callback(server.send_sigkill)
        for server in servers:
            server.wait_until_ready()
        return servers

    def start_server(self, *options):
        return self.start_servers(1, *options)[0]

    def start_command(self, *arguments):
        process = AlderProcess(self._spawn_process(arguments))
        self._stack.callback(process.send_sigkill)
        return process

    def _relay_url(self, url):
        return self._stack.enter_context(run_tcp_relay(httpx.URL(url).port))

    def _spawn_process(self, arguments):
        environment = {
            name: value for name, value in os.environ.items() if not name.startswith("ALDER_")
        }
        environment |= {f"ALDER_{name}": str(value) for name, value in self.variables.items()}
        process = subprocess.Popen(
            [ALDER_COMMAND, *arguments],
            stdout=subprocess.PIPE,
            stderr=subprocess.STDOUT,
            text=True,
            cwd=self._directory,
            env=environment | {"TMPDIR": str(self._directory)},
            start_new_session=True,
        )
        return self._stack.enter_context(process)
