from datetime import date
from uuid import UUID

from pydantic import Field

from hodi.api.schema import Instant, Schema
from hodi.dashboard.date_range import ReportDate
from hodi.exports.models import DatasetName, ExportFormat, ExportStatus
from hodi.users.models import Language


class ExportRequest(Schema):
    dataset: DatasetName
    start_date: ReportDate
    end_date: ReportDate
    format: ExportFormat
    language: Language | None = Field(None, description="Of a PDF. Defaults to the admin's.")


class Export(Schema):
    id: UUID
    dataset: DatasetName
    format: ExportFormat
    start_date: date
    end_date: date
    file_name: str
    status: ExportStatus
    row_count: int
    written_row_count: int = Field(description="The progress, from 0 to `rowCount`.")
    byte_count: int | None = Field(description="The size of the file, once it is ready.")
    expires_at: Instant
