"""The declarative base, the session and the building blocks of tenant tables."""

from datetime import datetime
from typing import Any, Literal
from uuid import UUID, uuid4

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import URL, DateTime, ForeignKey, ForeignKeyConstraint, MetaData, Text, make_url
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column, registry

NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=NAMING_CONVENTION),
        type_annotation_map={
            str: Text,
            Literal: Text,
            datetime: DateTime(timezone=True),
            dict[str, Any]: JSONB,
        },
    )


class TenantModel(Base):
    """A row that belongs to one organization."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"), sort_order=-1)


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def create_tenant_foreign_key(
    column_name: str, table_name: str, ondelete: str | None = None
) -> ForeignKeyConstraint:
    """Reference a row of `table_name` that has the same org_id as the referencing row.

    The check runs at commit, so a transaction may write related rows in any order.
    """
    return ForeignKeyConstraint(
        ["org_id", column_name],
        [f"{table_name}.org_id", f"{table_name}.id"],
        ondelete=ondelete,
        deferrable=True,
        initially="DEFERRED",
    )


def build_engine_url(database_url: str) -> URL:
    """Select psycopg2, since SQLAlchemy reads a plain postgresql:// URL as psycopg 3."""
    return make_url(database_url).set(drivername="postgresql+psycopg2")
