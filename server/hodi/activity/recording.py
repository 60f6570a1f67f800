from uuid import UUID

from hodi.activity.models import ActivityAction, ActivityEntityType, ActivityEntry
from hodi.clock import get_now
from hodi.db import db
from hodi.users.models import User


def record_activity(
    user: User,
    action: ActivityAction,
    entity_type: ActivityEntityType,
    entity_id: UUID,
    *,
    status: str | None = None,
    patient_id: UUID | None = None,
) -> None:
    """Add an entry to the current transaction. The caller commits."""
    db.session.add(
        ActivityEntry(
            org_id=user.org_id,
            user_id=user.id,
            action=action,
            entity_type=entity_type,
            entity_id=entity_id,
            status=status,
            patient_id=patient_id,
            at=get_now(),
        )
    )
