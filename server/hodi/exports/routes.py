from collections.abc import Iterable
from uuid import UUID

from flask import Blueprint, Response, request

from hodi.api.routing import api_route, create_json_response
from hodi.auth.guards import Actor, require_admin
from hodi.exports import schemas, service
from hodi.exports.files import compress_parts, decompress_chunks, read_chunks
from hodi.exports.models import Export

blueprint = Blueprint("exports", __name__)

MEDIA_TYPE_BY_FORMAT = {"csv": "text/csv", "pdf": "application/pdf"}
FILE_MEDIA_TYPES = tuple(MEDIA_TYPE_BY_FORMAT.values())


def create_file_response(export: Export, gzip_chunks: Iterable[bytes]) -> Response:
    accepts_gzip = request.accept_encodings["gzip"] > 0
    response = Response(
        gzip_chunks if accepts_gzip else decompress_chunks(gzip_chunks),
        mimetype=MEDIA_TYPE_BY_FORMAT[export.format],
    )
    if accepts_gzip:
        response.content_encoding = "gzip"
    response.headers.set("Content-Disposition", "attachment", filename=export.file_name)
    return response


@api_route(
    blueprint,
    "POST",
    "/exports",
    guard=require_admin,
    responses={200: FILE_MEDIA_TYPES, 202: schemas.Export},
)
def create_export(actor: Actor, body: schemas.ExportRequest) -> Response:
    export = service.prepare_export(actor, body)
    if service.needs_worker(export):
        service.queue_export(actor, export)
        return create_json_response(schemas.Export.model_validate(export).model_dump_json(), 202)
    return create_file_response(export, compress_parts([service.build_inline_file(actor, export)]))


@api_route(blueprint, "GET", "/exports/<uuid:export_id>", guard=require_admin)
def get_export(actor: Actor, export_id: UUID) -> schemas.Export:
    return schemas.Export.model_validate(service.get_unexpired_export(actor.org_id, export_id))


@api_route(
    blueprint,
    "GET",
    "/exports/<uuid:export_id>/file",
    guard=require_admin,
    responses={200: FILE_MEDIA_TYPES},
)
def download_export(actor: Actor, export_id: UUID) -> Response:
    export = service.get_ready_export(actor.org_id, export_id)
    return create_file_response(export, read_chunks(export))
