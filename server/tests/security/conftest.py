from datetime import timedelta
from types import SimpleNamespace

import pytest
from sqlalchemy import update

from hodi.activity.models import ActivityEntry
from hodi.auth.passwords import hash_password
from hodi.clock import get_now
from hodi.exports.models import Export
from hodi.invites.models import Invite
from hodi.users.models import User
from tests.security.routes import PASSWORD


@pytest.fixture
def records(factory, session, organization, admin, chw, other_chw, foreign_admin):
    """One organization's records, with a row for each list route. `chw` has the patient."""
    session.execute(update(User).values(password_hash=hash_password(PASSWORD)))
    now = get_now()
    last_month = now - timedelta(days=20)
    session.execute(update(User).where(User.id == chw.id).values(created_at=last_month))
    patient = factory.create_patient(chw)
    facility = factory.create_facility(organization)
    referral = factory.create_referral(patient, facility, created_at=last_month)
    invite = Invite(
        org_id=organization.id,
        email="invitee@example.org",
        full_name="Halima Yusuf",
        code_hash="unknown",
        expires_at=now + timedelta(days=1),
    )
    export = Export(
        org_id=organization.id,
        requested_by=admin.id,
        dataset="patients",
        format="csv",
        start_date=now.date(),
        end_date=now.date(),
        language="en",
        status="ready",
        row_count=1,
        expires_at=now + timedelta(days=1),
    )
    activity_entry = ActivityEntry(
        org_id=organization.id,
        user_id=chw.id,
        action="created",
        entity_type="patient",
        entity_id=patient.id,
        patient_id=patient.id,
        at=now,
    )
    return SimpleNamespace(
        admin=admin,
        chw=chw,
        patient=patient,
        facility=facility,
        referral=referral,
        screening=factory.create_screening(patient, red_flags=["fever"], urgency="urgent"),
        task=factory.create_task(chw, patient, referral_id=referral.id, due_date=last_month.date()),
        invite=factory.save_row(invite),
        export=factory.save_row(export),
        activity_entry=factory.save_row(activity_entry),
    )
