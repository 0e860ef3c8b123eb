from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Barrier, Thread

from sqlalchemy import func, select
from werkzeug.serving import make_server

from wend.core.database import db


def get_error(response):
    return response.status_code, response.json["code"]


def sign_out(client):
    return client.post("/auth/sign-out", {"refreshToken": client.tokens["refreshToken"]})


def run_concurrently(function, arguments):
    """Call `function` with each argument, on threads that start together."""
    barrier = Barrier(len(arguments))

    def call_after_barrier(argument):
        barrier.wait()
        return function(argument)

    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(call_after_barrier, arguments))


def run_task(app, task):
    return app.extensions["celery"].tasks[task.name].apply()


def count_rows(app):
    """Return the row count of each table that has rows."""
    with app.app_context():
        counts = {
            name: db.session.scalar(select(func.count()).select_from(table))
            for name, table in db.metadata.tables.items()
        }
    return {name: count for name, count in counts.items() if count}


def list_event_names(socket_client):
    return [event["name"] for event in socket_client.get_received()]


@contextmanager
def serve_app(app):
    """Serve a WSGI application on loopback, and yield its origin."""
    server = make_server("127.0.0.1", 0, app, threaded=True)
    Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
    try:
        yield f"http://127.0.0.1:{server.port}"
    finally:
        server.shutdown()
