import gzip
import json

import brotli
import pytest

from hodi.sync.routes import MAX_PUSH_BODY_BYTES
from tests.sync.phone import build_item, build_patient, format_offset

GZIP_HEADERS = {"Content-Encoding": "gzip"}


def test_gzipped_body_is_accepted(chw_client):
    body = {"sentAt": format_offset(), "items": [build_item("patient", build_patient())]}

    response = chw_client.post(
        "/sync/push", data=gzip.compress(json.dumps(body).encode()), headers=GZIP_HEADERS
    )

    assert response.json["results"][0]["status"] == 200


@pytest.mark.parametrize("excess_bytes", [1, 1_000])
def test_body_over_the_limit_gives_413(chw_client, excess_bytes):
    response = chw_client.post("/sync/push", data=b" " * (MAX_PUSH_BODY_BYTES + excess_bytes))

    assert (response.status_code, response.json["code"]) == (413, "payload_too_large")


def test_body_over_the_limit_after_decompression_gives_413(chw_client):
    body = gzip.compress(b" " * (MAX_PUSH_BODY_BYTES + 1))

    assert chw_client.post("/sync/push", data=body, headers=GZIP_HEADERS).status_code == 413


@pytest.mark.parametrize("body", [b"not gzip", gzip.compress(b"{}")[:-9]], ids=["plain", "cut"])
def test_corrupt_gzip_gives_400(chw_client, body):
    assert chw_client.post("/sync/push", data=body, headers=GZIP_HEADERS).status_code == 400


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"\xff\xfe\xfd", b"[" * 100_000, b"9" * 10_000],
    ids=["empty", "cut", "binary", "nested", "huge"],
)
def test_unparsable_json_gives_400(chw_client, body):
    response = chw_client.post("/sync/push", data=body)

    assert (response.status_code, response.json["code"]) == (400, "bad_request")


def test_invalid_body_gives_422_with_camel_case_fields(chw_client):
    response = chw_client.post("/sync/push", json={"items": []})

    assert (response.status_code, response.json["fields"]) == (422, {"sentAt": "required"})


def test_unknown_path_has_the_error_shape(client):
    assert set(client.get("/unknown").json) == {"code", "message"}


@pytest.mark.parametrize(
    ("accepted", "decompress"), [("gzip, br", brotli.decompress), ("gzip", gzip.decompress)]
)
def test_response_uses_the_best_accepted_encoding(chw_client, accepted, decompress):
    response = chw_client.get("/sync/pull", headers={"Accept-Encoding": accepted})

    assert json.loads(decompress(response.data))["hasMore"] is False
