"""Renders an alert in one language."""

import hashlib
from collections.abc import Mapping
from dataclasses import dataclass

from naklen.alerts.enums import AlertType, Language, get_preference_type
from naklen.alerts.facts import MAX_ALERT_AGE, AlertFacts
from naklen.alerts.models import Alert
from naklen.alerts.sender import PushMessage
from naklen.alerts.texts import TEXTS
from naklen.catalog.enums import Gender, TeamKind
from naklen.catalog.models import Team
from naklen.catalog.sports import SportId
from naklen.events.enums import Side
from naklen.events.models import Event

PERIOD_TEXT_KEYS = {
    SportId.VOLLEYBALL: "set_end",
    SportId.TENNIS: "set_end",
    SportId.MMA: "round_end",
}


def join_parts(*parts: str | None, separator: str = " · ") -> str:
    return separator.join(filter(None, parts))


@dataclass(frozen=True)
class AlertRenderer:
    event: Event
    teams: Mapping[str, Team]
    # Each channel's name, and whether its listing is confirmed.
    channels: Mapping[str, bool]
    language: Language

    @property
    def texts(self) -> dict[str, str]:
        return TEXTS[self.language]

    def get_team_name(self, team_id: str) -> str:
        team = self.teams[team_id]
        name = team.name_en if self.language == Language.ENGLISH and team.name_en else team.name
        if team.gender == Gender.WOMEN and team.kind != TeamKind.ATHLETE:
            return f"{name} {self.texts['women']}"
        return name

    def get_side_name(self, side: Side | None) -> str | None:
        team_id = getattr(self.event, f"{side}_team_id") if side else None
        return self.get_team_name(team_id) if team_id else None

    def render_title(self, alert_type: AlertType, facts: AlertFacts) -> str:
        event = self.event
        if not (event.home_team_id and event.away_team_id):
            session_name = self.texts.get(f"session:{event.session_type}", event.session_type)
            return join_parts(event.title, session_name)
        score = None if alert_type == AlertType.KICKOFF else facts.score
        middle = f"{score.home}-{score.away}" if score else "-"
        return f"{self.get_side_name(Side.HOME)} {middle} {self.get_side_name(Side.AWAY)}"

    def render_kickoff(self) -> str:
        channels = ", ".join(
            name if is_confirmed else self.texts["unconfirmed_channel"].format(channel=name)
            for name, is_confirmed in self.channels.items()
        )
        key = "kickoff" if self.event.home_team_id else "session_start"
        return join_parts(self.texts[key], channels)

    def render_goal(self, alert_type: AlertType, facts: AlertFacts) -> str:
        incident = facts.incident
        key = "points" if self.event.sport_id == SportId.AMERICAN_FOOTBALL else "goal"
        scorer = self.get_side_name(facts.side)
        if incident:
            stoppage = f"+{incident.stoppage_minute}" if incident.stoppage_minute else ""
            scorer = join_parts(
                f"{incident.minute}{stoppage}'",
                incident.player_name or scorer,
                self.texts[incident.type] if incident.type in ("own_goal", "penalty") else None,
                separator=" ",
            )
        if alert_type == AlertType.GOAL_CANCELLED:
            return join_parts(self.texts[f"{key}_cancelled"], scorer)
        if incident and incident.detail in ("touchdown", "field_goal"):
            key = incident.detail
        return join_parts(self.texts[key], scorer, separator=" ")

    def render_period_end(self, number: int) -> str:
        key = PERIOD_TEXT_KEYS.get(self.event.sport_id, "period_end")
        text = self.texts[key].format(number=number)
        if number > len(self.event.period_scores):
            return text
        score = self.event.period_scores[number - 1]
        return f"{text} ({score['home']}-{score['away']})"

    def render_fulltime(self, facts: AlertFacts) -> str:
        event, shootout = self.event, self.event.shootout_score
        winner = None
        if event.results and event.session_type in ("race", "sprint"):
            winner = self.get_team_name(event.results[0]["teamId"])
        elif event.result_type or facts.score is None:
            winner = self.get_side_name(event.winner)
        return join_parts(
            self.texts["fulltime" if event.home_team_id else "session_end"],
            f"Pen. {shootout['home']}-{shootout['away']}" if shootout else None,
            self.texts.get(f"result:{event.result_type}"),
            self.texts["winner"].format(name=winner) if winner else None,
        )

    def render_body(self, alert_type: AlertType, facts: AlertFacts) -> str:
        match alert_type:
            case AlertType.KICKOFF:
                return self.render_kickoff()
            case AlertType.GOAL | AlertType.GOAL_CANCELLED:
                return self.render_goal(alert_type, facts)
            case AlertType.HALFTIME:
                return self.texts["halftime"]
            case AlertType.PERIOD_END:
                return self.render_period_end(facts.period or 1)
            case AlertType.FULLTIME:
                return self.render_fulltime(facts)

    def render_message(self, alert: Alert) -> PushMessage:
        facts = AlertFacts.model_validate(alert.facts)
        push_id = create_push_id(alert.event_id, alert.type, alert.key)
        # A handball match has about 55 goals, so each replaces the previous one.
        is_handball_goal = (
            self.event.sport_id == SportId.HANDBALL
            and get_preference_type(alert.type) == AlertType.GOAL
        )
        return PushMessage(
            id=push_id,
            collapse_id=create_push_id(alert.event_id, "goals") if is_handball_goal else push_id,
            type=alert.type,
            event_id=alert.event_id,
            title=self.render_title(alert.type, facts),
            body=self.render_body(alert.type, facts),
            expires_at=alert.occurred_at + MAX_ALERT_AGE,
        )


def create_push_id(*parts: str) -> str:
    """Hashed, because APNs limits a collapse id to 64 bytes."""
    return hashlib.sha256("|".join(parts).encode()).hexdigest()[:32]
