"""Erases an account at once, and leaves the steps that need other servers to the worker."""

from datetime import timedelta

import structlog
from jinja2 import Environment, PackageLoader
from sqlalchemy import select
from sqlalchemy.orm import Session

from naklen.accounts.apple_grants import AppleGrantError
from naklen.accounts.enums import DeletionStepType, MailLanguage, Provider
from naklen.accounts.models import PendingDeletionStep, User
from naklen.core.clock import get_current_time
from naklen.core.errors import UnavailableError
from naklen.core.mail import is_mail_configured, send_mail
from naklen.core.services import Services
from naklen.core.settings import Settings

# The delay doubles after each failure, so a step is abandoned after about 17 hours.
FIRST_RETRY_DELAY = timedelta(minutes=1)
MAX_ATTEMPT_COUNT = 11
# ValueError is an address that the mail library cannot encode.
STEP_ERRORS = (AppleGrantError, UnavailableError, ValueError)

CONFIRMATION_SUBJECTS = {
    MailLanguage.TURKISH: "Naklen hesabın silindi",
    MailLanguage.ENGLISH: "Your Naklen account has been deleted",
}

logger = structlog.get_logger()
templates = Environment(loader=PackageLoader("naklen.accounts"))


def delete_user(session: Session, settings: Settings, user: User, language: MailLanguage) -> None:
    """Every table that refers to the user cascades, and the user's session tokens get 401."""
    if user.apple_refresh_token is not None:
        grant = {"client_id": user.apple_client_id, "refresh_token": user.apple_refresh_token}
        session.add(PendingDeletionStep(type=DeletionStepType.REVOKE_APPLE_TOKEN, arguments=grant))
    if user.email is not None and is_mail_configured(settings):
        mail = {"email": user.email, "provider": user.provider, "language": language}
        session.add(PendingDeletionStep(type=DeletionStepType.SEND_CONFIRMATION, arguments=mail))
    session.delete(user)


def revoke_apple_token(services: Services, client_id: str, refresh_token: str) -> None:
    provider = services.identity_providers.get(Provider.APPLE)
    if provider is None or provider.grant_client is None:
        raise UnavailableError("The worker needs the API's APPLE_* settings to revoke a token")
    provider.grant_client.revoke_token(client_id, refresh_token)


def send_confirmation(services: Services, email: str, provider: str, language: str) -> None:
    text = templates.get_template(f"account_deleted.{language}.txt").render(provider=provider)
    send_mail(services.settings, email, CONFIRMATION_SUBJECTS[MailLanguage(language)], text)


def attempt_step(services: Services, session: Session, step: PendingDeletionStep) -> None:
    try:
        if step.type == DeletionStepType.REVOKE_APPLE_TOKEN:
            revoke_apple_token(services, **step.arguments)
        else:
            send_confirmation(services, **step.arguments)
    except STEP_ERRORS as error:
        step.next_attempt_at = get_current_time() + FIRST_RETRY_DELAY * 2**step.attempt_count
        step.attempt_count += 1
        logger.warning(
            "deletion_step_failed",
            step_type=step.type,
            attempt_count=step.attempt_count,
            error_type=type(error).__name__,
        )
        if step.attempt_count < MAX_ATTEMPT_COUNT:
            return
    session.delete(step)


def run_due_deletion_steps(services: Services) -> None:
    """Attempt each due step in its own transaction. Concurrent runs skip each other's steps."""
    query = (
        select(PendingDeletionStep)
        .where(PendingDeletionStep.next_attempt_at <= get_current_time())
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    while True:
        with services.begin_transaction() as session:
            step = session.scalar(query)
            if step is None:
                return
            attempt_step(services, session, step)
