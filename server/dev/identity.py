from fastapi import APIRouter

from naklen.accounts.providers import IdentityProviders

router = APIRouter()


def create_test_identity_providers() -> IdentityProviders:
    return {}
