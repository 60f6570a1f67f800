"""Answers a pull: the records that changed for one user since their cursor."""

import hashlib
from functools import cache
from typing import Any

import orjson

from hodi.auth.guards import Actor
from hodi.clock import format_instant, get_now
from hodi.errors import ApiError, ErrorCode
from hodi.screenings.template_loader import load_templates
from hodi.sync.cursor import Cursor, Position, check_epoch, decode_cursor, encode_cursor
from hodi.sync.last_sync import commit_last_sync_time
from hodi.sync.paging import read_page
from hodi.sync.sources import REMOVALS, WireRecord, load_visible_records
from hodi.sync.visibility import Viewer, get_pull_scope, load_viewer


def compute_digest(value: object) -> str:
    return hashlib.blake2s(orjson.dumps(value), digest_size=4).hexdigest()


@cache
def dump_templates() -> list[WireRecord]:
    return [
        template.model_dump(mode="json", exclude_defaults=True) for template in load_templates()
    ]


@cache
def get_template_digest() -> str:
    return compute_digest(dump_templates())


def read_cursor(actor: Actor, since: str | None, visibility_digest: str) -> Cursor:
    if since is None:
        return Cursor(actor.organization.epoch, visibility_digest, "", Position.create_start(0, 0))
    cursor = decode_cursor(since)
    if cursor:
        check_epoch(cursor, actor.organization)
    if cursor is None or cursor.visibility_digest != visibility_digest:
        raise ApiError(410, ErrorCode.VISIBILITY_CHANGED, "Pull again without `since`.")
    return cursor


def filter_removals(viewer: Viewer, removals: list[WireRecord]) -> list[WireRecord]:
    """Drop duplicates, and removals of records that the viewer has regained or still sees."""
    removal_by_key = {(removal["entityType"], removal["id"]): removal for removal in removals}
    visible_records = load_visible_records(viewer, removal_by_key)
    return [removal for key, removal in removal_by_key.items() if key not in visible_records]


def build_pull_response(actor: Actor, since: str | None) -> dict[str, Any]:
    """Return a PullResponse as plain data: validating 2,000 rows would double the time."""
    user = actor.user
    scope = get_pull_scope(actor)
    visibility_digest = compute_digest([user.id, user.visibility_version, user.role, scope])
    cursor = read_cursor(actor, since, visibility_digest)
    viewer = load_viewer(actor, scope)
    page = read_page(viewer, cursor.position, actor.organization.last_change_number)

    changes = page.records_by_source
    removals = filter_removals(viewer, changes.pop(REMOVALS.name, []))
    if cursor.template_digest != get_template_digest():
        changes["template"] = dump_templates()
    next_cursor = Cursor(cursor.epoch, visibility_digest, get_template_digest(), page.position)
    response = {
        "serverTime": format_instant(get_now()),
        "cursor": encode_cursor(next_cursor),
        "hasMore": page.remaining_count > 0,
        "scope": scope,
        "changes": changes,
        "removals": removals,
    }
    if page.remaining_count > 0:
        response["remainingCount"] = page.remaining_count
    commit_last_sync_time(user)
    return response
