"""Creates the database that DATABASE_URL names, unless it exists. `--reset` drops it first."""

import os
import sys

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict


def create_database(database_url: str, *, should_reset: bool) -> None:
    database_name = str(conninfo_to_dict(database_url)["dbname"])
    identifier = sql.Identifier(database_name)
    with psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=5
    ) as connection:
        if should_reset:
            connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(identifier))
        cursor = connection.execute("SELECT FROM pg_database WHERE datname = %s", [database_name])
        if cursor.rowcount == 0:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(identifier))


if __name__ == "__main__":
    try:
        create_database(os.environ["DATABASE_URL"], should_reset="--reset" in sys.argv)
    except psycopg.Error as error:
        sys.exit(
            "Start PostgreSQL and set DATABASE_URL to a role that can create databases, such as "
            f"postgresql://user:password@localhost/pelmet ({str(error).splitlines()[0]})"
        )
