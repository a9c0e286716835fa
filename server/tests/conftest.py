import os
from contextlib import ExitStack

import pytest
from fastapi.testclient import TestClient
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from sqlalchemy.orm import sessionmaker

from pelmet.core.database import Base, create_database_engine
from pelmet.core.settings import DatabaseSettings, Settings
from pelmet.main import create_app
from tests.support.api_client import ApiClient
from tests.support.database import create_migrated_database

hypothesis_settings.register_profile(
    "seeded", derandomize=True, deadline=None, suppress_health_check=list(HealthCheck)
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with create_migrated_database() as url:
        yield url


@pytest.fixture(scope="session")
def redis_url():
    return os.environ.get("REDIS_URL", "redis://127.0.0.1:6379/0")


@pytest.fixture(scope="session")
def session_factory(database_url):
    engine = create_database_engine(DatabaseSettings(database_url=database_url))
    yield sessionmaker(engine)
    engine.dispose()


@pytest.fixture
def execute_statement(session_factory):
    def execute(statement):
        with session_factory.begin() as session:
            session.execute(statement)

    return execute


@pytest.fixture
def media_directory(tmp_path):
    return tmp_path / "media"


@pytest.fixture
def build_settings(database_url, redis_url, media_directory):
    defaults = {
        "database_url": database_url,
        "redis_url": redis_url,
        "media_directory": media_directory,
        "signing_key": "test-signing-key-of-at-least-32-bytes",
        "password_hash_rounds": 4,
        "mail_from": "pelmet@example.com",
        "smtp_host": "127.0.0.1",
        "smtp_security": "none",
    }
    return lambda **overrides: Settings(**(defaults | overrides))


@pytest.fixture
def enqueued_tasks(monkeypatch):
    """Records jobs, which a running development worker would otherwise consume."""
    tasks = []

    def record_task(_task_queue, *task):
        tasks.append(task)
        return True

    monkeypatch.setattr("pelmet.jobs.queue.enqueue_task", record_task)
    return tasks


@pytest.fixture
def start_api(build_settings, session_factory, enqueued_tasks):  # noqa: ARG001
    """Each call starts an app with its own pools, as a separate API process has."""
    with session_factory.begin() as session:
        for table in reversed(Base.metadata.sorted_tables):
            session.execute(table.delete())
    with ExitStack() as exit_stack:
        yield lambda **overrides: exit_stack.enter_context(
            TestClient(create_app(build_settings(**overrides)))
        )


@pytest.fixture
def http_client(start_api):
    return start_api()


@pytest.fixture
def api_client(http_client):
    return ApiClient.sign_up(http_client)


@pytest.fixture
def other_api_client(http_client):
    return ApiClient.sign_up(http_client)
