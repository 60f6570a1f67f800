from flask import Blueprint

from hodi.activity.schemas import ActivityPage, ActivityQuery
from hodi.activity.service import fetch_activity
from hodi.api.routing import api_route
from hodi.auth.guards import Actor, require_admin

blueprint = Blueprint("activity", __name__)


@api_route(blueprint, "GET", "/activity", guard=require_admin)
def list_activity(actor: Actor, query: ActivityQuery) -> ActivityPage:
    return fetch_activity(actor.organization, query)
