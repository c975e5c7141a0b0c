"""Device registration. An install proves its identity with the secret that it first sent."""

import hashlib
import secrets
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from naklen.alerts.models import Device, Subscriber
from naklen.alerts.rules import lock_user_subscriber, replace_rules
from naklen.alerts.schemas import DeviceRequest
from naklen.core.clock import get_current_time
from naklen.core.database import match_any
from naklen.core.errors import ServiceError


class InstallSecretError(ServiceError):
    """Not a 401, to which the app responds by ending the user's session."""

    status_code = 403
    code = "forbidden"


def hash_secret(secret: str) -> str:
    return hashlib.sha256(secret.encode()).hexdigest()


def lock_device(session: Session, install_id: UUID, secret: str) -> Device | None:
    """Return the install's device, if any. The advisory lock also covers a first registration."""
    session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(str(install_id), 0))))
    device = session.get(Device, install_id, with_for_update=True)
    if device and not secrets.compare_digest(device.secret_hash, hash_secret(secret)):
        raise InstallSecretError(f"X-Install-Secret is not the secret of installId {install_id}")
    return device


def create_guest_subscriber(session: Session) -> int:
    subscriber = Subscriber()
    session.add(subscriber)
    session.flush()
    return subscriber.id


def delete_guest_subscribers(session: Session, subscriber_ids: Collection[int]) -> None:
    """Delete the guests among `subscriber_ids`, and by cascade their rules."""
    session.execute(
        delete(Subscriber).where(Subscriber.id.in_(subscriber_ids), Subscriber.user_id.is_(None))
    )


def save_device(
    session: Session, request: DeviceRequest, secret: str, user_id: str | None
) -> Device:
    """Attach the install to the user's rules or, if `user_id` is None, to `request.rules`."""
    device = lock_device(session, request.install_id, secret)
    previous = session.get_one(Subscriber, device.subscriber_id) if device else None
    if user_id:
        subscriber_id = lock_user_subscriber(session, user_id)
    else:
        # A guest keeps its subscriber id, and with it its position in a running fan-out.
        guest = previous if previous and previous.user_id is None else None
        subscriber_id = guest.id if guest else create_guest_subscriber(session)
        rules = request.rules
        replace_rules(session, subscriber_id, rules.followed_team_ids, rules.preferences)

    device = device or Device(install_id=request.install_id, secret_hash=hash_secret(secret))
    device.subscriber_id = subscriber_id
    device.push_token = request.push_token
    device.platform = request.platform
    device.language = request.language
    device.updated_at = get_current_time()
    session.add(device)
    session.flush()
    if previous and previous.id != subscriber_id:
        delete_guest_subscribers(session, [previous.id])
    return device


def delete_device(session: Session, install_id: UUID, secret: str) -> None:
    if device := lock_device(session, install_id, secret):
        session.delete(device)
        session.flush()
        delete_guest_subscribers(session, [device.subscriber_id])


def delete_devices_by_token(session: Session, push_tokens: Collection[str]) -> None:
    statement = delete(Device).where(match_any(Device.push_token, push_tokens))
    subscriber_ids = session.scalars(statement.returning(Device.subscriber_id)).all()
    delete_guest_subscribers(session, subscriber_ids)
