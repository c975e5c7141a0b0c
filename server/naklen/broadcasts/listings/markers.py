"""Reads what a listing's text says about its sport, gender, age group and kind of programme."""

import re
from functools import lru_cache

from naklen.catalog.enums import Gender
from naklen.catalog.sports import SportId
from naklen.core.text import fold_text

WOMEN_WORDS = frozenset(
    {"kadin", "kadinlar", "bayan", "bayanlar", "kiz", "kizlar", "women", "womens", "ladies", "wfc"}
    | {"femenino", "femenina", "femeni", "feminino", "feminine", "feminines", "femminile"}
    | {"frauen", "vrouwen"}
)
MEN_WORDS = frozenset({"erkek", "erkekler", "men", "mens"})
GENDER_WORDS = WOMEN_WORDS | MEN_WORDS

SINGLE_LETTER_GAP_PATTERN = re.compile(r"(?<=\b[a-z]) (?=[a-z]\b)")
WOMEN_LABEL_PATTERN = re.compile(r"[(\[][kw][)\]]", re.IGNORECASE)
JUNIOR_PATTERN = re.compile(
    r"\b(u ?(1[3-9]|2[0-3])|youth|genclik ligi|gencler ligi|umit|paf|rezerv|reserves?|gelisim"
    r"|akademi|academy|altyapi|jong|castilla|primavera|next gen|a2|(1[3-9]|2[0-3]) yas|genc$"
    r"|genc takimi?|premier (lig|league) 2|efsaneler|efsaneleri|legends|veteranlar)\b"
)
NON_LEAGUE_PATTERN = re.compile(
    r"\b(kupa|kupasi|cup|copa|coppa|coupe|pokal|taca|beker|hazirlik|dostluk|friendly)\b"
)
NOT_LIVE_PATTERN = re.compile(
    r"\b(tekrar|tekrari|bant|banttan|ozet|ozeti|ozetler|ozetleri|replay|highlights|program"
    r"|programi|studyo|studio|(mac|yaris) (onu|sonu|oncesi|sonrasi)|kura cekimi)\b"
)
SPORT_PATTERN = re.compile(
    r"\b(?:(?P<american_football>amerikan futbolu|american football|nfl)"
    r"|(?P<football>futbol|football|soccer)"
    r"|(?P<basketball>basketbol|basketball|basket)"
    r"|(?P<volleyball>voleybol|volleyball)"
    r"|(?P<tennis>tenis|tennis)"
    r"|(?P<handball>hentbol|handball)"
    r"|(?P<mma>mma|ufc|dovus sporlari|karma dovus sanatlari|mixed martial arts)"
    r"|(?P<motorsport>motor ?spor(?:lari|u|ts?)|motosiklet|formula 1|f1|moto ?gp|ralli))\b"
)
# Variants that contain a supported sport's name and are another sport.
OTHER_SPORT_PATTERN = re.compile(
    r"\b(masa|table|plaj|beach|salon|futsal|sandalye|ampute|e spor|su ?topu)\b"
)


@lru_cache(maxsize=65_536)
def split_words(text: str) -> tuple[str, ...]:
    """Return the folded words. Dotted initials form one word: `S.K. (K)` gives `sk`, `k`."""
    parts = (fold_text(part) for part in re.split(r"[()]", text))
    return tuple(word for part in parts for word in SINGLE_LETTER_GAP_PATTERN.sub("", part).split())


def find_gender(*texts: str) -> Gender | None:
    """Return the gender that a word, `(K)` or a final `K`, `W` or `E` in `texts` states."""
    for text in texts:
        words = split_words(text)
        if WOMEN_LABEL_PATTERN.search(text):
            return Gender.WOMEN
        if not WOMEN_WORDS.isdisjoint(words) or words[-1:] in (("k",), ("w",)):
            return Gender.WOMEN
        if not MEN_WORDS.isdisjoint(words) or words[-1:] == ("e",):
            return Gender.MEN
    return None


def has_junior_marker(text: str) -> bool:
    """Whether `text` names a youth, reserve or veterans' side."""
    return JUNIOR_PATTERN.search(fold_text(text)) is not None


def has_non_league_marker(text: str) -> bool:
    """Whether `text` names a cup tie or a friendly."""
    return NON_LEAGUE_PATTERN.search(fold_text(text)) is not None


def has_not_live_marker(text: str) -> bool:
    """Whether `text` names a replay, highlights or a studio show."""
    return NOT_LIVE_PATTERN.search(fold_text(text)) is not None


def names_other_sport(text: str) -> bool:
    return OTHER_SPORT_PATTERN.search(fold_text(text)) is not None


@lru_cache(maxsize=4096)
def find_sport(text: str) -> SportId | None:
    """Return the supported sport that `text` names, unless it names several."""
    names = {match.lastgroup for match in SPORT_PATTERN.finditer(fold_text(text))}
    if len(names) != 1 or names_other_sport(text):
        return None
    return SportId(str(names.pop()))
