import hmac

from flask import current_app


def compute_keyed_hash(*values: str) -> str:
    """Hash `values` with the server's secret key, so that a database copy cannot be searched."""
    key: str = current_app.config["SECRET_KEY"]
    return hmac.new(key.encode(), "\n".join(values).encode(), "sha256").hexdigest()
