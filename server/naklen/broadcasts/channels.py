"""The operator's edits of channels. `load-catalog` leaves an edited channel alone."""

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from naklen.broadcasts.schemas import ChannelChanges, ChannelDetail, ChannelInput, merge_changes
from naklen.catalog.models import Channel
from naklen.core.database import lock_row
from naklen.core.errors import ConflictError
from naklen.core.text import fold_text
from naklen.live.changes import record_catalog_change


def list_channels(session: Session) -> list[ChannelDetail]:
    query = select(Channel.__table__).order_by(Channel.display_order, Channel.id)
    return [ChannelDetail.model_validate(row) for row in session.execute(query)]


def create_channel(session: Session, channel: ChannelInput) -> ChannelDetail:
    check_names_unused(session, channel.id, [channel.name, *channel.aliases])
    row = channel.model_dump(by_alias=False) | {"is_operator_edited": True}
    created = session.scalar(
        insert(Channel).values(row).on_conflict_do_nothing().returning(Channel)
    )
    if created is None:
        raise ConflictError(f"Channel {channel.id!r} already exists")
    record_catalog_change(session)
    return ChannelDetail.model_validate(created)


def edit_channel(session: Session, channel_id: str, changes: ChannelChanges) -> ChannelDetail:
    channel = lock_row(session, Channel, channel_id)
    edited = merge_changes(ChannelInput, channel, changes)
    new_names = {edited.name, *edited.aliases} - {channel.name, *channel.aliases}
    check_names_unused(session, channel_id, sorted(new_names))
    for name, value in edited:
        setattr(channel, name, value)
    if session.is_modified(channel):
        channel.is_operator_edited = True
        record_catalog_change(session)
    return ChannelDetail.model_validate(channel)


def check_names_unused(session: Session, channel_id: str, names: list[str]) -> None:
    """Listings name channels by name or alias, so a shared one would pick the wrong channel."""
    channel_ids_by_key = {
        get_name_key(name): other.id
        for other in list_channels(session)
        if other.id != channel_id
        for name in (other.name, *other.aliases)
    }
    for name in names:
        if other_id := channel_ids_by_key.get(get_name_key(name)):
            raise ConflictError(f"The name or alias {name!r} belongs to channel {other_id!r}")


def get_name_key(name: str) -> str:
    return fold_text(name.replace("+", " plus ")).replace(" ", "")
