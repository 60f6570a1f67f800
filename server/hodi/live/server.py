"""The live-update server. It runs apart from the API, since each socket stays open."""

from flask import Flask
from flask_socketio import SocketIO, join_room
from socketio import exceptions

from hodi import health
from hodi.api.schema import Schema, Text
from hodi.app import create_base_app
from hodi.auth.guards import authenticate_token
from hodi.config import Settings
from hodi.errors import ApiError
from hodi.live.publisher import get_channel_name

# The only message that a client sends is its access token.
MAX_MESSAGE_BYTES = 4096


class SocketCredentials(Schema):
    token: Text


def authenticate_socket(credentials: object = None) -> None:
    """Refuse the connection with the error's code, which the client gets as `error.message`."""
    try:
        actor = authenticate_token(SocketCredentials.parse_input(credentials).token)
    except ApiError as error:
        raise exceptions.ConnectionRefusedError(error.code) from None
    join_room(actor.session_id.hex)


def create_live_app(settings: Settings) -> Flask:
    app = create_base_app(settings)
    app.register_blueprint(health.blueprint)
    socket_server = SocketIO(  # type: ignore[call-arg]  # The stubs lack `transports`.
        app,
        async_mode="gevent",
        message_queue=settings.redis_url,
        channel=get_channel_name(settings),
        # Without long polling, several processes need no sticky sessions.
        transports=["websocket"],
        # A token authenticates the socket, never a cookie, so the origin grants nothing.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_MESSAGE_BYTES,
    )
    socket_server.on_event("connect", authenticate_socket)
    return app
