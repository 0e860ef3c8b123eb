"""Store route names and walked tiles, which generation reads without parsing"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"

HISTORY_COLUMNS = ["user_id", "change_number", "signature"]
HISTORY_INDEX_NAME = "ix_routes_user_id_change_number_signature"


def upgrade() -> None:
    # The tiles of existing recordings are built at their first use.
    op.create_table(
        "walked_tiles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("tile_row", sa.Integer(), nullable=False),
        sa.Column("tile_column", sa.Integer(), nullable=False),
        sa.Column("last_day", sa.Integer(), nullable=False),
        sa.Column("days", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name="fk_walked_tiles_user_id_users", ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "tile_row", "tile_column", name="pk_walked_tiles"),
    )
    op.add_column("routes", sa.Column("name", sa.Text()))
    op.drop_index(HISTORY_INDEX_NAME, "routes")
    op.create_index(f"{HISTORY_INDEX_NAME}_name", "routes", [*HISTORY_COLUMNS, "name"])


def downgrade() -> None:
    op.drop_index(f"{HISTORY_INDEX_NAME}_name", "routes")
    op.create_index(HISTORY_INDEX_NAME, "routes", HISTORY_COLUMNS)
    op.drop_column("routes", "name")
    op.drop_table("walked_tiles")
