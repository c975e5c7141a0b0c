import runpy

import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from fastapi.testclient import TestClient
from jwt.algorithms import RSAAlgorithm

from dev.identity import CLIENT_ID, KEY_ID
from naklen.accounts.providers import JWKS_URLS
from tests.accounts.factories import create_identity_token, post_sign_in


@pytest.fixture
def start_production_api(command_environment, provider_server, monkeypatch):
    """The production API, with the providers' JWKS URLs pointing at a key of their own."""
    public_key = rsa.generate_private_key(65537, 2048).public_key()
    jwk = RSAAlgorithm.to_jwk(public_key, as_dict=True) | {"kid": KEY_ID}
    provider_server.responses["/keys"] = (200, {"keys": [jwk]})
    for provider in JWKS_URLS:
        monkeypatch.setitem(JWKS_URLS, provider, f"{provider_server.url}/keys")
    monkeypatch.setenv("SESSION_SECRET", "production-session-secret-of-32-characters")
    # The entry point would replace pytest's log handlers.
    monkeypatch.setattr("naklen.core.logs.configure_logging", lambda: None)
    return lambda: TestClient(runpy.run_module("naklen.main")["app"])


@pytest.mark.parametrize("provider", ["apple", "google"])
@pytest.mark.parametrize("client_ids", ["", f'["{CLIENT_ID}"]'], ids=["disabled", "enabled"])
def test_test_login_gets_401(start_production_api, monkeypatch, provider, client_ids):
    monkeypatch.setenv(f"{provider.upper()}_CLIENT_IDS", client_ids)

    response = post_sign_in(start_production_api(), provider, create_identity_token(provider))

    assert response.status_code == 401


def test_test_login_route_does_not_exist(start_production_api):
    response = start_production_api().post("/dev/identity/apple", json={"username": "fan"})

    assert response.status_code == 404
