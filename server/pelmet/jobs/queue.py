"""Enqueues jobs by name, so that the API does not import the worker."""

import logging
from typing import TypedDict

from celery import Celery
from kombu.exceptions import OperationalError

from pelmet.core.settings import Settings

logger = logging.getLogger(__name__)

SEND_MAIL_TASK = "send_mail"
DELETE_ACCOUNT_MEDIA_TASK = "delete_account_media"


class MailMessage(TypedDict):
    recipient: str
    subject: str
    body: str


def create_task_queue(settings: Settings) -> Celery:
    task_queue = Celery("pelmet", broker=settings.redis_url.get_secret_value())
    task_queue.conf.task_default_queue = settings.task_queue_name
    return task_queue


def enqueue_task(task_queue: Celery, task_name: str, *arguments: object) -> bool:
    """Returns `False` if Redis is unavailable."""
    try:
        # Celery logs `argsrepr` in place of the arguments.
        task_queue.send_task(task_name, arguments, argsrepr="(redacted)")
    except OperationalError:
        logger.warning("Redis is unavailable: task %s was not enqueued", task_name)
        return False
    return True


def enqueue_mail(task_queue: Celery, message: MailMessage) -> bool:
    return enqueue_task(task_queue, SEND_MAIL_TASK, message)


def enqueue_account_media_deletion(task_queue: Celery) -> None:
    enqueue_task(task_queue, DELETE_ACCOUNT_MEDIA_TASK)
