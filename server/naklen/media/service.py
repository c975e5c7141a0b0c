"""Attaches logos and crests to catalog entries, and reads them back."""

import hashlib
from enum import StrEnum
from functools import lru_cache
from typing import IO

from sqlalchemy.orm import Session

from naklen.catalog.models import Channel, Competition, Team
from naklen.core.database import Base, lock_row
from naklen.core.errors import NotFoundError, UnavailableError
from naklen.live.changes import record_catalog_change
from naklen.media.images import convert_image
from naklen.media.storage import MediaStorage

MEDIA_PATH_PREFIX = "/media"
KEY_PATTERN = r"^[0-9a-f]{32}\.png$"
MAX_CACHED_IMAGE_COUNT = 512


class ImageOwner(StrEnum):
    CHANNEL = "channel"
    COMPETITION = "competition"
    TEAM = "team"


IMAGE_COLUMNS: dict[ImageOwner, tuple[type[Base], str]] = {
    ImageOwner.CHANNEL: (Channel, "logo_url"),
    ImageOwner.COMPETITION: (Competition, "logo_url"),
    ImageOwner.TEAM: (Team, "crest_url"),
}


def set_image(
    session: Session,
    storage: MediaStorage | None,
    owner: ImageOwner,
    owner_id: str,
    file: IO[bytes],
) -> str:
    """Store `file` and return its path. A replaced image stays, as cached lists refer to it."""
    content = convert_image(file)
    key = f"{hashlib.blake2b(content, digest_size=16).hexdigest()}.png"
    path = f"{MEDIA_PATH_PREFIX}/{key}"
    set_image_path(session, owner, owner_id, path)
    # A failure here rolls the path back.
    require_storage(storage).put_object(key, content)
    return path


def set_image_path(session: Session, owner: ImageOwner, owner_id: str, path: str | None) -> None:
    model, column_name = IMAGE_COLUMNS[owner]
    setattr(lock_row(session, model, owner_id), column_name, path)
    record_catalog_change(session)


def require_storage(storage: MediaStorage | None) -> MediaStorage:
    if storage is None:
        raise UnavailableError("Set S3_BUCKET to store images")
    return storage


@lru_cache(maxsize=MAX_CACHED_IMAGE_COUNT)
def load_image(storage: MediaStorage | None, key: str) -> bytes:
    """A key is the hash of its content, so a cached image is never stale."""
    content = storage.get_object(key) if storage else None
    if content is None:
        raise NotFoundError(f"Image {key!r} does not exist")
    return content
