"""Football: lineups, the timeline and the stats around a match's goals."""

from itertools import cycle

from dev.demo.matches import Match
from dev.demo.sports.parts import SIDES, count_sides, draw_stats, dump_score, get_opponent
from naklen.core.database import JsonObject
from naklen.events.enums import IncidentType, Side

FORMATIONS = ("4-2-3-1", "4-3-3", "4-4-2", "3-5-2", "4-1-4-1", "3-4-2-1")
SHIRT_NUMBERS = (1, 2, 4, 5, 3, 6, 8, 7, 10, 11, 9, 14, 17, 19, 20, 22, 24, 27, 33, 99)
BENCH_POSITIONS = ("MF", "FW", "MF", "FW", "DF", "DF", "MF", "DF", "GK")
STARTER_COUNT = 11
VIDEO_REVIEW_MINUTES = 2
STAT_RANGES = {
    "shots": (4, 11),
    "shots_on_target": (1, 4),
    "corners": (2, 9),
    "fouls": (8, 17),
    "offsides": (0, 4),
    "passes": (330, 560),
}


def describe_lineups(match: Match) -> JsonObject:
    """Starters come goalkeeper first, then line by line."""
    random = match.create_random("lineups")
    record: JsonObject = {"lineups": []}
    for side in SIDES:
        formation = record[f"{side}Formation"] = random.choice(FORMATIONS)
        defenders, *midfield, forwards = map(int, formation.split("-"))
        positions = ["GK", *["DF"] * defenders, *["MF"] * sum(midfield), *["FW"] * forwards]
        positions += BENCH_POSITIONS
        record["lineups"] += [
            {
                "teamSide": side,
                "playerName": name,
                "number": SHIRT_NUMBERS[index],
                "position": positions[index],
                "starter": index < STARTER_COUNT,
            }
            for index, name in enumerate(match.get_squad(side))
        ]
    return record


def plan_incidents(match: Match, goals: list[tuple[int, Side]]) -> list[JsonObject]:
    """Return the whole match's incidents in order, with no players yet."""
    random = match.create_random("incidents")
    planned: list[tuple[int, IncidentType, Side]] = []
    for minute, side in goals:
        goal_types = (IncidentType.GOAL, IncidentType.PENALTY, IncidentType.OWN_GOAL)
        goal_type = random.choices(goal_types, (86, 10, 4))[0]
        is_own_goal = goal_type == IncidentType.OWN_GOAL
        planned.append((minute, goal_type, get_opponent(side) if is_own_goal else side))
    for side in SIDES:
        for incident_type, count, first_minute in (
            (IncidentType.CARD_YELLOW, random.randint(0, 3), 10),
            (IncidentType.CARD_RED, int(random.random() < 0.07), 35),
            (IncidentType.SUB, random.randint(3, 5), 55),
        ):
            planned += [
                (random.randint(first_minute, 89), incident_type, side) for _ in range(count)
            ]
    incidents: list[JsonObject] = [
        {"id": str(index), "minute": minute, "type": incident_type, "teamSide": side}
        for index, (minute, incident_type, side) in enumerate(planned)
    ]
    if random.random() < 0.15:
        incidents.append(
            {"id": "disallowed", "minute": random.randint(5, 85), "type": IncidentType.GOAL}
            | {"teamSide": random.choice(SIDES), "isCancelled": True}
        )
    return sorted(incidents, key=lambda incident: incident["minute"])


def list_incidents(match: Match, goals: list[tuple[int, Side]], minute: int) -> list[JsonObject]:
    """Return the incidents up to `minute`. Each names a player who is on the pitch."""
    random = match.create_random("players")
    outfield = {side: match.get_squad(side)[1:STARTER_COUNT] for side in SIDES}
    bench = {side: match.get_squad(side)[STARTER_COUNT:] for side in SIDES}
    booked_players = set()
    incidents = []
    for incident in plan_incidents(match, goals):
        delay = VIDEO_REVIEW_MINUTES if incident.get("isCancelled") else 0
        side, incident_type = incident["teamSide"], incident["type"]
        players = outfield[side]
        if incident_type == IncidentType.SUB:
            starters = [name for name in match.get_squad(side)[:STARTER_COUNT] if name in players]
            replaced_player, player = random.choice(starters), bench[side].pop(0)
            players[players.index(replaced_player)] = player
            incident["replacedPlayerName"] = replaced_player
        elif incident_type in (IncidentType.GOAL, IncidentType.PENALTY):
            player, assistant = random.sample(players[4:], 2)
            if incident_type == IncidentType.GOAL and random.random() < 0.75:
                incident["assistName"] = assistant
        else:
            player = random.choice([name for name in players if name not in booked_players])
            booked_players.add(player)
            if incident_type == IncidentType.CARD_RED:
                players.remove(player)
        if incident["minute"] + delay <= minute:
            incidents.append(incident | {"playerName": player})
    return incidents


def list_takers(match: Match, side: Side, incidents: list[JsonObject]) -> list[str]:
    """Return the players of `side` who finished the match, forwards first."""
    players = match.get_squad(side)[:STARTER_COUNT]
    for incident in incidents:
        if incident["teamSide"] == side and incident["type"] == IncidentType.SUB:
            players[players.index(incident["replacedPlayerName"])] = incident["playerName"]
        elif incident["teamSide"] == side and incident["type"] == IncidentType.CARD_RED:
            players.remove(incident["playerName"])
    return players[::-1]


def list_kicks(
    match: Match, kicks: list[tuple[Side, bool]], incidents: list[JsonObject]
) -> list[JsonObject]:
    takers = {side: cycle(list_takers(match, side, incidents)) for side in SIDES}
    return [
        {
            "id": f"kick-{index}",
            "type": IncidentType.SHOOTOUT_GOAL if is_scored else IncidentType.SHOOTOUT_MISS,
            "minute": 120,
            "teamSide": side,
            "playerName": next(takers[side]),
        }
        for index, (side, is_scored) in enumerate(kicks)
    ]


def list_stats(
    match: Match, goals: list[tuple[int, Side]], incidents: list[JsonObject], minute: int
) -> list[JsonObject]:
    stats = {stat["key"]: stat for stat in draw_stats(match, STAT_RANGES, minute / 90)}
    for side, goal_count in zip(SIDES, count_sides(side for _, side in goals), strict=True):
        stats["shots_on_target"][side] += goal_count
        stats["shots"][side] += stats["shots_on_target"][side]
    possession = round(
        match.create_random("possession").uniform(44, 56) + 12 * match.get_advantage(Side.HOME)
    )
    cards = count_sides(
        item["teamSide"] for item in incidents if item["type"] == IncidentType.CARD_YELLOW
    )
    return [
        {"key": "possession"} | dump_score((possession, 100 - possession)),
        *stats.values(),
        {"key": "yellow_cards"} | dump_score(cards),
    ]
