import pytest
from sqlalchemy import select

from hodi.invites.models import Invite
from tests.accounts.helpers import (
    CODE_PATTERN,
    EMAIL,
    accept_invite,
    create_invite,
    get_error,
    list_activity,
    log_in,
    register_organization,
    send_concurrently,
)


@pytest.fixture
def invite(admin_client):
    return create_invite(admin_client).json


def list_invite_ids(admin_client):
    return [invite["id"] for invite in admin_client.get("/invites").json["invites"]]


def test_an_invite_has_a_code_to_share(invite):
    assert CODE_PATTERN.fullmatch(invite["code"])


def test_an_invite_code_is_stored_hashed(session, invite):
    code_hash = session.scalar(select(Invite.code_hash))

    assert invite["code"].replace("-", "") not in code_hash.upper().replace("-", "")


def test_accepting_joins_the_organization_as_a_chw(client, organization, invite):
    user = accept_invite(client, invite["code"], language="fr").json["user"]

    assert user == {
        "id": user["id"],
        "orgId": str(organization.id),
        "role": "chw",
        "fullName": "Amina A. Otieno",
        "email": EMAIL,
        "area": "Kisumu West",
        "status": "active",
        "language": "fr",
    }


def test_the_new_chw_can_sign_in(client, invite):
    accept_invite(client, invite["code"])

    assert log_in(client).status_code == 200


def test_inviting_and_joining_are_in_the_activity_log(client, session, invite):
    accept_invite(client, invite["code"])

    assert list_activity(session) >= {("invited", "invite"), ("joined", "user")}


@pytest.mark.parametrize("separator", ["", " ", "\xa0", " – "])
def test_case_and_separators_in_a_code_are_ignored(client, invite, separator):
    code = invite["code"].lower().replace("-", separator)

    assert accept_invite(client, code).status_code == 201


def test_an_unknown_code_is_refused(client, invite):
    assert get_error(accept_invite(client, "2222-2222-2222")) == (401, "invalid_code")


def test_an_invite_code_works_once(client, invite):
    accept_invite(client, invite["code"])

    assert get_error(accept_invite(client, invite["code"])) == (401, "invalid_code")


def test_one_of_two_concurrent_acceptances_gets_the_code(app, invite):
    statuses = send_concurrently(*[lambda: accept_invite(app.test_client(), invite["code"])] * 2)

    assert statuses == [201, 401]


def test_an_invite_is_valid_on_its_seventh_day(client, invite, advance_clock):
    advance_clock(days=6, hours=23)

    assert accept_invite(client, invite["code"]).status_code == 201


def test_an_invite_expires_after_7_days(client, invite, advance_clock):
    advance_clock(days=7, seconds=1)

    assert get_error(accept_invite(client, invite["code"])) == (401, "code_expired")


def test_resending_renews_an_expired_invite(client, factory, admin, invite, advance_clock):
    advance_clock(days=8)

    code = factory.create_client(admin).post(f"/invites/{invite['id']}/resend").json["code"]

    assert accept_invite(client, code).status_code == 201


def test_resending_invalidates_the_earlier_code(client, admin_client, invite):
    admin_client.post(f"/invites/{invite['id']}/resend")

    assert get_error(accept_invite(client, invite["code"])) == (401, "invalid_code")


def test_revoking_invalidates_the_code(client, admin_client, invite):
    admin_client.post(f"/invites/{invite['id']}/revoke")

    assert get_error(accept_invite(client, invite["code"])) == (401, "invalid_code")


@pytest.mark.parametrize("action", ["resend", "revoke"])
def test_an_accepted_invite_is_closed(client, admin_client, invite, action):
    accept_invite(client, invite["code"])

    response = admin_client.post(f"/invites/{invite['id']}/{action}")

    assert get_error(response) == (409, "invite_closed")


def test_the_list_omits_accepted_and_revoked_invites(client, admin_client, invite):
    accept_invite(client, create_invite(admin_client, email="accepted@example.org").json["code"])
    revoked_id = create_invite(admin_client, email="revoked@example.org").json["id"]
    admin_client.post(f"/invites/{revoked_id}/revoke")

    assert list_invite_ids(admin_client) == [invite["id"]]


def test_inviting_an_email_again_reuses_its_invite(admin_client, invite):
    create_invite(admin_client, email=EMAIL.upper())

    assert list_invite_ids(admin_client) == [invite["id"]]


def test_a_member_cannot_be_invited(admin_client, user):
    assert get_error(create_invite(admin_client)) == (409, "email_taken")


def test_inviting_does_not_reveal_another_organizations_user(admin_client, foreign_admin):
    assert create_invite(admin_client, email=foreign_admin.email).status_code == 201


def test_accepting_fails_if_the_email_was_taken_meanwhile(client, invite):
    register_organization(client, email=EMAIL)

    assert get_error(accept_invite(client, invite["code"])) == (409, "email_taken")
