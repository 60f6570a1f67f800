"""Inserts valid rows. Keyword arguments override any column."""

from uuid import uuid4

from sqlalchemy import func, insert, select, true, update

from hodi.auth.models import AuthSession
from hodi.auth.tokens import issue_access_token
from hodi.clock import format_instant, get_now, truncate_to_milliseconds
from hodi.facilities.models import Facility, FacilityReceiver
from hodi.organizations.models import Organization
from hodi.patients.models import Patient, format_short_code
from hodi.patients.search_text import build_search_text
from hodi.referrals.models import Referral
from hodi.screenings.models import Screening
from hodi.tasks.models import Task
from hodi.users.models import User


def get_timestamp():
    return truncate_to_milliseconds(get_now())


class Factory:
    def __init__(self, app, session):
        self.app = app
        self.session = session

    def save_row(self, row):
        """Insert and detach `row`, so that later queries read the database."""
        self.session.add(row)
        self.session.commit()
        self.session.expunge(row)
        return row

    def copy_row(self, row, count):
        """Insert `count` copies of `row`, each with a new id, in one statement."""
        table = row.__table__
        columns = {**table.columns, "id": func.gen_random_uuid()}
        copies = select(*columns.values()).join_from(
            table, func.generate_series(1, count).table_valued("index"), true()
        )
        self.session.execute(
            insert(table).from_select(list(columns), copies.where(table.c.id == row.id))
        )

    def increment_counter(self, org_id, column):
        statement = update(Organization).where(Organization.id == org_id)
        return self.session.scalar(statement.values({column: column + 1}).returning(column))

    def save_synced_row(self, model, org_id, columns):
        change_number = self.increment_counter(org_id, Organization.last_change_number)
        return self.save_row(model(org_id=org_id, change_number=change_number, **columns))

    def create_client(self, user):
        """Return an HTTP client signed in as `user`, with a token issued now."""
        auth_session = self.save_row(AuthSession(org_id=user.org_id, user_id=user.id))
        with self.app.app_context():
            access_token = issue_access_token(auth_session)
        client = self.app.test_client()
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {access_token}"
        return client

    def create_organization(self, **overrides):
        defaults = {"name": "Lakeside Health", "country": "KE", "time_zone": "Africa/Nairobi"}
        return self.save_row(Organization(**defaults | overrides))

    def create_user(self, organization, **overrides):
        defaults = {
            "role": "chw",
            "full_name": "Amina Otieno",
            "email": f"{uuid4().hex}@example.org",
            "password_hash": "",
        }
        return self.save_synced_row(User, organization.id, defaults | overrides)

    def create_patient(self, chw, **overrides):
        self.increment_counter(chw.org_id, Organization.patient_count)
        patient_number = self.increment_counter(chw.org_id, Organization.last_patient_number)
        columns = {
            "short_code": format_short_code(patient_number),
            "given_name": "Neema",
            "family_name": "Achieng",
            "sex": "female",
            "estimated_age_years": 34,
            "age_estimated_on": get_now().date(),
            "area": "Kisumu West",
            "consent": True,
            "assigned_chw_id": chw.id,
            "created_by": chw.id,
            "created_at": get_timestamp(),
            "updated_at": get_timestamp(),
        } | overrides
        columns["search_text"] = build_search_text(columns["given_name"], columns["family_name"])
        return self.save_synced_row(Patient, chw.org_id, columns)

    def create_screening(self, patient, **overrides):
        defaults = {
            "patient_id": patient.id,
            "assigned_chw_id": patient.assigned_chw_id,
            "template_id": "general_adult",
            "template_version": 1,
            "values": {},
            "red_flags": [],
            "performed_by": patient.assigned_chw_id,
            "performed_at": get_timestamp(),
            "updated_at": get_timestamp(),
        }
        return self.save_synced_row(Screening, patient.org_id, defaults | overrides)

    def create_facility(self, organization, receivers=(), **overrides):
        defaults = {
            "name": "Ojola Dispensary",
            "type": "dispensary",
            "area": "Kisumu West",
            "updated_at": get_timestamp(),
        }
        facility = self.save_synced_row(Facility, organization.id, defaults | overrides)
        for user in receivers:
            self.save_row(
                FacilityReceiver(org_id=organization.id, facility_id=facility.id, user_id=user.id)
            )
        return facility

    def create_referral(self, patient, facility, **overrides):
        opened_at = format_instant(overrides.get("created_at", get_timestamp()))
        opened_by = str(patient.assigned_chw_id)
        defaults = {
            "patient_id": patient.id,
            "assigned_chw_id": patient.assigned_chw_id,
            "facility_id": facility.id,
            "urgency": "urgent",
            "reason": "High blood pressure",
            "status": "open",
            "history": [{"status": "open", "by": opened_by, "at": opened_at, "note": None}],
            "created_by": patient.assigned_chw_id,
            "created_at": get_timestamp(),
            "updated_at": get_timestamp(),
        }
        return self.save_synced_row(Referral, patient.org_id, defaults | overrides)

    def create_task(self, assignee, patient=None, **overrides):
        defaults = {
            "assignee_id": assignee.id,
            "patient_id": patient and patient.id,
            "assigned_chw_id": patient and patient.assigned_chw_id,
            "type": "visit",
            "title": "Home visit",
            "due_date": get_now().date(),
            "status": "pending",
            "created_at": get_timestamp(),
            "updated_at": get_timestamp(),
        }
        return self.save_synced_row(Task, assignee.org_id, defaults | overrides)
