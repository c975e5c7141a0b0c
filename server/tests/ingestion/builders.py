"""Builders of ingestion input, and a reader of the stored result."""

from tests.factories import MATCH_DATE, get_only_event


def create_incident(incident_id, minute, side="home", **fields):
    return {"id": incident_id, "type": "goal", "minute": minute, "teamSide": side} | fields


def create_match(**fields):
    """The openfootball form of `create_record`'s match."""
    return {
        "round": "Matchday 17",
        "date": MATCH_DATE,
        "time": "19:00",
        "team1": "Galatasaray",
        "team2": "Fenerbahçe",
    } | fields


def get_detail(client, date=MATCH_DATE):
    return client.get(f"/events/{get_only_event(client, date)['id']}").json()


def get_score(event):
    return event["homeScore"], event["awayScore"]


def list_errors(report):
    return [(error.field, error.value) for error in report.errors]
