import pytest
from sqlalchemy import func, select

from hodi.auth import passwords
from hodi.organizations.models import Organization
from hodi.users.models import User
from tests.accounts.helpers import (
    PASSWORD,
    get_error,
    get_profile,
    list_activity,
    register_organization,
    send_concurrently,
)


def test_the_creator_is_signed_in_as_admin(client):
    response = register_organization(client)

    assert response.status_code == 201
    assert get_profile(client, response.json).json["role"] == "admin"


def test_the_organization_is_stored_in_normalized_form(client):
    response = register_organization(client, organizationName=" Sante\u0301 ", country="sn")

    organization = response.json["organization"]
    assert (organization["name"], organization["country"]) == ("Santé", "SN")


def test_the_language_is_saved_to_the_profile(client):
    assert register_organization(client, language="sw").json["user"]["language"] == "sw"


def test_the_password_is_stored_as_an_argon2id_hash(
    client, session, monkeypatch, production_password_context
):
    monkeypatch.setattr(passwords, "PASSWORD_CONTEXT", production_password_context)

    register_organization(client)

    password_hash = session.scalar(select(User.password_hash))
    assert password_hash.startswith("$argon2id$v=19$m=19456,t=2,p=1$")
    assert PASSWORD not in password_hash


def test_registration_is_in_the_activity_log(client, session):
    register_organization(client)

    assert list_activity(session) == {("created", "organization"), ("signed_in", "user")}


def test_a_taken_email_creates_no_organization(client, session, user):
    response = register_organization(client, email=" Amina@Example.org")

    assert get_error(response) == (409, "email_taken")
    assert session.scalar(select(func.count(Organization.id))) == 1


def test_one_of_two_concurrent_registrations_gets_the_email(app):
    statuses = send_concurrently(*[lambda: register_organization(app.test_client())] * 2)

    assert statuses == [201, 409]


def test_a_closed_deployment_refuses_registration(client, settings):
    settings.registration_open = False

    assert get_error(register_organization(client)) == (403, "registration_closed")


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("organizationName", "  ", "too_short"),
        ("country", "XX", "invalid_value"),
        ("timeZone", "Africa/Atlantis", "invalid_value"),
        ("fullName", "a" * 101, "too_long"),
        ("email", "amina@", "invalid_email"),
        ("email", "amina@example.org\nBcc: other@example.org", "invalid_email"),
        ("password", "1234567", "too_short"),
        ("password", "a" * 129, "too_long"),
        ("language", "de", "invalid_value"),
    ],
)
def test_an_invalid_field_is_named(client, field, value, expected_code):
    response = register_organization(client, **{field: value})

    assert (response.status_code, response.json["fields"]) == (422, {field: expected_code})
