from fastapi import APIRouter, Depends

from naklen.accounts import service
from naklen.accounts.deletion import delete_user
from naklen.accounts.dependencies import CurrentUser
from naklen.accounts.enums import MailLanguage
from naklen.accounts.models import User
from naklen.accounts.schemas import (
    AppleSignIn,
    Entitlement,
    GoogleSignIn,
    SignInResult,
    UserProfile,
)
from naklen.accounts.sessions import create_session_token
from naklen.core.dependencies import AppServices, DatabaseSession
from naklen.core.rate_limit import limit_rate
from naklen.core.settings import Settings

# Mobile carriers put many subscribers behind one address.
SIGN_IN_RATE_LIMIT = Depends(limit_rate("sign-in", "60/minute"))

router = APIRouter(tags=["accounts"])


def create_sign_in_result(settings: Settings, user: User) -> SignInResult:
    token = create_session_token(settings, user.id)
    return SignInResult(token=token, user=service.get_user_profile(user))


@router.post("/auth/apple", dependencies=[SIGN_IN_RATE_LIMIT])
def sign_in_with_apple(
    request: AppleSignIn, services: AppServices, session: DatabaseSession
) -> SignInResult:
    user = service.sign_in_with_apple(session, services.identity_providers, request)
    return create_sign_in_result(services.settings, user)


@router.post("/auth/google", dependencies=[SIGN_IN_RATE_LIMIT])
def sign_in_with_google(
    request: GoogleSignIn, services: AppServices, session: DatabaseSession
) -> SignInResult:
    user = service.sign_in_with_google(session, services.identity_providers, request)
    return create_sign_in_result(services.settings, user)


@router.get("/me")
def get_profile(user: CurrentUser) -> UserProfile:
    return service.get_user_profile(user)


@router.put("/me/entitlement")
def record_entitlement(entitlement: Entitlement, user: CurrentUser) -> UserProfile:
    """Records what the app's store reported. It hides ads and authorizes nothing here."""
    user.plus_active = entitlement.plus_active
    user.plus_expires_at = entitlement.plus_expires_at
    return service.get_user_profile(user)


@router.delete("/me", status_code=204)
def delete_account(
    user: CurrentUser,
    services: AppServices,
    session: DatabaseSession,
    language: MailLanguage = MailLanguage.TURKISH,
) -> None:
    """Erases the account. `language` is that of the confirmation mail."""
    delete_user(session, services.settings, user, language)
