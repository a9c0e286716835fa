import select
import socket
import socketserver
from contextlib import contextmanager, suppress
from threading import Thread

BUFFER_BYTES = 65536


def connect_to_upstream(address):
    """`address` is a (host, port) pair or the path of a Unix socket."""
    if isinstance(address, tuple):
        return socket.create_connection(address)
    upstream = socket.socket(socket.AF_UNIX)
    upstream.connect(address)
    return upstream


class ForwardingHandler(socketserver.BaseRequestHandler):
    def handle(self):
        self.server.client_sockets.append(self.request)
        if not self.server.is_available:
            return
        with connect_to_upstream(self.server.upstream_address) as upstream, suppress(OSError):
            peers = {self.request: upstream, upstream: self.request}
            while True:
                source = select.select(list(peers), [], [])[0][0]
                chunk = source.recv(BUFFER_BYTES)
                if not chunk:
                    return
                peers[source].sendall(chunk)


class OutageProxy(socketserver.ThreadingTCPServer):
    """A loopback TCP proxy that can drop every connection."""

    daemon_threads = True

    def __init__(self, upstream_address):
        super().__init__(("127.0.0.1", 0), ForwardingHandler)
        self.upstream_address = upstream_address
        self.port = self.server_address[1]
        self.client_sockets = []
        self.is_available = True

    @contextmanager
    def simulate_outage(self):
        self.is_available = False
        for client_socket in self.client_sockets:
            with suppress(OSError):
                client_socket.shutdown(socket.SHUT_RDWR)
        yield
        self.is_available = True


@contextmanager
def run_outage_proxy(upstream_address):
    with OutageProxy(upstream_address) as proxy:
        Thread(target=proxy.serve_forever, kwargs={"poll_interval": 0.01}, daemon=True).start()
        try:
            yield proxy
        finally:
            proxy.shutdown()


@contextmanager
def reserve_closed_port():
    """Yields a loopback port that is bound but refuses connections."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]
