import os
from contextlib import contextmanager
from pathlib import Path
from unittest.mock import patch
from uuid import uuid4

from alembic import command
from alembic.config import Config
from sqlalchemy import NullPool, create_engine, make_url, text

SERVER_DIRECTORY = Path(__file__).parents[2]


def run_alembic(database_url, alembic_command, *arguments):
    with patch.dict(os.environ, DATABASE_URL=database_url):
        alembic_command(Config(toml_file=SERVER_DIRECTORY / "pyproject.toml"), *arguments)


@contextmanager
def create_migrated_database():
    """Yields the URL of a temporary database on the server that DATABASE_URL names."""
    base_url = make_url(os.environ.get("DATABASE_URL", "postgresql:///pelmet"))
    name = f"{base_url.database}_test_{uuid4().hex[:8]}"
    admin_engine = create_engine(
        base_url.set(drivername="postgresql+psycopg", database="postgres"),
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
    )
    with admin_engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE \"{name}\" ENCODING 'UTF8' TEMPLATE template0"))
        try:
            database_url = base_url.set(database=name).render_as_string(hide_password=False)
            run_alembic(database_url, command.upgrade, "head")
            yield database_url
        finally:
            connection.execute(text(f'DROP DATABASE "{name}" (FORCE)'))
