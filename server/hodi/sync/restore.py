"""What the server must do after its database is restored from a backup."""

from sqlalchemy import select

from hodi.clock import get_now
from hodi.db import db
from hodi.organizations.models import Organization, generate_epoch

DEFAULT_SHORT_CODE_GAP = 10_000


def mark_database_restored(short_code_gap: int) -> int:
    """Invalidate every cursor, and skip the short codes that may have been issued and lost.

    Return the number of organizations.
    """
    organizations = db.session.scalars(select(Organization).with_for_update(key_share=True)).all()
    for organization in organizations:
        organization.epoch = generate_epoch()
        organization.restored_at = get_now()
        organization.last_patient_number += short_code_gap
    db.session.commit()
    return len(organizations)
