"""Answers a push: one transaction that writes the records, their receipts and their activity."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import select, update

from hodi.activity.models import ActivityEntry
from hodi.auth.guards import Actor, ensure_active
from hodi.bulk_insert import insert_rows
from hodi.clock import format_instant, get_now, truncate_to_milliseconds
from hodi.db import db
from hodi.facilities.models import FacilityReceiver
from hodi.live.publisher import publish_change
from hodi.referrals.models import Referral
from hodi.sync.batch import PushBatch
from hodi.sync.change_numbers import reserve_change_number
from hodi.sync.cursor import check_epoch, decode_cursor
from hodi.sync.handlers import apply_edits, parse_items
from hodi.sync.items import Outcome
from hodi.sync.models import PushReceipt
from hodi.sync.phone_clock import PhoneClock
from hodi.sync.rows import PushRows
from hodi.sync.schemas import PushItem, PushRequest
from hodi.sync.sources import load_visible_records
from hodi.sync.visibility import load_viewer
from hodi.tenancy import scope_to_tenant


def load_receipts(actor: Actor, items: Sequence[PushItem]) -> dict[UUID, Outcome]:
    query = select(PushReceipt.id, PushReceipt.result).where(
        PushReceipt.user_id == actor.user_id, PushReceipt.id.in_([item.id for item in items])
    )
    rows = db.session.execute(scope_to_tenant(query, PushReceipt, actor.org_id))
    return {item_id: Outcome.model_validate(result) for item_id, result in rows}


def save_receipts(actor: Actor, outcomes: dict[UUID, Outcome]) -> None:
    created_at = get_now()
    receipts = [
        {
            "id": item_id,
            "org_id": actor.org_id,
            "user_id": actor.user_id,
            "result": outcome.model_dump(mode="json", exclude_none=True),
            "created_at": created_at,
        }
        for item_id, outcome in outcomes.items()
    ]
    insert_rows(PushReceipt, receipts)


def refresh_incoming_summaries(batch: PushBatch) -> None:
    """Queue for receivers the referrals whose patient or linked screening was edited."""
    if not batch.summary_patient_ids:
        return
    is_affected = (
        Referral.patient_id.in_(batch.summary_patient_ids),
        Referral.facility_id == FacilityReceiver.facility_id,
    )
    org_id = batch.actor.org_id
    receiver_query = scope_to_tenant(select(FacilityReceiver.user_id), FacilityReceiver, org_id)
    batch.notified_user_ids.update(db.session.scalars(receiver_query.where(*is_affected)))
    db.session.execute(
        scope_to_tenant(update(Referral), Referral, org_id)
        .where(*is_affected)
        .values(change_number=batch.change_number)
    )


def write_items(actor: Actor, items: Sequence[PushItem], clock: PhoneClock) -> dict[UUID, Outcome]:
    """Apply the items that have no receipt, and return every item's outcome by its id."""
    # Holding the lock before reading the receipts makes a concurrent replay wait for them.
    change_number = reserve_change_number(actor.org_id)
    db.session.refresh(actor.organization)
    db.session.refresh(actor.user)
    ensure_active(actor.user)
    replayed_outcomes = load_receipts(actor, items)
    new_items = {item.id: item for item in items if item.id not in replayed_outcomes}
    if not new_items:
        db.session.rollback()
        return replayed_outcomes

    edits, outcomes = parse_items(list(new_items.values()), actor.org_id, clock)
    batch = PushBatch(actor, clock, change_number, PushRows(actor.org_id, edits))
    outcomes |= apply_edits(batch, edits)
    refresh_incoming_summaries(batch)
    insert_rows(ActivityEntry, batch.activity_rows)
    save_receipts(actor, outcomes)
    actor.user.last_synced_at = clock.now
    db.session.commit()

    if batch.notifies_everyone:
        publish_change(actor.org_id, None, actor.session_id)
    elif batch.notified_user_ids:
        publish_change(actor.org_id, batch.notified_user_ids, actor.session_id)
    return replayed_outcomes | outcomes


def build_results(
    actor: Actor, items: Sequence[PushItem], outcomes: dict[UUID, Outcome]
) -> list[dict[str, Any]]:
    """A record is read anew, also for a replay, and only if the user may see it now."""
    record_keys = {outcome.record_key for outcome in outcomes.values() if outcome.record_key}
    records = {}
    if record_keys:
        viewer = load_viewer(actor, "full" if actor.is_admin else "own")
        records = load_visible_records(viewer, record_keys)
    results = []
    for item in items:
        outcome = outcomes[item.id]
        result = {"id": item.id, **outcome.model_dump(exclude_none=True, exclude={"record_key"})}
        if outcome.record_key in records:
            result["record"] = records[outcome.record_key]
        results.append(result)
    return results


def process_push(actor: Actor, request: PushRequest) -> tuple[dict[str, Any], int]:
    """Return a PushResponse as plain data, and the status that its items share, or else 207."""
    cursor = decode_cursor(request.cursor) if request.cursor else None
    if cursor:
        check_epoch(cursor, actor.organization)
    clock = PhoneClock(sent_at=request.sent_at, now=truncate_to_milliseconds(get_now()))
    outcomes = write_items(actor, request.items, clock)
    statuses = {outcome.status for outcome in outcomes.values()} or {200}
    response = {
        "serverTime": format_instant(get_now()),
        "results": build_results(actor, request.items, outcomes),
    }
    return response, statuses.pop() if len(statuses) == 1 else 207
