from naklen.core.settings import Settings

IdentityProviders = dict[str, object]


def create_identity_providers(settings: Settings) -> IdentityProviders:
    return {}
