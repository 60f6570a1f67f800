from flask import Blueprint

from hodi import rate_limits
from hodi.api.routing import api_route
from hodi.auth import password_changes, service, sessions
from hodi.auth.guards import Actor, require_user
from hodi.auth.jobs import send_reset_mail
from hodi.auth.schemas import (
    AcceptInviteRequest,
    ChangePasswordRequest,
    ForgotPasswordRequest,
    LoginRequest,
    RefreshTokenRequest,
    RegisterOrganizationRequest,
    ResetPasswordRequest,
    Session,
)
from hodi.errors import ApiError, ErrorCode
from hodi.invites.acceptance import redeem_invite
from hodi.jobs.queue import enqueue_job
from hodi.rate_limits import clear_rate_limits, enforce_rate_limits, get_client_address

blueprint = Blueprint("auth", __name__)


@api_route(blueprint, "POST", "/auth/register-org", guard=None, status=201)
def register_organization(body: RegisterOrganizationRequest) -> Session:
    enforce_rate_limits({rate_limits.REGISTRATION_PER_ADDRESS: get_client_address()})
    return service.create_organization(body)


@api_route(blueprint, "POST", "/auth/login", guard=None)
def log_in(body: LoginRequest) -> Session:
    address = get_client_address()
    email_limits = {
        rate_limits.LOGIN_PER_EMAIL_AND_ADDRESS: f"{body.email} {address}",
        rate_limits.LOGIN_PER_EMAIL: body.email,
    }
    enforce_rate_limits({rate_limits.LOGIN_PER_ADDRESS: address} | email_limits)
    session = service.sign_in(body)
    clear_rate_limits(email_limits)
    return session


@api_route(blueprint, "POST", "/auth/accept-invite", guard=None, status=201)
def accept_invite(body: AcceptInviteRequest) -> Session:
    enforce_rate_limits({rate_limits.CODE_ENTRY_PER_ADDRESS: get_client_address()})
    return redeem_invite(body)


@api_route(blueprint, "POST", "/auth/refresh", guard=None)
def refresh_session(body: RefreshTokenRequest) -> Session:
    return sessions.refresh_session(body.refresh_token)


@api_route(blueprint, "POST", "/auth/logout", guard=None)
def log_out(body: RefreshTokenRequest) -> None:
    sessions.end_session(body.refresh_token)


@api_route(blueprint, "POST", "/auth/forgot-password", guard=None)
def request_reset_mail(body: ForgotPasswordRequest) -> None:
    enforce_rate_limits(
        {
            rate_limits.RESET_MAIL_PER_ADDRESS: get_client_address(),
            rate_limits.RESET_MAIL_PER_EMAIL: body.email,
        }
    )
    if not enqueue_job(send_reset_mail, body.email):
        raise ApiError(503, ErrorCode.SERVICE_UNAVAILABLE, "The mail queue is unavailable.")


@api_route(blueprint, "POST", "/auth/reset-password", guard=None)
def reset_password(body: ResetPasswordRequest) -> Session:
    enforce_rate_limits({rate_limits.CODE_ENTRY_PER_ADDRESS: get_client_address()})
    return password_changes.redeem_reset_code(body)


@api_route(blueprint, "POST", "/auth/change-password", guard=require_user)
def change_password(actor: Actor, body: ChangePasswordRequest) -> None:
    enforce_rate_limits({rate_limits.PASSWORD_CHANGE_PER_USER: actor.user_id.hex})
    password_changes.replace_known_password(actor, body)
