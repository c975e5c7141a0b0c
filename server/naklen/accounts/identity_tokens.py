"""Verifies the identity tokens that Apple's and Google's sign-in sheets return."""

import hashlib

import jwt
from pydantic import BaseModel, ValidationError

from naklen.accounts.enums import Provider
from naklen.accounts.providers import ISSUERS, IdentityProviders
from naklen.core.errors import UnauthorizedError, UnavailableError
from naklen.core.schemas import ShortText

CLOCK_SKEW_SECONDS = 10


class IdentityClaims(BaseModel):
    sub: ShortText
    aud: str
    nonce: str | None = None
    email: ShortText | None = None
    # Apple sends a boolean or its string form.
    email_verified: bool = False

    @property
    def verified_email(self) -> str | None:
        return self.email if self.email_verified else None


def hash_nonce(nonce: str) -> str:
    return hashlib.sha256(nonce.encode()).hexdigest()


def load_signing_keys(name: Provider, jwks_client: jwt.PyJWKClient) -> None:
    """Fill the client's cache, so that a fault of the JWKS is not reported as one of the token."""
    try:
        jwks_client.get_signing_keys()
    except (jwt.PyJWTError, OSError, ValueError) as error:
        raise UnavailableError(f"The JWKS of {name} is unavailable; retry later") from error


def verify_identity_token(
    providers: IdentityProviders, name: Provider, token: str, nonce: str | None = None
) -> IdentityClaims:
    """Return the claims of `token`. With a raw `nonce`, the token must carry its SHA-256."""
    provider = providers.get(name)
    if provider is None:
        raise UnauthorizedError(f"Sign-in is disabled: {name.upper()}_CLIENT_IDS is not set")
    load_signing_keys(name, provider.jwks_client)
    try:
        payload = jwt.decode(
            token,
            provider.jwks_client.get_signing_key_from_jwt(token),
            algorithms=["RS256"],
            audience=provider.client_ids,
            issuer=ISSUERS[name],
            leeway=CLOCK_SKEW_SECONDS,
            options={"require": ["exp", "iss", "aud", "sub"]},
        )
        claims = IdentityClaims.model_validate(payload)
    except jwt.PyJWKClientConnectionError as error:
        raise UnavailableError(f"The JWKS of {name} is unreachable; retry later") from error
    except (jwt.PyJWTError, ValidationError) as error:
        raise UnauthorizedError(f"identityToken is invalid: {type(error).__name__}") from error
    if nonce is not None and claims.nonce != hash_nonce(nonce):
        raise UnauthorizedError("identityToken was not issued for this nonce")
    return claims
