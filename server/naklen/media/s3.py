"""`MediaStorage` on an S3-compatible bucket. boto3 reads its usual AWS_* variables."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import TYPE_CHECKING

import boto3
import structlog
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from naklen.core.errors import UnavailableError
from naklen.media.images import IMAGE_MEDIA_TYPE

if TYPE_CHECKING:
    from mypy_boto3_s3 import S3Client

logger = structlog.get_logger()

CLIENT_CONFIG = Config(
    connect_timeout=2,
    read_timeout=3,
    retries={"mode": "standard", "total_max_attempts": 2},
    # Several S3-compatible servers reject the optional checksums that boto3 sends by default.
    request_checksum_calculation="when_required",
)


def create_s3_client(endpoint_url: str | None) -> "S3Client":
    return boto3.client("s3", endpoint_url=endpoint_url, config=CLIENT_CONFIG)


@contextmanager
def convert_storage_errors() -> Iterator[None]:
    try:
        yield
    except (BotoCoreError, ClientError) as error:
        logger.warning("media_storage_unavailable", error=str(error))
        raise UnavailableError(
            f"The storage at S3_BUCKET failed: {type(error).__name__}"
        ) from error


class S3Storage:
    def __init__(self, client: "S3Client", bucket: str) -> None:
        self._client = client
        self._bucket = bucket

    def put_object(self, key: str, content: bytes) -> None:
        with convert_storage_errors():
            self._client.put_object(
                Bucket=self._bucket, Key=key, Body=content, ContentType=IMAGE_MEDIA_TYPE
            )

    def get_object(self, key: str) -> bytes | None:
        with convert_storage_errors():
            try:
                return self._client.get_object(Bucket=self._bucket, Key=key)["Body"].read()
            except self._client.exceptions.NoSuchKey:
                return None
