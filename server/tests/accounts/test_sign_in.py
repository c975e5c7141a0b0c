import time

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa

from dev.identity import CLIENT_ID, KEY_ID, create_claims
from tests.accounts.factories import NONCE, create_identity_token, post_sign_in, sign_in

for_each_provider = pytest.mark.parametrize("provider", ["apple", "google"])


def get_user(client, provider, **claims):
    return post_sign_in(client, provider, create_identity_token(provider, **claims)).json()["user"]


@for_each_provider
def test_valid_identity_token_gives_a_session_for_its_user(client, provider):
    profile = client.get("/me", headers=sign_in(client, provider)).json()

    assert (profile["provider"], profile["email"]) == (provider, "fan@example.com")


def test_google_issuer_without_a_scheme_is_accepted(client):
    assert get_user(client, "google", iss="accounts.google.com")["provider"] == "google"


def test_second_sign_in_without_an_email_returns_the_same_user_and_email(client):
    first_user = get_user(client, "apple")

    assert get_user(client, "apple", email=None) == first_user


def test_one_email_at_two_providers_gives_two_users(client):
    assert get_user(client, "apple")["id"] != get_user(client, "google")["id"]


@pytest.mark.parametrize(
    ("email_verified", "expected_email"), [("true", "fan@example.com"), ("false", None)]
)
def test_email_is_stored_only_if_verified(client, email_verified, expected_email):
    assert get_user(client, "apple", email_verified=email_verified)["email"] == expected_email


@for_each_provider
@pytest.mark.parametrize(
    "claims",
    [
        pytest.param({"exp": int(time.time()) - 60}, id="expired"),
        pytest.param({"exp": None}, id="no expiry"),
        pytest.param({"aud": "com.other.app"}, id="wrong audience"),
        pytest.param({"iss": "https://issuer.example"}, id="wrong issuer"),
        pytest.param({"sub": None}, id="no subject"),
        pytest.param({"sub": "a\x00b"}, id="NUL in subject"),
    ],
)
def test_token_with_an_invalid_claim_gets_401(client, provider, claims):
    token = create_identity_token(provider, **claims)

    assert post_sign_in(client, provider, token).status_code == 401


@for_each_provider
@pytest.mark.parametrize(
    ("algorithm", "key"),
    [
        pytest.param("none", None, id="unsigned"),
        pytest.param(
            "HS256", jwt.Key.load("a-shared-secret-of-32-characters", "HS256"), id="symmetric"
        ),
        pytest.param(
            "RS256", jwt.Key.load(rsa.generate_private_key(65537, 2048), "RS256"), id="other key"
        ),
    ],
)
def test_token_without_the_providers_signature_gets_401(client, provider, algorithm, key):
    token = jwt.encode(create_claims(provider, "fan", NONCE), key, algorithm, {"kid": KEY_ID})

    assert post_sign_in(client, provider, token).status_code == 401


def test_text_that_is_not_a_jwt_gets_401(client):
    assert post_sign_in(client, "google", "not-a-token").status_code == 401


def test_google_token_at_the_apple_route_gets_401(client):
    assert post_sign_in(client, "apple", create_identity_token("google")).status_code == 401


@pytest.mark.parametrize("nonce_claim", [None, NONCE, "0" * 64])
def test_apple_token_without_the_nonces_hash_gets_401(client, nonce_claim):
    token = create_identity_token("apple", nonce=nonce_claim)

    assert post_sign_in(client, "apple", token).status_code == 401


@pytest.mark.parametrize("jwks_response", [(500, {}), (200, {"keys": []}), (200, "maintenance")])
def test_failing_jwks_gives_503(client, provider_server, jwks_response):
    provider_server.responses["/keys"] = jwks_response

    assert post_sign_in(client, "google", create_identity_token("google")).status_code == 503


def test_authorization_code_is_exchanged_with_an_es256_client_secret(
    client, provider_server, apple_private_key
):
    sign_in(client, authorizationCode="code-1", redirectUri="https://naklen.example/apple")

    (form,) = provider_server.forms["/auth/token"]
    secret = jwt.decode(
        form.pop("client_secret"),
        jwt.Key.load(apple_private_key.public_key(), "ES256"),
        algorithms=["ES256"],
        audience="https://appleid.apple.com",
    )
    assert (secret["iss"], secret["sub"]) == ("TEAM", CLIENT_ID)
    assert form == {
        "grant_type": "authorization_code",
        "code": "code-1",
        "client_id": CLIENT_ID,
        "redirect_uri": "https://naklen.example/apple",
    }


@pytest.mark.parametrize("token_response", [(400, {"error": "invalid_grant"}), (200, {})])
def test_failed_code_exchange_does_not_prevent_sign_in(client, provider_server, token_response):
    provider_server.responses["/auth/token"] = token_response

    headers = sign_in(client, authorizationCode="code-1")

    assert client.get("/me", headers=headers).status_code == 200


def test_sign_in_attempts_past_the_rate_limit_get_429(client):
    statuses = [post_sign_in(client, "google", "not-a-token").status_code for _ in range(61)]

    assert statuses == [401] * 60 + [429]
