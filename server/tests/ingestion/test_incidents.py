import pytest

from naklen.events.parts import Incident, IncidentFacts, Score
from naklen.ingestion.incidents import merge_incidents
from tests.factories import create_scored_record
from tests.ingestion.builders import create_incident, get_detail

G1, G2 = create_incident("g1", 10), create_incident("g2", 20)
CARD = create_incident("c1", 5, type="card_yellow")


def merge(stored, incoming, home_score):
    return merge_incidents(
        [Incident.model_validate(item) for item in stored],
        [IncidentFacts.model_validate(item) for item in incoming],
        Score(home=home_score, away=0),
    )


def describe_incident(incident):
    if incident.is_cancelled:
        return f"{incident.id} cancelled"
    score = incident.score
    return f"{incident.id} {score.home}-{score.away}" if score else incident.id


@pytest.mark.parametrize(
    ("stored", "incoming", "home_score", "expected"),
    [
        pytest.param([], [G2, G1], 2, ["g1 1-0", "g2 2-0"], id="sorted by minute"),
        pytest.param([], [G1], 0, ["g1 1-0"], id="goal before the score"),
        pytest.param([G1], [], 0, ["g1 cancelled"], id="goal and score withdrawn"),
        pytest.param([G1], [], 1, ["g1 1-0"], id="goal omitted, score kept"),
        pytest.param([G1], [G2], 1, ["g1 cancelled", "g2 1-0"], id="goal replaced"),
        pytest.param([G1 | {"isCancelled": True}], [], 1, ["g1 cancelled"], id="stays cancelled"),
        pytest.param([G1 | {"isCancelled": True}], [G1], 1, ["g1 1-0"], id="goal restored"),
        pytest.param([CARD], [], 0, [], id="card withdrawn"),
        pytest.param(
            [], [G1 | {"type": "own_goal", "teamSide": "away"}], 1, ["g1 1-0"], id="own goal"
        ),
        pytest.param([], [G1 | {"points": 7}], 7, ["g1 7-0"], id="touchdown"),
    ],
)
def test_merged_timeline(stored, incoming, home_score, expected):
    assert list(map(describe_incident, merge(stored, incoming, home_score))) == expected


def test_period_end_follows_stoppage_time_and_the_shootout_follows_both():
    incidents = [
        create_incident("kick", 120, type="shootout_goal"),
        create_incident("end", 120, type="period_end"),
        create_incident("goal", 120, stoppageMinute=2),
    ]

    assert list(map(describe_incident, merge([], incidents, 1))) == ["goal 1-0", "end", "kick"]


def test_resent_goal_is_edited_in_place(ingest, client):
    ingest(create_scored_record("live", 1, 0, incidents=[G1 | {"playerName": "Ali"}]))

    ingest(create_scored_record("live", 1, 0, incidents=[G1 | {"playerName": "Can"}]))

    assert [item["playerName"] for item in get_detail(client)["incidents"]] == ["Can"]


def test_record_without_incidents_keeps_the_timeline(ingest, client):
    ingest(create_scored_record("live", 1, 0, incidents=[CARD, G1]))

    ingest(create_scored_record("halftime", 1, 0))

    assert [item["id"] for item in get_detail(client)["incidents"]] == ["c1", "g1"]


def test_lower_score_without_incidents_cancels_the_latest_goal(ingest, client):
    ingest(create_scored_record("live", 2, 0, incidents=[CARD, G1, G2]))

    ingest(create_scored_record("live", 1, 0))

    assert [item["isCancelled"] for item in get_detail(client)["incidents"]] == [False, False, True]


def test_another_sources_ids_for_the_same_goal_cancel_nothing(ingest, client):
    ingest(create_scored_record("live", 1, 0, incidents=[G1]))

    ingest(create_scored_record("live", 1, 0, incidents=[G1 | {"id": "x"}]), source="other")

    assert [item["id"] for item in get_detail(client)["incidents"]] == ["x"]
