from naklen.broadcasts.storage import BroadcastInput, replace_broadcasts
from tests.factories import MATCH_DATE, get_only_event

RULE_CHANNELS = {"bein-sports": False}


def get_channels(client, date=MATCH_DATE):
    """Return `isConfirmed` by channel id for the day's only event."""
    broadcasts = get_only_event(client, date)["broadcasts"]
    return {broadcast["channelId"]: broadcast["isConfirmed"] for broadcast in broadcasts}


def create_broadcasts(*channel_ids):
    return [{"channelId": channel_id} for channel_id in channel_ids]


def store_listing(services, source, event_id, channel_id, **fields):
    listing = BroadcastInput(channel_id=channel_id, **fields)
    with services.begin_transaction() as session:
        replace_broadcasts(session, source, {event_id: [listing]})
