"""Merge synced items by field"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

EXISTING_SETTINGS = [
    "categories",
    "units",
    "theme",
    "autoRecord",
    "autoStartSpeedKmh",
    "widgetWallpaperId",
    "voiceCuesEnabled",
]
DEFAULT_WALK_OPTIONS = {
    "step_free": False,
    "firm_ground": False,
    "lighting": "after_dark",
    "hills": "any",
}

preferences = sa.table(
    "preferences",
    sa.column("user_id", sa.Uuid()),
    sa.column("updated_at", sa.DateTime()),
    sa.column("walk_options", sa.JSON()),
    sa.column("setting_updated_at", sa.JSON()),
)


def upgrade() -> None:
    op.add_column("favourites", sa.Column("route_updated_at", sa.DateTime()))
    op.add_column("recordings", sa.Column("name", sa.Text()))
    op.add_column("recordings", sa.Column("name_updated_at", sa.DateTime()))
    op.add_column(
        "recordings",
        sa.Column("needs_points", sa.Boolean(), nullable=False, server_default=sa.false()),
    )

    op.add_column("preferences", sa.Column("weekly_goal_km", sa.Double()))
    op.add_column("preferences", sa.Column("walk_options", sa.JSON()))
    op.add_column("preferences", sa.Column("setting_updated_at", sa.JSON()))
    _fill_preferences()
    with op.batch_alter_table("preferences") as batch:
        batch.alter_column("walk_options", nullable=False)
        batch.alter_column("setting_updated_at", nullable=False)


def _fill_preferences() -> None:
    """Date each existing setting at its row's `updated_at`, which is stored as naive UTC."""
    connection = op.get_bind()
    rows = connection.execute(sa.select(preferences.c.user_id, preferences.c.updated_at)).all()
    for user_id, updated_at in rows:
        connection.execute(
            preferences.update()
            .where(preferences.c.user_id == user_id)
            .values(
                walk_options=DEFAULT_WALK_OPTIONS,
                setting_updated_at=dict.fromkeys(EXISTING_SETTINGS, f"{updated_at.isoformat()}Z"),
            )
        )


def downgrade() -> None:
    for column_name in ("setting_updated_at", "walk_options", "weekly_goal_km"):
        op.drop_column("preferences", column_name)
    for column_name in ("needs_points", "name_updated_at", "name"):
        op.drop_column("recordings", column_name)
    op.drop_column("favourites", "route_updated_at")
