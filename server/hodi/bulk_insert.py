from collections.abc import Mapping, Sequence

import orjson
from sqlalchemy import JSON, Text, cast, func, insert, literal, literal_column, select

from hodi.db import Base, db


def insert_rows(model: type[Base], rows: Sequence[Mapping[str, object]]) -> None:
    """Insert `rows`, which all have the same keys, as one JSON parameter.

    This avoids the cost of binding each value in Python. Python-side defaults do not apply.
    """
    if not rows:
        return
    column_names = list(rows[0])
    row_type = literal_column(f"NULL::{model.__tablename__}", JSON)
    document = cast(literal(orjson.dumps(rows).decode(), Text), JSON)
    records = func.json_populate_recordset(row_type, document).table_valued(*column_names)
    db.session.execute(
        insert(model).from_select(column_names, select(records), include_defaults=False)
    )
