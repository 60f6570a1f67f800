from typing import Any

from flask import Flask, current_app
from redis import Redis
from redis.backoff import NoBackoff
from redis.retry import Retry

# Requests must go on while Redis is down.
FAIL_FAST_OPTIONS: dict[str, Any] = {
    "socket_connect_timeout": 0.5,
    "socket_timeout": 0.5,
    "retry": Retry(NoBackoff(), retries=0),
}


def init_redis(app: Flask, redis_url: str) -> None:
    app.extensions["redis"] = Redis.from_url(redis_url, **FAIL_FAST_OPTIONS)


def get_redis() -> Redis:
    client: Redis = current_app.extensions["redis"]
    return client
