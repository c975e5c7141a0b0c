from io import BytesIO

import pytest
from botocore.stub import Stubber

from naklen.core.errors import UnavailableError
from naklen.media.s3 import S3Storage, create_s3_client
from naklen.media.storage import create_media_storage

LOCATION = {"Bucket": "logos", "Key": "image.png"}


@pytest.fixture(autouse=True)
def aws_environment(monkeypatch):
    """With credentials in the environment, boto3 looks for them nowhere else."""
    monkeypatch.setenv("AWS_ACCESS_KEY_ID", "test")
    monkeypatch.setenv("AWS_SECRET_ACCESS_KEY", "test")
    monkeypatch.setenv("AWS_EC2_METADATA_DISABLED", "true")


@pytest.fixture
def stubber():
    with Stubber(create_s3_client("https://storage.invalid")) as stubber:
        yield stubber


@pytest.fixture
def storage(stubber):
    return S3Storage(stubber.client, "logos")


def test_object_is_put_with_its_content_type(storage, stubber):
    stubber.add_response("put_object", {}, LOCATION | {"Body": b"png", "ContentType": "image/png"})

    storage.put_object("image.png", b"png")

    stubber.assert_no_pending_responses()


def test_stored_object_is_read(storage, stubber):
    stubber.add_response("get_object", {"Body": BytesIO(b"png")}, LOCATION)

    assert storage.get_object("image.png") == b"png"


def test_missing_object_is_none(storage, stubber):
    stubber.add_client_error("get_object", "NoSuchKey", http_status_code=404)

    assert storage.get_object("image.png") is None


def test_storage_failure_is_reported_as_unavailable(storage, stubber):
    stubber.add_client_error("put_object", "NoSuchBucket", http_status_code=404)

    with pytest.raises(UnavailableError, match="NoSuchBucket"):
        storage.put_object("image.png", b"png")


def test_bucket_setting_selects_s3(settings):
    configured = settings.model_copy(update={"s3_bucket": "logos"})

    assert isinstance(create_media_storage(configured), S3Storage)
