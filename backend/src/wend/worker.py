"""The entry point of the Celery worker and beat."""

from celery import Celery
from celery.signals import setup_logging

from wend.production import create_production_app

app: Celery = create_production_app().extensions["celery"]


@setup_logging.connect
def keep_logging_config(**_kwargs: object) -> None:
    """Stop Celery from replacing the log handlers, which it does unless this signal is handled."""
