"""Logging that keeps names, health values, passwords, codes and tokens out of the output."""

import logging
import sys
import time
import traceback
from types import TracebackType

from flask import Flask, Response, g, request

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s %(message)s"

request_logger = logging.getLogger("hodi.request")

ExceptionInfo = (
    tuple[type[BaseException], BaseException, TracebackType | None] | tuple[None, None, None]
)


class RedactingFormatter(logging.Formatter):
    """Writes an exception's type and stack, and omits its message.

    The messages of PostgreSQL, Pydantic and SMTP errors quote the values that caused them.
    """

    def format(self, record: logging.LogRecord) -> str:
        # Another handler's formatter may have cached the full exception text on the record.
        record.exc_text = None
        return super().format(record)

    def formatException(self, exception_info: ExceptionInfo) -> str:  # noqa: N802
        error = exception_info[1]
        return "" if error is None else format_error(error)


def format_error(error: BaseException) -> str:
    """Return the stack and type of `error`, preceded by those of its explicit causes."""
    stack = "".join(traceback.format_tb(error.__traceback__))
    text = f"Traceback:\n{stack}{type(error).__module__}.{type(error).__qualname__}"
    if error.__cause__ is None:
        return text
    return f"{format_error(error.__cause__)}\n{text}"


def configure_logging(level: str) -> None:
    """Send this process's log records to standard error, unless its host has a handler."""
    handler = logging.StreamHandler(sys.stderr)
    handler.setFormatter(RedactingFormatter(LOG_FORMAT))
    logging.basicConfig(handlers=[handler])
    logging.getLogger("hodi").setLevel(level)
    # The development server's access log has query strings, which hold patient searches.
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    # Celery quotes a job's result or exception. `hodi.jobs` logs the outcome instead.
    logging.getLogger("celery.app.trace").disabled = True


def register_request_logging(app: Flask) -> None:
    app.before_request(record_start_time)
    app.after_request(log_request)


def record_start_time() -> None:
    g.request_start_time = time.perf_counter()


def log_request(response: Response) -> Response:
    """Log the route's pattern, since a path or query string is the caller's own text."""
    route = request.url_rule.rule if request.url_rule else "(no route)"
    duration_ms = (time.perf_counter() - g.request_start_time) * 1000
    request_logger.info("%s %s %d %.0fms", request.method, route, response.status_code, duration_ms)
    return response
