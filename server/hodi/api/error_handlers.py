from flask import Flask, Response, current_app, jsonify
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from hodi.errors import ApiError, ErrorCode

CODE_BY_HTTP_STATUS = {
    404: ErrorCode.NOT_FOUND,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
    500: ErrorCode.SERVER_ERROR,
}


def handle_api_error(error: ApiError) -> Response:
    body: dict[str, object] = {"code": error.code, "message": error.message}
    if error.fields:
        body["fields"] = error.fields
    response = jsonify(body)
    response.status_code = error.status
    response.headers.update(error.headers or {})
    return response


def handle_http_error(error: HTTPException) -> Response:
    """Flask also routes unhandled exceptions here, as a 500, after logging them."""
    status = error.code or 500
    code = CODE_BY_HTTP_STATUS.get(status, ErrorCode.BAD_REQUEST)
    return handle_api_error(ApiError(status, code, error.description or error.name))


def handle_database_outage(error: Exception) -> Response:
    current_app.logger.error("PostgreSQL is unavailable: %s", type(error).__name__)
    return handle_api_error(
        ApiError(503, ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable.")
    )


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(HTTPException, handle_http_error)
    app.register_error_handler(OperationalError, handle_database_outage)
    app.register_error_handler(PoolTimeoutError, handle_database_outage)
