import openpyxl
import pytest
from typer.testing import CliRunner

from naklen.cli import app
from tests.factories import create_record
from tests.listings.helpers import (
    create_csv,
    create_programme,
    create_row,
    create_xmltv,
    get_only_channels,
    import_rows,
)


@pytest.fixture(autouse=True)
def derby(ingest, command_environment):
    ingest(create_record())


@pytest.fixture
def path(tmp_path):
    return tmp_path / "listings"


def run_command(*arguments):
    return CliRunner().invoke(app, list(map(str, arguments)))


def test_import_listings_prints_a_summary_by_line(path):
    path.write_bytes(create_csv(create_row(), create_row(time="x")))
    lines = run_command("import-listings", path).output.splitlines()
    assert lines[0].startswith("line 2: bound: 'Galatasaray - Fenerbahçe'")
    assert lines[1].endswith("(Saat: must be a time such as 20:45 (got 'x'))")
    assert lines[2].startswith("1 bound, 0 created, 0 sent to review, 1 rejected")


@pytest.mark.parametrize(("options", "expected"), [([], ["trt-spor"]), (["--dry-run"], [])])
def test_import_xmltv_stores_unless_it_is_a_dry_run(client, path, options, expected):
    path.write_bytes(create_xmltv(create_programme()))
    assert run_command("import-xmltv", path, *options).exit_code == 0
    assert get_only_channels(client) == expected


def test_unreadable_file_exits_with_its_cause(path):
    path.write_text("no headers")
    result = run_command("import-listings", path)
    assert (result.exit_code, result.stderr[:20]) == (1, "Error: None of the f")


def test_listed_review_item_can_be_resolved(client):
    import_rows(client, create_row(time="21:45"))
    item_id = run_command("list-review-items", "--include-past").output.split()[0]
    run_command("resolve-review-item", item_id, "bind", "--move-kickoff")
    assert get_only_channels(client) == ["bein-sports-1"]


def test_export_writes_a_workbook(tmp_path):
    run_command("export-listings", tmp_path / "week.xlsx")
    assert openpyxl.load_workbook(tmp_path / "week.xlsx").active["A1"].value == "Tarih"


def test_export_does_not_overwrite_a_file(path):
    path.write_text("typed by hand")
    assert run_command("export-listings", path).exit_code == 1
    assert path.read_text() == "typed by hand"
