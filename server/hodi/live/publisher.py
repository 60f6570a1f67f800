"""Tells open apps to pull, through Redis and the live-update server."""

from collections.abc import Collection
from uuid import UUID

from flask import Flask, current_app
from socketio import RedisManager
from sqlalchemy import or_, select

from hodi.auth.models import AuthSession
from hodi.config import Settings
from hodi.db import db
from hodi.redis_client import FAIL_FAST_OPTIONS
from hodi.tenancy import scope_to_tenant
from hodi.users.models import User

CHANGED_EVENT = "changed"


def get_channel_name(settings: Settings) -> str:
    return f"{settings.redis_key_prefix}live"


def init_live_publisher(app: Flask, settings: Settings) -> None:
    app.extensions["live_publisher"] = RedisManager(
        settings.redis_url,
        channel=get_channel_name(settings),
        write_only=True,
        redis_options=FAIL_FAST_OPTIONS,
    )


def publish_change(
    org_id: UUID, user_ids: Collection[UUID] | None, source_session_id: UUID | None = None
) -> None:
    """Notify the admins of `org_id` and `user_ids` (None means everyone). Call after commit.

    Each socket is in the room of its session, and the sessions are read anew for each event, so
    a revoked, deactivated or demoted user stops receiving at once. `source_session_id` is
    skipped. If Redis is down, the event is dropped.
    """
    query = select(AuthSession.id).join(User, User.id == AuthSession.user_id)
    query = scope_to_tenant(query.where(User.status == "active"), User, org_id)
    if user_ids is not None:
        query = query.where(or_(User.role == "admin", User.id.in_(user_ids)))
    rooms = [
        session_id.hex
        for session_id in db.session.scalars(query)
        if session_id != source_session_id
    ]
    # Socket.IO reads an empty room list as every socket.
    if rooms:
        current_app.extensions["live_publisher"].emit(CHANGED_EVENT, (), to=rooms)
