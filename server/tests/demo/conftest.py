from datetime import UTC, datetime, timedelta
from random import Random

import pytest

from dev.demo.schedule import iterate_fixtures

SEEDED_MOMENTS = [
    datetime(2027, 1, 1, tzinfo=UTC) + timedelta(minutes=minutes)
    for minutes in Random(1).sample(range(4 * 365 * 24 * 60), 4)
]
SEASON_BOUNDARIES = [datetime(2027, 9, 2, 21, tzinfo=UTC), datetime(2028, 1, 6, 21, tzinfo=UTC)]


@pytest.fixture(params=SEEDED_MOMENTS + SEASON_BOUNDARIES, ids=datetime.isoformat)
def moment(request):
    return request.param


@pytest.fixture(scope="session")
def year_fixtures():
    """A year of fixtures by start time, which spans the start of both kinds of season."""
    fixtures = iterate_fixtures(datetime(2027, 3, 1, tzinfo=UTC), datetime(2028, 3, 1, tzinfo=UTC))
    return sorted(fixtures, key=lambda fixture: fixture.start_at)
