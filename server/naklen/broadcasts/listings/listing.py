"""The form to which a spreadsheet row and an XMLTV programme are both converted."""

import hashlib
import re
from dataclasses import dataclass
from datetime import datetime

from naklen.broadcasts.listings.markers import find_gender, has_junior_marker, has_non_league_marker
from naklen.broadcasts.listings.names import TeamName, parse_team_name
from naklen.broadcasts.models import BroadcastSource
from naklen.broadcasts.storage import BroadcastInput
from naklen.catalog.enums import CompetitionType, Gender
from naklen.catalog.models import Competition
from naklen.catalog.sports import SPORTS, SportId
from naklen.core.text import fold_text

FALLBACK_COMPETITION_PREFIX = "other-"
# Tried in order, so that a hyphen inside a name splits only a title with no other separator.
SIDE_SEPARATORS = (
    re.compile(r"\s[-‐‑−]+\s|\s?[–—]\s?"),
    re.compile(r"\s(?:vs?\.?|x)\s", re.IGNORECASE),
    re.compile(r"(?<!\bsaint)(?<!\bal)\s?-\s?", re.IGNORECASE),
    re.compile(r"\s/\s"),
)
LIVE_LABEL_PATTERN = re.compile(
    r"[(\[]\s*(canl[iı]|naklen|live)\s*[)\]]|^(canl[iı]|naklen)\b\W*|\W*\b(canl[iı]|naklen)$",
    re.IGNORECASE,
)


@dataclass(frozen=True, slots=True)
class Subject:
    """What is played: two sides, or a session that has only a title."""

    title: str
    sport_id: SportId | None
    competition_id: str | None
    # The competition as the source spells it, which the catalog may not know.
    competition_name: str | None
    # None if neither the catalog nor the text tells a league match from a cup tie.
    is_league_match: bool | None
    gender: Gender | None
    side_texts: tuple[str, ...]
    side_names: tuple[TeamName, ...]


@dataclass(frozen=True, slots=True, eq=False)
class Listing:
    source: BroadcastSource
    subject: Subject
    start_at: datetime
    # Empty for "Yayın Yok"; None if the listing names no channel of the catalog.
    broadcasts: tuple[BroadcastInput, ...] | None
    # Set by a row of the export, which needs no matching.
    event_id: str | None = None
    has_time: bool = True

    @property
    def can_create_event(self) -> bool:
        is_spreadsheet_row = self.source == BroadcastSource.OPERATOR
        return is_spreadsheet_row and bool(self.subject.sport_id and self.broadcasts)

    @property
    def review_item_id(self) -> str:
        subject = self.subject
        parts = (self.source, subject.sport_id, fold_text(subject.title), self.start_at.timestamp())
        return hashlib.blake2b("|".join(map(str, parts)).encode(), digest_size=6).hexdigest()


def split_sides(title: str) -> tuple[str, ...]:
    """Return the home and the away side, or nothing if `title` does not name two sides."""
    for separator in SIDE_SEPARATORS:
        sides = tuple(side.strip() for side in separator.split(title))
        if len(sides) > 1:
            return sides if len(sides) == 2 and all(map(fold_text, sides)) else ()
    return ()


def get_fallback_competition_id(sport_id: SportId) -> str:
    return FALLBACK_COMPETITION_PREFIX + sport_id.replace("_", "-")


def classify_league_match(competition: Competition | None, text: str) -> bool | None:
    if competition:
        return competition.type == CompetitionType.LEAGUE
    return False if has_non_league_marker(text) else None


def create_subject(
    title: str,
    sport_id: SportId | None,
    competition: Competition | None,
    competition_name: str | None = None,
    side_texts: tuple[str, ...] = (),
    sport_name: str = "",
) -> Subject:
    """Interpret `title`, which also gives the sides unless `side_texts` does.

    `sport_name` may carry a marker, as in "Kadın Futbol".
    """
    title = LIVE_LABEL_PATTERN.sub("", title).strip() or title
    if competition and competition.id.startswith(FALLBACK_COMPETITION_PREFIX):
        sport_id, competition = competition.sport_id, None
    sport_id = competition.sport_id if competition else sport_id
    if not side_texts and sport_id != SportId.MOTORSPORT:
        side_texts = split_sides(title)
    context = competition.name if competition else competition_name or ""
    side_names = tuple(map(parse_team_name, side_texts))
    if has_junior_marker(context) or has_junior_marker(sport_name):
        side_names = tuple(name._replace(is_junior=True) for name in side_names)
    marked_gender = find_gender(*side_texts, context, sport_name)
    gender = marked_gender or (competition.gender if competition else None)
    return Subject(
        title=title,
        sport_id=sport_id,
        competition_id=competition.id if competition else None,
        competition_name=competition_name,
        is_league_match=classify_league_match(competition, f"{title} {context}"),
        # One tournament or fight card holds both genders.
        gender=None if sport_id and SPORTS[sport_id].is_individual else gender,
        side_texts=side_texts,
        side_names=side_names,
    )
