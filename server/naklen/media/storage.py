"""The interface of the storage that holds logos and crests."""

from collections.abc import Hashable
from typing import Protocol

from naklen.core.settings import Settings


class MediaStorage(Hashable, Protocol):
    def put_object(self, key: str, content: bytes) -> None: ...

    def get_object(self, key: str) -> bytes | None: ...


def create_media_storage(settings: Settings) -> MediaStorage | None:
    if settings.s3_bucket is None:
        return None
    # Imported here because boto3 is slow to load and most commands do not need it.
    from naklen.media.s3 import S3Storage, create_s3_client

    return S3Storage(create_s3_client(settings.s3_endpoint_url), settings.s3_bucket)
