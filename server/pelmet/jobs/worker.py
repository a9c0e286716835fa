"""The Celery application: `celery -A pelmet.jobs.worker worker --beat`."""

from celery.schedules import crontab
from sqlalchemy.orm import sessionmaker

from pelmet.auth.rate_limit import delete_expired_counters
from pelmet.core.database import create_database_engine
from pelmet.core.settings import Settings
from pelmet.jobs.mail import MailDeliveryError, deliver_mail
from pelmet.jobs.queue import (
    DELETE_ACCOUNT_MEDIA_TASK,
    SEND_MAIL_TASK,
    MailMessage,
    create_task_queue,
)
from pelmet.media.cleanup import clean_up_media, delete_media_of_deleted_accounts

DAILY_CLEANUP_TASK = "run_daily_cleanup"

settings = Settings()
session_factory = sessionmaker(create_database_engine(settings))

app = create_task_queue(settings)
app.conf.update(
    broker_connection_max_retries=None,
    task_acks_late=True,
    beat_schedule={
        DAILY_CLEANUP_TASK: {"task": DAILY_CLEANUP_TASK, "schedule": crontab(hour=3, minute=0)}
    },
)


@app.task(name=SEND_MAIL_TASK, autoretry_for=(MailDeliveryError,), retry_backoff=5, max_retries=7)
def send_mail(message: MailMessage) -> None:
    deliver_mail(settings, message)


@app.task(name=DELETE_ACCOUNT_MEDIA_TASK)
def delete_account_media() -> None:
    delete_media_of_deleted_accounts(session_factory, settings.media_directory)


@app.task(name=DAILY_CLEANUP_TASK)
def run_daily_cleanup() -> None:
    clean_up_media(session_factory, settings.media_directory)
    with session_factory.begin() as session:
        delete_expired_counters(session)
