"""Account requests with valid defaults. Keyword arguments override the body's fields."""

import re
import socket
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from sqlalchemy import select

from hodi.activity.models import ActivityEntry

EMAIL = "amina@example.org"
PASSWORD = "lake victoria 7"
NEW_PASSWORD = "mount kenya 2030"
CODE_PATTERN = re.compile(r"[2-9A-Z]{4}-[2-9A-Z]{4}-[2-9A-Z]{4}")


def register_organization(client, **overrides):
    body = {
        "organizationName": "Hillside Health",
        "country": "KE",
        "timeZone": "Africa/Nairobi",
        "fullName": "Amina Otieno",
        "email": EMAIL,
        "password": PASSWORD,
    }
    return client.post("/auth/register-org", json=body | overrides)


def log_in(client, **overrides):
    return client.post("/auth/login", json={"email": EMAIL, "password": PASSWORD} | overrides)


def fail_sign_ins(client, attempt_count, email=EMAIL):
    for _ in range(attempt_count):
        assert log_in(client, email=email, password="incorrect").status_code == 401


def refresh_session(client, tokens):
    return client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


def get_profile(client, tokens):
    return client.get("/me", headers={"Authorization": f"Bearer {tokens['accessToken']}"})


def create_invite(admin_client, **overrides):
    body = {"fullName": "Amina Otieno", "email": EMAIL, "area": "Kisumu West"}
    return admin_client.post("/invites", json=body | overrides)


def accept_invite(client, code, **overrides):
    body = {"code": code, "fullName": "Amina A. Otieno", "password": PASSWORD}
    return client.post("/auth/accept-invite", json=body | overrides)


def reset_password(client, code, **overrides):
    body = {"email": EMAIL, "code": code, "password": NEW_PASSWORD}
    return client.post("/auth/reset-password", json=body | overrides)


def get_error(response):
    return response.status_code, response.json["code"]


def list_activity(session):
    return set(session.execute(select(ActivityEntry.action, ActivityEntry.entity_type)))


def send_concurrently(*requests):
    """Call each function in its own thread, and return the response statuses, sorted."""
    barrier = Barrier(len(requests))

    def send_request(request):
        barrier.wait()
        return request().status_code

    with ThreadPoolExecutor(len(requests)) as executor:
        return sorted(executor.map(send_request, requests))


def get_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]
