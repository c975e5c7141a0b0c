import pytest

from tests.factories import create_record, get_events, get_only_event


@pytest.mark.parametrize(
    ("competition", "home", "expected_id"),
    [
        ("super-lig", "KASIMPAŞA SK", "kasimpasa"),
        ("super-lig", "TRABZONSPOR A.Ş.", "trabzonspor"),
        ("super-lig", "Galatasaray İstanbul AŞ", "galatasaray"),
        ("champions-league", "FC Internazionale Milano", "inter"),
        ("champions-league", "Bayern Munich", "bayern-munih"),
        ("world-cup", "Turkey", "turkiye"),
        ("euroleague", "Real Madrid", "real-madrid-basketball"),
        ("sultanlar-ligi", "Galatasaray", "galatasaray-volleyball-women"),
        ("super-lig", {"name": "Beşiktaş", "gender": "women"}, "besiktas-women"),
        ("super-lig", {"name": "Any name", "id": "goztepe"}, "goztepe"),
        ("super-lig", "Yeni Şehir SK", "yeni-sehir-sk"),
        ("champions-league", {"name": "Barcelona", "countryCode": "EU"}, "barcelona"),
        ("copa-libertadores", {"name": "Barcelona", "countryCode": "EC"}, "barcelona-ec"),
    ],
)
def test_spelling_resolves_to_one_id(ingest, client, competition, home, expected_id):
    ingest(create_record(competition=competition, home=home))

    assert get_only_event(client)["homeTeamId"] == expected_id


def test_created_team_is_found_without_its_legal_form(ingest, client):
    ingest(create_record(id="a", home="Yeni Şehir SK"))

    ingest(create_record(id="b", home="Yeni Sehir"))

    assert {event["homeTeamId"] for event in get_events(client)} == {"yeni-sehir-sk"}


def test_catalog_team_wins_over_a_namesake_that_a_feed_created(ingest, client):
    home = {"name": "Inter", "id": "provider-7"}
    ingest(create_record(id="a", competition="euro", home=home, startAt="2027-03-01"))

    ingest(create_record(id="b", competition="euro", home="Inter"))

    assert get_only_event(client)["homeTeamId"] == "inter"


def test_name_of_two_teams_is_rejected_with_both_ids(ingest):
    ingest(create_record(home={"name": "Yıldız", "id": "a"}, away={"name": "Yıldız", "id": "b"}))

    report = ingest(create_record(id="other", home="Yıldız"))

    assert "several teams (a, b)" in report.errors[0].message


def test_id_of_another_sports_team_is_rejected(ingest):
    report = ingest(create_record(home={"name": "Efes", "id": "anadolu-efes-basketball"}))

    assert report.errors[0].message == "is a basketball team"
