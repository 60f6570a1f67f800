from uuid import uuid4


def test_chw_gets_their_own_patient(factory, chw, chw_client):
    patient = factory.create_patient(chw)

    response = chw_client.get(f"/patients/{patient.id}")

    assert (response.status_code, response.json["shortCode"]) == (200, "PT-00001")


def test_admin_gets_any_patient_of_the_organization(factory, chw, admin_client):
    patient = factory.create_patient(chw)

    assert admin_client.get(f"/patients/{patient.id}").json["id"] == str(patient.id)


def test_patient_of_another_chw_is_forbidden(factory, other_chw, chw_client):
    patient = factory.create_patient(other_chw)

    assert chw_client.get(f"/patients/{patient.id}").status_code == 403


def test_patient_of_another_organization_is_forbidden(factory, foreign_admin, admin_client):
    patient = factory.create_patient(foreign_admin)

    response = admin_client.get(f"/patients/{patient.id}")

    assert (response.status_code, response.json["code"]) == (403, "forbidden")


def test_unknown_patient_is_not_found(admin_client):
    assert admin_client.get(f"/patients/{uuid4()}").status_code == 404
