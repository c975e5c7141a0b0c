import pytest
from sqlalchemy import update

from naklen.events.models import Event
from tests.factories import create_record, create_scored_record, get_only_event
from tests.ingestion.builders import create_match, get_score

FEED_START = "2027-01-17T16:00:00Z"
OPERATOR_START = "2027-01-17T18:30:00Z"


@pytest.fixture
def operator_start(import_matches, services):
    import_matches(create_match(time=None))
    with services.begin_transaction() as session:
        session.execute(
            update(Event).values(
                start_at=OPERATOR_START, is_start_time_confirmed=True, is_start_set_by_operator=True
            )
        )


def test_feed_updates_an_openfootball_fixture(ingest, import_matches, client):
    import_matches(create_match(time="13:00"))

    ingest(create_record())

    assert get_only_event(client)["startAt"] == FEED_START


def test_openfootball_does_not_move_a_feeds_fixture(ingest, import_matches):
    ingest(create_record())

    assert import_matches(create_match(time="13:00")).ignored == 1


@pytest.mark.parametrize("status", ["live", "finished"])
def test_openfootball_does_not_replace_a_feeds_score(ingest, import_matches, client, status):
    ingest(create_scored_record(status, 2, 1))

    import_matches(create_match(score=[0, 0]))

    assert get_score(get_only_event(client)) == (2, 1)


def test_openfootball_supplies_a_missing_result_and_keeps_the_feeds_start(
    ingest, import_matches, client
):
    ingest(create_record())

    import_matches(create_match(time=None, score=[3, 1]))

    event = get_only_event(client)
    assert (get_score(event), event["startAt"]) == ((3, 1), FEED_START)


def test_openfootball_result_is_ignored_once_the_feed_has_swapped_the_sides(ingest, import_matches):
    import_matches(create_match())
    ingest(create_record())
    ingest(create_record(home="Fenerbahçe", away="Galatasaray"))

    assert import_matches(create_match(score=[3, 1])).ignored == 1


def test_openfootball_never_clears_a_score(import_matches, client):
    import_matches(create_match(score=[3, 1]))

    import_matches(create_match())

    assert get_score(get_only_event(client)) == (3, 1)


@pytest.mark.usefixtures("operator_start")
class TestOperatorStart:
    def test_outranks_openfootball(self, import_matches, client):
        import_matches(create_match(time="13:00"))

        assert get_only_event(client)["startAt"] == OPERATOR_START

    def test_outranks_a_feeds_bare_date(self, ingest, client):
        ingest(create_record(startAt="2027-01-17"))

        assert get_only_event(client)["startAt"] == OPERATOR_START

    def test_yields_to_a_feeds_confirmed_time(self, ingest, client):
        ingest(create_record())

        assert get_only_event(client)["startAt"] == FEED_START
