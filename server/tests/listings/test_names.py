import pytest

from naklen.broadcasts.listings.listing import split_sides
from naklen.broadcasts.listings.markers import find_gender, find_sport
from naklen.broadcasts.listings.names import is_similar_name, parse_team_name


@pytest.mark.parametrize(
    ("first", "second"),
    [
        ("KASIMPAŞA", "Kasimpasa"),
        ("Fenerbahçe S.K.", "Fenerbahçe"),
        ("Yeni Sponsor Konyaspor", "Konyaspor"),
        ("Fenerbahçe Beko", "Fenerbahçe"),
        ("Bodrumspor", "Bodrum FK"),
        ("Serik Bld.", "Serik Spor"),
        ("Leeds Utd", "Leeds United FC"),
        ("KC Chiefs", "Kansas City Chiefs"),
        ("W. Bromwich Albion", "West Bromwich Albion"),
        ("J.Sinner", "Jannik Sinner"),
        ("Olympiakos", "Olympiacos"),
        ("Schalke", "FC Schalke 04"),
        ("1899 Hoffenheim", "TSG 1899 Hoffenheim"),
    ],
)
def test_spellings_of_one_team_are_similar(first, second):
    assert is_similar_name(parse_team_name(first), parse_team_name(second))


@pytest.mark.parametrize(
    ("first", "second"),
    [
        ("Bodrum FK", "Boluspor"),
        ("Manchester City", "Manchester United"),
        ("Real Madrid", "Atletico Madrid"),
        ("Ankaraspor", "Ankaragücü"),
        ("Adanaspor", "Adana Demirspor"),
        ("Inter", "Inter Miami"),
        ("İzlanda", "İrlanda"),
        ("Galatasaray U19", "Galatasaray"),
        ("Real Sociedad B", "Real Sociedad"),
        ("Jong Ajax", "Ajax"),
        ("A.Zverev", "Mischa Zverev"),
        ("1860 Münih", "Münih 1900"),
        ("1922 Konyaspor", "Konyaspor"),
    ],
)
def test_different_teams_are_not_similar(first, second):
    assert not is_similar_name(parse_team_name(first), parse_team_name(second))


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("Lens - Paris Saint-Germain", ("Lens", "Paris Saint-Germain")),
        ("Paris Saint-Germain-Lens", ("Paris Saint-Germain", "Lens")),
        ("Lens–Lille", ("Lens", "Lille")),
        ("Lens vs. Lille", ("Lens", "Lille")),
        ("Sıralama Turları", ()),
        ("Lens - Lille - Nice", ()),
        ("Lens - ?", ()),
    ],
)
def test_title_splits_only_into_exactly_two_sides(title, expected):
    assert split_sides(title) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Beşiktaş (K)", "women"),
        ("Kadınlar Süper Ligi", "women"),
        ("Beşiktaş (E)", "men"),
        ("Beşiktaş J.K.", None),
    ],
)
def test_gender_comes_from_a_marker(text, expected):
    assert find_gender(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("FUTBOL", "football"),
        ("Amerikan Futbolu", "american_football"),
        ("Motosiklet", "motorsport"),
        ("Dövüş Sporları", "mma"),
        ("Masa Tenisi", None),
        ("Plaj Voleybol", None),
        ("Futbol ve Basketbol", None),
    ],
)
def test_sport_is_found_only_if_one_supported_sport_is_named(text, expected):
    assert find_sport(text) == expected
