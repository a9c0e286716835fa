from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from pelmet.core.database import Base, create_database_engine
from pelmet.core.settings import DatabaseSettings
from tests.support.database import create_migrated_database, run_alembic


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
