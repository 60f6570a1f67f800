"""The rules of a referral's status and history."""

from collections.abc import Sequence

from hodi.errors import ApiError, ErrorCode, create_validation_error
from hodi.referrals.models import ReferralStatus
from hodi.referrals.schemas import HistoryEntryPayload

NEXT_STATUSES: dict[ReferralStatus, set[ReferralStatus]] = {
    "open": {"received", "cancelled"},
    "received": {"completed", "cancelled"},
    "completed": set(),
    "cancelled": set(),
}
STAGE_BY_STATUS: dict[ReferralStatus, int] = {
    "open": 0,
    "received": 1,
    "completed": 2,
    "cancelled": 2,
}


def create_transition_error(message: str) -> ApiError:
    return ApiError(422, ErrorCode.INVALID_TRANSITION, message)


def check_history_ends(history: Sequence[HistoryEntryPayload], status: ReferralStatus) -> None:
    if history[0].status != "open" or history[-1].status != status:
        raise create_transition_error(f"history must start with open and end with {status}.")


def check_history_step(
    history: Sequence[HistoryEntryPayload], index: int, *, may_be_merged: bool
) -> None:
    """Check the entry at `index` against the one that its author saw before it.

    That is the previous entry or, if `may_be_merged` from concurrent edits, any earlier one.
    """
    entry, previous_entry = history[index], history[index - 1]
    predecessors = history[:index] if may_be_merged else [previous_entry]
    if not any(entry.status in NEXT_STATUSES[earlier.status] for earlier in predecessors):
        message = f"status cannot go from {previous_entry.status} to {entry.status}."
        raise create_transition_error(message)
    if entry.status == "cancelled" and entry.note is None:
        raise create_validation_error({f"history.{index}.note": ErrorCode.REQUIRED})


def is_later_stage(status: ReferralStatus, current_status: ReferralStatus) -> bool:
    return STAGE_BY_STATUS[status] > STAGE_BY_STATUS[current_status]
