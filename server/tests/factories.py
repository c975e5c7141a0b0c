"""Builders of test input, and readers of the resulting API state."""

OPERATOR_TOKEN = "test-operator-token"
OPERATOR_HEADERS = {"Authorization": f"Bearer {OPERATOR_TOKEN}"}
MATCH_DATE = "2027-01-17"


def create_record(**fields):
    """A feed record of Galatasaray - Fenerbahçe on MATCH_DATE at 19:00 in Istanbul."""
    return {
        "id": "derby",
        "competition": "super-lig",
        "season": "2026/27",
        "round": "17",
        "startAt": f"{MATCH_DATE}T16:00:00Z",
        "home": "Galatasaray",
        "away": "Fenerbahçe",
    } | fields


def create_scored_record(status, home_score, away_score, **fields):
    return create_record(status=status, homeScore=home_score, awayScore=away_score, **fields)


def get_events(client, date=MATCH_DATE, **parameters):
    return client.get("/events", params={"date": date, **parameters}).json()["events"]


def get_only_event(client, date=MATCH_DATE, **parameters):
    (event,) = get_events(client, date, **parameters)
    return event
