"""The identity providers that a deployment accepts."""

from dataclasses import dataclass

from jwt import PyJWKClient

from naklen.accounts.apple_grants import AppleGrantClient, create_apple_grant_client
from naklen.accounts.enums import Provider
from naklen.core.settings import Settings

# With Apple's code exchange, a sign-in stays below the app's 10 s timeout.
JWKS_TIMEOUT_SECONDS = 4
JWKS_LIFETIME_SECONDS = 3600

JWKS_URLS = {
    Provider.APPLE: "https://appleid.apple.com/auth/keys",
    Provider.GOOGLE: "https://www.googleapis.com/oauth2/v3/certs",
}
ISSUERS = {
    Provider.APPLE: ["https://appleid.apple.com"],
    Provider.GOOGLE: ["https://accounts.google.com", "accounts.google.com"],
}


@dataclass(frozen=True)
class IdentityProvider:
    client_ids: list[str]
    jwks_client: PyJWKClient
    grant_client: AppleGrantClient | None = None


IdentityProviders = dict[Provider, IdentityProvider]


def create_jwks_client(url: str) -> PyJWKClient:
    return PyJWKClient(url, timeout=JWKS_TIMEOUT_SECONDS, lifespan=JWKS_LIFETIME_SECONDS)


def create_identity_providers(settings: Settings) -> IdentityProviders:
    """Return the providers whose client ids are set."""
    providers = {
        Provider.APPLE: IdentityProvider(
            settings.apple_client_ids,
            create_jwks_client(JWKS_URLS[Provider.APPLE]),
            create_apple_grant_client(settings),
        ),
        Provider.GOOGLE: IdentityProvider(
            settings.google_client_ids, create_jwks_client(JWKS_URLS[Provider.GOOGLE])
        ),
    }
    return {name: provider for name, provider in providers.items() if provider.client_ids}
