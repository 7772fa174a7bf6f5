"""A loopback proxy that makes the service behind it unavailable or slow."""

import socket
import socketserver
import threading
from contextlib import contextmanager, suppress

from tests.support.service_servers import LOOPBACK_ADDRESS


def _shut_down_socket(connection):
    with suppress(OSError):
        connection.shutdown(socket.SHUT_RDWR)


class _RelayHandler(socketserver.BaseRequestHandler):
    def handle(self):
        self.server.relay_connection(self.request)


class TcpRelay(socketserver.ThreadingTCPServer):
    daemon_threads = True
    request_queue_size = 128

    def __init__(self, target_address):
        super().__init__((LOOPBACK_ADDRESS, 0), _RelayHandler)
        self.port = self.server_address[1]
        self.refused_count = 0
        self.held_connections = set()
        """The connections whose data waits for `resume_traffic`."""
        self._target_address = target_address
        self._clients = set()
        self._is_refusing = False
        self._resumed = threading.Event()
        self._resumed.set()

    def refuse_traffic(self):
        """Close every connection, open or new, and discard the held data."""
        self._is_refusing = True
        for client in list(self._clients):
            _shut_down_socket(client)
        self._resumed.set()

    def hold_traffic(self):
        """Accept connections and forward nothing."""
        self._resumed.clear()
        self._is_refusing = False

    def resume_traffic(self):
        self._is_refusing = False
        self._resumed.set()

    def relay_connection(self, client):
        self._clients.add(client)
        try:
            if self._is_refusing:
                self.refused_count += 1
                return
            with socket.create_connection(self._target_address) as target:
                replies = threading.Thread(target=self._copy_data, args=[target, client])
                replies.start()
                self._copy_data(client, target)
                replies.join()
        finally:
            self._clients.discard(client)

    def _copy_data(self, source, destination):
        with suppress(OSError):
            while data := source.recv(65536):
                if not self._resumed.is_set():
                    self.held_connections.add(source)
                    self._resumed.wait()
                    self.held_connections.discard(source)
                if self._is_refusing:
                    break
                destination.sendall(data)
        _shut_down_socket(destination)


@contextmanager
def run_tcp_relay(port, host=LOOPBACK_ADDRESS):
    with TcpRelay((host, port)) as relay:
        threading.Thread(target=relay.serve_forever, args=[0.01], daemon=True).start()
        try:
            yield relay
        finally:
            relay.refuse_traffic()
            relay.shutdown()
