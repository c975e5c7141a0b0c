from datetime import timedelta

import jwt
import pytest
import time_machine

from naklen.accounts.sessions import SESSION_AUDIENCE, SESSION_LIFETIME
from naklen.core.clock import get_current_time
from tests.accounts.factories import create_bearer_headers, create_session_headers, create_user


def put_entitlement(client, headers, expires_in):
    expires_at = (get_current_time() + expires_in).isoformat()
    body = {"plusActive": True, "plusExpiresAt": expires_at}
    client.put("/me/entitlement", json=body, headers=headers).raise_for_status()


@pytest.mark.parametrize(
    ("method", "path"),
    [("GET", "/me"), ("DELETE", "/me"), ("PUT", "/me/entitlement"), ("POST", "/sync")],
)
def test_request_without_a_session_gets_401(client, method, path):
    assert client.request(method, path, json={"plusActive": True}).status_code == 401


def test_expired_session_gets_401(client, services):
    with time_machine.travel(get_current_time() - SESSION_LIFETIME - timedelta(minutes=1)):
        headers = create_session_headers(services, create_user(services))

    assert client.get("/me", headers=headers).status_code == 401


@pytest.mark.parametrize(
    ("algorithm", "key"),
    [("none", None), ("HS256", jwt.Key.load("another-secret-of-32-characters!", "HS256"))],
)
def test_session_without_the_servers_signature_gets_401(client, services, algorithm, key):
    expires_at = get_current_time() + timedelta(hours=1)
    claims = {"sub": create_user(services).id, "aud": SESSION_AUDIENCE, "exp": expires_at}
    headers = create_bearer_headers(jwt.encode(claims, key, algorithm))

    assert client.get("/me", headers=headers).status_code == 401


@pytest.mark.parametrize(("day_count", "expected_active"), [(30, True), (-1, False)])
def test_recorded_entitlement_is_active_until_it_expires(
    client, services, day_count, expected_active
):
    headers = create_session_headers(services, create_user(services))

    put_entitlement(client, headers, timedelta(days=day_count))

    assert client.get("/me", headers=headers).json()["plusActive"] is expected_active


def test_entitlement_of_one_user_does_not_reach_another(client, services):
    buyer_headers = create_session_headers(services, create_user(services))
    other_headers = create_session_headers(services, create_user(services))

    put_entitlement(client, buyer_headers, timedelta(days=30))

    assert client.get("/me", headers=other_headers).json()["plusActive"] is False
