"""Runs the live-update server as in production, and talks to it over real WebSockets."""

import json
import socket
from contextlib import ExitStack, closing

import pytest
from websocket import create_connection

from hodi.auth.tokens import verify_access_token
from hodi.live.publisher import get_channel_name, publish_change
from tests.processes import TIMEOUT_SECONDS, wait_until

# Packet prefixes of the Socket.IO protocol.
CONNECT, EVENT, CONNECT_ERROR = "40", "42", "44"


@pytest.fixture
def open_socket(app, settings, start_process):
    """Return a function that connects with the given credentials, and returns socket and reply."""
    with socket.create_server(("127.0.0.1", 0)) as listener, ExitStack() as open_sockets:
        start_process(
            *(
                "gunicorn",
                "--no-control-socket",
                "--worker-class",
                "gevent",
                "--graceful-timeout",
                "0",
            ),
            *("--bind", f"fd://{listener.fileno()}", "hodi.live.wsgi:app"),
            pass_fds=[listener.fileno()],
        )
        url = f"ws://127.0.0.1:{listener.getsockname()[1]}/socket.io/?EIO=4&transport=websocket"

        def connect(credentials):
            connection = create_connection(url, timeout=TIMEOUT_SECONDS)
            open_sockets.enter_context(closing(connection))
            connection.recv()
            connection.send(CONNECT + json.dumps(credentials))
            return connection, connection.recv()

        yield connect


@pytest.fixture
def list_notified(app, settings):
    """Return a function that publishes a change and returns the clients whose room it names."""

    def publish_to(clients, org_id, user_ids, source_session_id=None):
        with app.extensions["redis"].pubsub() as subscription, app.app_context():
            subscription.subscribe(get_channel_name(settings))
            subscription.get_message(timeout=TIMEOUT_SECONDS)
            publish_change(org_id, user_ids, source_session_id)
            # The marker is the first message if publish_change published nothing.
            app.extensions["redis"].publish(get_channel_name(settings), '{"room": []}')
            rooms = json.loads(subscription.get_message(timeout=TIMEOUT_SECONDS)["data"])["room"]
        return [client for client in clients if get_session_id(client).hex in rooms]

    return publish_to


def get_token(client):
    return client.environ_base["HTTP_AUTHORIZATION"].removeprefix("Bearer ")


def get_session_id(client):
    with client.application.app_context():
        return verify_access_token(get_token(client)).session_id


def test_a_change_reaches_the_socket_without_data(
    redis, settings, open_socket, admin_client, chw_client
):
    connection, _ = open_socket({"token": get_token(admin_client)})
    wait_until(lambda: redis.pubsub_numsub(get_channel_name(settings))[0][1] > 0)

    chw_client.patch("/me", json={"fullName": "Amina Okoth"})

    assert connection.recv() == EVENT + '["changed"]'


def test_a_socket_without_a_valid_token_is_refused_with_the_reason(
    open_socket, admin_client, chw, chw_client
):
    admin_client.post(f"/users/{chw.id}/deactivate")

    replies = [
        open_socket(credentials)[1]
        for credentials in ({}, {"token": "invalid"}, {"token": get_token(chw_client)})
    ]

    assert replies == [
        CONNECT_ERROR + '{"message":"validation_failed"}',
        CONNECT_ERROR + '{"message":"invalid_token"}',
        CONNECT_ERROR + '{"message":"account_deactivated"}',
    ]


def test_only_the_users_concerned_and_admins_are_notified(
    list_notified, factory, admin_client, chw, chw_client, other_chw
):
    clients = [admin_client, chw_client, factory.create_client(other_chw)]

    assert list_notified(clients, chw.org_id, [chw.id]) == [admin_client, chw_client]


def test_another_organization_is_not_notified(
    list_notified, factory, chw, chw_client, foreign_admin
):
    clients = [chw_client, factory.create_client(foreign_admin)]

    assert list_notified(clients, chw.org_id, None) == [chw_client]


def test_the_phone_that_made_the_change_is_not_notified(
    list_notified, admin_client, chw, chw_client
):
    clients = [admin_client, chw_client]

    assert list_notified(clients, chw.org_id, None, get_session_id(chw_client)) == [admin_client]


@pytest.mark.parametrize("action", ["deactivate", "revoke-sessions"])
def test_a_user_who_lost_access_is_not_notified(
    list_notified, admin_client, chw, chw_client, action
):
    admin_client.post(f"/users/{chw.id}/{action}")

    assert list_notified([admin_client, chw_client], chw.org_id, None) == [admin_client]
