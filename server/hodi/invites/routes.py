from uuid import UUID

from flask import Blueprint

from hodi.api.routing import api_route
from hodi.auth.guards import Actor, require_admin
from hodi.invites import service
from hodi.invites.schemas import InviteList, InviteRequest, IssuedInvite
from hodi.rate_limits import ISSUED_CODES_PER_ORGANIZATION, enforce_rate_limits

blueprint = Blueprint("invites", __name__)


@api_route(blueprint, "GET", "/invites", guard=require_admin)
def list_invites(actor: Actor) -> InviteList:
    return InviteList(invites=service.list_open_invites(actor.org_id))


@api_route(blueprint, "POST", "/invites", guard=require_admin, status=201)
def create_invite(actor: Actor, body: InviteRequest) -> IssuedInvite:
    enforce_rate_limits({ISSUED_CODES_PER_ORGANIZATION: actor.org_id.hex})
    return service.create_invite(actor, body)


@api_route(blueprint, "POST", "/invites/<uuid:invite_id>/resend", guard=require_admin)
def resend_invite(actor: Actor, invite_id: UUID) -> IssuedInvite:
    enforce_rate_limits({ISSUED_CODES_PER_ORGANIZATION: actor.org_id.hex})
    return service.resend_invite(actor, invite_id)


@api_route(blueprint, "POST", "/invites/<uuid:invite_id>/revoke", guard=require_admin)
def revoke_invite(actor: Actor, invite_id: UUID) -> None:
    service.revoke_invite(actor, invite_id)
