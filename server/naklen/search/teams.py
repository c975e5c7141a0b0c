"""Team search over the folded aliases. Every condition can use their trigram index."""

from typing import Any

from sqlalchemy import ColumnElement, Select, and_, any_, case, func, or_, select
from sqlalchemy.orm import Session

from naklen.catalog.models import Team, TeamAlias
from naklen.catalog.schemas import TeamSummary
from naklen.catalog.sports import SportId
from naklen.search.popularity import POPULARITY_ORDER, SHORTLIST_ORDER

MAX_TEAM_COUNT = 20
SHORTLIST_LENGTH = 150
MIN_INFIX_LENGTH = 3
MIN_SIMILARITY = 0.4
# Two swapped letters change four trigrams.
TRIGRAMS_PER_TYPO = 4


def match_word_prefix(word: str) -> ColumnElement[bool]:
    return or_(TeamAlias.key.like(f"{word}%"), TeamAlias.key.like(f"% {word}%"))


def match_word(word: str) -> ColumnElement[bool]:
    if len(word) < MIN_INFIX_LENGTH:
        return match_word_prefix(word)
    return TeamAlias.key.like(f"%{word}%")


def find_teams(session: Session, key: str) -> list[TeamSummary]:
    """Return exact matches of the folded `key`, then word prefixes, then infixes."""
    words = key.split()
    rank = case((TeamAlias.key == key, 0), (and_(*map(match_word_prefix, words)), 1), else_=2)
    return load_ranked_teams(session, and_(*map(match_word, words)), rank)


def compute_similarity_threshold(key: str) -> float:
    """Return the similarity that one typo leaves, so a long `key` has few candidates."""
    trigram_count = len(key) + 1
    similarity = (trigram_count - TRIGRAMS_PER_TYPO) / (trigram_count + TRIGRAMS_PER_TYPO)
    return max(similarity, MIN_SIMILARITY)


def find_similar_teams(session: Session, key: str) -> list[TeamSummary]:
    """Return the teams with an alias, or a part of one, that `key` may be a misspelling of."""
    threshold = str(compute_similarity_threshold(key))
    session.execute(select(func.set_config("pg_trgm.word_similarity_threshold", threshold, True)))
    is_similar = TeamAlias.key.bool_op("%>")(key)
    return load_ranked_teams(session, is_similar, -func.word_similarity(key, TeamAlias.key))


def list_popular_teams(session: Session, sport_id: SportId | None) -> list[TeamSummary]:
    query = select(Team.__table__)
    return load_teams(session, query.where(Team.sport_id == sport_id) if sport_id else query)


def load_ranked_teams(
    session: Session, condition: ColumnElement[bool], rank: ColumnElement[Any]
) -> list[TeamSummary]:
    """Sort only the best matches by popularity: "spor" matches thousands of aliases."""
    alias_rank = rank.label("rank")
    shortlist = (
        select(TeamAlias.team_id, alias_rank)
        .where(condition)
        .order_by(alias_rank, *SHORTLIST_ORDER)
        .limit(SHORTLIST_LENGTH)
        .subquery()
    )
    matches = (
        select(shortlist.c.team_id, func.min(shortlist.c.rank).label("rank"))
        .group_by(shortlist.c.team_id)
        .cte()
    )
    # The array makes PostgreSQL read the teams by key; for the join alone it scans the table.
    team_ids = func.array(select(matches.c.team_id).correlate(None).scalar_subquery())
    query = select(Team.__table__).join(matches, matches.c.team_id == Team.id)
    return load_teams(session, query.where(Team.id == any_(team_ids)).order_by(matches.c.rank))


def load_teams(session: Session, query: Select[Any]) -> list[TeamSummary]:
    rows = session.execute(query.order_by(*POPULARITY_ORDER).limit(MAX_TEAM_COUNT))
    return [TeamSummary.model_validate(row._asdict()) for row in rows]
