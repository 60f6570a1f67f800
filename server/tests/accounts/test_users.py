import pytest

from tests.accounts.helpers import get_error, list_activity, log_in, send_concurrently


def deactivate_user(admin_client, user):
    return admin_client.post(f"/users/{user.id}/deactivate")


def demote_user(admin_client, user):
    return admin_client.post(f"/users/{user.id}/change-role", json={"role": "chw"})


def promote_user(admin_client, user):
    return admin_client.post(f"/users/{user.id}/change-role", json={"role": "admin"})


def list_users(admin_client):
    return admin_client.get("/users").json["users"]


def test_the_list_has_the_organizations_users_by_name(admin_client, chw, foreign_admin):
    names = [user["fullName"] for user in list_users(admin_client)]

    assert names == ["Amina Otieno", "Grace Wanjiru"]


def test_a_caseload_counts_active_patients_apart(factory, admin_client, chw, other_chw):
    factory.create_patient(chw)
    factory.create_patient(chw, active=False)
    factory.create_patient(other_chw)

    user = admin_client.get(f"/users/{chw.id}").json

    assert (user["activePatientCount"], user["assignedPatientCount"]) == (1, 2)


def test_the_admin_sees_that_a_user_has_synced(admin_client, chw, chw_client):
    chw_client.get("/sync/pull")

    assert admin_client.get(f"/users/{chw.id}").json["lastSyncedAt"] is not None


def test_a_profile_update_keeps_absent_fields(chw_client):
    chw_client.patch("/me", json={"language": "sw"})

    profile = chw_client.get("/me").json
    assert (profile["language"], profile["fullName"]) == ("sw", "Amina Otieno")


def test_a_profile_update_cannot_set_the_role(chw_client):
    assert chw_client.patch("/me", json={"role": "admin"}).json["role"] == "chw"


def test_a_new_name_reaches_other_phones(admin_client, chw_client):
    cursor = admin_client.get("/sync/pull").json["cursor"]

    chw_client.patch("/me", json={"fullName": "Amina Okoth"})

    changes = admin_client.get("/sync/pull", query_string={"since": cursor}).json["changes"]
    assert [user["fullName"] for user in changes["user"]] == ["Amina Okoth"]


def test_a_deactivation_reaches_other_phones(admin_client, chw_client, other_chw):
    cursor = chw_client.get("/sync/pull").json["cursor"]

    deactivate_user(admin_client, other_chw)

    changes = chw_client.get("/sync/pull", query_string={"since": cursor}).json["changes"]
    assert [user["status"] for user in changes["user"]] == ["inactive"]


@pytest.mark.parametrize("is_active", [True, False])
def test_a_chw_with_a_patient_cannot_be_deactivated(factory, admin_client, chw, is_active):
    factory.create_patient(chw, active=is_active)

    assert get_error(deactivate_user(admin_client, chw)) == (409, "patients_assigned")


def test_deactivation_blocks_an_issued_token(admin_client, chw, chw_client):
    deactivate_user(admin_client, chw)

    assert get_error(chw_client.get("/me")) == (403, "account_deactivated")


def test_a_reactivated_user_can_sign_in(client, admin_client, user):
    deactivate_user(admin_client, user)

    admin_client.post(f"/users/{user.id}/reactivate")

    assert log_in(client).status_code == 200


def test_reactivation_does_not_resume_an_earlier_session(admin_client, chw, chw_client):
    deactivate_user(admin_client, chw)

    admin_client.post(f"/users/{chw.id}/reactivate")

    assert get_error(chw_client.get("/me")) == (401, "session_expired")


def test_promotion_applies_to_an_issued_token(admin_client, chw, chw_client):
    promote_user(admin_client, chw)

    assert chw_client.get("/users").status_code == 200


def test_demotion_applies_to_an_issued_token(admin, admin_client, chw, chw_client):
    promote_user(admin_client, chw)

    demote_user(chw_client, admin)

    assert get_error(admin_client.get("/users")) == (403, "forbidden")


def test_a_role_change_makes_the_users_phone_pull_afresh(admin_client, chw, chw_client):
    cursor = chw_client.get("/sync/pull").json["cursor"]

    promote_user(admin_client, chw)

    response = chw_client.get("/sync/pull", query_string={"since": cursor})
    assert get_error(response) == (410, "visibility_changed")


@pytest.mark.parametrize("remove_admin", [deactivate_user, demote_user])
def test_the_last_active_admin_stays(factory, organization, admin, admin_client, remove_admin):
    factory.create_user(organization, role="admin", status="inactive")

    assert get_error(remove_admin(admin_client, admin)) == (409, "last_admin")


@pytest.mark.parametrize("remove_first", [deactivate_user, demote_user])
@pytest.mark.parametrize("remove_second", [deactivate_user, demote_user])
def test_two_admins_cannot_both_leave_concurrently(
    factory, organization, admin, admin_client, remove_first, remove_second
):
    second_admin = factory.create_user(organization, role="admin")
    second_client = factory.create_client(second_admin)

    statuses = send_concurrently(
        lambda: remove_first(admin_client, admin),
        lambda: remove_second(second_client, second_admin),
    )

    assert statuses == [200, 409]


def test_revoking_sessions_signs_out_the_users_phones(admin_client, chw, chw_client):
    admin_client.post(f"/users/{chw.id}/revoke-sessions")

    assert get_error(chw_client.get("/me")) == (401, "session_expired")


def test_a_deactivated_users_sessions_can_be_revoked(admin_client, chw, chw_client):
    deactivate_user(admin_client, chw)

    admin_client.post(f"/users/{chw.id}/revoke-sessions")

    assert get_error(chw_client.get("/me")) == (401, "session_expired")


def test_revoking_ones_own_sessions_keeps_the_calling_phone(admin, admin_client):
    admin_client.post(f"/users/{admin.id}/revoke-sessions")

    assert admin_client.get("/me").status_code == 200


@pytest.mark.parametrize(
    ("action", "expected_entry"),
    [
        ("deactivate", "status_changed"),
        ("change-role", "role_changed"),
        ("revoke-sessions", "sessions_revoked"),
    ],
)
def test_an_account_change_is_in_the_activity_log(
    session, admin_client, chw, action, expected_entry
):
    admin_client.post(f"/users/{chw.id}/{action}", json={"role": "admin"})

    assert list_activity(session) == {(expected_entry, "user")}


def test_reactivating_an_active_user_logs_nothing(session, admin_client, chw):
    response = admin_client.post(f"/users/{chw.id}/reactivate")

    assert (response.status_code, list_activity(session)) == (200, set())
