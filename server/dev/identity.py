"""Test logins: identity tokens signed with a local key and checked by the production verifier."""

from datetime import timedelta
from functools import cache
from typing import Any

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from fastapi import APIRouter
from jwt.algorithms import RSAAlgorithm

from naklen.accounts.enums import Provider
from naklen.accounts.identity_tokens import hash_nonce
from naklen.accounts.providers import ISSUERS, IdentityProvider, IdentityProviders
from naklen.core.clock import get_current_time
from naklen.core.schemas import Identifier, Schema, ShortText

CLIENT_ID = "com.naklen.development"
KEY_ID = "development-key"
TOKEN_LIFETIME = timedelta(minutes=10)

router = APIRouter()


@cache
def get_private_key() -> rsa.RSAPrivateKey:
    """Each process generates its own key, so no key is stored or committed."""
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


def get_jwks() -> dict[str, Any]:
    public_key = RSAAlgorithm.to_jwk(get_private_key().public_key(), as_dict=True)
    return {"keys": [public_key | {"kid": KEY_ID, "alg": "RS256"}]}


class LocalJwksClient(jwt.PyJWKClient):
    """Reads this process's public key instead of fetching its URL."""

    def fetch_data(self) -> dict[str, Any]:
        return get_jwks()


def create_test_identity_providers() -> IdentityProviders:
    provider = IdentityProvider([CLIENT_ID], LocalJwksClient("http://127.0.0.1/unused"))
    return dict.fromkeys(Provider, provider)


def create_claims(provider: Provider, username: str, nonce: str | None) -> dict[str, Any]:
    return {
        "iss": ISSUERS[provider][0],
        "aud": CLIENT_ID,
        "sub": username,
        "exp": get_current_time() + TOKEN_LIFETIME,
        "email": f"{username}@example.com",
        "email_verified": True,
        "nonce": hash_nonce(nonce) if nonce else None,
    }


def sign_claims(claims: dict[str, Any]) -> str:
    key = jwt.Key.load(get_private_key(), "RS256")
    return jwt.encode(claims, key, "RS256", headers={"kid": KEY_ID})


class LoginRequest(Schema):
    username: Identifier
    nonce: ShortText | None = None


@router.post("/identity/{provider}")
def issue_identity_token(provider: Provider, request: LoginRequest) -> dict[str, str]:
    return {"identityToken": sign_claims(create_claims(provider, request.username, request.nonce))}
