"""Validates pushed items, and applies each through the handler for its type and operation."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from hodi.api.schema import Schema
from hodi.errors import ApiError, ErrorCode, create_forbidden_error
from hodi.facilities.push import upsert_facility
from hodi.facilities.schemas import FacilityPayload
from hodi.patients.deletion import delete_patient
from hodi.patients.push import upsert_patient
from hodi.patients.schemas import PatientPayload
from hodi.referrals.push import upsert_referral
from hodi.referrals.schemas import ReferralPayload
from hodi.screenings.push import upsert_screening
from hodi.screenings.schemas import ScreeningPayload
from hodi.sync.batch import PushBatch
from hodi.sync.items import Edit, Outcome
from hodi.sync.models import EntityType
from hodi.sync.phone_clock import PhoneClock
from hodi.sync.schemas import PayloadIdentity, PushItem, PushOperation
from hodi.tasks.push import delete_task, upsert_task
from hodi.tasks.schemas import TaskPayload


@dataclass(frozen=True)
class Handler:
    payload_schema: type[Schema]
    apply_edit: Callable[[PushBatch, Edit[Any]], Outcome]


# In the order of application: a record before those that refer to it, and deletes last.
HANDLERS: dict[tuple[EntityType, PushOperation], Handler] = {
    ("facility", "upsert"): Handler(FacilityPayload, upsert_facility),
    ("patient", "upsert"): Handler(PatientPayload, upsert_patient),
    ("screening", "upsert"): Handler(ScreeningPayload, upsert_screening),
    ("referral", "upsert"): Handler(ReferralPayload, upsert_referral),
    ("task", "upsert"): Handler(TaskPayload, upsert_task),
    ("task", "delete"): Handler(PayloadIdentity, delete_task),
    ("patient", "delete"): Handler(PayloadIdentity, delete_patient),
}


def parse_item(item: PushItem, org_id: UUID, clock: PhoneClock) -> Edit[Any]:
    identity = PayloadIdentity.parse_input(item.payload)
    if identity.org_id not in (None, org_id):
        raise create_forbidden_error("orgId is not the user's organization.")
    handler = HANDLERS.get((item.entity_type, item.op))
    if handler is None:
        raise create_forbidden_error(f"A {item.entity_type} cannot be deleted.")
    return Edit(
        item_id=item.id,
        entity_type=item.entity_type,
        operation=item.op,
        record_id=identity.id,
        payload=handler.payload_schema.parse_input(item.payload),
        updated_at=clock.correct_instant(item.updated_at),
    )


def parse_items(
    items: Sequence[PushItem], org_id: UUID, clock: PhoneClock
) -> tuple[list[Edit[Any]], dict[UUID, Outcome]]:
    """Return the valid edits, and the refusal of every other item by its id."""
    edit_by_key: dict[tuple[EntityType, UUID], Edit[Any]] = {}
    refusals = {}
    for item in items:
        try:
            edit = parse_item(item, org_id, clock)
        except ApiError as error:
            refusals[item.id] = Outcome.create_refusal(error)
            continue
        if edit_by_key.setdefault((edit.entity_type, edit.record_id), edit) is not edit:
            refusals[item.id] = Outcome(status=422, code=ErrorCode.DUPLICATE_RECORD)
    return list(edit_by_key.values()), refusals


def apply_edits(batch: PushBatch, edits: Sequence[Edit[Any]]) -> dict[UUID, Outcome]:
    outcomes = {}
    for handler_key, handler in HANDLERS.items():
        for edit in edits:
            if (edit.entity_type, edit.operation) != handler_key:
                continue
            try:
                outcomes[edit.item_id] = handler.apply_edit(batch, edit)
            except ApiError as error:
                outcomes[edit.item_id] = Outcome.create_refusal(error)
        batch.rows.insert_added_rows()
    return outcomes
