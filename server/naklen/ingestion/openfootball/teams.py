"""Reads openfootball's team names."""

import re

from naklen.core.database import JsonObject

COUNTRY_SUFFIX_PATTERN = re.compile(r"(.+) \(([A-Z]{3})\)")
# A slot that an earlier round fills: `W101`, `1A`, `3A/B/C`, `N.N.`.
PLACEHOLDER_PATTERN = re.compile(r"[WL]\d+|\d[A-L](/[A-L])*|N\.N\.")
# The codes of UEFA's associations. Monaco's club plays in France.
COUNTRY_CODES = {
    "ALB": "AL", "AND": "AD", "ARM": "AM", "AUT": "AT", "AZE": "AZ", "BEL": "BE", "BIH": "BA",
    "BLR": "BY", "BUL": "BG", "CRO": "HR", "CYP": "CY", "CZE": "CZ", "DEN": "DK", "ESP": "ES",
    "EST": "EE", "FIN": "FI", "FRA": "FR", "FRO": "FO", "GEO": "GE", "GER": "DE", "GIB": "GI",
    "GRE": "GR", "HUN": "HU", "IRL": "IE", "ISL": "IS", "ISR": "IL", "ITA": "IT", "KAZ": "KZ",
    "KOS": "XK", "LIE": "LI", "LTU": "LT", "LUX": "LU", "LVA": "LV", "MCO": "FR", "MDA": "MD",
    "MKD": "MK", "MLT": "MT", "MNE": "ME", "NED": "NL", "NOR": "NO", "POL": "PL", "POR": "PT",
    "ROU": "RO", "RUS": "RU", "SMR": "SM", "SRB": "RS", "SUI": "CH", "SVK": "SK", "SVN": "SI",
    "SWE": "SE", "TUR": "TR", "UKR": "UA",
    "ENG": "GB-ENG", "NIR": "GB-NIR", "SCO": "GB-SCT", "WAL": "GB-WLS",
}  # fmt: skip


def is_placeholder(name: str) -> bool:
    return PLACEHOLDER_PATTERN.fullmatch(name) is not None


def convert_team(name: str) -> JsonObject:
    """Return the feed's team for `name`, which may end in a country code: `Celtic FC (SCO)`."""
    if match := COUNTRY_SUFFIX_PATTERN.fullmatch(name):
        return {"name": match[1], "countryCode": COUNTRY_CODES.get(match[2])}
    return {"name": name}
