"""Gunicorn reads this file from the working directory. Command-line options override it."""

import os
from logging.config import dictConfig

from wend.core.logs import LOGGING_CONFIG
from wend.settings import load_settings

wsgi_app = "wend.wsgi:app"
bind = "127.0.0.1:8000"
# Connections stay with their worker and spread unevenly. With one worker per core, the busiest
# saturates while the others idle.
workers = 2 * (os.cpu_count() or 1)
worker_class = "gthread"
threads = 8
# The first start after an upgrade compiles the route engine before it serves.
timeout = 120
# Longer than the proxy's two minutes, so that it never reuses a connection that is being closed.
keepalive = 130
# Lets the kernel spread connections. On a shared socket, one worker accepts most of them.
reuse_port = True
# The API and socket servers would both claim its default path.
control_socket_disable = True


def on_starting(_server: object) -> None:
    # The `logconfig_dict` setting would also make gunicorn format an access line per request.
    dictConfig(LOGGING_CONFIG)
    # Exits on invalid settings. A worker that exited for them would be restarted for ever.
    load_settings()
