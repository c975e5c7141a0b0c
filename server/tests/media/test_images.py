from dataclasses import replace
from io import BytesIO

import pytest
from PIL import ExifTags, Image
from typer.testing import CliRunner

from dev.media_storage import FileSystemStorage
from naklen.catalog.loader import load_catalog
from naklen.cli import app as cli
from naklen.media.images import MAX_INPUT_BYTES, convert_image
from tests.factories import OPERATOR_HEADERS, create_record


@pytest.fixture
def media_directory(tmp_path):
    return tmp_path / "media"


@pytest.fixture
def services(services, media_directory):
    return replace(services, media_storage=FileSystemStorage(media_directory))


def encode_image(size=(800, 400), image_format="PNG", mode="RGB", color="red", **options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **options)
    return output.getvalue()


def convert_and_open(content):
    return Image.open(BytesIO(convert_image(BytesIO(content))))


def upload_image(client, content, target="channel/trt-1"):
    files = {"file": ("logo.png", content, "image/png")}
    return client.put(f"/operator/images/{target}", files=files, headers=OPERATOR_HEADERS)


def get_logo_url(client):
    channels = client.get("/channels").json()["channels"]
    return next(channel["logoUrl"] for channel in channels if channel["id"] == "trt-1")


@pytest.mark.parametrize("image_format", ["PNG", "JPEG", "WEBP", "GIF"])
def test_upload_is_served_as_a_resized_png(client, image_format):
    upload_image(client, encode_image(image_format=image_format))

    response = client.get(get_logo_url(client))

    image = Image.open(BytesIO(response.content))
    assert (image.format, image.size) == ("PNG", (256, 128))
    assert "immutable" in response.headers["Cache-Control"]


@pytest.mark.parametrize(
    ("target", "list_name", "field"),
    [
        ("team/galatasaray", "teams", "crestUrl"),
        ("competition/super-lig", "competitions", "logoUrl"),
    ],
)
def test_uploaded_path_appears_in_event_lists(client, ingest, target, list_name, field):
    ingest(create_record())

    url = upload_image(client, encode_image(), target).json()["url"]

    entries = client.get("/events?date=2027-01-17").json()[list_name]
    assert url.startswith("/media/")
    assert [entry[field] for entry in entries if entry[field]] == [url]


def test_path_changes_only_with_the_content(client):
    first, repeated, other = (
        upload_image(client, encode_image(color=color)).json()["url"]
        for color in ("red", "red", "blue")
    )

    assert first == repeated != other


def test_logo_survives_load_catalog(client, services):
    url = upload_image(client, encode_image()).json()["url"]

    with services.begin_transaction() as session:
        load_catalog(session)

    assert get_logo_url(client) == url


def test_removed_logo_is_null(client):
    upload_image(client, encode_image()).raise_for_status()

    client.delete("/operator/images/channel/trt-1", headers=OPERATOR_HEADERS)

    assert get_logo_url(client) is None


@pytest.mark.parametrize(
    ("create_content", "status", "message"),
    [
        pytest.param(lambda: bytes(MAX_INPUT_BYTES + 1), 413, "5 MiB", id="oversized"),
        pytest.param(lambda: encode_image((4097, 8)), 413, "4097x8", id="too wide"),
        pytest.param(lambda: encode_image((14000, 14000), mode="1"), 413, "pixels", id="bomb"),
        pytest.param(lambda: b"<svg onload='alert(1)'/>", 422, "PNG, JPEG", id="svg"),
        pytest.param(lambda: encode_image(image_format="TIFF"), 422, "PNG, JPEG", id="tiff"),
        pytest.param(lambda: encode_image()[:200], 422, "complete", id="truncated"),
        pytest.param(lambda: b"", 422, "file", id="empty"),
    ],
)
def test_refused_upload_changes_nothing(client, media_directory, create_content, status, message):
    response = upload_image(client, create_content())

    assert response.status_code == status
    assert message in response.json()["error"]["message"]
    assert get_logo_url(client) is None
    assert not media_directory.exists()


def test_upload_for_an_unknown_owner_stores_nothing(client, media_directory):
    assert upload_image(client, encode_image(), "team/absent").status_code == 404
    assert not media_directory.exists()


def test_transparency_is_kept():
    image = convert_and_open(encode_image(mode="RGBA", color=(255, 0, 0, 0)))

    assert image.getpixel((0, 0))[3] == 0


def test_16_bit_gray_keeps_its_brightness():
    image = convert_and_open(encode_image(mode="I;16", color=0x8000))

    assert image.getpixel((0, 0)) == (128, 128, 128, 255)


def test_orientation_is_applied_and_metadata_is_dropped():
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Artist: "Photographer"})

    image = convert_and_open(encode_image(image_format="JPEG", exif=exif))

    assert (image.size, image.info) == ((128, 256), {})


@pytest.fixture
def run_set_image(command_environment, tmp_path):
    logo_path = tmp_path / "logo.png"
    logo_path.write_bytes(encode_image())
    return lambda: CliRunner().invoke(cli, ["set-image", "channel", "trt-1", str(logo_path)])


def test_command_uploads_a_logo(client, services, run_set_image, monkeypatch):
    monkeypatch.setattr("naklen.core.commands.create_services", lambda _settings: services)

    result = run_set_image()

    assert result.output == f"Stored {get_logo_url(client)}\n"


def test_command_without_storage_names_the_setting_and_changes_nothing(client, run_set_image):
    result = run_set_image()

    assert (result.exit_code, result.output) == (1, "Error: Set S3_BUCKET to store images\n")
    assert get_logo_url(client) is None
