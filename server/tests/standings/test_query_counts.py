import pytest
from sqlalchemy import event

from tests.standings.builders import create_matches

SEASON_PATH = "/competitions/champions-league/seasons/champions-league-2026-27"


def create_season_records(match_count):
    lines = [f"Aa 1-0 Club{index}" for index in range(match_count)]
    return [
        *create_matches(*lines, competition="champions-league", round="1"),
        *create_matches(*lines, competition="champions-league", round="playoff"),
    ]


@pytest.mark.parametrize(
    "path",
    [
        "/search?q=club",
        "/teams/aa",
        "/competitions/champions-league",
        f"{SEASON_PATH}/standings",
        f"{SEASON_PATH}/fixtures",
        f"{SEASON_PATH}/bracket",
    ],
)
def test_query_count_does_not_grow_with_the_row_count(client, services, ingest, path):
    statements = []
    event.listen(services.engine, "before_cursor_execute", lambda *args: statements.append(args))

    def count_queries(match_count):
        ingest(*create_season_records(match_count))
        statements.clear()
        client.get(path).raise_for_status()
        return len(statements)

    assert count_queries(1) == count_queries(20) > 0
