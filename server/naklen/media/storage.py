from typing import Protocol

from naklen.core.settings import Settings


class MediaStorage(Protocol):
    def put_object(self, key: str, content: bytes) -> None: ...

    def get_object(self, key: str) -> bytes | None: ...


def create_media_storage(settings: Settings) -> MediaStorage | None:
    return None
