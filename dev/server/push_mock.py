"""A loopback mock of APNs, FCM and Google's token endpoint, for tests and benchmarks."""

import json
import socket
import threading
from collections.abc import Callable, Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass, field
from http.server import BaseHTTPRequestHandler
from pathlib import Path
from socketserver import BaseRequestHandler, ThreadingTCPServer

from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from h2.config import H2Configuration
from h2.connection import H2Connection
from h2.events import DataReceived, RequestReceived, StreamEnded

from rozeta.notifications.senders import PushSettings


@dataclass
class MockRequest:
    headers: dict[str, str]
    client_port: int
    body: bytes = b""

    def get_token(self) -> str:
        if self.headers[":path"].startswith("/3/device/"):
            return self.headers[":path"].removeprefix("/3/device/")
        return str(json.loads(self.body)["message"]["token"])


@dataclass
class MockResponse:
    status: int = 200
    body: object = field(default_factory=dict)
    headers: dict[str, str] = field(default_factory=dict)


@dataclass
class PushMock:
    settings: PushSettings = field(init=False)
    requests: list[MockRequest] = field(default_factory=list)
    create_response: Callable[[MockRequest], MockResponse] = lambda _: MockResponse()
    oauth_status: int = 200
    oauth_request_count: int = 0

    def list_tokens(self) -> list[str]:
        return [request.get_token() for request in self.requests]


def serve_http2(mock: PushMock, client: socket.socket) -> None:
    client.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    client_port = client.getpeername()[1]
    connection = H2Connection(H2Configuration(client_side=False))
    connection.initiate_connection()
    streams: dict[int, MockRequest] = {}
    while data := client.recv(65536):
        for event in connection.receive_data(data):
            if isinstance(event, RequestReceived):
                headers = {name.decode(): value.decode() for name, value in event.headers}
                streams[event.stream_id] = MockRequest(headers, client_port)
            elif isinstance(event, DataReceived):
                streams[event.stream_id].body += event.data
                connection.acknowledge_received_data(event.flow_controlled_length, event.stream_id)
            elif isinstance(event, StreamEnded):
                request = streams.pop(event.stream_id)
                response = mock.create_response(request)
                mock.requests.append(request)
                connection.send_headers(
                    event.stream_id, [(":status", str(response.status)), *response.headers.items()]
                )
                body = json.dumps(response.body).encode()
                connection.send_data(event.stream_id, body, end_stream=True)
        client.sendall(connection.data_to_send())


@contextmanager
def run_server(handler: type[BaseRequestHandler]) -> Iterator[str]:
    with ThreadingTCPServer(("127.0.0.1", 0), handler) as server:
        server.daemon_threads = True
        threading.Thread(target=server.serve_forever, args=(0.01,), daemon=True).start()
        try:
            yield f"http://127.0.0.1:{server.server_address[1]}"
        finally:
            server.shutdown()


def encode_key(key: ec.EllipticCurvePrivateKey | rsa.RSAPrivateKey) -> str:
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()


def create_settings(directory: Path, *, push_url: str, oauth_url: str) -> PushSettings:
    key_file, account_file = directory / "apns.p8", directory / "fcm.json"
    key_file.write_text(encode_key(ec.generate_private_key(ec.SECP256R1())))
    account = {
        "project_id": "rozeta-test",
        "client_email": "worker@example.org",
        "token_uri": oauth_url,
        "private_key": encode_key(rsa.generate_private_key(65537, 2048)),
    }
    account_file.write_text(json.dumps(account))
    return PushSettings(
        apns_url=push_url,
        apns_key_file=key_file,
        apns_key_id="KEY1234567",
        apns_team_id="TEAM123456",
        fcm_url=push_url,
        fcm_service_account_file=account_file,
    )


@contextmanager
def run_push_mock(credentials_directory: Path) -> Iterator[PushMock]:
    mock = PushMock()

    class PushHandler(BaseRequestHandler):
        def handle(self) -> None:
            with suppress(ConnectionError):
                serve_http2(mock, self.request)

    class OAuthHandler(BaseHTTPRequestHandler):
        def do_POST(self) -> None:
            self.rfile.read(int(self.headers["content-length"]))
            mock.oauth_request_count += 1
            self.send_response_only(mock.oauth_status)
            self.end_headers()
            token = {"access_token": f"access-{mock.oauth_request_count}", "expires_in": 3600}
            self.wfile.write(json.dumps(token).encode())

    with run_server(PushHandler) as push_url, run_server(OAuthHandler) as oauth_url:
        mock.settings = create_settings(
            credentials_directory, push_url=push_url, oauth_url=oauth_url
        )
        yield mock
