"""Reads one page of changes by keyset on (change_number, id)."""

from dataclasses import dataclass, field, replace
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, Text, Uuid, bindparam, cast, func, select, tuple_

from hodi.config import get_settings
from hodi.db import db
from hodi.sync.cursor import MAX_UUID, Position
from hodi.sync.schemas import Scope
from hodi.sync.sources import REMOVALS, SOURCES, Source, WireRecord
from hodi.sync.visibility import AnySelect, Viewer, restrict_to_visible


@dataclass
class Page:
    position: Position
    records_by_source: dict[str, list[WireRecord]] = field(default_factory=dict)
    record_count: int = 0
    remaining_count: int = 0


def restrict_to_unread(query: AnySelect, source: Source, scope: Scope) -> AnySelect:
    model = source.model
    last_read_key = tuple_(
        bindparam(f"{source.name}_after_number", type_=BigInteger),
        bindparam(f"{source.name}_after_id", type_=Uuid),
    )
    return restrict_to_visible(query, model, scope).where(
        tuple_(model.change_number, model.id) > last_read_key,
        model.change_number <= bindparam("until"),
    )


@cache
def build_count_query(scope: Scope) -> AnySelect:
    """Count the unread rows of every source, so that an empty pull needs no other query."""
    counts = (
        restrict_to_unread(select(func.count()).select_from(source.model), source, scope)
        for source in SOURCES
    )
    return select(*(count.scalar_subquery() for count in counts))


@cache
def build_page_query(source: Source, scope: Scope) -> AnySelect:
    """Select the wire columns, followed by the row's key."""
    model = source.model
    query = select(*source.columns, model.change_number, cast(model.id, Text).label("row_id"))
    return (
        restrict_to_unread(query, source, scope)
        .order_by(model.change_number, model.id)
        .limit(bindparam("limit"))
    )


def build_position_parameters(position: Position) -> dict[str, Any]:
    parameters: dict[str, Any] = {"until": position.until}
    for index, source in enumerate(SOURCES):
        # A phone that holds nothing has nothing to remove.
        if index < position.source_index or (source is REMOVALS and position.since == 0):
            last_read_key = (position.until, MAX_UUID)
        elif index == position.source_index:
            last_read_key = (position.after_number, position.after_id)
        else:
            last_read_key = (position.since, MAX_UUID)
        parameters[f"{source.name}_after_number"] = last_read_key[0]
        parameters[f"{source.name}_after_id"] = last_read_key[1]
    return parameters


def fill_page(page: Page, viewer: Viewer) -> None:
    """Add rows from `page.position` until the page is full or the position's range is read."""
    parameters = viewer.parameters | build_position_parameters(page.position)
    connection = db.session.connection()
    counts = connection.execute(build_count_query(viewer.scope), parameters).one()
    page.remaining_count = sum(counts)
    for index, (source, count) in enumerate(zip(SOURCES, counts, strict=True)):
        capacity = get_settings().pull_page_size - page.record_count
        if count == 0 or capacity == 0:
            continue
        query = build_page_query(source, viewer.scope)
        rows = connection.execute(query, parameters | {"limit": capacity}).all()
        # Fewer rows than counted means that the rest changed again, and so left the range.
        page.remaining_count -= len(rows) if len(rows) == capacity else count
        if not rows:
            continue
        names = [str(column.name) for column in source.columns]
        records = page.records_by_source.setdefault(source.name, [])
        records.extend(dict(zip(names, row, strict=False)) for row in rows)
        page.record_count += len(rows)
        page.position = replace(
            page.position,
            source_index=index,
            after_number=rows[-1].change_number,
            after_id=UUID(rows[-1].row_id),
        )


def read_page(viewer: Viewer, position: Position, last_change_number: int) -> Page:
    """Finish the range of `position`, then go on to the changes up to `last_change_number`."""
    page = Page(position)
    while page.position.since < last_change_number:
        if page.position.since < page.position.until:
            fill_page(page, viewer)
            if page.remaining_count > 0:
                break
        page.position = Position.create_start(page.position.until, last_change_number)
    return page
