"""An API with stand-ins for every other server, and stored data that generated requests name."""

from dataclasses import replace

import pytest
from sqlalchemy import select

from dev.identity import create_test_identity_providers
from dev.media_storage import FileSystemStorage
from naklen.broadcasts.listings.models import ReviewItem
from naklen.broadcasts.models import RightsRule
from naklen.catalog.models import Season
from naklen.events.models import Event
from tests.accounts.factories import NONCE, create_identity_token
from tests.factories import MATCH_DATE, OPERATOR_HEADERS, create_record, create_scored_record
from tests.listings.helpers import create_csv, create_row

CUP = {"competition": "champions-league", "round": "final"}
RECORDS = [
    create_record(),
    create_scored_record("live", 1, 0, id="live", home="Beşiktaş", away="Trabzonspor"),
    create_scored_record("finished", 2, 2, id="finished", round="1", startAt="2026-08-16"),
    create_scored_record("finished", 3, 1, id="final", startAt="2026-12-01", **CUP),
]
REPLAY_ROW = create_row(time="23:00")
SCHEDULE_ONLY_ROW = create_row(sport="Voleybol", match="VakıfBank - Eczacıbaşı")


@pytest.fixture
def services(services, tmp_path):
    return replace(
        services,
        identity_providers=create_test_identity_providers(),
        media_storage=FileSystemStorage(tmp_path),
    )


@pytest.fixture
def stored_values(services, client, ingest):
    """Map a parameter's or field's name to values that pass its lookup."""
    assert not ingest(*RECORDS).errors
    files = {"file": create_csv(REPLAY_ROW, SCHEDULE_ONLY_ROW)}
    client.post("/operator/listings", files=files, headers=OPERATOR_HEADERS).raise_for_status()
    with services.begin_transaction() as session:
        event_ids = list(session.scalars(select(Event.id).order_by(Event.identity_key)))
        season_ids = list(session.scalars(select(Season.id).order_by(Season.competition_id)))
        rule_id = session.scalar(select(RightsRule.id).order_by(RightsRule.id).limit(1))
        review_item_id = session.scalars(select(ReviewItem.id)).one()
    competition_ids = ["super-lig", "champions-league"]
    team_ids = ["galatasaray", "fenerbahce"]
    team_names = ["Galatasaray", "Fenerbahçe", "Beşiktaş"]
    channel_ids = ["trt-1", "bein-sports-1"]
    return {
        "eventid": event_ids,
        "seasonid": season_ids,
        "itemid": [review_item_id],
        "ruleid": [rule_id],
        "competition": competition_ids,
        "competitionid": competition_ids,
        "teamid": team_ids,
        "targetid": [*team_ids, *competition_ids, *event_ids],
        "channel": channel_ids,
        "channelid": channel_ids,
        "home": team_names,
        "away": team_names,
        "season": ["2026/27"],
        "date": [MATCH_DATE],
        "timezone": ["UTC", "Pacific/Kiritimati"],
        "watchurl": ["https://watch.example/live"],
        "identitytoken": [create_identity_token(provider) for provider in ("apple", "google")],
        "nonce": [NONCE],
    }
