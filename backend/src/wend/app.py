"""The application factory."""

from dataclasses import dataclass, field
from datetime import timedelta

from flask import Flask
from werkzeug.middleware.proxy_fix import ProxyFix

from wend.api import create_api
from wend.auth.bearer import find_current_user_id
from wend.auth.sockets import authenticate_socket
from wend.auth.tasks import revoke_apple_tokens
from wend.core.database import init_database
from wend.core.events import init_events
from wend.core.large_transfers import init_large_transfers
from wend.core.logs import init_request_logging
from wend.core.rate_limits import init_rate_limits
from wend.core.task_queue import init_task_queue
from wend.files.tasks import purge_files
from wend.retention.tasks import delete_expired_credentials, delete_unused_routes
from wend.services.container import SERVICES_EXTENSION_KEY, Services
from wend.subscriptions.tasks import LAPSE_CHECK_INTERVAL, announce_lapses
from wend.sync.server_time import add_server_time_header

TASK_INTERVALS = {
    announce_lapses: LAPSE_CHECK_INTERVAL,
    purge_files: timedelta(minutes=5),
    revoke_apple_tokens: timedelta(minutes=5),
    delete_expired_credentials: timedelta(hours=1),
    delete_unused_routes: timedelta(hours=1),
}


@dataclass(frozen=True, kw_only=True)
class AppConfig:
    """What an entry point decides.

    Attributes:
        redis_url: Carries tasks, socket events and rate limits between processes. With None,
            all three stay inside this process.
        proxy_count: The number of reverse proxies whose `X-Forwarded-*` values are trusted.
        socket_origins: Browser origins that may open a socket; None means the API's own.
    """

    secret_key: str = field(repr=False)
    database_url: str = field(repr=False)
    redis_url: str | None = field(repr=False)
    proxy_count: int = 0
    has_rate_limits: bool = True
    socket_origins: str | None = None


def create_app(config: AppConfig, services: Services) -> Flask:
    app = create_api()
    app.secret_key = config.secret_key
    app.extensions[SERVICES_EXTENSION_KEY] = services
    init_request_logging(app)
    app.after_request(add_server_time_header)
    init_large_transfers(app, find_current_user_id)
    init_database(app, config.database_url)
    init_rate_limits(app, is_enabled=config.has_rate_limits, redis_url=config.redis_url)
    init_task_queue(app, config.redis_url, TASK_INTERVALS)
    init_events(app, authenticate_socket, config.redis_url, config.socket_origins)
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=config.proxy_count, x_proto=config.proxy_count
    )
    return app
