"""Streams a dataset as CSV, holding one batch of rows in memory at a time."""

import csv
from codecs import BOM_UTF8
from collections.abc import Iterable, Iterator, Sequence
from io import StringIO
from itertools import repeat
from typing import Any, NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Boolean, DateTime, Label, Text

from hodi.dashboard.periods import Period
from hodi.db import db
from hodi.exports import csv_cells
from hodi.exports.csv_columns import COLUMNS_BY_DATASET, list_screening_field_keys
from hodi.exports.datasets import DATASETS
from hodi.exports.models import DatasetName
from hodi.screenings.models import Screening

BATCH_ROW_COUNT = 2_000


class FilePart(NamedTuple):
    content: bytes
    row_count: int


def format_column(column: Label[Any], values: Iterable[Any], time_zone: ZoneInfo) -> Iterable[Any]:
    """Format one column of a batch. Numbers and dates need no call for each value."""
    if column.name == "phone":
        return map(csv_cells.format_phone, values)
    if isinstance(column.type, Text):
        return map(csv_cells.escape_text, values)
    if isinstance(column.type, Boolean):
        return map(csv_cells.format_boolean, values)
    if isinstance(column.type, DateTime):
        return map(csv_cells.format_local_time, values, repeat(time_zone))
    return values


def format_field_columns(
    field_keys: Sequence[str], screenings: Sequence[dict[str, Any]]
) -> Iterable[Iterable[Any]]:
    """Spread the screenings' values over one column for each of `field_keys`."""
    columns: dict[str, list[object]] = {key: [""] * len(screenings) for key in field_keys}
    for row_index, values in enumerate(screenings):
        for key, value in values.items():
            columns[key][row_index] = csv_cells.format_screening_value(value)
    return columns.values()


def encode_rows(rows: Iterable[Iterable[object]]) -> bytes:
    text = StringIO()
    csv.writer(text).writerows(rows)
    return text.getvalue().encode()


def generate_csv(org_id: UUID, dataset_name: DatasetName, period: Period) -> Iterator[FilePart]:
    dataset, columns = DATASETS[dataset_name], COLUMNS_BY_DATASET[dataset_name]
    statement = (
        dataset.select_records(org_id, period)
        .add_columns(*columns)
        .order_by(dataset.work.time_column, dataset.work.model.id)
    )
    field_keys: list[str] = []
    if dataset_name == "screenings":
        field_keys = list_screening_field_keys()
        statement = statement.add_columns(Screening.values)

    headers = [column.name for column in columns] + field_keys
    yield FilePart(BOM_UTF8 + encode_rows([headers]), 0)
    # yield_per reads through a server-side cursor.
    result = db.session.connection().execute(statement.execution_options(yield_per=BATCH_ROW_COUNT))
    for rows in result.partitions():
        value_columns = list(zip(*rows, strict=True))
        cell_columns = list(map(format_column, columns, value_columns, repeat(period.time_zone)))
        if field_keys:
            cell_columns += format_field_columns(field_keys, value_columns[-1])
        yield FilePart(encode_rows(zip(*cell_columns, strict=True)), len(rows))
