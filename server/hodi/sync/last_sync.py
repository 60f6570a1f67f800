from datetime import timedelta

from sqlalchemy import text

from hodi.clock import get_now
from hodi.db import db
from hodi.users.models import User

LAST_SYNC_RESOLUTION = timedelta(minutes=1)


def commit_last_sync_time(user: User) -> None:
    """Store the time without waiting for the disk. Call it with no other write pending."""
    now = get_now()
    if user.last_synced_at is None or now - user.last_synced_at >= LAST_SYNC_RESOLUTION:
        db.session.execute(text("SET LOCAL synchronous_commit = off"))
        user.last_synced_at = now
        db.session.commit()
