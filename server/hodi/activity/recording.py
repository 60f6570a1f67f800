from uuid import UUID, uuid4

from hodi.activity.models import ActivityAction, ActivityEntityType, ActivityEntry
from hodi.clock import get_now
from hodi.db import db
from hodi.users.models import User

ActivityRow = dict[str, object]


def build_activity_row(
    user: User,
    action: ActivityAction,
    entity_type: ActivityEntityType,
    entity_id: UUID,
    *,
    status: str | None = None,
    patient_id: UUID | None = None,
) -> ActivityRow:
    """Return an entry's columns, for a caller that inserts many with insert_rows."""
    return {
        "id": uuid4(),
        "org_id": user.org_id,
        "user_id": user.id,
        "action": action,
        "entity_type": entity_type,
        "entity_id": entity_id,
        "status": status,
        "patient_id": patient_id,
        "at": get_now(),
    }


def record_activity(
    user: User,
    action: ActivityAction,
    entity_type: ActivityEntityType,
    entity_id: UUID,
    *,
    status: str | None = None,
) -> None:
    """Add an entry to the current transaction. The caller commits."""
    row = build_activity_row(user, action, entity_type, entity_id, status=status)
    db.session.add(ActivityEntry(**row))
