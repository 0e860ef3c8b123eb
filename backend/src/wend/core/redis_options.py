"""Options of every Redis connection."""

# No request depends on Redis, so an unresponsive server must not hold one up for long.
REDIS_OPTIONS = {"socket_connect_timeout": 0.5, "socket_timeout": 0.5}
