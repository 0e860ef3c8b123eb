"""Request rate limits."""

from ipaddress import ip_network

from flask import Flask
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from wend.core.redis_options import REDIS_OPTIONS

# A requester is one client asking for one address. Only these two limits reject by address, so
# other clients cannot lock its owner out.
CODES_PER_REQUESTER = "5 per 15 minutes"
# Bounds the concurrent requests that pass the limit above before any of them is counted.
CODE_REQUESTS_PER_REQUESTER = "10 per minute"
# These bound the guesses at an address. Over them, the e-mail holds a link instead of a code.
DAILY_CODES_PER_REQUESTER = "10 per day"
DAILY_CODES_PER_EMAIL = "30 per day"
LINKS_PER_EMAIL = "1 per 5 minutes"
CODES_PER_CLIENT = "20 per minute; 100 per hour"
SIGN_INS_PER_CLIENT = "30 per minute; 300 per hour"
SESSION_REQUESTS_PER_CLIENT = "600 per minute"
ROUTES_PER_USER = "300 per minute"
# Matched traces, and likewise offline maps. The largest take about a second.
MAPS_PER_USER = "60 per minute; 1000 per hour"

IPV6_CLIENT_PREFIX_LENGTH = 64


def get_client_key() -> str:
    return convert_address_to_key(get_remote_address())


def convert_address_to_key(address: str) -> str:
    """Return an IPv4 `address`, or the IPv6 network around it that one subscriber controls."""
    if "." in address or ":" not in address:
        return address
    return str(ip_network((address, IPV6_CLIENT_PREFIX_LENGTH), strict=False))


limiter = Limiter(get_client_key)


def init_rate_limits(app: Flask, *, is_enabled: bool, redis_url: str | None) -> None:
    app.config.update(
        RATELIMIT_ENABLED=is_enabled,
        RATELIMIT_STORAGE_URI=redis_url or "memory://",
        RATELIMIT_STORAGE_OPTIONS=dict(REDIS_OPTIONS),
        # While Redis is down, each process counts for itself.
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
        # The fallback does not cover a count that is made after the response.
        RATELIMIT_SWALLOW_ERRORS=True,
    )
    limiter.init_app(app)
