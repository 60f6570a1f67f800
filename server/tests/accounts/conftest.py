import socket
from datetime import timedelta
from email import message_from_bytes, policy
from queue import Queue

import pytest
from aiosmtpd.controller import Controller

from hodi.auth.passwords import hash_password
from hodi.clock import get_now
from tests.accounts.helpers import EMAIL, PASSWORD, get_free_port


@pytest.fixture
def user(factory, organization):
    """A CHW who signs in with EMAIL and PASSWORD."""
    return factory.create_user(organization, email=EMAIL, password_hash=hash_password(PASSWORD))


@pytest.fixture
def advance_clock(time_machine):
    return lambda **duration: time_machine.move_to(get_now() + timedelta(**duration))


@pytest.fixture
def closed_port():
    """A local port that this test holds and that refuses connections."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket.getsockname()[1]


class InboxHandler:
    def __init__(self):
        self.messages = Queue()

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.put(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def inbox(settings):
    """The queue of messages received by a local SMTP server, which `settings` points to."""
    controller = Controller(InboxHandler(), hostname="127.0.0.1", port=get_free_port())
    controller.start()
    settings.smtp_host = controller.hostname
    settings.smtp_port = controller.port
    settings.smtp_security = "none"
    yield controller.handler.messages
    controller.stop()
