from datetime import UTC, datetime
from typing import Annotated

from pydantic import AwareDatetime, Field, StringConstraints

from naklen.accounts.enums import Provider
from naklen.core.schemas import HttpsUrl, Schema

Credential = Annotated[str, StringConstraints(max_length=8192, pattern=r"^[\x21-\x7e]+$")]
# A time from a device's clock. The bounds keep it representable in every time zone.
DeviceTime = Annotated[
    AwareDatetime, Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(9000, 1, 1, tzinfo=UTC))
]


class GoogleSignIn(Schema):
    identity_token: Credential


class AppleSignIn(Schema):
    identity_token: Credential
    nonce: Credential = Field(description="The raw nonce; the token carries its SHA-256")
    authorization_code: Credential | None = Field(
        default=None, description="Exchanged for the token that account deletion revokes"
    )
    redirect_uri: HttpsUrl | None = Field(
        default=None, description="On Android, the redirect URI of the authorization request"
    )


class Entitlement(Schema):
    plus_active: bool
    plus_expires_at: DeviceTime | None = None


class UserProfile(Schema):
    id: str
    provider: Provider
    email: str | None
    created_at: datetime
    plus_active: bool
    plus_expires_at: datetime | None


class SignInResult(Schema):
    token: str = Field(description="The session token, sent as a bearer on later requests")
    user: UserProfile
