"""Keep only replaced changes, because a record's own row describes its latest one"""

from alembic import op

revision = "0002"
down_revision = "0001"


def rename_change_table(old_name: str, new_name: str) -> None:
    op.rename_table(old_name, new_name)
    op.execute(f"ALTER INDEX pk_{old_name} RENAME TO pk_{new_name}")
    op.execute(
        f"ALTER INDEX uq_{old_name}_owner_id_version RENAME TO uq_{new_name}_owner_id_version"
    )


def upgrade() -> None:
    rename_change_table("changes", "replaced_changes")
    op.execute("""
        DELETE FROM replaced_changes
        WHERE (owner_id, version) IN (SELECT owner_id, version FROM records)
    """)


def downgrade() -> None:
    rename_change_table("replaced_changes", "changes")
    op.execute("""
        INSERT INTO changes (owner_id, type, id, version, change_id, updated_at)
        SELECT owner_id, type, id, version, "changeId", "updatedAt"
        FROM records, json_to_record(CAST(record_json AS json))
            AS envelope ("changeId" uuid, "updatedAt" timestamptz)
    """)
