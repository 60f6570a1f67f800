"""Applies pushed facilities. Last write wins."""

from uuid import UUID

from hodi.db import db
from hodi.facilities.models import Facility, FacilityReceiver
from hodi.facilities.schemas import FacilityPayload
from hodi.sync.batch import PushBatch
from hodi.sync.items import Edit, Outcome
from hodi.users.models import User


def replace_receivers(batch: PushBatch, facility: Facility, user_ids: set[UUID]) -> None:
    """Users who gain or lose the duty see other referrals, so their phones pull afresh."""
    receivers = batch.rows.receivers_by_facility_id[facility.id]
    previous_user_ids = batch.rows.get_receiver_ids(facility.id)
    for receiver in [receiver for receiver in receivers if receiver.user_id not in user_ids]:
        receivers.remove(receiver)
        db.session.delete(receiver)
    for user_id in user_ids - previous_user_ids:
        receiver = FacilityReceiver(
            org_id=facility.org_id, facility_id=facility.id, user_id=user_id
        )
        receivers.append(receiver)
        db.session.add(receiver)
    for user_id in user_ids ^ previous_user_ids:
        batch.rows.require_row(User, user_id).visibility_version += 1


def upsert_facility(batch: PushBatch, edit: Edit[FacilityPayload]) -> Outcome:
    batch.require_admin("write a facility")
    facility = batch.rows.find_row(Facility, edit.record_id)
    receiver_ids = {
        batch.rows.require_row(User, user_id).id for user_id in edit.payload.receiver_ids
    }
    columns = edit.payload.model_dump(by_alias=False, exclude={"receiver_ids"})
    if facility is None:
        facility = Facility(**columns, id=edit.record_id)
        batch.insert_record(facility, edit.updated_at)
    elif batch.is_superseded(edit, facility.updated_at, facility.updated_by):
        return Outcome.create_with_server_copy(edit)
    elif "archived" in batch.update_record(facility, columns, edit.updated_at):
        batch.log_activity(
            "status_changed", facility, "archived" if facility.archived else "active"
        )
    else:
        batch.log_activity("updated", facility)
    replace_receivers(batch, facility, receiver_ids)
    batch.notifies_everyone = True
    return Outcome()
