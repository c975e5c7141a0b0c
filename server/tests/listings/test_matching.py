import pytest

from tests.factories import MATCH_DATE, create_record, get_events, get_only_event
from tests.listings.helpers import (
    create_row,
    get_confirmed_channels,
    get_only_channels,
    get_outcomes,
    get_review_reasons,
    import_rows,
)

VOLLEYBALL_RECORD = create_record(id="volleyball", competition="sultanlar-ligi")


@pytest.mark.parametrize(
    ("home", "away", "title"),
    [
        ("Galatasaray", "Fenerbahçe", "GALATASARAY-FENERBAHCE (Canlı)"),
        ("Galatasaray", "Fenerbahçe", "GS - FB"),
        ("Konyaspor", "Kasımpaşa", "Yeni Sponsor Konyaspor - Kasımpaşa A.Ş."),
        ("Galatasaray", "Fenerbahçe", "Galatasaray / Fenerbahçe"),
        ("Gaziantep FK", "Kasımpaşa", "G.Antep - K.Paşa"),
        ("Venezia", "Genoa", "Venedik - Cenova"),
        ("Osasuna", "Racing Santander", "Osasuna - Racing Club"),
    ],
)
def test_spelling_of_both_sides_binds(client, ingest, home, away, title):
    ingest(create_record(home=home, away=away))
    import_rows(client, create_row(match=title))
    assert get_only_channels(client) == ["bein-sports-1"]


@pytest.mark.parametrize(
    ("time", "expected"), [("18:30", "bound"), ("19:30", "bound"), ("19:31", "review")]
)
def test_row_binds_within_30_minutes_of_the_kickoff(client, ingest, time, expected):
    ingest(create_record())
    assert get_outcomes(import_rows(client, create_row(time=time))) == [expected]


def test_womens_volleyball_row_binds_only_to_womens_volleyball(client, ingest):
    mens_volleyball = create_record(id="men", competition="efeler-ligi")
    ingest(create_record(), VOLLEYBALL_RECORD, mens_volleyball)
    import_rows(client, create_row(sport="Voleybol", match="Galatasaray (K) - Fenerbahçe (K)"))
    bound = [
        event["competitionId"] for event in get_events(client) if get_confirmed_channels(event)
    ]
    assert bound == ["sultanlar-ligi"]


def test_same_title_after_midnight_does_not_bind(client, ingest):
    ingest(create_record(startAt=f"{MATCH_DATE}T19:00:00Z"))
    replay = create_row(date="18.01.2027", time="01:30", channel="beIN SPORTS 2")
    report = import_rows(client, create_row(time="22:00"), replay)
    assert get_outcomes(report) == ["bound", "review"]
    assert get_only_channels(client) == ["bein-sports-1"]


@pytest.mark.parametrize(
    ("home", "away", "title", "expected"),
    [
        ("Bursaspor", "Boluspor", "Bursaspor - Bodrum FK", "team_conflict"),
        ("Paris Saint-Germain", "Lens", "Paris FC - Lens", "team_conflict"),
        ("Galatasaray", "Fenerbahçe", "Fenerbahçe - Galatasaray", "sides_reversed"),
    ],
)
def test_other_pairing_goes_to_review(client, ingest, home, away, title, expected):
    ingest(create_record(home=home, away=away))
    import_rows(client, create_row(match=title))
    assert get_only_channels(client) == []
    assert get_review_reasons(client) == [expected]


@pytest.mark.parametrize(
    "cells",
    [
        {"match": "Galatasaray U19 - Fenerbahçe U19"},
        {"competition": "U19 Elit A Ligi"},
        {"match": "Galatasaray (K) - Fenerbahçe (K)"},
        {"match": "(K) Galatasaray - Fenerbahçe"},
        {"match": "Galatasaray WFC - Fenerbahçe Ladies"},
        {"match": "Galatasaray 19 Yaş Altı - Fenerbahçe 19 Yaş Altı"},
        {"match": "Galatasaray Efsaneler - Fenerbahçe Efsaneler"},
        {"match": "Galatasaray 2 - Fenerbahçe A2"},
        {"sport": "Kadın Futbol"},
        {"sport": "Futbol U19"},
        {"sport": "Basketbol"},
        {"sport": "", "competition": "Hentbol Erkekler 2. Ligi"},
        {"sport": "", "match": "Galatasaray - Fenerbahçe (Basketbol)"},
    ],
)
def test_other_squad_of_the_same_clubs_gets_its_own_event(client, ingest, cells):
    ingest(create_record())
    assert get_outcomes(import_rows(client, create_row(**cells))) == ["created"]


@pytest.mark.parametrize("start_at", [f"{MATCH_DATE}T16:00:00Z", "2027-01-14"])
@pytest.mark.parametrize(
    "cells",
    [
        {"competition": "Ziraat Türkiye Kupası"},
        {"competition": "Yeni Sponsor Kupası"},
        {"match": "Galatasaray - Fenerbahçe (Hazırlık)"},
    ],
)
def test_cup_tie_or_friendly_near_a_league_fixture_goes_to_review(client, ingest, start_at, cells):
    ingest(create_record(startAt=start_at))
    import_rows(client, create_row(**cells))
    assert get_review_reasons(client) == ["competition_mismatch"]


def test_same_clubs_in_an_unsupported_sport_are_rejected(client, ingest):
    ingest(create_record())
    report = import_rows(client, create_row(sport="", competition="Sutopu Ligi"))
    assert get_outcomes(report) == ["rejected"]


@pytest.mark.parametrize("channel", ["beIN SPORTS 1+TRT Spor", "beIN 1 (şifreli), TRT Spor canlı"])
def test_channel_cell_with_a_plus_or_a_remark_keeps_both_channels(client, ingest, channel):
    ingest(create_record())
    import_rows(client, create_row(channel=channel))
    assert sorted(get_only_channels(client)) == ["bein-sports-1", "trt-spor"]


def test_confirmed_listing_replaces_the_rights_rule(client, ingest):
    ingest(create_record(competition="champions-league"))
    import_rows(client, create_row(channel="TRT Spor"))
    assert [item["channelId"] for item in get_only_event(client)["broadcasts"]] == ["trt-spor"]


def test_row_with_no_sport_binds_if_one_event_fits(client, ingest):
    ingest(create_record())
    assert get_outcomes(import_rows(client, create_row(sport=""))) == ["bound"]


def test_row_with_no_sport_goes_to_review_if_two_events_fit(client, ingest):
    ingest(create_record(), VOLLEYBALL_RECORD)
    import_rows(client, create_row(sport=""))
    assert get_review_reasons(client) == ["multiple_candidates"]


def test_row_sets_an_unconfirmed_kickoff_within_three_days(client, ingest):
    ingest(create_record(startAt="2027-01-14"))
    import_rows(client, create_row())
    event = get_only_event(client)
    assert (event["startAt"], event["isStartTimeConfirmed"]) == (f"{MATCH_DATE}T16:00:00Z", True)


@pytest.mark.parametrize(
    ("rows", "expected"),
    [
        ([create_row(channel="Yayın Yok")], ["time_mismatch"]),
        ([create_row(), create_row(time="13:00")], ["competing_rows", "competing_rows"]),
        ([create_row(competition="Türkiye Kupası")], ["competition_mismatch"]),
    ],
)
def test_doubtful_row_leaves_the_kickoff_unconfirmed(client, ingest, rows, expected):
    ingest(create_record(startAt=MATCH_DATE))
    import_rows(client, *rows)
    assert not get_only_event(client)["isStartTimeConfirmed"]
    assert get_review_reasons(client) == expected


@pytest.mark.parametrize(
    ("status", "competition"), [("postponed", ""), ("scheduled", "Trendyol Süper Lig")]
)
def test_fixture_moved_by_weeks_goes_to_review(client, ingest, status, competition):
    ingest(create_record(status=status))
    import_rows(client, create_row(date="10.02.2027", competition=competition))
    assert get_review_reasons(client) == ["time_mismatch"]


def test_session_binds_by_its_series_and_time(client, ingest):
    ingest(create_record(competition="formula-1", home=None, away=None, title="Bahreyn GP"))
    import_rows(client, create_row(sport="", competition="Formula 1", match="Sıralama Turları"))
    assert get_only_channels(client) == ["bein-sports-1"]
