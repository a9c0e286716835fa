from alembic import context

from pelmet.auth import models as auth_models  # noqa: F401
from pelmet.core.database import Base, create_database_engine
from pelmet.core.settings import DatabaseSettings
from pelmet.library import models as library_models  # noqa: F401
from pelmet.media import models as media_models  # noqa: F401
from pelmet.sync import models as sync_models  # noqa: F401

engine = create_database_engine(DatabaseSettings())
with engine.begin() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()
engine.dispose()
