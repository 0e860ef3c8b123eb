"""Runs the dev backend: `python -m dev --port N`."""

import logging
import signal

import click
from werkzeug.serving import make_server

from dev.app import create_dev_app
from dev.logins import FREE_EMAIL, SUBSCRIBER_EMAIL
from wend.settings import DataSettings


@click.command()
@click.option("--host", default="127.0.0.1", show_default=True)
@click.option("--port", default=5000, show_default=True)
def serve(host: str, port: int) -> None:
    """Serve the API with stand-ins, from WEND_DATA_DIRECTORY."""
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, signal.default_int_handler)
    # A line for each request would bury the sign-in codes.
    logging.getLogger("werkzeug").setLevel(logging.WARNING)

    server = make_server(host, port, create_dev_app(DataSettings()), threaded=True)
    click.echo(f"Wend dev backend: http://{host}:{server.port}")
    click.echo(f"Test logins: {FREE_EMAIL} (free), {SUBSCRIBER_EMAIL}. Codes appear here.")
    server.serve_forever()


serve()
