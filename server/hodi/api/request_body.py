"""Reads a JSON request body, optionally gzipped, within a size limit."""

import gzip
import io
import json
import zlib

from flask import request

from hodi.errors import ApiError, ErrorCode

DEFAULT_MAX_BODY_BYTES = 64 * 1024


def read_json_body(max_bytes: int) -> object:
    """Parse the body. `max_bytes` applies both before and after decompression."""
    # Werkzeug truncates a chunked body at this limit; the extra byte reveals the excess.
    request.max_content_length = max_bytes + 1
    body = request.get_data(cache=False)
    if request.content_encoding == "gzip" and len(body) <= max_bytes:
        body = decompress_gzip(body, max_bytes + 1)
    if len(body) > max_bytes:
        raise ApiError(413, ErrorCode.PAYLOAD_TOO_LARGE, f"The body exceeds {max_bytes} bytes.")
    try:
        # Unlike orjson, json accepts lone surrogates, so validation can name the field.
        return json.loads(body)
    except (ValueError, RecursionError):
        raise ApiError(400, ErrorCode.BAD_REQUEST, "The body is not valid JSON.") from None


def decompress_gzip(body: bytes, max_bytes: int) -> bytes:
    try:
        return gzip.GzipFile(fileobj=io.BytesIO(body)).read(max_bytes)
    except (OSError, EOFError, zlib.error):
        raise ApiError(400, ErrorCode.BAD_REQUEST, "The body is not valid gzip.") from None
