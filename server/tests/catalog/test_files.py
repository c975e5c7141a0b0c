from collections import Counter

import pytest

from naklen.catalog import files
from naklen.catalog.sports import SportId
from naklen.catalog.team_resolver import create_team_id
from naklen.core.text import fold_text


def list_duplicates(values):
    return [value for value, count in Counter(values).items() if count > 1]


def fold_names(*names):
    return {fold_text(name) for name in names if name}


def compute_contrast_with_white(color):
    channels = [int(color[index : index + 2], 16) / 255 for index in (1, 3, 5)]
    red, green, blue = (
        value / 12.92 if value <= 0.04045 else ((value + 0.055) / 1.055) ** 2.4
        for value in channels
    )
    return 1.05 / (0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05)


@pytest.mark.parametrize(
    "read_entries",
    [files.read_competitions, files.read_teams, files.read_channels, files.read_rights_rules],
)
def test_ids_are_distinct(read_entries):
    assert list_duplicates(entry.id for entry in read_entries()) == []


def test_catalog_has_120_competitions_over_all_sports():
    competitions = [item for item in files.read_competitions() if not item.id.startswith("other-")]

    assert len(competitions) >= 120
    assert {competition.sport_id for competition in competitions} == set(SportId)


def test_competition_name_identifies_one_competition_of_its_sport():
    keys = [
        (item.sport_id, key)
        for item in files.read_competitions()
        for key in fold_names(item.name, item.name_en, *item.aliases)
    ]

    assert list_duplicates(keys) == []


def test_channel_name_identifies_one_channel():
    keys = [key for item in files.read_channels() for key in fold_names(item.name, *item.aliases)]

    assert list_duplicates(keys) == []


def test_white_text_is_readable_on_every_channel_color():
    channels = files.read_channels()

    assert [item.id for item in channels if compute_contrast_with_white(item.color) < 4.5] == []


def test_channel_short_name_fits_a_chip():
    assert [item.id for item in files.read_channels() if len(item.short_name) > 10] == []


def test_team_name_identifies_one_team_of_its_sport_and_gender():
    keys = [
        (team.sport_id, team.gender, key)
        for team in files.read_teams()
        for key in fold_names(team.name, team.name_en, team.short_name, *team.aliases)
    ]

    assert list_duplicates(keys) == []


def test_team_id_is_the_one_that_ingestion_derives_from_one_of_its_names():
    def derive_ids(team):
        names = (team.name, *team.aliases)
        return {create_team_id(name, team.sport_id, team.gender) for name in names}

    assert [team.id for team in files.read_teams() if team.id not in derive_ids(team)] == []
