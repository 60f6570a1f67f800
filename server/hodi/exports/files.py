"""Generates an export's file, and stores it in PostgreSQL so that any API process can serve it."""

import zlib
from collections.abc import Iterable, Iterator
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import insert, select

from hodi.clock import get_now
from hodi.dashboard.periods import Period
from hodi.db import db
from hodi.exports.csv_file import FilePart, generate_csv
from hodi.exports.models import Export, ExportChunk
from hodi.exports.pdf.document import SummaryDocument
from hodi.exports.summary import build_summary
from hodi.organizations.models import Organization
from hodi.tenancy import scope_to_tenant

GZIP_WINDOW_BITS = 16 + zlib.MAX_WBITS
GZIP_LEVEL = 3


def generate_file(organization: Organization, export: Export) -> Iterator[FilePart]:
    period = Period(export.start_date, export.end_date, ZoneInfo(organization.time_zone))
    if export.format == "csv":
        yield from generate_csv(organization.id, export.dataset, period)
    else:
        summary = build_summary(organization.id, export.dataset, period)
        today = get_now().astimezone(period.time_zone).date()
        document = SummaryDocument(summary, organization.name, export.language, today)
        yield FilePart(document.render(), export.row_count)


def compress_parts(parts: Iterable[bytes]) -> Iterator[bytes]:
    compressor = zlib.compressobj(GZIP_LEVEL, wbits=GZIP_WINDOW_BITS)
    yield from map(compressor.compress, parts)
    yield compressor.flush()


def decompress_chunks(chunks: Iterable[bytes]) -> Iterator[bytes]:
    return map(zlib.decompressobj(GZIP_WINDOW_BITS).decompress, chunks)


def store_file(export: Export, parts: Iterable[bytes]) -> None:
    """Add the file's chunks to the current transaction. The caller commits."""
    for sequence_number, content in enumerate(compress_parts(parts)):
        db.session.execute(
            insert(ExportChunk).values(
                org_id=export.org_id,
                export_id=export.id,
                sequence_number=sequence_number,
                content=content,
            )
        )


def read_chunks(export: Export) -> Iterator[bytes]:
    """Return the stored gzip stream. It holds no connection while a slow phone receives a chunk."""
    chunks = scope_to_tenant(
        select(ExportChunk.id).where(ExportChunk.export_id == export.id), ExportChunk, export.org_id
    )
    chunk_ids = db.session.scalars(chunks.order_by(ExportChunk.sequence_number)).all()
    # The response is iterated after the application context ends.
    engine = db.engine

    def read_chunk(chunk_id: UUID) -> bytes:
        with engine.connect() as connection:
            statement = select(ExportChunk.content).where(ExportChunk.id == chunk_id)
            return connection.execute(statement).scalar_one()

    return map(read_chunk, chunk_ids)
