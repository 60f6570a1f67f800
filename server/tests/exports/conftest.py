import pytest

from tests.exports.requests import IN_RANGE


@pytest.fixture
def patient(factory, chw):
    return factory.create_patient(chw, created_at=IN_RANGE)


@pytest.fixture
def _one_record_of_each_dataset(factory, organization, chw, patient):
    factory.create_screening(patient, performed_at=IN_RANGE)
    factory.create_referral(patient, factory.create_facility(organization), created_at=IN_RANGE)
    factory.create_task(chw, patient, due_date=IN_RANGE.date())
