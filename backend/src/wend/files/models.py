from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from wend.core.database import Base


class FileDeletionRow(Base):
    """Files to delete from `due_at` on. The row stays until the storage has confirmed it."""

    __tablename__ = "file_deletions"

    key_prefix: Mapped[str] = mapped_column(primary_key=True)
    due_at: Mapped[datetime]
