"""Limits on sign-in e-mails, which decide between a code, a link and a rejection."""

from collections.abc import Callable
from contextlib import suppress
from http import HTTPStatus

from flask import request
from flask_limiter import RateLimitExceeded, RouteLimit

from wend.auth import code_links, codes
from wend.auth.email_addresses import normalize_typed_email
from wend.auth.hashing import compute_keyed_hash
from wend.core import rate_limits
from wend.core.rate_limits import get_client_key, limiter


def _get_email_key() -> str:
    """Return the rate-limit key of the validated body's address, which Redis must not hold."""
    return compute_keyed_hash(normalize_typed_email(request.get_json(force=True)["email"]))


def _get_requester_key() -> str:
    return f"{_get_email_key()}/{get_client_key()}"


def _limit_emails(limit: str, get_key: Callable[[], str]) -> RouteLimit:
    """Count only the requests that succeed, so that a mail outage locks nobody out."""
    return limiter.limit(
        limit,
        key_func=get_key,
        deduct_when=lambda response: response.status_code == HTTPStatus.NO_CONTENT,
    )


@_limit_emails(rate_limits.DAILY_CODES_PER_EMAIL, _get_email_key)
def _send_code_within_email_limit(email: str) -> None:
    codes.send_code(email, get_client_key())


# Stacked on one function, both limits would count a request that this one rejects.
@_limit_emails(rate_limits.DAILY_CODES_PER_REQUESTER, _get_requester_key)
def _send_limited_code(email: str) -> None:
    _send_code_within_email_limit(email)


@_limit_emails(rate_limits.LINKS_PER_EMAIL, _get_email_key)
def _send_limited_link(email: str) -> None:
    code_links.send_code_link(email, get_client_key())


@_limit_emails(rate_limits.CODES_PER_REQUESTER, _get_requester_key)
@limiter.limit(rate_limits.CODE_REQUESTS_PER_REQUESTER, key_func=_get_requester_key)
def send_code_or_link(email: str) -> None:
    """`email` is the request body's address, already validated and normalized."""
    try:
        _send_limited_code(email)
    except RateLimitExceeded:
        # Over this limit too, the mailbox already holds a link that works.
        with suppress(RateLimitExceeded):
            _send_limited_link(email)
