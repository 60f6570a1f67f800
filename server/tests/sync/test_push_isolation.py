import pytest
from sqlalchemy.exc import IntegrityError

from tests.sync.phone import (
    build_facility,
    build_patient,
    build_referral,
    build_screening,
    build_task,
)


@pytest.fixture
def foreign_organization(factory):
    return factory.create_organization()


@pytest.fixture
def foreign_user(factory, foreign_organization):
    return factory.create_user(foreign_organization)


@pytest.fixture
def foreign_patient(factory, foreign_user):
    return factory.create_patient(foreign_user)


@pytest.mark.parametrize("entity_type", ["patient", "screening", "referral", "task", "facility"])
def test_foreign_org_id_is_forbidden(
    admin_phone, admin, patient, facility, foreign_organization, entity_type
):
    payload_by_type = {
        "patient": build_patient(),
        "screening": build_screening(patient.id),
        "referral": build_referral(patient.id, facility.id, admin),
        "task": build_task(admin),
        "facility": build_facility(),
    }
    payload = payload_by_type[entity_type] | {"orgId": str(foreign_organization.id)}

    assert admin_phone.push_record(entity_type, payload)["status"] == 403


def test_editing_a_foreign_patient_is_forbidden_and_reveals_nothing(admin_phone, foreign_patient):
    result = admin_phone.push_record("patient", build_patient(id=str(foreign_patient.id)))

    assert result == {"id": result["id"], "status": 403, "code": "forbidden"}


def test_deleting_a_foreign_patient_is_forbidden(admin_phone, foreign_patient):
    assert admin_phone.delete_record("patient", foreign_patient.id)["status"] == 403


def test_screening_a_foreign_patient_is_forbidden(admin_phone, foreign_patient):
    assert (
        admin_phone.push_record("screening", build_screening(foreign_patient.id))["status"] == 403
    )


def test_referring_to_a_foreign_facility_is_forbidden(
    factory, phone, chw, patient, foreign_organization
):
    facility = factory.create_facility(foreign_organization)

    assert (
        phone.push_record("referral", build_referral(patient.id, facility.id, chw))["status"] == 403
    )


def test_assigning_a_patient_to_a_foreign_user_is_forbidden(admin_phone, foreign_user):
    payload = build_patient(assignedChwId=str(foreign_user.id))

    assert admin_phone.push_record("patient", payload)["status"] == 403


def test_assigning_a_task_to_a_foreign_user_is_forbidden(admin_phone, foreign_user):
    assert admin_phone.push_record("task", build_task(foreign_user))["status"] == 403


def test_foreign_receiver_is_forbidden(admin_phone, foreign_user):
    payload = build_facility(receiverIds=[str(foreign_user.id)])

    assert admin_phone.push_record("facility", payload)["status"] == 403


def test_admin_pulls_nothing_of_another_organization(admin_phone, admin, foreign_patient):
    changes = admin_phone.pull_page()["changes"]

    assert set(changes) == {"template", "user"}
    assert [user["id"] for user in changes["user"]] == [str(admin.id)]


def test_database_refuses_a_reference_across_organizations(factory, chw, foreign_patient):
    with pytest.raises(IntegrityError):
        factory.create_task(chw, patient_id=foreign_patient.id)
