import csv
from datetime import datetime
from io import BytesIO, StringIO

from pypdf import PdfReader

IN_RANGE = datetime.fromisoformat("2027-01-12T09:15:00+03:00")


def request_export(client, dataset, export_format="csv", headers=None, **overrides):
    body = {
        "dataset": dataset,
        "format": export_format,
        "startDate": "2027-01-03",
        "endDate": "2027-01-12",
    }
    return client.post("/exports", json=body | overrides, headers=headers)


def parse_csv(response):
    return list(csv.DictReader(StringIO(response.data.decode("utf-8-sig"), newline="")))


def extract_pdf_text(response):
    pages = PdfReader(BytesIO(response.data)).pages
    return " ".join(" ".join(page.extract_text() for page in pages).split())
