from uuid import UUID

from flask import Blueprint

from hodi.api.routing import api_route
from hodi.auth.guards import Actor, require_admin, require_user
from hodi.auth.password_changes import issue_admin_reset_code
from hodi.rate_limits import ISSUED_CODES_PER_ORGANIZATION, enforce_rate_limits
from hodi.users import service
from hodi.users.queries import get_managed_user, list_managed_users
from hodi.users.schemas import (
    ChangeRoleRequest,
    ManagedUser,
    ProfileUpdateRequest,
    ResetCode,
    User,
    UserList,
)

blueprint = Blueprint("users", __name__)


@api_route(blueprint, "GET", "/me", guard=require_user)
def get_profile(actor: Actor) -> User:
    return User.model_validate(actor.user)


@api_route(blueprint, "PATCH", "/me", guard=require_user)
def update_profile(actor: Actor, body: ProfileUpdateRequest) -> User:
    return User.model_validate(service.update_profile(actor, body))


@api_route(blueprint, "GET", "/users", guard=require_admin)
def list_users(actor: Actor) -> UserList:
    return UserList(users=list_managed_users(actor.org_id))


@api_route(blueprint, "GET", "/users/<uuid:user_id>", guard=require_admin)
def get_user(actor: Actor, user_id: UUID) -> ManagedUser:
    return get_managed_user(actor.org_id, user_id)


@api_route(blueprint, "POST", "/users/<uuid:user_id>/deactivate", guard=require_admin)
def deactivate_user(actor: Actor, user_id: UUID) -> ManagedUser:
    service.deactivate_user(actor, user_id)
    return get_managed_user(actor.org_id, user_id)


@api_route(blueprint, "POST", "/users/<uuid:user_id>/reactivate", guard=require_admin)
def reactivate_user(actor: Actor, user_id: UUID) -> ManagedUser:
    service.reactivate_user(actor, user_id)
    return get_managed_user(actor.org_id, user_id)


@api_route(blueprint, "POST", "/users/<uuid:user_id>/change-role", guard=require_admin)
def change_role(actor: Actor, user_id: UUID, body: ChangeRoleRequest) -> ManagedUser:
    service.change_role(actor, user_id, body.role)
    return get_managed_user(actor.org_id, user_id)


@api_route(blueprint, "POST", "/users/<uuid:user_id>/reset-code", guard=require_admin)
def issue_reset_code(actor: Actor, user_id: UUID) -> ResetCode:
    enforce_rate_limits({ISSUED_CODES_PER_ORGANIZATION: actor.org_id.hex})
    return issue_admin_reset_code(actor, user_id)


@api_route(blueprint, "POST", "/users/<uuid:user_id>/revoke-sessions", guard=require_admin)
def revoke_sessions(actor: Actor, user_id: UUID) -> None:
    service.revoke_sessions(actor, user_id)
