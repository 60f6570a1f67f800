from uuid import UUID

import pytest

RECORD_ID = UUID(int=1)
ADMIN_ROUTES = [
    ("GET", "/activity"),
    ("GET", "/dashboard"),
    ("GET", "/dashboard/overdue-referrals"),
    ("GET", "/dashboard/unreferred-screenings"),
    ("GET", "/dashboard/unsynced-chws"),
    ("GET", "/directory/patients"),
    ("GET", f"/directory/patients/{RECORD_ID}"),
    ("GET", "/directory/referrals"),
    ("GET", "/directory/tasks"),
    ("POST", "/exports"),
    ("GET", f"/exports/{RECORD_ID}"),
    ("GET", f"/exports/{RECORD_ID}/file"),
]


@pytest.mark.parametrize(("method", "path"), ADMIN_ROUTES)
def test_chw_is_forbidden(chw_client, method, path):
    assert chw_client.open(path, method=method).status_code == 403
