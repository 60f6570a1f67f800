"""Who may call each route of openapi.json, and a valid request for it."""

import json
from uuid import uuid4

from hodi.clock import format_instant, get_now
from hodi.openapi import OPENAPI_PATH

OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in json.loads(OPENAPI_PATH.read_text())["paths"].items()
    for method, operation in operations.items()
}

PUBLIC_ROUTES = [
    "GET /health",
    "POST /auth/accept-invite",
    "POST /auth/forgot-password",
    "POST /auth/login",
    "POST /auth/logout",
    "POST /auth/refresh",
    "POST /auth/register-org",
    "POST /auth/reset-password",
]
USER_ROUTES = [
    "GET /me",
    "GET /patients/{id}",
    "GET /sync/pull",
    "PATCH /me",
    "POST /auth/change-password",
    "POST /sync/push",
]
ADMIN_ROUTES = [
    "GET /activity",
    "GET /dashboard",
    "GET /dashboard/overdue-referrals",
    "GET /dashboard/unreferred-screenings",
    "GET /dashboard/unsynced-chws",
    "GET /directory/patients",
    "GET /directory/patients/{id}",
    "GET /directory/referrals",
    "GET /directory/tasks",
    "GET /exports/{id}",
    "GET /exports/{id}/file",
    "GET /invites",
    "GET /users",
    "GET /users/{id}",
    "POST /exports",
    "POST /invites",
    "POST /invites/{id}/resend",
    "POST /invites/{id}/revoke",
    "POST /users/{id}/change-role",
    "POST /users/{id}/deactivate",
    "POST /users/{id}/reactivate",
    "POST /users/{id}/reassign-patients",
    "POST /users/{id}/reset-code",
    "POST /users/{id}/revoke-sessions",
]
PROTECTED_ROUTES = USER_ROUTES + ADMIN_ROUTES

EMAIL = "wekesa@example.org"
PASSWORD = "lake victoria 7"
CODE = "K7QM-4XRT-9BWD"


def build_payloads(records):
    """Return a new record of each entity type, by type, that refers to `records`."""
    now, today = format_instant(get_now()), get_now().date().isoformat()
    patient_id, chw_id = str(records.patient.id), str(records.chw.id)
    payloads = {
        "patient": {
            "givenName": "Zawadi",
            "familyName": "Mutiso",
            "sex": "female",
            "dob": "1990-04-12",
            "dobApproximate": False,
            "estimatedAgeYears": None,
            "ageEstimatedOn": None,
            "phone": "+254700000001",
            "area": "Kisumu West",
            "householdHead": None,
            "consent": True,
            "active": True,
            "assignedChwId": chw_id,
            "createdAt": now,
            "version": 0,
        },
        "screening": {
            "patientId": patient_id,
            "templateId": "general_adult",
            "templateVersion": 1,
            "values": {"systolicBp": 173, "diastolicBp": 90, "notes": "Dizzy"},
            "bmi": 22.9,
            "redFlags": ["high_blood_pressure"],
            "urgency": "urgent",
            "enteredInError": False,
            "performedAt": now,
        },
        "referral": {
            "patientId": patient_id,
            "screeningId": None,
            "facilityId": str(records.facility.id),
            "urgency": "urgent",
            "reason": "Severe headache",
            "status": "open",
            "history": [{"status": "open", "by": str(records.admin.id), "at": now, "note": None}],
            "createdAt": now,
        },
        "task": {
            "assigneeId": chw_id,
            "patientId": patient_id,
            "referralId": None,
            "type": "visit",
            "title": "Home visit",
            "notes": None,
            "dueDate": today,
            "status": "pending",
            "completedAt": None,
            "createdAt": now,
        },
        "facility": {
            "name": "Ojola Dispensary",
            "type": "dispensary",
            "area": "Kisumu West",
            "archived": False,
            "receiverIds": [chw_id],
        },
    }
    identity = {"orgId": None, "updatedAt": now}
    return {name: {"id": str(uuid4())} | identity | payload for name, payload in payloads.items()}


def build_push_body(entity_type, payloads):
    now = format_instant(get_now())
    item = {"entityType": entity_type, "op": "upsert", "updatedAt": now}
    items = [item | {"id": str(uuid4()), "payload": payload} for payload in payloads]
    return {"sentAt": now, "cursor": None, "items": items}


def build_body(route, records):
    """Return a body that passes validation, or None for a route that takes none."""
    if "requestBody" not in OPERATIONS[route]:
        return None
    profile = {"fullName": "Wekesa Barasa", "language": "sw"}
    credentials = {"email": EMAIL, "password": PASSWORD}
    organization = {"organizationName": "Hillside", "country": "KE", "timeZone": "Africa/Nairobi"}
    dates = {"startDate": "2020-01-01", "endDate": get_now().date().isoformat()}
    return {
        "PATCH /me": profile,
        "POST /auth/accept-invite": profile | {"code": CODE, "password": PASSWORD},
        "POST /auth/change-password": {"currentPassword": PASSWORD, "newPassword": PASSWORD},
        "POST /auth/forgot-password": {"email": EMAIL},
        "POST /auth/login": credentials,
        "POST /auth/logout": {"refreshToken": "a.b.c"},
        "POST /auth/refresh": {"refreshToken": "a.b.c"},
        "POST /auth/register-org": organization | profile | credentials,
        "POST /auth/reset-password": credentials | {"code": CODE},
        "POST /exports": dates | {"dataset": "patients", "format": "csv"},
        "POST /invites": {"fullName": "Wekesa Barasa", "email": EMAIL, "area": "Kisumu West"},
        "POST /sync/push": build_push_body("screening", [build_payloads(records)["screening"]]),
        "POST /users/{id}/change-role": {"role": "admin"},
        "POST /users/{id}/reassign-patients": {
            "toChwId": str(records.admin.id),
            "patientIds": [str(records.patient.id)],
        },
    }[route]


def send_request(client, route, records, **options):
    """Call `route` on `records`, with a valid body unless `options` has `data`."""
    method, path = route.split()
    if "{id}" in path:
        record = {
            "exports": records.export,
            "invites": records.invite,
            "patients": records.patient,
            "users": records.chw,
        }[path.split("/{id}")[0].split("/")[-1]]
        path = path.format(id=record.id)
    if "data" not in options:
        options["json"] = build_body(route, records)
    return client.open(path, method=method, buffered=True, **options)
