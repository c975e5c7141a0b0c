"""Exchanges and revokes Sign in with Apple grants. Apple requires revocation on deletion."""

from dataclasses import dataclass, field
from datetime import timedelta

import httpx
import jwt
from authlib.oauth2 import ClientAuth
from authlib.oauth2.rfc6749.parameters import prepare_token_request
from authlib.oauth2.rfc7009 import prepare_revoke_token_request
from pydantic import BaseModel, ValidationError

from naklen.core.clock import get_current_time
from naklen.core.schemas import ShortText
from naklen.core.settings import Settings

APPLE_URL = "https://appleid.apple.com"
APPLE_TIMEOUT_SECONDS = 3
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)
FORM_HEADERS = {"Content-Type": "application/x-www-form-urlencoded"}


class AppleGrantError(Exception):
    """Its message quotes no token, so it may be logged."""


class TokenResponse(BaseModel):
    refresh_token: ShortText


@dataclass(frozen=True)
class AppleGrantClient:
    team_id: str
    key_id: str
    private_key: str = field(repr=False)
    base_url: str = APPLE_URL

    def exchange_code(self, client_id: str, code: str, redirect_uri: str | None) -> str:
        """Return the refresh token for the authorization `code`."""
        body = prepare_token_request("authorization_code", redirect_uri=redirect_uri, code=code)
        response = self._post_form("/auth/token", client_id, body)
        try:
            return TokenResponse.model_validate_json(response.content).refresh_token
        except ValidationError as error:
            raise AppleGrantError("The token response has no refresh_token") from error

    def revoke_token(self, client_id: str, refresh_token: str) -> None:
        body, _ = prepare_revoke_token_request(refresh_token, token_type_hint="refresh_token")
        self._post_form("/auth/revoke", client_id, body)

    def _post_form(self, path: str, client_id: str, body: str) -> httpx.Response:
        try:
            auth = ClientAuth(
                client_id, self._create_client_secret(client_id), "client_secret_post"
            )
            url, headers, body = auth.prepare(  # type: ignore[no-untyped-call]
                "POST", self.base_url + path, dict(FORM_HEADERS), body
            )
            response = httpx.post(url, content=body, headers=headers, timeout=APPLE_TIMEOUT_SECONDS)
            return response.raise_for_status()
        # PyJWT raises ValueError or its own error for a malformed APPLE_PRIVATE_KEY.
        except (httpx.HTTPError, jwt.PyJWTError, ValueError) as error:
            raise AppleGrantError(f"POST {path} failed: {type(error).__name__}") from error

    def _create_client_secret(self, client_id: str) -> str:
        now = get_current_time()
        claims = {
            "iss": self.team_id,
            "sub": client_id,
            "aud": APPLE_URL,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME,
        }
        key = jwt.Key.load(self.private_key, "ES256")
        return jwt.encode(claims, key, "ES256", headers={"kid": self.key_id})


def create_apple_grant_client(settings: Settings) -> AppleGrantClient | None:
    if not (settings.apple_team_id and settings.apple_key_id and settings.apple_private_key):
        return None
    return AppleGrantClient(
        settings.apple_team_id, settings.apple_key_id, settings.apple_private_key.get_secret_value()
    )
