"""Maps a listing's spelling of a competition to the catalog."""

import re
from collections import defaultdict

from sqlalchemy import select
from sqlalchemy.orm import Session

from naklen.catalog.models import Competition
from naklen.catalog.sports import SportId
from naklen.core.text import fold_text

# Listings put the country first: "İspanya La Liga", "İskoçya Premier Lig".
COUNTRY_CODES = {
    "turkiye": "TR",
    "ingiltere": "GB-ENG",
    "iskocya": "GB-SCT",
    "ispanya": "ES",
    "italya": "IT",
    "almanya": "DE",
    "fransa": "FR",
    "hollanda": "NL",
    "portekiz": "PT",
    "belcika": "BE",
    "avusturya": "AT",
    "yunanistan": "GR",
    "brezilya": "BR",
    "arjantin": "AR",
    "abd": "US",
    "uefa": "EU",
    "fifa": "WORLD",
}
ROUND_PATTERN = re.compile(r"\b\d+ hafta\b.*")
SYNONYMS = {"ligi": "lig", "league": "lig", "kupasi": "kupa", "kadinlar": "kadin"}


def get_competition_key(name: str) -> str:
    """Ignore word order, spacing and the round: `Bundesliga 2` equals `2. Bundesliga 5. Hafta`."""
    words = [SYNONYMS.get(word, word) for word in ROUND_PATTERN.sub("", fold_text(name)).split()]
    return "".join(sorted(words, key=str.isdigit))


class CompetitionDirectory:
    def __init__(self, session: Session) -> None:
        self.by_id = {item.id: item for item in session.scalars(select(Competition))}
        self._by_key: dict[str, list[Competition]] = defaultdict(list)
        for item in self.by_id.values():
            names = filter(None, (item.name, item.name_en, item.id, *item.aliases))
            for key in set(map(get_competition_key, names)):
                self._by_key[key].append(item)

    def find_competition(self, name: str, sport_id: SportId | None) -> Competition | None:
        """Return the one competition that `name` denotes in `sport_id`, or in any sport."""
        first_word, _, rest = fold_text(name).partition(" ")
        for text, country in ((name, None), (rest, COUNTRY_CODES.get(first_word, ""))):
            matches = [
                item
                for item in self._by_key.get(get_competition_key(text), ())
                if sport_id in (None, item.sport_id) and country in (None, item.country)
            ]
            if len(matches) == 1:
                return matches[0]
        return None
