"""The Celery application. Tasks find their work in the database, so they take no arguments."""

import logging
from collections.abc import Mapping
from datetime import timedelta
from typing import Any, TypeAlias

from celery import Celery, Task
from flask import Flask, current_app
from kombu.exceptions import OperationalError

from wend.core.redis_options import REDIS_OPTIONS

BackgroundTask: TypeAlias = "Task[[], None]"

logger = logging.getLogger(__name__)


def init_task_queue(
    app: Flask, broker_url: str | None, intervals: Mapping[BackgroundTask, timedelta]
) -> None:
    """Attach a Celery application that runs each task of `intervals` periodically.

    Without `broker_url`, `enqueue_task` runs the task in the calling thread.
    """

    class AppContextTask(Task):  # type: ignore[type-arg]  # Task is generic only in its stubs.
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        broker_url=broker_url or "memory://localhost",
        broker_connection_max_retries=None,
        broker_transport_options={**REDIS_OPTIONS, "max_retries": 0},
        task_always_eager=broker_url is None,
        task_ignore_result=True,
        task_publish_retry=False,
        beat_schedule={
            task.name: {"task": task.name, "schedule": interval}
            for task, interval in intervals.items()
        },
    )
    app.extensions["celery"] = celery


def enqueue_task(task: BackgroundTask) -> None:
    """Run `task` soon. If the broker is down, the task's next periodic run does the work."""
    celery: Celery = current_app.extensions["celery"]
    try:
        celery.tasks[task.name].delay()
    except OperationalError:
        logger.warning("The broker is unreachable; %s waits for its periodic run", task.name)
