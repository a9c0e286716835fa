"""Disable planner statistics on `owner_id` in the sync tables

PostgreSQL takes an account that is absent from the statistics to be empty. It then finds each
pushed record by scanning the account, so a new account's import takes quadratic time.
"""

from alembic import op

revision = "0003"
down_revision = "0002"

TABLE_NAMES = ("records", "replaced_changes")


def upgrade() -> None:
    for table_name in TABLE_NAMES:
        op.execute(f"ALTER TABLE {table_name} ALTER COLUMN owner_id SET STATISTICS 0")
        # Setting the type, even to the same one, removes the statistics already collected.
        op.execute(f"ALTER TABLE {table_name} ALTER COLUMN owner_id TYPE uuid")


def downgrade() -> None:
    for table_name in TABLE_NAMES:
        op.execute(f"ALTER TABLE {table_name} ALTER COLUMN owner_id SET STATISTICS -1")
