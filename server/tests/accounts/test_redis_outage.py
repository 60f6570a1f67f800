import socket

import pytest

from tests.accounts.helpers import (
    EMAIL,
    accept_invite,
    create_invite,
    fail_sign_ins,
    get_error,
    log_in,
)


@pytest.fixture(params=["refusing", "unresponsive"])
def app(request, create_new_app, closed_port):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = closed_port if request.param == "refusing" else listener.getsockname()[1]
        yield create_new_app(redis_url=f"redis://127.0.0.1:{port}/0")


def test_sign_in_works(client, user):
    assert log_in(client).status_code == 200


@pytest.mark.parametrize("app", ["refusing"], indirect=True)
def test_sign_in_is_still_limited_after_10_failures(client, user):
    fail_sign_ins(client, 10)

    assert get_error(log_in(client)) == (429, "rate_limited")


def test_an_invite_reports_that_no_mail_was_queued(admin_client):
    assert create_invite(admin_client).json["mailQueued"] is False


def test_an_invite_code_can_be_accepted(client, admin_client):
    assert accept_invite(client, create_invite(admin_client).json["code"]).status_code == 201


def test_a_pull_works(chw_client):
    assert chw_client.get("/sync/pull").status_code == 200


def test_forgot_password_reports_the_outage(client):
    response = client.post("/auth/forgot-password", json={"email": EMAIL})

    assert get_error(response) == (503, "service_unavailable")
