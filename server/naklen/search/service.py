from sqlalchemy.orm import Session

from naklen.core.text import fold_text
from naklen.search.competitions import (
    find_competitions,
    load_competition_names,
    score_prefix_match,
    score_similarity,
)
from naklen.search.schemas import SearchResults
from naklen.search.teams import find_similar_teams, find_teams

MIN_QUERY_LENGTH = 2
MAX_QUERY_LENGTH = 100
MIN_MISSPELLING_LENGTH = 4


def search_catalog(session: Session, text: str) -> SearchResults:
    """Search teams and competitions. `text` is read as a misspelling only if nothing matches."""
    # Folding can lengthen the text: it spells out symbols.
    key = fold_text(text)[:MAX_QUERY_LENGTH]
    if len(key) < MIN_QUERY_LENGTH:
        return SearchResults(teams=[], competitions=[])
    competition_names = load_competition_names(session)
    teams = find_teams(session, key)
    competitions = find_competitions(session, competition_names, key, score_prefix_match)
    if not teams and not competitions and len(key) >= MIN_MISSPELLING_LENGTH:
        teams = find_similar_teams(session, key)
        competitions = find_competitions(session, competition_names, key, score_similarity)
    return SearchResults(teams=teams, competitions=competitions)
