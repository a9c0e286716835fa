import json

import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect, text

from pelmet.core.database import Base, create_database_engine
from pelmet.core.settings import DatabaseSettings
from tests.support.database import create_migrated_database, run_alembic
from tests.support.factories import build_customer, build_update

WRITE_RECORD_AT_0001 = text("""
    WITH written AS (
        INSERT INTO records (owner_id, type, id, version, record_json)
        VALUES (:ownerId, :type, :id, :version, :recordJson)
        ON CONFLICT (owner_id, id, type)
        DO UPDATE SET version = :version, record_json = :recordJson
    )
    INSERT INTO changes (owner_id, type, id, version, change_id, updated_at)
    VALUES (:ownerId, :type, :id, :version, :changeId, :updatedAt)
""")


@pytest.fixture
def migrated_edits(api_client, database_url, session_factory):
    """Returns two successive edits of one customer that revision 0001 stored."""
    first_edit = build_customer() | {"version": 1}
    edits = [first_edit, build_update(first_edit, name="Ines") | {"version": 2}]
    run_alembic(database_url, command.downgrade, "0001")
    with session_factory.begin() as session:
        for edit in edits:
            columns = {"ownerId": api_client.user_id, "recordJson": json.dumps(edit)}
            session.execute(WRITE_RECORD_AT_0001, edit | columns)
    run_alembic(database_url, command.upgrade, "head")
    return edits


def test_migrations_match_the_models(session_factory):
    with session_factory() as session:
        context = MigrationContext.configure(session.connection())

        assert compare_metadata(context, Base.metadata) == []


def test_downgrade_drops_every_table():
    with create_migrated_database() as database_url:
        run_alembic(database_url, command.downgrade, "base")

        engine = create_database_engine(DatabaseSettings(database_url=database_url))
        table_names = inspect(engine).get_table_names()
        engine.dispose()

    assert table_names == ["alembic_version"]


def test_upgrade_keeps_records(api_client, migrated_edits):
    assert api_client.pull_records() == [migrated_edits[-1]]


def test_upgrade_keeps_retries_idempotent(api_client, migrated_edits):
    results = [api_client.get_push_result(edit) for edit in migrated_edits]

    assert [result["version"] for result in results] == [1, 2]


def test_upgrade_keeps_versions_known_after_a_further_edit(api_client, migrated_edits):
    api_client.push_record(build_update(migrated_edits[-1], name="Mara"))

    responses = [api_client.get_pull(knownVersion=edit["version"]) for edit in migrated_edits]

    assert [response.status_code for response in responses] == [200, 200]


def test_downgrade_restores_the_latest_change(migrated_edits, database_url, session_factory):
    run_alembic(database_url, command.downgrade, "0001")
    with session_factory() as session:
        change_ids = session.scalars(text("SELECT change_id FROM changes ORDER BY version")).all()
    run_alembic(database_url, command.upgrade, "head")

    assert list(map(str, change_ids)) == [edit["changeId"] for edit in migrated_edits]
