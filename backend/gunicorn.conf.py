"""Gunicorn reads this file from the working directory. Command-line options override it."""

import os

from wend.core.logs import LOGGING_CONFIG

wsgi_app = "wend.wsgi:app"
bind = "127.0.0.1:8000"
workers = os.cpu_count()
worker_class = "gthread"
threads = 8
# The first start after an upgrade compiles the route engine before it serves.
timeout = 120
logconfig_dict = LOGGING_CONFIG
