"""Builders of registrations and of live records, and a sender that records."""

from uuid import uuid4

from sqlalchemy import text

from naklen.core.clock import get_current_time
from tests.accounts.factories import create_session_headers, create_user
from tests.factories import create_scored_record

SECRET = "install-secret-of-32-characters-or-more"
HOME_TEAM_ID = "galatasaray"
AWAY_TEAM_ID = "fenerbahce"


class RecordingSender:
    def __init__(self):
        self.pushes = []
        self.invalid_tokens = set()

    def send_pushes(self, pushes):
        self.pushes += pushes
        return self.invalid_tokens

    def get_messages(self, token="token"):
        return [push.message for push in self.pushes for item in push.tokens if item == token]


def create_live_record(home_score=0, away_score=0, status="live", **fields):
    """A record of a match that started within this minute, at any date of the test run."""
    start_at = get_current_time().replace(second=0, microsecond=0).isoformat()
    return create_scored_record(status, home_score, away_score, **{"startAt": start_at} | fields)


def create_goal(goal_id, minute, **fields):
    return {"id": goal_id, "type": "goal", "minute": minute, "teamSide": "home"} | fields


def create_preference(scope, target_id=None, **flags):
    return {"scope": scope, "targetId": target_id, **flags}


def register_device(client, team_ids=(HOME_TEAM_ID,), preferences=(), headers=None, **fields):
    body = {
        "installId": str(uuid4()),
        "pushToken": "token",
        "platform": "android",
        "rules": {"followedTeamIds": list(team_ids), "preferences": list(preferences)},
    }
    headers = {"X-Install-Secret": SECRET} | (headers or {})
    return client.post("/devices", json=body | fields, headers=headers)


def sign_in_user(services):
    """Return a new user's id and the headers of its session."""
    user = create_user(services)
    return user.id, create_session_headers(services, user)


def count_rows(services, table_name):
    with services.engine.connect() as connection:
        return connection.scalar(text(f"SELECT count(*) FROM {table_name}"))
