"""Builders of listing files, and readers of their effect."""

import io
from xml.sax.saxutils import escape

from openpyxl import Workbook

from tests.factories import MATCH_DATE, OPERATOR_HEADERS, get_only_event

COLUMNS = {
    "date": "Tarih",
    "time": "Saat",
    "sport": "Spor",
    "competition": "Lig",
    "match": "Maç",
    "channel": "Kanal",
    "link": "Link",
    "free": "Şifresiz",
}


def create_row(**cells):
    """A row for the event of `create_record`."""
    return {
        "date": "17.01.2027",
        "time": "19:00",
        "sport": "Futbol",
        "match": "Galatasaray - Fenerbahçe",
        "channel": "beIN SPORTS 1",
    } | cells


def create_csv(*rows):
    records = [COLUMNS.values(), *([row.get(key, "") for key in COLUMNS] for row in rows)]
    return "\n".join(";".join(record) for record in records).encode()


def save_workbook(workbook):
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def create_xlsx(*records):
    workbook = Workbook()
    for record in records:
        workbook.active.append(record)
    return save_workbook(workbook)


def create_programme(
    title="Galatasaray - Fenerbahçe", start="20270117190000 +0300", channel="TRT Spor", children=""
):
    return (
        f'<programme start="{start}" channel="{channel}">'
        f"<title>{escape(title)}</title>{children}</programme>"
    )


def create_xmltv(*elements):
    prolog = '<?xml version="1.0" encoding="UTF-8"?><!DOCTYPE tv SYSTEM "xmltv.dtd">'
    return f"{prolog}<tv>{''.join(elements)}</tv>".encode()


def upload_file(client, content, path="/operator/listings", **parameters):
    files = {"file": ("upload", content)}
    return client.post(path, files=files, params=parameters, headers=OPERATOR_HEADERS)


def import_rows(client, *rows, **parameters):
    return upload_file(client, create_csv(*rows), **parameters).json()


def import_programmes(client, *elements, **parameters):
    return upload_file(client, create_xmltv(*elements), "/operator/xmltv", **parameters).json()


def get_outcomes(report):
    return [line["outcome"] for line in report["lines"]]


def get_confirmed_channels(event):
    return [item["channelId"] for item in event["broadcasts"] if item["isConfirmed"]]


def get_only_channels(client, date=MATCH_DATE):
    return get_confirmed_channels(get_only_event(client, date))


def get_review_items(client):
    parameters = {"includePast": True}
    response = client.get("/operator/review-items", params=parameters, headers=OPERATOR_HEADERS)
    return response.json()["items"]


def get_review_reasons(client):
    return [item["reason"] for item in get_review_items(client)]
