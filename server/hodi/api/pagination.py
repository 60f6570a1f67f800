"""Keyset pagination for list routes."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from datetime import date
from typing import Any, NamedTuple
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Date, DateTime, Select, Uuid, tuple_
from sqlalchemy import Text as TextColumn
from sqlalchemy.orm import InstrumentedAttribute

from hodi.api.schema import Schema, Text
from hodi.db import db
from hodi.errors import ErrorCode, create_validation_error

SortKey = Sequence[InstrumentedAttribute[Any]]

ADAPTER_BY_COLUMN_TYPE: dict[type, TypeAdapter[Any]] = {
    Date: TypeAdapter(date),
    DateTime: TypeAdapter(AwareDatetime),
    TextColumn: TypeAdapter(Text),
    Uuid: TypeAdapter(UUID),
}


class PageQuery(Schema):
    cursor: str | None = Field(None, description="The previous page's `nextCursor`.")
    limit: int = Field(50, ge=1, le=200)


class Page(NamedTuple):
    rows: list[Any]
    next_cursor: str | None


def decode_cursor(cursor: str, sort_key: SortKey) -> tuple[Any, ...]:
    try:
        values = from_json(urlsafe_b64decode(cursor))
        return tuple(
            ADAPTER_BY_COLUMN_TYPE[type(column.type)].validate_python(value)
            for column, value in zip(sort_key, values, strict=True)
        )
    except (TypeError, ValueError):
        raise create_validation_error({"cursor": ErrorCode.INVALID_VALUE}) from None


def fetch_page(
    statement: Select[*tuple[Any, ...]],
    sort_key: SortKey,
    query: PageQuery,
    *,
    descending: bool = False,
) -> Page:
    """Run `statement` for the page after `query.cursor`. `sort_key` must be unique per row."""
    if query.cursor:
        key, cursor_key = tuple_(*sort_key), decode_cursor(query.cursor, sort_key)
        statement = statement.where(key < cursor_key if descending else key > cursor_key)
    result = db.session.execute(
        statement.add_columns(*(column.label(None) for column in sort_key))
        .order_by(*(column.desc() if descending else column for column in sort_key))
        .limit(query.limit + 1)
    )
    rows = list(result)
    if len(rows) <= query.limit:
        return Page(rows, None)
    last_key = rows[query.limit - 1][-len(sort_key) :]
    return Page(rows[: query.limit], urlsafe_b64encode(to_json(last_key)).decode())
