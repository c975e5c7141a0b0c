"""Compares two spellings of a team's or an athlete's name."""

import re
from functools import lru_cache
from typing import NamedTuple

from rapidfuzz import fuzz

from naklen.broadcasts.listings.markers import GENDER_WORDS, has_junior_marker, split_words

MIN_WORD_SIMILARITY = 87
MAX_ABBREVIATION_LENGTH = 4
MIN_ENDING_LENGTH = 4

# Legal forms and particles: their presence does not distinguish one club from another.
IGNORED_WORD_PATTERN = re.compile(
    "fc|cf|afc|cfc|acf|sk|fk|jk|ac|as|ss|ssc|sc|sv|us|ud|cd|rc|rcd|bc|bk|kk|vfb|vfl|tsg|fsv|ogc"
    "|osc|sco|aj|club|clube|kulubu|calcio|futbol|basket|basketbol|voleybol|hentbol|de|and"
    "|spor|belediye|belediyesi|buyuksehir|bld|bel|bb|bsb"
)
# Words that many clubs share: a name that consists of them matches only exactly.
GENERIC_WORD_PATTERN = re.compile(
    "united|city|town|real|atletico|athletic|sporting|racing|deportivo|olympique|stade|inter"
    "|dinamo|dynamo|union|borussia|hapoel|maccabi|saint|san|al|la|le|yeni|genclik"
)
# Words that tell two clubs of one city apart, so they are never a sponsor.
DISTINGUISHING_WORDS = frozenset({"demir", "genclik", "gucu", "idman", "idmanyurdu"})
TURKISH_EXONYMS = {
    "atina": "athens",
    "barselona": "barcelona",
    "belgrad": "belgrade",
    "benfika": "benfica",
    "bolonya": "bologna",
    "bukres": "bucuresti",
    "cenova": "genoa",
    "kopenhag": "copenhagen",
    "marsilya": "marseille",
    "mayorka": "mallorca",
    "monako": "monaco",
    "munih": "munchen",
    "sevilya": "sevilla",
    "strazburg": "strasbourg",
    "valensiya": "valencia",
    "varsova": "warszawa",
    "venedik": "venezia",
    "viyana": "wien",
}
SYNONYMS = {"utd": "united", "st": "saint", "klj": "koleji"} | TURKISH_EXONYMS
YEAR_PATTERN = re.compile("[0-9]{4}")
GENDER_LETTERS = ("k", "e", "w")
RESERVE_SUFFIXES = ("b", "ii", "2")


class TeamName(NamedTuple):
    words: tuple[str, ...]
    numbers: tuple[str, ...]
    # A youth or reserve side.
    is_junior: bool
    # A year in front names a club of its own: 1922 Konyaspor is not Konyaspor.
    leading_year: str | None


@lru_cache(maxsize=65_536)
def parse_team_name(text: str) -> TeamName:
    words = [word for word in split_words(text) if word not in GENDER_WORDS]
    if len(words) > 1 and words[-1] in GENDER_LETTERS:
        words.pop()
    is_junior = has_junior_marker(text) or (len(words) > 1 and words[-1] in RESERVE_SUFFIXES)
    stems = [SYNONYMS.get(word, word).removesuffix("spor") for word in words if not word.isdigit()]
    significant = [stem for stem in stems if stem and not IGNORED_WORD_PATTERN.fullmatch(stem)]
    numbers = tuple(word for word in words if word.isdigit())
    leading_year = words[0] if words and YEAR_PATTERN.fullmatch(words[0]) else None
    return TeamName(tuple(significant or words), numbers, is_junior, leading_year)


@lru_cache(maxsize=65_536)
def is_generic_word(word: str) -> bool:
    return len(word) < 2 or GENERIC_WORD_PATTERN.fullmatch(word) is not None


@lru_cache(maxsize=65_536)
def is_similar_name(first: TeamName, second: TeamName) -> bool:
    """Allow a sponsor, a shortened name, an abbreviation or a transliteration on either side."""
    if first.is_junior != second.is_junior:
        return False
    if lacks_leading_year(first, second) or lacks_leading_year(second, first):
        return False
    if first.numbers and second.numbers and set(first.numbers).isdisjoint(second.numbers):
        return False
    return (
        "".join(first.words) == "".join(second.words)
        or is_contained(first.words, second.words)
        or is_contained(second.words, first.words)
        or is_contraction(first.words, second.words)
        or is_contraction(second.words, first.words)
    )


def lacks_leading_year(name: TeamName, other: TeamName) -> bool:
    return other.leading_year is not None and other.leading_year not in name.numbers


def is_generic_short_form(name: TeamName, full_name: TeamName) -> bool:
    """Whether `name` is only the common part of `full_name`: Racing for Racing Santander."""
    return name.is_junior == full_name.is_junior and all(
        is_generic_word(word) and word in full_name.words for word in name.words
    )


def is_contained(words: tuple[str, ...], other_words: tuple[str, ...]) -> bool:
    """Whether each of `words` occurs in `other_words`, at least one of them unabbreviated."""
    remaining = list(other_words)
    unmatched = []
    for word in words:
        match = next((other for other in remaining if is_similar_word(word, other)), None)
        if match is None:
            unmatched.append(word)
        else:
            remaining.remove(match)
    return (
        len(unmatched) < len(words)
        and all(is_abbreviation(word, remaining) for word in unmatched)
        and not all(map(is_generic_word, words))
        and DISTINGUISHING_WORDS.isdisjoint(remaining)
    )


def is_contraction(words: tuple[str, ...], other_words: tuple[str, ...]) -> bool:
    """Whether `words` end with the initial and the ending of a one-word name: `K.Paşa`."""
    if len(words) < 2 or len(other_words) != 1:
        return False
    (initial, ending), (full_word,) = words[-2:], other_words
    return (
        len(initial) == 1
        and len(ending) >= MIN_ENDING_LENGTH
        and full_word.startswith(initial)
        and full_word.endswith(ending)
    )


def is_similar_word(first: str, second: str) -> bool:
    return first == second or (
        first.isalpha() and second.isalpha() and fuzz.ratio(first, second) >= MIN_WORD_SIMILARITY
    )


def is_abbreviation(word: str, full_words: list[str]) -> bool:
    """Whether `word` is the start of one of `full_words` or a run of their initials."""
    return (
        word.isalpha()
        and len(word) <= MAX_ABBREVIATION_LENGTH
        and (
            any(full_word.startswith(word) for full_word in full_words)
            or word in "".join(full_word[0] for full_word in full_words)
        )
    )
