import pytest

from tests.factories import create_record, create_scored_record, get_events


@pytest.fixture
def get_detail(client, ingest):
    """Ingest records and return the detail of the first."""

    def ingest_and_get(*records):
        report = ingest(*records)
        assert report.errors == []
        return client.get(f"/events/{report.event_ids[records[0]['id']]}").json()

    return ingest_and_get


def list_values(detail, id_list_name, field):
    events = {event["id"]: event for event in detail["events"]}
    return [events[event_id][field] for event_id in detail[id_list_name]]


def create_result(day, home_score=1, **fields):
    identity = {"id": f"day-{day}", "round": str(day), "startAt": f"2027-01-{day:02}T16:00:00Z"}
    return create_scored_record("finished", home_score, 0, **identity | fields)


def create_session(session_type, start_at, **fields):
    return {
        "id": f"{session_type}-{start_at}",
        "competition": "formula-1",
        "season": "2027",
        "round": "1",
        "title": "Türkiye GP",
        "sessionType": session_type,
        "startAt": f"2027-03-{start_at}:00:00Z",
    } | fields


def test_detail_holds_the_timeline_with_its_running_score(get_detail):
    goal = {"id": "g1", "type": "own_goal", "minute": 18, "teamSide": "away"}

    detail = get_detail(create_scored_record("live", 1, 0, incidents=[goal]))

    assert [incident["score"] for incident in detail["incidents"]] == [{"home": 1, "away": 0}]


def test_detail_holds_lineups_stats_and_match_facts(get_detail):
    facts = {
        "venueName": "RAMS Park",
        "venueCity": "İstanbul",
        "refereeName": "A. Demir",
        "homeFormation": "4-2-3-1",
        "stats": [{"key": "corners", "home": 7, "away": 3}],
        "lineups": [
            {
                "teamSide": "home",
                "playerName": "Aksoy",
                "number": 1,
                "position": "GK",
                "starter": True,
            }
        ],
    }

    detail = get_detail(create_scored_record("live", 0, 0, **facts))

    assert {name: detail[name] for name in facts} == facts


def test_detail_holds_each_broadcast_with_its_channel(get_detail):
    broadcast = {"channelId": "trt-1", "watchUrl": "https://example.com/live"}

    detail = get_detail(create_record(broadcasts=[broadcast]))

    assert detail["broadcasts"] == [broadcast | {"isFreeToAir": True, "isConfirmed": True}]
    assert [channel["id"] for channel in detail["channels"]] == ["trt-1"]


def test_events_holds_the_summary_of_the_event_itself(get_detail, client):
    detail = get_detail(create_scored_record("live", 1, 0))

    assert detail["events"] == get_events(client)


def test_form_is_the_last_five_earlier_results_newest_first(get_detail):
    results = [create_result(day, day, away="Göztepe") for day in (1, 2, 3, 4, 5, 6, 20)]

    detail = get_detail(create_record(), *results)

    assert list_values(detail, "homeFormIds", "homeScore") == [6, 5, 4, 3, 2]
    assert detail["awayFormIds"] == []


@pytest.mark.parametrize("fields", [{"status": "postponed"}, {"resultType": "abandoned"}])
def test_form_omits_a_match_without_a_result(get_detail, fields):
    assert get_detail(create_record(), create_result(1) | fields)["homeFormIds"] == []


def test_meetings_are_the_results_between_both_sides_at_either_venue(get_detail):
    detail = get_detail(
        create_record(),
        create_result(1, 1),
        create_result(2, 2, home="Fenerbahçe", away="Galatasaray"),
        create_result(3, 3, away="Göztepe"),
    )

    assert list_values(detail, "meetingIds", "homeScore") == [2, 1]


def test_sessions_of_the_weekend_are_listed_in_order_whatever_their_type(get_detail):
    detail = get_detail(
        create_session("race", "14T13"),
        create_session("qualifying", "13T14"),
        create_session("qualifying", "13T13"),
        create_session("shakedown", "12T09"),
        create_session("practice", "17T09", round="2", title="Monako GP"),
    )

    session_types = list_values(detail, "sessionIds", "sessionType")
    assert session_types == ["shakedown", "qualifying", "qualifying", "race"]


def test_teams_include_every_classified_driver_and_constructor(get_detail):
    results = [
        {"position": position, "participant": name, "constructor": "Ferrari"}
        for position, name in enumerate(["Ali Ak", "Can Er", "Efe Su", "Ozan Yel"], start=1)
    ]

    detail = get_detail(create_session("race", "14T13", status="finished", results=results))

    expected_ids = {row[key] for row in detail["results"] for key in ("teamId", "constructorId")}
    assert len(expected_ids) == 5
    assert {team["id"] for team in detail["teams"]} == expected_ids


@pytest.mark.parametrize(("competition", "expected"), [("super-lig", True), ("ufc", False)])
def test_has_standings_tells_whether_the_season_has_a_table(get_detail, competition, expected):
    detail = get_detail(create_scored_record("finished", 1, 0, competition=competition))

    assert detail["hasStandings"] is expected


@pytest.mark.parametrize(("event_id", "expected"), [("unknown", 404), ("a%00b", 422)])
def test_unknown_or_malformed_id_is_refused(client, event_id, expected):
    assert client.get(f"/events/{event_id}").status_code == expected
