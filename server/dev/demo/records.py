"""Describes a fixture, as it stands at a moment, as an event record of a feed document."""

from datetime import datetime, timedelta

from dev.demo.broadcasts import get_channel_ids
from dev.demo.data_files import read_data_file
from dev.demo.matches import Match
from dev.demo.people import list_domestic_names
from dev.demo.randomness import get_bucket
from dev.demo.schedule import Fixture
from dev.demo.sports.football_details import describe_lineups
from dev.demo.sports.registry import get_simulation
from naklen.catalog.enums import Gender
from naklen.catalog.sports import SportId
from naklen.core.database import JsonObject
from naklen.events.enums import GOAL_TYPES, EventStatus, IncidentType

LINEUP_NOTICE = timedelta(hours=1)
CONFIRMATION_NOTICE = timedelta(days=4)
UNCONFIRMED_INTERVAL = 8
RESULT_INCIDENT_TYPES = (*GOAL_TYPES, IncidentType.SHOOTOUT_GOAL, IncidentType.SHOOTOUT_MISS)


def describe_fixture(fixture: Fixture) -> JsonObject:
    match = fixture.match
    record: JsonObject = {
        "id": match.id,
        "competition": match.competition.entry.id,
        "season": match.season,
        "round": match.round,
        "groupName": match.group_name,
        "startAt": fixture.start_at.isoformat(),
    }
    if not match.sides:
        return record | {"title": match.venue, "sessionType": match.session_type}
    home, away = match.sides
    record |= {"home": home.create_reference(), "away": away.create_reference()}
    return record | describe_venue(match)


def describe_venue(match: Match) -> JsonObject:
    entry = match.competition.entry
    if (entry.sport_id, entry.gender) != (SportId.FOOTBALL, Gender.MEN):
        return {"venueCity": match.venue}
    name, city = read_data_file("stadiums.yaml").get(match.sides[0].name, (None, None))
    return {"venueName": name, "venueCity": city}


def describe_progress(fixture: Fixture, now: datetime) -> JsonObject:
    match = fixture.match
    if match.is_postponed:
        return {"status": EventStatus.POSTPONED}
    if now < fixture.start_at:
        return {"status": EventStatus.SCHEDULED}
    progress = (now - fixture.start_at) / (fixture.end_at - fixture.start_at)
    return get_simulation(match).describe_play(match, min(progress, 1))


def choose_referee(match: Match) -> str:
    entry = match.competition.entry
    return match.create_random("referee").choice(list_domestic_names(entry.gender, entry.country))


def is_start_time_confirmed(fixture: Fixture, now: datetime) -> bool:
    return (
        fixture.start_at - now < CONFIRMATION_NOTICE
        or fixture.match.competition.plan.format != "league"
        or get_bucket(f"unconfirmed:{fixture.match.id}", UNCONFIRMED_INTERVAL) > 0
    )


def create_result_record(fixture: Fixture, now: datetime) -> JsonObject:
    """Return a record with the result and the goals only, for a fixture before the window."""
    record = describe_fixture(fixture) | describe_progress(fixture, now)
    goals = [item for item in record.get("incidents", []) if item["type"] in RESULT_INCIDENT_TYPES]
    return record | {"incidents": goals, "stats": []}


def create_record(fixture: Fixture, now: datetime) -> JsonObject:
    match = fixture.match
    record = describe_fixture(fixture) | describe_progress(fixture, now)
    if not is_start_time_confirmed(fixture, now):
        return record | {"startAt": fixture.start_at.date().isoformat()}
    record["broadcasts"] = [{"channelId": channel_id} for channel_id in get_channel_ids(fixture)]
    if match.sides:
        record["refereeName"] = choose_referee(match)
    has_lineups = now >= fixture.start_at - LINEUP_NOTICE and not match.is_postponed
    if has_lineups and match.competition.entry.sport_id == SportId.FOOTBALL:
        record |= describe_lineups(match)
    return record
