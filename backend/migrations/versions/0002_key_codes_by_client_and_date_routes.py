"""Key sign-in codes by client, keep deletion markers, and store the size and age of routes"""

import json
from datetime import UTC, datetime

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

ROUTE_INDEX_NAME = "ix_routes_user_id_id_size_bytes_stored_at"


def upgrade() -> None:
    _upgrade_sign_in_codes()
    with op.batch_alter_table("deleted_accounts") as batch_op:
        batch_op.drop_column("expires_at")
    _upgrade_routes()


def _upgrade_sign_in_codes() -> None:
    # A pending code has no known requester, and keeps the attempts that any client has left.
    op.add_column("sign_in_codes", sa.Column("client_hash", sa.Text()))
    op.add_column("sign_in_codes", sa.Column("requester_attempt_count", sa.Integer()))
    op.execute("UPDATE sign_in_codes SET client_hash = '', requester_attempt_count = 0")
    with op.batch_alter_table("sign_in_codes") as batch_op:
        batch_op.alter_column("client_hash", nullable=False)
        batch_op.alter_column("requester_attempt_count", nullable=False)
        batch_op.drop_constraint("pk_sign_in_codes", type_="primary")
        batch_op.create_primary_key("pk_sign_in_codes", ["email", "client_hash"])


def _upgrade_routes() -> None:
    op.add_column("routes", sa.Column("size_bytes", sa.Integer()))
    op.add_column("routes", sa.Column("stored_at", sa.DateTime()))
    connection = op.get_bind()
    routes = sa.Table("routes", sa.MetaData(), autoload_with=connection)
    for user_id in connection.scalars(sa.select(routes.c.user_id).distinct()).all():
        for row in connection.execute(routes.select().filter_by(user_id=user_id)).all():
            created_at = datetime.fromisoformat(json.loads(row.document)["created_at"])
            connection.execute(
                routes.update()
                .filter_by(user_id=user_id, id=row.id)
                .values(
                    size_bytes=len(row.geometry) + len(row.document.encode()),
                    stored_at=created_at.astimezone(UTC).replace(tzinfo=None),
                )
            )
    with op.batch_alter_table("routes") as batch_op:
        batch_op.alter_column("size_bytes", nullable=False)
        batch_op.alter_column("stored_at", nullable=False)
        batch_op.create_index(ROUTE_INDEX_NAME, ["user_id", "id", "size_bytes", "stored_at"])


def downgrade() -> None:
    op.execute("DELETE FROM routes WHERE size_bytes = 0")
    with op.batch_alter_table("routes") as batch_op:
        batch_op.drop_index(ROUTE_INDEX_NAME)
        batch_op.drop_column("stored_at")
        batch_op.drop_column("size_bytes")

    op.add_column("deleted_accounts", sa.Column("expires_at", sa.DateTime()))
    op.execute("UPDATE deleted_accounts SET expires_at = '2999-01-01 00:00:00.000000'")
    with op.batch_alter_table("deleted_accounts") as batch_op:
        batch_op.alter_column("expires_at", nullable=False)

    op.execute("DELETE FROM sign_in_codes")
    with op.batch_alter_table("sign_in_codes") as batch_op:
        batch_op.drop_constraint("pk_sign_in_codes", type_="primary")
        batch_op.create_primary_key("pk_sign_in_codes", ["email"])
        batch_op.drop_column("requester_attempt_count")
        batch_op.drop_column("client_hash")
