import pytest
from sqlalchemy import text

from naklen.core.errors import InvalidInputError
from tests.factories import get_only_event
from tests.ingestion.builders import create_match, get_detail, list_errors

OTHER_MATCH = create_match(team1="Beşiktaş", team2="Göztepe")


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("date", "2027-02-30"),
        ("date", "01/02/2027"),
        ("date", 20270117),
        ("time", "25:00"),
        ("time", "19:00 CET"),
        ("time", "19:00 UTC+99"),
        ("status", "unknown"),
        ("score", "1-0"),
        ("team1", ""),
    ],
)
def test_invalid_field_is_named_with_its_value_and_other_matches_are_kept(
    import_matches, name, value
):
    report = import_matches(OTHER_MATCH, create_match(**{name: value}))

    assert (report.created, list_errors(report)) == (1, [(f"matches[1].{name}", str(value))])


def test_ingestion_error_has_the_files_position(import_matches):
    report = import_matches(None, create_match(team2="Galatasaray"))

    assert [error.field for error in report.errors] == ["matches[0]", "matches[1].away"]


@pytest.mark.parametrize(
    ("options", "expected_message"),
    [
        ({"time_zone": "Istanbul"}, "timeZone: .*'Istanbul'"),
        ({"time_zone": None}, "timeZone: is required"),
        ({"competition": "euroleague"}, "competition: .*'euroleague'"),
        ({"name": "Süper Lig 2025/26"}, "season: differs from the file's season 2025/26"),
        ({"name": "Süper Lig 2026/27", "season": "2026"}, "season: .*2026/27 .*'2026'"),
        ({"season": "2025/26"}, "season: differs from the file's season 2026/27 or 2027"),
        ({"name": "English Premier League 2026/27"}, "competition: must be premier-league"),
        ({"competition": "premier-league"}, "competition: .*country of the file's clubs"),
    ],
)
def test_wrong_option_refuses_the_file(import_matches, options, expected_message):
    with pytest.raises(InvalidInputError, match=expected_message):
        import_matches(create_match(), **options)


def test_title_outranks_the_dates_of_a_delayed_tournament(import_matches):
    match = create_match(date="2021-06-11", team1="Turkey", team2="Italy")

    assert import_matches(match, name="Euro 2020", competition="euro", season="2020").created == 1


def test_repeated_import_writes_no_new_row_version(import_matches, services):
    def load_row_versions():
        with services.begin_transaction() as session:
            queries = (text(f"SELECT xmin::text FROM {name}") for name in ("events", "seasons"))
            return [session.scalars(query).all() for query in queries]

    match = create_match(score={"ht": [1, 0], "ft": [1, 0]}, goals1=[{"name": "Ali", "minute": 3}])
    import_matches(match, OTHER_MATCH)
    expected_versions = load_row_versions()

    import_matches(match, OTHER_MATCH)

    assert load_row_versions() == expected_versions


def test_times_with_offsets_need_no_time_zone(import_matches):
    assert import_matches(create_match(time="13:00 UTC-6"), time_zone=None).created == 1


def test_undecided_pairing_is_ignored(import_matches):
    report = import_matches(create_match(team1="W101", team2="3A/B/C"))

    assert (report.created, report.ignored) == (0, 1)


def test_tied_shootout_is_reported_and_the_match_has_no_winner(import_matches, client):
    report = import_matches(create_match(score={"ft": [1, 0], "et": [1, 0], "p": [4, 4]}))

    event = get_only_event(client)
    assert list_errors(report) == [("matches[0].score.p", "4-4")]
    assert (event["homeScore"], event["shootoutScore"], event["winner"]) == (1, None, None)


def test_file_with_only_goals_keeps_a_fuller_files_cards(import_matches):
    match = create_match(score=[1, 0], goals1=[{"name": "Ali", "minute": 30}])
    import_matches(match | {"bookings": [[{"type": "Y", "name": "Can", "minute": 10}]]})

    assert import_matches(match).unchanged == 1


def test_corrected_file_removes_a_goal_instead_of_cancelling_it(import_matches, client):
    goals = [{"name": "Ali", "minute": 30}, {"name": "Can", "minute": 60}]
    import_matches(create_match(score=[2, 0], goals1=goals))

    import_matches(create_match(score=[1, 0], goals1=goals[:1]))

    assert [item["playerName"] for item in get_detail(client)["incidents"]] == ["Ali"]
