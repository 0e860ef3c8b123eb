"""Store the sizes of recordings"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"

INDEX_NAME = "ix_recordings_user_id_points_bytes_notes_bytes"


def upgrade() -> None:
    for name in ("points_bytes", "notes_bytes"):
        op.add_column(
            "recordings", sa.Column(name, sa.Integer(), nullable=False, server_default="0")
        )
    # The sizes of stored files are not in the database, so earlier points count as 0.
    is_sqlite = op.get_bind().dialect.name == "sqlite"
    text_bytes = "length(CAST(text AS BLOB))" if is_sqlite else "octet_length(text)"
    op.execute(
        f"""
        UPDATE recordings SET notes_bytes = (
            SELECT coalesce(sum(250 + {text_bytes}), 0) FROM notes
            WHERE notes.user_id = recordings.user_id AND notes.recording_id = recordings.id
        )
        """
    )
    op.create_index(INDEX_NAME, "recordings", ["user_id", "points_bytes", "notes_bytes"])


def downgrade() -> None:
    op.drop_index(INDEX_NAME, "recordings")
    op.drop_column("recordings", "notes_bytes")
    op.drop_column("recordings", "points_bytes")
