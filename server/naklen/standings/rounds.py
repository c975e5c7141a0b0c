"""Round keys: `1`, `2`… for matchdays, `group_stage`, and the knockout rounds below."""

GROUP_STAGE = "group_stage"
PLAYOFF = "playoff"
THIRD_PLACE = "third_place"
FINAL = "final"

# The rounds that halve the field, in playing order, with their number of ties.
TIE_COUNTS = {
    "round_of_128": 64,
    "round_of_64": 32,
    "round_of_32": 16,
    "round_of_16": 8,
    "quarter_final": 4,
    "semi_final": 2,
    FINAL: 1,
}
KNOCKOUT_ROUNDS = (PLAYOFF, *TIE_COUNTS, THIRD_PLACE)
MATCHDAY_PATTERN = r"^[0-9]+$"
