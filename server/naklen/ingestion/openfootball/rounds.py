"""Maps openfootball's round labels to stable round keys."""

import re

from naklen.core.text import fold_text

GROUP_PATTERN = re.compile(r"\b(?:group|grup|gruppe) ([a-z]\d?|\d{1,2})\b")
MATCHDAY_PATTERN = re.compile(
    r"(?:(?:league|league phase|regular|regular season) )?"
    r"(?:(?:matchday|round|week) )?0*(\d+)(?: (?:round|hafta|spieltag))?"
)
# The first pattern that matches decides; each matches a label folded with `fold_text`.
KNOCKOUT_PATTERNS = {
    "round_of_32": re.compile(r"\bround of 32\b"),
    "round_of_16": re.compile(r"\bround of 16\b"),
    "quarter_final": re.compile(r"\bquarter ?finals?\b"),
    "semi_final": re.compile(r"\bsemi ?finals?\b"),
    "third_place": re.compile(r"\b(third place|3rd place|bronze)\b"),
    "final": re.compile(r"\bfinal\b"),
    "playoff": re.compile(r"\bplay ?offs?\b"),
}


def parse_round(label: str | None, group: str | None) -> tuple[str | None, str | None]:
    """Return the round key and the group name. An unknown `label` is its own key."""
    folded_label = fold_text(label or "")
    if group_match := GROUP_PATTERN.search(fold_text(group) if group else folded_label):
        return "group_stage", group_match[1].upper()
    if group:
        return "group_stage", group
    if matchday := MATCHDAY_PATTERN.fullmatch(folded_label):
        return matchday[1], None
    for key, pattern in KNOCKOUT_PATTERNS.items():
        if pattern.search(folded_label):
            return key, None
    return label, None
