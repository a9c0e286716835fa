import asyncio

from aiosmtplib import SMTPException
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from pydantic import NameEmail

from pelmet.core.resources import Resources
from pelmet.core.settings import Settings
from pelmet.jobs.queue import MailMessage, enqueue_mail


class MailDeliveryError(Exception):
    pass


def deliver_mail(settings: Settings, message: MailMessage) -> None:
    connection_config = ConnectionConfig(
        MAIL_SERVER=settings.smtp_host,
        MAIL_PORT=settings.smtp_port,
        MAIL_STARTTLS=settings.smtp_security == "starttls",
        MAIL_SSL_TLS=settings.smtp_security == "tls",
        USE_CREDENTIALS=bool(settings.smtp_username),
        MAIL_USERNAME=settings.smtp_username,
        MAIL_PASSWORD=settings.smtp_password,
        MAIL_FROM=settings.mail_from,
        MAIL_FROM_NAME="Pelmet",
    )
    message_schema = MessageSchema(
        recipients=[NameEmail("", message["recipient"])],
        subject=message["subject"],
        body=message["body"],
        subtype=MessageType.plain,
    )
    try:
        asyncio.run(FastMail(connection_config).send_message(message_schema))
    except (ConnectionErrors, SMTPException) as error:
        # An SMTP error can quote the recipient, so its message stays out of the worker's log.
        raise MailDeliveryError(
            f"Delivery through {settings.smtp_host}:{settings.smtp_port} "
            f"failed with {type(error.__context__ or error).__name__}"
        ) from None


def dispatch_mail(resources: Resources, message: MailMessage) -> None:
    """Enqueues `message` for the worker or, while Redis is down, attempts one delivery here."""
    if not enqueue_mail(resources.task_queue, message):
        deliver_mail(resources.settings, message)
