"""Streams a dataset as CSV, holding one batch of rows in memory at a time."""

import csv
from codecs import BOM_UTF8
from collections.abc import Callable, Iterable, Iterator, Sequence
from functools import partial
from io import StringIO
from typing import Any, NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Boolean, DateTime, Label, String

from hodi.dashboard.periods import Period
from hodi.db import db
from hodi.exports import csv_cells
from hodi.exports.csv_columns import COLUMNS_BY_DATASET, list_screening_field_keys
from hodi.exports.datasets import DATASETS
from hodi.exports.models import DatasetName
from hodi.screenings.models import Screening

BATCH_ROW_COUNT = 5_000


class FilePart(NamedTuple):
    content: bytes
    row_count: int


def choose_formatter(column: Label[Any], time_zone: ZoneInfo) -> Callable[[Any], object]:
    if column.name == "phone":
        return csv_cells.format_phone
    if isinstance(column.type, String):
        return csv_cells.escape_text
    if isinstance(column.type, Boolean):
        return csv_cells.format_boolean
    if isinstance(column.type, DateTime):
        return partial(csv_cells.format_local_time, time_zone=time_zone)
    return lambda number_or_date: number_or_date


def encode_rows(rows: Iterable[Iterable[object]]) -> bytes:
    text = StringIO()
    csv.writer(text).writerows(rows)
    return text.getvalue().encode()


def generate_csv(org_id: UUID, dataset_name: DatasetName, period: Period) -> Iterator[FilePart]:
    dataset, columns = DATASETS[dataset_name], COLUMNS_BY_DATASET[dataset_name]
    formatters = [choose_formatter(column, period.time_zone) for column in columns]
    statement = (
        dataset.select_records(org_id, period)
        .add_columns(*columns)
        .order_by(dataset.work.time_column, dataset.work.model.id)
    )
    field_keys: list[str] = []
    if dataset_name == "screenings":
        field_keys = list_screening_field_keys()
        statement = statement.add_columns(Screening.values)
    blank_fields: dict[str, object] = dict.fromkeys(field_keys, "")

    def format_row(row: Sequence[Any]) -> list[object]:
        cells = [format_cell(value) for format_cell, value in zip(formatters, row, strict=False)]
        if field_keys:
            fields = blank_fields.copy()
            for key, value in row[-1].items():
                if key in fields:
                    fields[key] = csv_cells.format_screening_value(value)
            cells += fields.values()
        return cells

    headers = [column.name for column in columns] + field_keys
    yield FilePart(BOM_UTF8 + encode_rows([headers]), 0)
    # yield_per reads through a server-side cursor.
    result = db.session.execute(statement, execution_options={"yield_per": BATCH_ROW_COUNT})
    for rows in result.partitions():
        yield FilePart(encode_rows(map(format_row, rows)), len(rows))
