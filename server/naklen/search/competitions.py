"""Competition search. The catalog has few enough competitions to match them in memory."""

from collections.abc import Callable
from functools import lru_cache

from rapidfuzz import fuzz
from sqlalchemy import select
from sqlalchemy.orm import Session

from naklen.catalog.models import Competition
from naklen.catalog.schemas import CompetitionSummary
from naklen.catalog.service import list_competitions
from naklen.core.text import fold_text

MAX_COMPETITION_COUNT = 20
MIN_SIMILARITY = 80

# Each sport's "Diğer" holds unrelated schedule-only events; it is not a league to follow.
IS_NAMED_COMPETITION = ~Competition.id.startswith("other-")

# The folded names by competition id, in display order.
CompetitionNames = dict[str, frozenset[str]]
ScoreName = Callable[[str, str], float]


def score_prefix_match(key: str, name: str) -> float:
    """Return 2 if `key` is `name`, 1 if each of its words starts a word of `name`, else 0."""
    if key.replace(" ", "") == name.replace(" ", ""):
        return 2
    return all(f" {word}" in f" {name}" for word in key.split())


def score_similarity(key: str, name: str) -> float:
    # `partial_ratio` would find a short name such as "cl" inside any longer key.
    scorer = fuzz.partial_ratio if len(key) < len(name) else fuzz.ratio
    return scorer(key, name, score_cutoff=MIN_SIMILARITY)


@lru_cache(maxsize=4096)
def fold_names(*names: str | None) -> frozenset[str]:
    return frozenset(fold_text(name) for name in names if name)


def load_competition_names(session: Session) -> CompetitionNames:
    query = (
        select(Competition.id, Competition.name, Competition.name_en, Competition.aliases)
        .where(IS_NAMED_COMPETITION)
        .order_by(Competition.display_order)
    )
    return {
        competition_id: fold_names(name, name_en, *aliases)
        for competition_id, name, name_en, aliases in session.execute(query)
    }


def find_competitions(
    session: Session, names_by_id: CompetitionNames, key: str, score: ScoreName
) -> list[CompetitionSummary]:
    """Return the competitions with a name that `score` rates above 0, best first."""
    scores = {
        competition_id: best_score
        for competition_id, names in names_by_id.items()
        if (best_score := max(score(key, name) for name in names))
    }
    ids = sorted(scores, key=lambda item: -scores[item])[:MAX_COMPETITION_COUNT]
    if not ids:
        return []
    return sorted(list_competitions(session, ids), key=lambda item: ids.index(item.id))
