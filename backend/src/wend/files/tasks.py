from celery import shared_task
from sqlalchemy import delete, select

from wend.core.database import db
from wend.files.models import FileDeletionRow
from wend.services.container import get_current_time, get_services
from wend.services.storage import StorageError


@shared_task(autoretry_for=(StorageError,), retry_backoff=True)
def purge_files() -> None:
    """Delete the files whose deletion is due."""
    is_due = FileDeletionRow.due_at <= get_current_time()
    for key_prefix in db.session.scalars(select(FileDeletionRow.key_prefix).where(is_due)).all():
        get_services().file_storage.delete_files(key_prefix)
        db.session.execute(delete(FileDeletionRow).filter_by(key_prefix=key_prefix))
        db.session.commit()
