from tests.standings.builders import create_match, create_matches, get_view

CUP = "turkiye-kupasi"


def create_round(round_name, *lines, competition=CUP):
    return create_matches(*lines, competition=competition, round=round_name)


def get_ties(client, round_name, competition=CUP):
    ties = get_view(client, "bracket", competition)["ties"]
    return [tie for tie in ties if tie["roundName"] == round_name]


def test_two_legs_form_one_tie_won_on_aggregate(client, ingest):
    ingest(*create_round("final", "Aa 3-1 Bb", "Bb 1-0 Aa"))

    (tie,) = get_ties(client, "final")

    assert (tie["aggregate"], tie["winnerTeamId"]) == ({"home": 3, "away": 2}, "aa")


def test_away_goals_do_not_decide_a_level_aggregate(client, ingest):
    ingest(*create_round("final", "Aa 2-1 Bb", "Bb 1-0 Aa"))

    (tie,) = get_ties(client, "final")

    assert (tie["aggregate"], tie["winnerTeamId"]) == ({"home": 2, "away": 2}, None)


def test_shootout_decides_the_tie_and_adds_no_goals(client, ingest):
    shootout = {"home": 4, "away": 2}
    ingest(create_match(0, "Aa 3-3 Bb", competition=CUP, round="final", shootoutScore=shootout))

    (tie,) = get_ties(client, "final")

    assert tie["aggregate"] == {"home": 3, "away": 3}
    assert (tie["shootoutScore"], tie["winnerTeamId"]) == (shootout, "aa")


def test_second_leg_shootout_is_given_in_the_ties_order(client, ingest):
    first_leg, second_leg = create_round("final", "Aa 1-0 Bb", "Bb 1-0 Aa")
    ingest(first_leg, second_leg | {"shootoutScore": {"home": 5, "away": 4}})

    (tie,) = get_ties(client, "final")

    assert (tie["shootoutScore"], tie["winnerTeamId"]) == ({"home": 4, "away": 5}, "bb")


def test_tie_with_a_leg_to_play_has_no_winner(client, ingest):
    ingest(*create_round("final", "Aa 3-0 Bb", "Bb - Aa"))

    assert get_ties(client, "final")[0]["winnerTeamId"] is None


def test_first_leg_listed_alone_has_no_winner(client, ingest):
    ingest(*create_round("semi_final", "Aa 3-0 Bb", competition="champions-league"))

    assert get_ties(client, "semi_final", "champions-league")[0]["winnerTeamId"] is None


def test_retired_leader_loses_the_tie(client, ingest):
    (match,) = create_round("final", "Aa 1-0 Bb", competition="australian-open")
    ingest(match | {"resultType": "retired", "winner": "away"})

    (tie,) = get_ties(client, "final", "australian-open")

    assert tie["winnerTeamId"] == tie["awayTeamId"]


def test_series_counts_games_and_names_no_winner_by_itself(client, ingest):
    games = ("Aa 80-79 Bb", "Aa 60-90 Bb", "Bb 70-71 Aa")
    ingest(*create_round("playoff", *games, competition="euroleague"))

    (tie,) = get_ties(client, "playoff", "euroleague")

    assert (tie["aggregate"], tie["winnerTeamId"]) == ({"home": 2, "away": 1}, None)


def test_next_round_shows_the_winner_of_a_level_tie(client, ingest):
    ingest(*create_round("semi_final", "Aa 1-1 Bb"), *create_round("final", "Bb - Cc"))

    assert get_ties(client, "semi_final")[0]["winnerTeamId"] == "bb"


def test_third_place_match_does_not_make_the_losers_winners(client, ingest):
    ingest(
        *create_round("semi_final", "Aa 1-0 Bb", "Cc 0-1 Dd"),
        *create_round("third_place", "Bb - Cc"),
    )

    assert [tie["winnerTeamId"] for tie in get_ties(client, "semi_final")] == ["aa", "dd"]


def test_ties_are_ordered_beside_the_tie_that_they_feed(client, ingest):
    ingest(
        *create_round("quarter_final", "Aa 1-0 Bb", "Cc 1-0 Dd", "Ee 1-0 Ff", "Gg 1-0 Hh"),
        *create_round("semi_final", "Cc 1-0 Gg", "Ee 0-1 Aa"),
        *create_round("final", "Aa - Cc"),
    )

    ties = get_ties(client, "quarter_final")

    assert [tie["homeTeamId"] for tie in ties] == ["ee", "aa", "cc", "gg"]


def test_playoff_ties_follow_the_order_of_the_ties_that_they_feed(client, ingest):
    ingest(
        *create_round("playoff", "Aa 1-0 Bb", "Cc 1-0 Dd"),
        *create_round("semi_final", "Cc - Ee", "Aa - Ff"),
    )

    next_tie_ids = [tie["nextTieId"] for tie in get_ties(client, "playoff")]

    assert next_tie_ids == [tie["id"] for tie in get_ties(client, "semi_final")]


def test_rounds_to_come_have_undecided_slots(client, ingest):
    ingest(*create_round("quarter_final", "Aa - Bb"))

    ties = get_view(client, "bracket", CUP)["ties"]

    assert [(tie["roundName"], tie["homeTeamId"]) for tie in ties] == [
        ("quarter_final", "aa"),
        *[("quarter_final", None)] * 3,
        *[("semi_final", None)] * 2,
        ("final", None),
    ]


def test_tie_is_not_linked_before_the_next_round_is_drawn(client, ingest):
    ingest(*create_round("quarter_final", "Aa 1-0 Bb"))

    assert get_ties(client, "quarter_final")[0]["nextTieId"] is None


def test_competition_without_a_bracket_has_no_ties(client, ingest):
    ingest(*create_round("final", "Aa 1-0 Bb", competition="super-lig"))

    assert get_view(client, "bracket")["ties"] == []
