from naklen.catalog.schemas import CompetitionSummary, TeamSummary
from naklen.core.schemas import Schema


class TeamList(Schema):
    teams: list[TeamSummary]


class SearchResults(TeamList):
    competitions: list[CompetitionSummary]
