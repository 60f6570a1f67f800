from flask import Blueprint, Response

from hodi.api.routing import api_route
from hodi.auth.guards import Actor, require_user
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
    raise NotImplementedError


@api_route(blueprint, "GET", "/pull", guard=require_user, responses={200: PullResponse})
def pull_changes(actor: Actor, query: PullQuery) -> Response:
    raise NotImplementedError
