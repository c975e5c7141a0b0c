"""Finds the candidates that share a side or a title with a listing, in constant time."""

from collections import defaultdict
from collections.abc import Hashable, Iterable, Iterator
from datetime import datetime
from functools import lru_cache

from naklen.broadcasts.listings.candidates import MAX_DAY_DISTANCE, Candidate, CandidateSide
from naklen.broadcasts.listings.listing import Subject
from naklen.broadcasts.listings.names import (
    TeamName,
    is_generic_short_form,
    is_generic_word,
    is_similar_name,
)
from naklen.broadcasts.listings.teams import TeamDirectory
from naklen.catalog.sports import SportId
from naklen.core.text import fold_text
from naklen.events.enums import EventStatus

AFFIX_LENGTH = 4
# A word that more names share identifies none of them, and comparing them all is quadratic.
MAX_NAMES_PER_WORD = 25
BUCKET_SECONDS = (MAX_DAY_DISTANCE + 1) * 24 * 3600
POSTPONED_BUCKET = -1

# Pairs of (the listing's side, the candidate's side), where 0 is home and 1 is away.
SideMatches = set[tuple[int, int]]
IN_ORDER = frozenset({(0, 0), (1, 1)})
REVERSED = frozenset({(0, 1), (1, 0)})


def get_bucket(moment: datetime) -> int:
    return int(moment.timestamp() // BUCKET_SECONDS)


@lru_cache(maxsize=65_536)
def get_word_keys(name: TeamName) -> frozenset[str]:
    words = [word for word in name.words if not is_generic_word(word)]
    prefixes = (word[:AFFIX_LENGTH] for word in words)
    suffixes = (f"-{word[-AFFIX_LENGTH:]}" for word in words)
    return frozenset({*words, *prefixes, *suffixes})


def is_compatible(first: Subject, second: Subject) -> bool:
    """Whether sport and gender agree, where both subjects state them."""
    return first.sport_id in (None, second.sport_id) and (
        first.gender is None or second.gender in (None, first.gender)
    )


def has_format_conflict(first: Subject, second: Subject) -> bool:
    """Whether one subject is a league match and the other a cup tie or a friendly."""
    return {first.is_league_match, second.is_league_match} == {True, False}


def is_same_competition(first: Subject, second: Subject) -> bool:
    """Whether the competitions agree, where both subjects name one."""
    if has_format_conflict(first, second):
        return False
    if first.competition_id and second.competition_id:
        return first.competition_id == second.competition_id
    if first.competition_name and second.competition_name:
        return fold_text(first.competition_name) == fold_text(second.competition_name)
    return True


class CandidateIndex:
    def __init__(self, teams: TeamDirectory, candidates: Iterable[Candidate]) -> None:
        self.teams = teams
        self.by_event_id: dict[str, Candidate] = {}
        self._buckets: dict[tuple[Hashable, int], list[Candidate]] = defaultdict(list)
        self._fixtures: dict[tuple[str | None, ...], Candidate] = {}
        self._names: set[TeamName] = set()
        self._names_by_word: dict[str, list[TeamName]] = defaultdict(list)
        for candidate in candidates:
            self.add_candidate(candidate)

    def add_candidate(self, candidate: Candidate) -> None:
        """Index `candidate` at its current start. Call it again after changing the start."""
        self.by_event_id[candidate.event_id] = candidate
        names = {name for side in candidate.sides for name in side.names}
        for name in names - self._names:
            self._names.add(name)
            for word in get_word_keys(name):
                self._names_by_word[word].append(name)
        subject = candidate.subject
        keys: Iterable[Hashable] = names or {fold_text(subject.title)}
        if not names and not candidate.is_schedule_only:
            keys = (*keys, (subject.competition_id,))
        if candidate.team_ids and candidate.status == EventStatus.SCHEDULED:
            self._fixtures[subject.competition_id, *candidate.team_ids] = candidate
        is_postponed = candidate.status == EventStatus.POSTPONED
        bucket = POSTPONED_BUCKET if is_postponed else get_bucket(candidate.start_at)
        for key in keys:
            self._buckets[key, bucket].append(candidate)

    def find_side_matches(
        self, subject: Subject, start_at: datetime
    ) -> dict[Candidate, SideMatches]:
        """Return the candidates within some days of `start_at` that have one of the sides."""
        matches: dict[Candidate, SideMatches] = defaultdict(set)
        for side_index, name in enumerate(subject.side_names):
            similar_names = self._find_similar_names(name)
            for candidate in self._find_candidates(similar_names, start_at):
                if not is_compatible(subject, candidate.subject):
                    continue
                for index, side in enumerate(candidate.sides):
                    if name in side.names or (
                        not side.names.isdisjoint(similar_names)
                        and self._accepts_similar_name(candidate.subject, side, name)
                    ):
                        matches[candidate].add((side_index, index))
        for candidate, sides in matches.items():
            if len(missing := IN_ORDER - sides) == 1:
                ((index, _),) = missing
                if self._has_short_form(candidate, index, subject.side_names[index]):
                    sides |= missing
        return matches

    def find_league_fixture(self, subject: Subject) -> Candidate | None:
        """Return the unplayed football fixture of the same competition and teams, on any date."""
        if subject.sport_id != SportId.FOOTBALL or subject.competition_id is None:
            return None
        team_ids = (team.id for team in self.teams.find_both_sides(subject))
        return self._fixtures.get((subject.competition_id, *team_ids))

    def find_sessions(self, subject: Subject, start_at: datetime) -> list[Candidate]:
        """Return the sideless candidates that have the title, or are of the racing series."""
        keys: list[Hashable] = [fold_text(subject.title)]
        if subject.sport_id == SportId.MOTORSPORT and subject.competition_id:
            keys.append((subject.competition_id,))
        return [
            candidate
            for candidate in dict.fromkeys(self._find_candidates(keys, start_at))
            if is_compatible(subject, candidate.subject)
            and is_same_competition(subject, candidate.subject)
        ]

    def _find_candidates(self, keys: Iterable[Hashable], start_at: datetime) -> Iterator[Candidate]:
        bucket = get_bucket(start_at)
        for key in keys:
            for nearby_bucket in (bucket, bucket - 1, bucket + 1, POSTPONED_BUCKET):
                yield from self._buckets.get((key, nearby_bucket), ())

    def _find_similar_names(self, name: TeamName) -> set[TeamName]:
        similar_names = {name}
        for word in get_word_keys(name):
            others = self._names_by_word.get(word, ())
            if len(others) <= MAX_NAMES_PER_WORD:
                similar_names.update(other for other in others if is_similar_name(name, other))
        return similar_names

    def _has_short_form(self, candidate: Candidate, index: int, name: TeamName) -> bool:
        """A generic name identifies no team, but it does confirm a known side's opponent."""
        side = candidate.sides[index]
        return any(
            is_generic_short_form(name, full_name) for full_name in side.names
        ) and self._accepts_similar_name(candidate.subject, side, name)

    def _accepts_similar_name(self, event: Subject, side: CandidateSide, name: TeamName) -> bool:
        """Refuse another team's exact name (Paris FC), and any near miss of a country."""
        return not side.is_national and not (
            side.is_known_team and self.teams.find_teams(name, event.sport_id, event.gender)
        )
