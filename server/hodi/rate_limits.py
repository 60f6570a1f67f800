"""Rate limits, counted in Redis so that all API processes share them."""

import hashlib
import logging
import math
import time
from collections.abc import Callable
from dataclasses import dataclass
from ipaddress import IPv6Address, IPv6Network, ip_address

from flask import Flask, current_app, request
from limits import RateLimitItem, RateLimitItemPerMinute
from limits.storage import MemoryStorage, RedisStorage
from limits.strategies import FixedWindowRateLimiter, RateLimiter
from redis import RedisError

from hodi.config import Settings, get_settings
from hodi.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class RateLimit:
    name: str
    request_count: int
    window_minutes: int


SubjectByLimit = dict[RateLimit, str]

# The limits per address are high because a training puts 50 or more phones behind one address.
LOGIN_PER_ADDRESS = RateLimit("login-address", 600, 15)
LOGIN_PER_EMAIL_AND_ADDRESS = RateLimit("login-email-address", 10, 15)
LOGIN_PER_EMAIL = RateLimit("login-email", 60, 60)
CODE_ENTRY_PER_ADDRESS = RateLimit("code-entry-address", 300, 15)
RESET_MAIL_PER_ADDRESS = RateLimit("reset-mail-address", 150, 60)
RESET_MAIL_PER_EMAIL = RateLimit("reset-mail-email", 5, 60)
REGISTRATION_PER_ADDRESS = RateLimit("registration-address", 10, 60)
PASSWORD_CHANGE_PER_USER = RateLimit("password-change-user", 10, 15)
ISSUED_CODES_PER_ORGANIZATION = RateLimit("issued-codes-organization", 200, 60)


def init_rate_limits(app: Flask, settings: Settings) -> None:
    storage = RedisStorage(
        settings.redis_url,
        connection_pool=app.extensions["redis"].connection_pool,
        key_prefix=f"{settings.redis_key_prefix}rate-limit",
    )
    app.extensions["rate_limiter"] = FixedWindowRateLimiter(storage)
    app.extensions["local_rate_limiter"] = FixedWindowRateLimiter(MemoryStorage())


def enforce_rate_limits(subject_by_limit: SubjectByLimit) -> None:
    """Count this request against each limit in order, and raise 429 at the first one exceeded."""
    run_with_limiter(count_request, subject_by_limit)


def clear_rate_limits(subject_by_limit: SubjectByLimit) -> None:
    run_with_limiter(clear_counters, subject_by_limit)


def get_client_address() -> str:
    """Return the caller's IPv4 address, or its IPv6 /64 network, which one subscriber holds."""
    try:
        address = ip_address(request.remote_addr or "")
    except ValueError:
        return "unknown"
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))
    return str(address)


def run_with_limiter(
    operation: Callable[[RateLimiter, SubjectByLimit], None], subject_by_limit: SubjectByLimit
) -> None:
    """While Redis is down, use this process's own counters, since sign-in must still work."""
    try:
        operation(current_app.extensions["rate_limiter"], subject_by_limit)
    except RedisError:
        logger.error("Redis is unavailable: rate limits are counted per process.")
        operation(current_app.extensions["local_rate_limiter"], subject_by_limit)


def count_request(limiter: RateLimiter, subject_by_limit: SubjectByLimit) -> None:
    for limit, subject in subject_by_limit.items():
        item, key = build_limit_item(limit), hash_subject(subject)
        if not limiter.hit(item, key):
            reset_time = limiter.get_window_stats(item, key).reset_time
            retry_seconds = max(1, math.ceil(reset_time - time.time()))
            raise ApiError(
                429,
                ErrorCode.RATE_LIMITED,
                f"Too many requests. Retry in {retry_seconds} seconds.",
                headers={"Retry-After": str(retry_seconds)},
            )


def clear_counters(limiter: RateLimiter, subject_by_limit: SubjectByLimit) -> None:
    for limit, subject in subject_by_limit.items():
        limiter.clear(build_limit_item(limit), hash_subject(subject))


def build_limit_item(limit: RateLimit) -> RateLimitItem:
    request_count = limit.request_count * get_settings().rate_limit_multiplier
    return RateLimitItemPerMinute(request_count, limit.window_minutes, namespace=limit.name)


def hash_subject(subject: str) -> str:
    """Keep emails and addresses out of Redis keys."""
    return hashlib.sha256(subject.encode()).hexdigest()
