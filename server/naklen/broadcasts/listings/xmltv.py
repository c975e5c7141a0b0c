"""Converts the programmes of an XMLTV guide that may be live events to listings."""

import re
from collections import defaultdict
from dataclasses import dataclass, field
from datetime import datetime
from typing import IO, NamedTuple
from xml.etree.ElementTree import Element

from naklen.broadcasts.listings.channels import ChannelDirectory
from naklen.broadcasts.listings.competitions import CompetitionDirectory
from naklen.broadcasts.listings.listing import Listing, Subject, create_subject, split_sides
from naklen.broadcasts.listings.markers import find_sport, has_not_live_marker, names_other_sport
from naklen.broadcasts.listings.plan import Outcome
from naklen.broadcasts.listings.report import LineResult
from naklen.broadcasts.listings.xmltv_parser import read_elements
from naklen.broadcasts.models import BroadcastSource
from naklen.broadcasts.storage import BroadcastInput
from naklen.catalog.sports import SportId
from naklen.core.clock import MAX_DATE, MIN_DATE
from naklen.core.errors import create_field_error

MAX_TEXT_LENGTH = 200
# A longer description is prose, whose words say nothing reliable about the match.
MAX_LABEL_LENGTH = 80
START_PATTERN = re.compile(r"(\d{8})(\d{4}|\d{6})\s*(Z|[+-]\d\d:?\d\d)?(?:UTC|GMT)?")


class Programme(NamedTuple):
    position: int
    start_at: datetime
    subject: Subject


@dataclass
class Guide:
    programme_count: int = 0
    entries: list[tuple[LineResult, Listing | None]] = field(default_factory=list)
    # The first and the last programme start, by channel id.
    coverage: dict[str, tuple[datetime, datetime]] = field(default_factory=dict)


def get_text(element: Element | None) -> str:
    text = "" if element is None else element.text or ""
    return " ".join(text[:MAX_TEXT_LENGTH].split())


def parse_start(text: str) -> datetime:
    """Parse an XMLTV timestamp. The format defines one with no offset as UTC."""
    match = START_PATTERN.fullmatch(text.strip())
    if match is None:
        raise ValueError("must be a timestamp such as 20270117190000 +0300")
    start_at = datetime.fromisoformat(f"{match[1]}T{match[2]}{match[3] or 'Z'}")
    if not MIN_DATE <= start_at.date() <= MAX_DATE:
        raise ValueError(f"must be between {MIN_DATE} and {MAX_DATE}")
    return start_at


def read_subject(element: Element, competitions: CompetitionDirectory) -> Subject | None:
    """Return what the programme shows, if it may be a live match or a race session."""
    title, sub_title = get_text(element.find("title")), get_text(element.find("sub-title"))
    label, _, title = title.rpartition(": ")
    if sub_title and not split_sides(title):
        label, title, sub_title = f"{label} {title}".strip(), sub_title, ""
    if not label and not split_sides(title):
        return None
    description = get_text(element.find("desc"))
    label = label or sub_title or (description if len(description) <= MAX_LABEL_LENGTH else "")
    context = " / ".join((label, *map(get_text, element.iterfind("category"))))
    if (
        element.find("previously-shown") is not None
        or has_not_live_marker(f"{title} / {sub_title} / {label}")
        or names_other_sport(context)
    ):
        return None
    sport_id = find_sport(context)
    competition = competitions.find_competition(label, sport_id) if label else None
    subject = create_subject(title, sport_id, competition, label or None)
    return subject if subject.side_names or subject.sport_id == SportId.MOTORSPORT else None


def extend_period(
    periods: dict[str, tuple[datetime, datetime]], key: str, *times: datetime
) -> None:
    moments = (*periods.get(key, ()), *times)
    periods[key] = (min(moments), max(moments))


def read_guide(
    file: IO[bytes], channels: ChannelDirectory, competitions: CompetitionDirectory
) -> Guide:
    guide = Guide()
    # These are keyed by the guide's own channel id, which it may declare after its programmes.
    display_names: dict[str, list[str]] = defaultdict(list)
    programmes: dict[str, list[Programme]] = defaultdict(list)
    periods: dict[str, tuple[datetime, datetime]] = {}
    for element in read_elements(file):
        if element.tag == "channel":
            display_names[element.get("id", "")] += map(get_text, element.iterfind("display-name"))
        elif element.tag == "programme":
            guide.programme_count += 1
            if start_at := read_start(element, guide):
                extend_period(periods, element.get("channel", ""), start_at)
                if subject := read_subject(element, competitions):
                    programme = Programme(guide.programme_count, start_at, subject)
                    programmes[element.get("channel", "")].append(programme)
    for key, period in periods.items():
        names = [*display_names[key], key[:MAX_TEXT_LENGTH]]
        channel_ids = [item for name in names for item in channels.resolve_names(name)[0]]
        if channel_ids:
            extend_period(guide.coverage, channel_ids[0], *period)
        guide.entries += (create_entry(item, channel_ids, names[0]) for item in programmes[key])
    guide.entries.sort(key=lambda entry: entry[0].line)
    return guide


def read_start(element: Element, guide: Guide) -> datetime | None:
    """Return the programme's start, or add the programme to `guide` as rejected."""
    try:
        return parse_start(element.get("start", ""))
    except ValueError as error:
        result = LineResult(
            line=guide.programme_count,
            title=get_text(element.find("title")),
            outcome=Outcome.REJECTED,
            reason=str(create_field_error("start", element.get("start"), str(error))),
        )
        guide.entries.append((result, None))
        return None


def create_entry(
    programme: Programme, channel_ids: list[str], channel_name: str
) -> tuple[LineResult, Listing]:
    result = LineResult(line=programme.position, title=programme.subject.title)
    result.unknown_channels = () if channel_ids else (channel_name,)
    broadcasts = (BroadcastInput(channel_id=channel_ids[0]),) if channel_ids else None
    listing = Listing(BroadcastSource.XMLTV, programme.subject, programme.start_at, broadcasts)
    return result, listing
