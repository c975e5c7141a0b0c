"""A loopback server in the role of Apple and Google, and services that use it."""

import json
from dataclasses import replace
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread
from urllib.parse import parse_qsl

import pytest
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec

from dev.identity import CLIENT_ID, get_jwks
from naklen.accounts.apple_grants import AppleGrantClient
from naklen.accounts.enums import Provider
from naklen.accounts.providers import IdentityProvider, create_jwks_client


class ProviderHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        status, body = self.server.responses[self.path]
        self.send_response(status)
        self.end_headers()
        self.wfile.write(json.dumps(body).encode())

    def do_POST(self):
        body = self.rfile.read(int(self.headers["Content-Length"])).decode()
        self.server.forms.setdefault(self.path, []).append(dict(parse_qsl(body)))
        self.do_GET()


@pytest.fixture
def provider_server():
    """`responses` maps a path to its status and JSON; `forms` maps it to the forms posted."""
    with ThreadingHTTPServer(("127.0.0.1", 0), ProviderHandler) as server:
        server.url = f"http://127.0.0.1:{server.server_port}"
        server.forms = {}
        server.responses = {
            "/keys": (200, get_jwks()),
            "/auth/token": (200, {"refresh_token": "apple-refresh-token"}),
            "/auth/revoke": (200, {}),
        }
        Thread(target=server.serve_forever, args=(0.01,), daemon=True).start()
        yield server
        server.shutdown()


@pytest.fixture(scope="session")
def apple_private_key():
    return ec.generate_private_key(ec.SECP256R1())


@pytest.fixture
def services(services, provider_server, apple_private_key):
    private_key_pem = apple_private_key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()
    google = IdentityProvider([CLIENT_ID], create_jwks_client(f"{provider_server.url}/keys"))
    grant_client = AppleGrantClient("TEAM", "KEY", private_key_pem, provider_server.url)
    apple = replace(google, grant_client=grant_client)
    return replace(services, identity_providers={Provider.APPLE: apple, Provider.GOOGLE: google})
