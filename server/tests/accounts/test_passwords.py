import pytest
from sqlalchemy import select

from hodi.auth.models import PasswordResetCode
from tests.accounts.helpers import (
    EMAIL,
    NEW_PASSWORD,
    PASSWORD,
    get_error,
    get_profile,
    list_activity,
    log_in,
    reset_password,
    send_concurrently,
)


@pytest.fixture
def code(admin_client, user):
    return admin_client.post(f"/users/{user.id}/reset-code").json["code"]


@pytest.fixture
def user_client(factory, user):
    return factory.create_client(user)


def change_password(client, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return client.post("/auth/change-password", json=body)


def test_a_reset_replaces_the_password(client, code):
    reset_password(client, code)

    assert log_in(client).status_code == 401
    assert log_in(client, password=NEW_PASSWORD).status_code == 200


def test_a_reset_signs_the_user_in(client, code):
    assert get_profile(client, reset_password(client, code).json).json["email"] == EMAIL


def test_a_reset_revokes_earlier_sessions(client, user_client, code):
    reset_password(client, code)

    assert get_error(user_client.get("/me")) == (401, "session_expired")


def test_a_reset_is_in_the_activity_log(client, session, code):
    reset_password(client, code)

    assert list_activity(session) >= {("reset_code_issued", "user"), ("password_changed", "user")}


def test_a_reset_code_works_once(client, code):
    reset_password(client, code)

    assert get_error(reset_password(client, code)) == (401, "invalid_code")


def test_one_of_two_concurrent_resets_gets_the_code(app, code):
    statuses = send_concurrently(*[lambda: reset_password(app.test_client(), code)] * 2)

    assert statuses == [200, 401]


def test_an_admins_reset_code_expires_after_24_hours(client, code, advance_clock):
    advance_clock(hours=24, seconds=1)

    assert get_error(reset_password(client, code)) == (401, "code_expired")


def test_a_reset_code_is_refused_for_another_user(client, admin, code):
    assert get_error(reset_password(client, code, email=admin.email)) == (401, "invalid_code")


def test_a_reset_code_is_stored_hashed(session, code):
    code_hash = session.scalar(select(PasswordResetCode.code_hash))

    assert code.replace("-", "") not in code_hash.upper().replace("-", "")


def test_a_too_short_password_leaves_the_code_valid(client, code):
    reset_password(client, code, password="short")

    assert reset_password(client, code).status_code == 200


def test_a_deactivated_user_cannot_reset(client, admin_client, user, code):
    admin_client.post(f"/users/{user.id}/deactivate")

    assert get_error(reset_password(client, code)) == (403, "account_deactivated")


def test_no_reset_code_is_issued_for_a_deactivated_user(admin_client, user):
    admin_client.post(f"/users/{user.id}/deactivate")

    assert get_error(admin_client.post(f"/users/{user.id}/reset-code")) == (409, "user_inactive")


def test_a_wrong_code_gets_the_same_response_for_an_unknown_email(client, code):
    known = reset_password(client, "2222-2222-2222")
    unknown = reset_password(client, "2222-2222-2222", email="nobody@example.org")

    assert (known.status_code, known.data) == (unknown.status_code, unknown.data)


@pytest.mark.parametrize("email", [EMAIL, "nobody@example.org"])
def test_forgot_password_answers_204_for_any_email(client, user, email):
    assert client.post("/auth/forgot-password", json={"email": email}).status_code == 204


def test_a_change_replaces_the_password(client, user_client):
    change_password(user_client)

    assert log_in(client, password=NEW_PASSWORD).status_code == 200


def test_a_change_requires_the_current_password(user_client):
    response = change_password(user_client, current_password="incorrect")

    assert response.status_code == 422
    assert response.json["fields"] == {"currentPassword": "invalid_credentials"}


def test_a_change_keeps_only_the_callers_session(factory, user, user_client):
    other_phone = factory.create_client(user)

    change_password(user_client)

    assert (user_client.get("/me").status_code, other_phone.get("/me").status_code) == (200, 401)


def test_a_change_revokes_reset_codes(client, user_client, code):
    change_password(user_client)

    assert get_error(reset_password(client, code)) == (401, "invalid_code")


def test_two_codes_redeemed_concurrently_reset_the_password_once(app, admin_client, user):
    codes = [admin_client.post(f"/users/{user.id}/reset-code").json["code"] for _ in range(2)]

    statuses = send_concurrently(
        lambda: reset_password(app.test_client(), codes[0]),
        lambda: reset_password(app.test_client(), codes[1]),
    )

    assert statuses == [200, 401]
