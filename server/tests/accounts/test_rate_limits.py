import pytest

from hodi.auth.passwords import hash_password
from tests.accounts.helpers import (
    EMAIL,
    NEW_PASSWORD,
    PASSWORD,
    accept_invite,
    create_invite,
    fail_sign_ins,
    get_error,
    log_in,
    register_organization,
    reset_password,
)


def create_client_at(app, address, forwarded_for=""):
    client = app.test_client()
    client.environ_base |= {"REMOTE_ADDR": address, "HTTP_X_FORWARDED_FOR": forwarded_for}
    return client


@pytest.mark.parametrize("email", [EMAIL, "nobody@example.org"])
def test_sign_in_is_limited_after_10_failures(client, user, email):
    fail_sign_ins(client, 10, email)

    assert get_error(log_in(client, email=email)) == (429, "rate_limited")


def test_a_limited_request_says_when_to_retry(client):
    fail_sign_ins(client, 10)

    assert 0 < int(log_in(client).headers["Retry-After"]) <= 15 * 60 + 1


def test_a_sign_in_clears_the_failure_count(client, user):
    fail_sign_ins(client, 9)
    log_in(client)

    assert log_in(client).status_code == 200


def test_limits_are_shared_between_app_instances(client, create_new_app, user):
    fail_sign_ins(client, 10)

    assert log_in(create_new_app().test_client()).status_code == 429


def test_failures_at_one_address_do_not_block_another(app, user):
    fail_sign_ins(create_client_at(app, "192.0.2.1"), 10)

    assert log_in(create_client_at(app, "192.0.2.2")).status_code == 200


def test_an_email_is_limited_after_60_failures_across_addresses(app, user):
    for index in range(6):
        fail_sign_ins(create_client_at(app, f"192.0.2.{index}"), 10)

    assert log_in(create_client_at(app, "192.0.2.99")).status_code == 429


def test_an_ipv6_network_counts_as_one_address(app, user):
    fail_sign_ins(create_client_at(app, "2001:db8::1"), 10)

    assert log_in(create_client_at(app, "2001:db8::2")).status_code == 429


def test_50_chws_behind_one_address_sign_in_after_a_typo(client, factory, organization):
    password_hash = hash_password(PASSWORD)
    users = [factory.create_user(organization, password_hash=password_hash) for _ in range(50)]
    for user in users:
        fail_sign_ins(client, 1, user.email)

    assert {log_in(client, email=user.email).status_code for user in users} == {200}


def test_forwarded_for_is_ignored_without_a_trusted_proxy(app, user):
    fail_sign_ins(create_client_at(app, "192.0.2.1", "198.51.100.1"), 10)

    assert log_in(create_client_at(app, "192.0.2.1", "198.51.100.2")).status_code == 429


def test_a_trusted_proxy_supplies_the_address(create_new_app, user):
    app = create_new_app(trusted_proxy_count=1)
    fail_sign_ins(create_client_at(app, "192.0.2.1", "198.51.100.1"), 10)

    assert log_in(create_client_at(app, "192.0.2.1", "198.51.100.2")).status_code == 200


def request_reset_mail(client, index):
    return client.post("/auth/forgot-password", json={"email": EMAIL})


def request_reset_mail_for_new_email(client, index):
    return client.post("/auth/forgot-password", json={"email": f"chw{index}@example.org"})


def log_in_with_new_email(client, index):
    return log_in(client, email=f"chw{index}@example.org")


def request_password_change(client, index):
    body = {"currentPassword": "incorrect", "newPassword": NEW_PASSWORD}
    return client.post("/auth/change-password", json=body)


def request_registration(client, index):
    return register_organization(client, email=f"admin{index}@example.org")


def request_invite(client, index):
    return create_invite(client, email=f"chw{index}@example.org")


def enter_unknown_code(client, index):
    send_code = accept_invite if index % 2 else reset_password
    return send_code(client, "2222-2222-2222")


@pytest.mark.parametrize(
    ("send_request", "allowed_count"),
    [
        (request_reset_mail, 5),
        (request_reset_mail_for_new_email, 150),
        (log_in_with_new_email, 600),
        (request_password_change, 10),
        (request_registration, 10),
        (request_invite, 200),
        (enter_unknown_code, 300),
    ],
)
def test_a_route_is_limited_after_its_allowed_count(
    factory, organization, send_request, allowed_count
):
    admin = factory.create_user(organization, role="admin", password_hash=hash_password(PASSWORD))
    admin_client = factory.create_client(admin)

    statuses = [send_request(admin_client, index).status_code for index in range(allowed_count + 1)]

    assert statuses.index(429) == allowed_count
