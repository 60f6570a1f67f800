from unittest.mock import patch

import jwt
import pytest
from sqlalchemy import select, update

from hodi.auth.jobs import delete_expired_credentials
from hodi.auth.models import AuthSession
from hodi.auth.passwords import PASSWORD_CONTEXT
from hodi.users.models import User
from tests.accounts.helpers import (
    get_error,
    get_profile,
    list_activity,
    log_in,
    refresh_session,
    register_organization,
)


@pytest.fixture
def tokens(client, user):
    return log_in(client).json


def test_the_correct_password_signs_in(client, user, tokens):
    assert get_profile(client, tokens).json["id"] == str(user.id)


def test_sign_in_is_in_the_activity_log(session, tokens):
    assert list_activity(session) == {("signed_in", "user")}


@pytest.mark.parametrize(
    "email", ["AMINA@Example.org", "amina@example.org ", "\xa0amina@example.org\u200b"]
)
def test_capitals_and_spaces_in_the_email_are_ignored(client, user, email):
    assert log_in(client, email=email).status_code == 200


def test_a_password_matches_in_either_unicode_form(client):
    register_organization(client, password="clé secrète")

    assert log_in(client, password="cle\u0301 secre\u0300te").status_code == 200


def test_an_unknown_email_gets_the_response_of_a_wrong_password(client, user):
    wrong_password = log_in(client, password="incorrect")
    unknown_email = log_in(client, email="nobody@example.org")

    assert get_error(wrong_password) == (401, "invalid_credentials")
    assert (unknown_email.status_code, unknown_email.data) == (401, wrong_password.data)


def test_an_unknown_email_still_costs_a_hash_verification(client):
    with patch.object(PASSWORD_CONTEXT, "dummy_verify") as dummy_verify:
        log_in(client, email="nobody@example.org")

    dummy_verify.assert_called_once()


def test_a_sign_in_fails_if_the_password_is_reset_during_verification(client, session, user):
    def reset_during_verification(*_):
        session.execute(update(User).values(password_hash="replaced"))
        return True

    with patch.object(PASSWORD_CONTEXT, "verify", reset_during_verification):
        assert get_error(log_in(client)) == (401, "invalid_credentials")


def test_a_deactivated_user_cannot_sign_in(client, session, user):
    session.execute(update(User).values(status="inactive"))

    assert get_error(log_in(client)) == (403, "account_deactivated")


def test_deactivation_is_not_revealed_without_the_password(client, session, user):
    session.execute(update(User).values(status="inactive"))

    assert get_error(log_in(client, password="incorrect")) == (401, "invalid_credentials")


def test_an_access_token_expires_after_15_minutes(client, tokens, advance_clock):
    advance_clock(minutes=15, seconds=1)

    assert get_error(get_profile(client, tokens)) == (401, "invalid_token")


def test_a_refresh_gives_a_valid_access_token(client, tokens, advance_clock):
    advance_clock(days=1)

    assert get_profile(client, refresh_session(client, tokens).json).status_code == 200


def test_a_refresh_token_survives_a_lost_response(client, tokens):
    refresh_session(client, tokens)

    assert refresh_session(client, tokens).status_code == 200


def test_a_session_expires_90_days_after_its_last_use(client, tokens, advance_clock):
    advance_clock(days=90, seconds=1)

    assert get_error(refresh_session(client, tokens)) == (401, "session_expired")


def test_a_refresh_extends_the_session(client, tokens, advance_clock):
    advance_clock(days=89)
    refresh_session(client, tokens)
    advance_clock(days=89)

    assert refresh_session(client, tokens).status_code == 200


def test_a_deactivated_user_cannot_refresh(client, session, tokens):
    session.execute(update(User).values(status="inactive"))

    assert get_error(refresh_session(client, tokens)) == (403, "account_deactivated")


def test_a_refresh_token_is_not_an_access_token(client, tokens):
    assert get_profile(client, {"accessToken": tokens["refreshToken"]}).status_code == 401


def test_an_access_token_is_not_a_refresh_token(client, tokens):
    assert refresh_session(client, {"refreshToken": tokens["accessToken"]}).status_code == 401


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.load("x" * 32, "HS256"), "HS256"), (None, "none")]
)
def test_a_token_without_the_servers_signature_is_refused(client, tokens, key, algorithm):
    claims = jwt.decode(tokens["accessToken"], options={"verify_signature": False})

    response = get_profile(client, {"accessToken": jwt.encode(claims, key, algorithm)})

    assert get_error(response) == (401, "invalid_token")


def test_logout_revokes_both_tokens(client, tokens):
    client.post("/auth/logout", json=tokens)

    assert get_error(get_profile(client, tokens)) == (401, "session_expired")
    assert get_error(refresh_session(client, tokens)) == (401, "session_expired")


def test_logout_keeps_the_users_other_sessions(client, tokens):
    client.post("/auth/logout", json=log_in(client).json)

    assert get_profile(client, tokens).status_code == 200


def test_a_repeated_logout_succeeds(client, tokens):
    client.post("/auth/logout", json=tokens)

    assert client.post("/auth/logout", json=tokens).status_code == 204


def test_the_cleanup_job_deletes_only_expired_sessions(app, client, session, tokens, advance_clock):
    advance_clock(days=91)
    current_tokens = log_in(client).json

    with app.app_context():
        delete_expired_credentials()

    assert len(session.scalars(select(AuthSession)).all()) == 1
    assert get_profile(client, current_tokens).status_code == 200
