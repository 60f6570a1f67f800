from flask import Blueprint, Response
from redis import RedisError
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError

from hodi.api.routing import api_route, create_json_response
from hodi.api.schema import Schema
from hodi.db import db
from hodi.redis_client import get_redis

blueprint = Blueprint("health", __name__)


class Health(Schema):
    postgres: bool
    redis: bool


def ping_postgres() -> bool:
    try:
        return db.session.scalar(select(1)) == 1
    except SQLAlchemyError:
        return False


def ping_redis() -> bool:
    try:
        return bool(get_redis().ping())
    except RedisError:
        return False


@api_route(blueprint, "GET", "/health", guard=None, responses={200: Health, 503: Health})
def get_health() -> Response:
    """Only PostgreSQL decides the status, since sign-in and sync work without Redis."""
    health = Health(postgres=ping_postgres(), redis=ping_redis())
    return create_json_response(health.model_dump_json(), 200 if health.postgres else 503)
