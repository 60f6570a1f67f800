import pytest
from sqlalchemy import select

from hodi.activity.models import ActivityEntry
from tests.sync.phone import Phone


@pytest.fixture
def phone(chw_client):
    return Phone(chw_client)


@pytest.fixture
def other_phone(factory, other_chw):
    return Phone(factory.create_client(other_chw))


@pytest.fixture
def admin_phone(admin_client):
    return Phone(admin_client)


@pytest.fixture
def reassign_patients(admin_client):
    def post_reassignment(from_user, to_user, **fields):
        body = {"toChwId": str(to_user.id), **fields}
        return admin_client.post(f"/users/{from_user.id}/reassign-patients", json=body)

    return post_reassignment


@pytest.fixture
def list_activity(session):
    def list_entries():
        columns = (ActivityEntry.entity_type, ActivityEntry.action, ActivityEntry.status)
        return [tuple(row) for row in session.execute(select(*columns).order_by(ActivityEntry.at))]

    return list_entries
