"""Maps a listing's spelling of a channel to the catalog."""

import re
from functools import lru_cache

from sqlalchemy import select
from sqlalchemy.orm import Session

from naklen.catalog.models import Channel
from naklen.core.text import fold_text

NO_BROADCAST_LABEL = "Yayın Yok"
NO_BROADCAST_KEYS = ("yayin yok", "yayinlanmayacak", "yok", "no broadcast")
# A comma between digits belongs to the name, as in "TV8,5".
SEPARATOR_PATTERN = re.compile(r"[/;|\n]|(?<!\d),|,(?! ?\d)|(?<=\d)\+|\s(?:ve|and|&|\+|-)\s+(?=\w)")
# Picture quality, an operator's remark, and the country suffix of an XMLTV channel id.
IGNORED_WORDS = frozenset({"hd", "fhd", "uhd", "sd", "4k", "canli", "sifreli", "sifresiz", "tr"})


@lru_cache(maxsize=4096)
def get_channel_key(name: str) -> str:
    words = fold_text(name.replace("+", " plus ")).split()
    return re.sub("sports?", "spor", "".join(word for word in words if word not in IGNORED_WORDS))


def split_channel_names(text: str) -> list[str]:
    return [name.strip() for name in SEPARATOR_PATTERN.split(text) if fold_text(name)]


def is_no_broadcast(text: str) -> bool:
    return fold_text(text) in NO_BROADCAST_KEYS


class ChannelDirectory:
    def __init__(self, session: Session) -> None:
        channels = session.scalars(select(Channel).order_by(Channel.display_order.desc())).all()
        # A later entry wins: a name outranks an alias, and an alias a short name.
        spellings = [
            *((channel.short_name, channel.id) for channel in channels),
            *((alias, channel.id) for channel in channels for alias in channel.aliases),
            *((channel.name, channel.id) for channel in channels),
        ]
        self._ids_by_key = {get_channel_key(name): channel_id for name, channel_id in spellings}

    def resolve_names(self, text: str) -> tuple[list[str], list[str]]:
        """Return the ids of the channels that `text` lists, and the names that are unknown."""
        names = [text] if self._find_id(text) else split_channel_names(text)
        channel_ids = dict.fromkeys(filter(None, map(self._find_id, names)))
        return list(channel_ids), [name for name in names if not self._find_id(name)]

    def _find_id(self, name: str) -> str | None:
        return self._ids_by_key.get(get_channel_key(name))
