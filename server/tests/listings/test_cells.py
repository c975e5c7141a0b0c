from datetime import date, datetime, time

import pytest

from naklen.broadcasts.listings.cells import DateOrder, detect_date_order, parse_date, parse_time
from naklen.broadcasts.listings.channels import split_channel_names


@pytest.mark.parametrize(
    "cell",
    [
        "03.02.2027",
        "3.2.27",
        "2027-02-03",
        "2027-02-03 00:00:00",
        "3 Şubat 2027 Çarşamba",
        "Feb 3, 2027",
        "46421",
        datetime.fromisoformat("2027-02-03"),
    ],
)
def test_unambiguous_date_is_read(cell):
    assert parse_date(cell, DateOrder.UNKNOWN) == date(2027, 2, 3)


@pytest.mark.parametrize(
    ("other_cell", "expected"), [("17/01/2027", date(2027, 2, 3)), ("1/17/2027", date(2027, 3, 2))]
)
def test_another_row_decides_the_order_of_a_slashed_date(other_cell, expected):
    assert parse_date("03/02/2027", detect_date_order(["03/02/2027", other_cell])) == expected


def test_slashed_date_with_no_evidence_of_its_order_is_refused():
    with pytest.raises(ValueError, match="day/month or month/day"):
        parse_date("03/02/2027", detect_date_order(["03/02/2027"]))


@pytest.mark.parametrize(
    "cell",
    ["20:30", "20.30", "20,30", "20.3", 20.3, "20:30:00", "8:30 PM", time(20, 29, 59, 999_000)],
)
def test_time_is_read(cell):
    assert parse_time(cell) == time(20, 30)


@pytest.mark.parametrize(
    ("cell", "message"),
    [
        ("25:00", "must be a time"),
        ("20:75", "must be a time"),
        ("akşam", "must be a time"),
        (datetime.fromisoformat("2027-05-20"), "turned into a date"),
    ],
)
def test_invalid_time_is_refused(cell, message):
    with pytest.raises(ValueError, match=message):
        parse_time(cell)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("TV8,5", ["TV8,5"]),
        ("TRT 1,TV8,5, A Spor", ["TRT 1", "TV8,5", "A Spor"]),
        ("S Sport+ / S Sport 2", ["S Sport+", "S Sport 2"]),
        ("TRT 1 ve tabii", ["TRT 1", "tabii"]),
    ],
)
def test_channel_cell_splits_into_names(text, expected):
    assert split_channel_names(text) == expected
