"""Records with known figures. The app's progress screen is tested on the same file."""

import json
from datetime import datetime
from pathlib import Path

FIXTURE_PATH = Path(__file__).parent.parent / "fixtures" / "figures.json"
KNOWN_ANSWERS = json.loads(FIXTURE_PATH.read_text(encoding="utf-8"))
# 13 January at 00:30 in Nairobi, when the date in UTC is still the 12th.
NOW = datetime.fromisoformat(KNOWN_ANSWERS["now"])


def insert_known_records(factory, organization):
    facility = factory.create_facility(organization)
    users = {
        user["id"]: factory.create_user(organization, id=user["id"], full_name=user["fullName"])
        for user in KNOWN_ANSWERS["users"]
    }
    patients = {
        patient["id"]: factory.create_patient(
            users[patient["assignedChwId"]],
            created_by=patient["createdBy"],
            created_at=datetime.fromisoformat(patient["createdAt"]),
            active=patient["active"],
        )
        for patient in KNOWN_ANSWERS["patients"]
    }
    for screening in KNOWN_ANSWERS["screenings"]:
        factory.create_screening(
            patients[screening["patientId"]],
            performed_by=screening["performedBy"],
            performed_at=datetime.fromisoformat(screening["performedAt"]),
            entered_in_error=screening["enteredInError"],
        )
    for referral in KNOWN_ANSWERS["referrals"]:
        factory.create_referral(
            patients[referral["patientId"]],
            facility,
            created_by=referral["createdBy"],
            created_at=datetime.fromisoformat(referral["createdAt"]),
            status=referral["status"],
        )
    for task in KNOWN_ANSWERS["tasks"]:
        factory.create_task(
            users[task["assigneeId"]], due_date=task["dueDate"], status=task["status"]
        )
