"""Feed records written as score lines, and readers of a season's views."""

from datetime import UTC, datetime, timedelta

from tests.factories import create_record

FIRST_START = datetime(2025, 1, 1, 18, tzinfo=UTC)


def create_match(index, line, **fields):
    """Convert "Aa 2-1 Bb" to a finished record, or "Aa - Bb" to a scheduled one, on day `index`."""
    home, score, away = line.split()
    record = create_record(
        id=f"{fields.get('round')}-{index}-{home}-{away}",
        startAt=(FIRST_START + timedelta(days=index)).isoformat(),
        home=home,
        away=away,
    )
    if score != "-":
        home_score, away_score = map(int, score.split("-"))
        record |= {"status": "finished", "homeScore": home_score, "awayScore": away_score}
    return record | fields


def create_matches(*lines, **fields):
    return [create_match(index, line, **fields) for index, line in enumerate(lines)]


def get_view(client, view, competition="super-lig", season="2026-27"):
    response = client.get(f"/competitions/{competition}/seasons/{competition}-{season}/{view}")
    assert response.status_code == 200, response.text
    return response.json()


def get_rows(client, competition="super-lig", season="2026-27"):
    return get_view(client, "standings", competition, season)["rows"]
