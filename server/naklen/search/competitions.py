"""Competition search. The catalog has few enough competitions to match them in memory."""

from collections.abc import Callable

from rapidfuzz import fuzz
from sqlalchemy import select
from sqlalchemy.orm import Session

from naklen.catalog.models import Competition
from naklen.catalog.schemas import CompetitionSummary
from naklen.core.text import fold_text

MAX_COMPETITION_COUNT = 20
MIN_SIMILARITY = 80

# Each sport's "Diğer" holds unrelated schedule-only events; it is not a league to follow.
IS_NAMED_COMPETITION = ~Competition.id.startswith("other-")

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


def find_competitions(session: Session, key: str, score: ScoreName) -> list[CompetitionSummary]:
    """Return the competitions with a name that `score` rates above 0, best first."""
    query = select(Competition.__table__).where(IS_NAMED_COMPETITION)
    matches = []
    for row in session.execute(query):
        names = filter(None, (row.name, row.name_en, *row.aliases))
        if best_score := max(score(key, fold_text(name)) for name in names):
            matches.append((best_score, row))
    matches.sort(key=lambda match: (-match[0], match[1].display_order))
    return [CompetitionSummary.model_validate(row) for _, row in matches[:MAX_COMPETITION_COUNT]]
