import os
from dataclasses import replace
from threading import Event

import pytest
from celery.contrib.testing.worker import start_worker
from celery.signals import task_success

from tests.api.support.factories import create_recording
from wend.files.tasks import purge_files

pytestmark = pytest.mark.worker


@pytest.fixture
def config(config):
    return replace(config, redis_url=os.environ["TEST_REDIS_URL"])


def test_worker_purges_the_files_of_a_deleted_account(app, walker, storage):
    purged = Event()

    def record_success(sender, **_kwargs):
        if sender.name == purge_files.name:
            purged.set()

    task_success.connect(record_success)
    walker.put_recording(create_recording())
    walker.delete("/me")
    assert len(storage.files) == 1

    with start_worker(app.extensions["celery"], perform_ping_check=False):
        assert purged.wait(timeout=30)

    assert storage.files == {}
