import click
import orjson
from flask import Blueprint, Response

from hodi.api.routing import api_route, create_json_response
from hodi.auth.guards import Actor, require_user
from hodi.sync.pull import build_pull_response
from hodi.sync.push import process_push
from hodi.sync.restore import DEFAULT_SHORT_CODE_GAP, mark_database_restored
from hodi.sync.schemas import PullQuery, PullResponse, PushRequest, PushResponse

blueprint = Blueprint("sync", __name__, url_prefix="/sync")

MAX_PUSH_BODY_BYTES = 4 * 1024 * 1024


@api_route(
    blueprint,
    "POST",
    "/push",
    guard=require_user,
    responses={200: PushResponse, 207: PushResponse},
    max_body_bytes=MAX_PUSH_BODY_BYTES,
)
def push_changes(actor: Actor, body: PushRequest) -> Response:
    """When all items share a 4xx status, that is the HTTP status, still with a PushResponse."""
    response, status = process_push(actor, body)
    return create_json_response(orjson.dumps(response), status)


@api_route(blueprint, "GET", "/pull", guard=require_user, responses={200: PullResponse})
def pull_changes(actor: Actor, query: PullQuery) -> Response:
    return create_json_response(orjson.dumps(build_pull_response(actor, query.since)))


@blueprint.cli.command("mark-restored")
@click.option(
    "--short-code-gap",
    type=click.IntRange(1, 10_000_000),
    default=DEFAULT_SHORT_CODE_GAP,
    show_default=True,
    help="More than the patients that any organization registered since the backup.",
)
def run_mark_restored(short_code_gap: int) -> None:
    """Make phones re-send what a restored backup lacks. Run it before starting the API."""
    click.echo(f"Marked {mark_database_restored(short_code_gap)} organization(s) as restored.")
