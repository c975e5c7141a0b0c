"""Valid files with generated damage. Random bytes alone would fail at the file's signature."""

import gzip
from io import BytesIO

import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import Image

from tests.factories import OPERATOR_HEADERS
from tests.generated.helpers import assert_success_or_client_error, generation_settings
from tests.listings.helpers import (
    COLUMNS,
    create_csv,
    create_programme,
    create_row,
    create_xlsx,
    create_xmltv,
)


def encode_image(image_format):
    output = BytesIO()
    Image.radial_gradient("L").resize((16, 16)).save(output, image_format)
    return output.getvalue()


XMLTV = create_xmltv(create_programme())
XLSX = create_xlsx(list(COLUMNS.values()), [create_row().get(key) for key in COLUMNS])
UPLOADS = {
    "csv": ("POST", "/operator/listings", create_csv(create_row())),
    "xlsx": ("POST", "/operator/listings", XLSX),
    "xmltv": ("POST", "/operator/xmltv", XMLTV),
    "gzip": ("POST", "/operator/xmltv", gzip.compress(XMLTV, mtime=0)),
    **{
        name: ("PUT", "/operator/images/channel/trt-1", encode_image(name))
        for name in ("png", "jpeg", "webp", "gif")
    },
}


@pytest.mark.usefixtures("stored_values")
@pytest.mark.parametrize(("method", "path", "content"), UPLOADS.values(), ids=UPLOADS)
def test_damaged_file_is_imported_or_gets_a_client_error_in_the_usual_shape(
    client, method, path, content
):
    @generation_settings
    @given(offset=st.integers(0, len(content)), patch=st.binary(min_size=1, max_size=4))
    def upload_file(offset, patch):
        files = {"file": content[:offset] + patch + content[offset + len(patch) :]}

        response = client.request(method, path, files=files, headers=OPERATOR_HEADERS)

        assert_success_or_client_error(response)

    upload_file()
