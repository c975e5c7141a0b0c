"""Invented people: squads, referees and the athletes of individual sports."""

from functools import cache

from dev.demo.data_files import read_data_file
from dev.demo.randomness import create_random
from naklen.catalog.enums import Gender

SQUAD_SIZE = 20
DOMESTIC_PLAYER_COUNT = 12
NAME_COUNTRIES = {"AR": "ES", "MX": "ES", "PT": "BR", "AT": "DE", "AU": "GB", "CA": "US"}


@cache
def read_names(gender: Gender) -> dict[str, list[str]]:
    """Return every full name, by country code."""
    return {
        country_code: [
            f"{first_name} {surname}"
            for first_name in parts[gender].split()
            for surname in parts["surnames"].split()
        ]
        for country_code, parts in read_data_file("names.yaml").items()
    }


@cache
def list_people(gender: Gender, seed: str) -> list[tuple[str, str]]:
    """Return every `(name, country_code)` once, in an order that depends on `seed`."""
    people = [(name, code) for code, names in read_names(gender).items() for name in names]
    create_random(seed).shuffle(people)
    return people


def list_domestic_names(gender: Gender, country_code: str) -> list[str]:
    """Fall back to the names of all countries where `country_code` has none."""
    names = read_names(gender)
    domestic_names = names.get(NAME_COUNTRIES.get(country_code, country_code[:2]))
    return domestic_names or [name for name, _ in list_people(gender, "any")]


@cache
def create_squad(seed: str, gender: Gender, country_code: str) -> list[str]:
    """Return SQUAD_SIZE players with distinct surnames, most of them domestic."""
    random = create_random(seed, gender)
    names = random.sample(list_domestic_names(gender, country_code), DOMESTIC_PLAYER_COUNT)
    names += [name for name, _ in random.sample(list_people(gender, "any"), 2 * SQUAD_SIZE)]
    squad = list({name.split()[-1]: name for name in names}.values())[:SQUAD_SIZE]
    random.shuffle(squad)
    return squad
