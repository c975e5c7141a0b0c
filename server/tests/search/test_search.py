import json
from pathlib import Path

import pytest

from naklen.catalog.files import read_teams
from naklen.core.text import fold_text
from naklen.search.popularity import POPULAR_TEAM_IDS
from naklen.search.teams import SHORTLIST_LENGTH
from tests.factories import create_record

# The app's offline search is tested with the same file.
VECTORS = json.loads((Path(__file__).parent / "folding_vectors.json").read_bytes())


def search_ids(client, text, section="teams"):
    return [item["id"] for item in client.get("/search", params={"q": text}).json()[section]]


@pytest.mark.parametrize(("text", "expected"), VECTORS["folding"])
def test_text_folds_to_lower_case_ascii_words(text, expected):
    assert fold_text(text) == expected


@pytest.mark.parametrize(("text", "team_name"), VECTORS["matches"])
def test_part_of_a_name_in_any_spelling_finds_its_team(client, ingest, text, team_name):
    ingest(create_record(home=team_name))
    (event,) = client.get("/events?date=2027-01-17").json()["events"]

    assert event["homeTeamId"] in search_ids(client, text)


@pytest.mark.parametrize(
    ("text", "expected_id"),
    [
        ("cimbom", "galatasaray"),
        ("FB", "fenerbahce"),
        ("galatasary", "galatasaray"),
        ("fenrbahçe", "fenerbahce"),
        ("besitkas", "besiktas"),
    ],
)
def test_alias_or_misspelling_finds_its_team_first(client, text, expected_id):
    assert search_ids(client, text)[0] == expected_id


def test_exact_name_precedes_a_prefix_which_precedes_an_infix(client, ingest):
    ingest(
        create_record(id="1", home="Akzeytin", away="Zeytinli"),
        create_record(id="2", home="Zeytin"),
    )

    assert search_ids(client, "zeytin") == ["zeytin", "zeytinli", "akzeytin"]


def test_popular_team_precedes_others_with_the_same_prefix(client, ingest):
    ingest(create_record(home="Gabala"))

    assert search_ids(client, "ga")[0] == "galatasaray"


@pytest.mark.parametrize(
    ("text", "expected_id"),
    [
        ("SÜPER LİG", "super-lig"),
        ("superlig", "super-lig"),
        ("sampiyonlar", "champions-league"),
        ("champions league", "champions-league"),
        ("bundesliqa", "bundesliga"),
    ],
)
def test_competition_is_found_by_either_name_or_a_misspelling(client, text, expected_id):
    assert search_ids(client, text, "competitions")[0] == expected_id


def test_catch_all_competitions_are_not_found(client):
    assert search_ids(client, "diğer", "competitions") == []


@pytest.mark.parametrize("text", ["%%", "__", "\x00\x00", "  ", "qqqqxxxx", "🦄" * 100])
def test_text_that_names_nothing_gives_empty_sections(client, text):
    assert client.get("/search", params={"q": text}).json() == {"teams": [], "competitions": []}


@pytest.mark.parametrize("text", ["g", "g" * 101])
def test_text_outside_the_length_limits_is_refused(client, text):
    assert client.get("/search", params={"q": text}).status_code == 422


def test_suggestions_start_with_the_most_popular_teams(client):
    teams = client.get("/teams").json()["teams"]

    assert [team["id"] for team in teams[:3]] == ["galatasaray", "fenerbahce", "besiktas"]


def test_suggestions_for_a_sport_hold_only_that_sport(client, ingest):
    ingest(create_record(competition="australian-open", home="Ada Ak", away="Ece Er"))

    teams = client.get("/teams?sport=tennis").json()["teams"]

    assert {team["sportId"] for team in teams} == {"tennis"}


def test_every_popular_team_is_in_the_catalog():
    assert set(POPULAR_TEAM_IDS) <= {team.id for team in read_teams()}


def test_catalog_team_is_found_among_more_matches_than_the_shortlist_holds(client, ingest):
    names = [f"Ka Aday {index}" for index in range(SHORTLIST_LENGTH)]
    ingest(*(create_record(id=name, home=name) for name in names))

    assert "kasimpasa" in search_ids(client, "ka")
