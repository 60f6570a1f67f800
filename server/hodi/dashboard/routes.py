from flask import Blueprint

from hodi.api.routing import api_route
from hodi.auth.guards import Actor, require_admin
from hodi.dashboard import needs_action
from hodi.dashboard.schemas import (
    Dashboard,
    DashboardQuery,
    NeedsActionQuery,
    OverdueReferralPage,
    UnreferredScreeningPage,
    UnsyncedChwPage,
)
from hodi.dashboard.service import build_dashboard

blueprint = Blueprint("dashboard", __name__)


@api_route(blueprint, "GET", "/dashboard", guard=require_admin)
def get_dashboard(actor: Actor, query: DashboardQuery) -> Dashboard:
    return build_dashboard(actor.organization, query)


@api_route(blueprint, "GET", "/dashboard/overdue-referrals", guard=require_admin)
def list_overdue_referrals(actor: Actor, query: NeedsActionQuery) -> OverdueReferralPage:
    return needs_action.fetch_overdue_referrals(actor.organization, query)


@api_route(blueprint, "GET", "/dashboard/unreferred-screenings", guard=require_admin)
def list_unreferred_screenings(actor: Actor, query: NeedsActionQuery) -> UnreferredScreeningPage:
    return needs_action.fetch_unreferred_screenings(actor.organization, query)


@api_route(blueprint, "GET", "/dashboard/unsynced-chws", guard=require_admin)
def list_unsynced_chws(actor: Actor, query: NeedsActionQuery) -> UnsyncedChwPage:
    return needs_action.fetch_unsynced_chws(actor.organization, query)
