import io
import json

import pytest

from naklen.ingestion.openfootball.options import ImportOptions
from naklen.ingestion.openfootball.service import import_openfootball


@pytest.fixture
def import_matches(services):
    """Import openfootball matches as one Süper Lig file and return the report."""

    def import_file(*matches, name="", **options):
        defaults = {"competition": "super-lig", "season": "2026/27", "time_zone": "Europe/Istanbul"}
        file = io.BytesIO(json.dumps({"name": name, "matches": matches}).encode())
        with services.begin_transaction() as session:
            return import_openfootball(session, file, ImportOptions(**defaults | options))

    return import_file
