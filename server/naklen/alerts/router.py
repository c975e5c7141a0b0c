from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Header

from naklen.accounts.dependencies import OptionalUser
from naklen.alerts import devices, reminders
from naklen.alerts.schemas import DeviceRegistration, DeviceRequest, ReminderTargets
from naklen.core.dependencies import AppServices, DatabaseSession
from naklen.core.rate_limit import limit_rate
from naklen.events.schemas import EventList

# A guest registers again after each edit of its rules, and a carrier shares one address widely.
REGISTRATION_RATE = "120/minute"
REMINDER_RATE = "120/minute"

router = APIRouter(tags=["alerts"])
registration_limit = Depends(limit_rate("devices", REGISTRATION_RATE))

InstallSecret = Annotated[
    str,
    Header(
        alias="X-Install-Secret",
        min_length=32,
        max_length=200,
        description="A random value that the install generates once",
    ),
]


@router.post("/devices", dependencies=[registration_limit])
def register_device(
    request: DeviceRequest,
    secret: InstallSecret,
    user: OptionalUser,
    session: DatabaseSession,
    services: AppServices,
) -> DeviceRegistration:
    """Create or replace the install's registration, as the signed-in user's or as a guest's."""
    user_id = user.id if user else None
    device = devices.save_device(session, request, secret, user_id)
    return DeviceRegistration(
        install_id=device.install_id,
        user_id=user_id,
        platform=device.platform,
        language=device.language,
        updated_at=device.updated_at,
        is_push_enabled=services.settings.push_gateway_url is not None,
    )


@router.delete("/devices/{install_id}", status_code=204, dependencies=[registration_limit])
def unregister_device(install_id: UUID, secret: InstallSecret, session: DatabaseSession) -> None:
    """Erase the install's registration and, for a guest, its rules."""
    devices.delete_device(session, install_id, secret)


@router.post("/reminders/events", dependencies=[Depends(limit_rate("reminders", REMINDER_RATE))])
def list_reminder_events(targets: ReminderTargets, session: DatabaseSession) -> EventList:
    """The teams' next 100 events within 30 days, and the named events. Nothing is stored.

    It is a POST so that a guest's teams appear in no access log.
    """
    return reminders.list_reminder_events(session, targets)
