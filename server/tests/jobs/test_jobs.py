import importlib
import traceback
from contextlib import closing
from unittest.mock import Mock

import pytest

from pelmet.core.resources import create_resources
from pelmet.jobs.mail import MailDeliveryError, deliver_mail, dispatch_mail
from tests.support.factories import build_image
from tests.support.outage_proxy import reserve_closed_port

MESSAGE = {"recipient": "mara@example.com", "subject": "Subject", "body": "Your code is 123456."}


@pytest.fixture
def worker(build_settings, monkeypatch):
    """The worker module, imported with the test's settings."""
    monkeypatch.setattr("pelmet.core.settings.Settings", build_settings)
    worker_module = importlib.import_module("pelmet.jobs.worker")
    monkeypatch.setattr(worker_module, "settings", build_settings())
    return worker_module


def test_mail_is_delivered_directly_during_a_broker_outage(build_settings, monkeypatch):
    deliver_mock = Mock()
    monkeypatch.setattr("pelmet.jobs.mail.deliver_mail", deliver_mock)

    with reserve_closed_port() as port:
        settings = build_settings(redis_url=f"redis://127.0.0.1:{port}")
        with closing(create_resources(settings)) as resources:
            dispatch_mail(resources, MESSAGE)

    deliver_mock.assert_called_once_with(settings, MESSAGE)


def test_smtp_outage_raises_a_delivery_error_without_the_recipient(build_settings):
    with reserve_closed_port() as port, pytest.raises(MailDeliveryError) as error_info:
        deliver_mail(build_settings(smtp_port=port), MESSAGE)

    assert MESSAGE["recipient"] not in "".join(traceback.format_exception(error_info.value))


def test_send_mail_retries_after_a_delivery_error(worker, monkeypatch):
    deliver_mock = Mock(side_effect=[MailDeliveryError(), None])
    monkeypatch.setattr(worker, "deliver_mail", deliver_mock)

    worker.send_mail.apply([MESSAGE])

    assert deliver_mock.call_count == 2


def test_scheduled_task_deletes_the_media_of_deleted_accounts(worker, api_client, media_directory):
    image = build_image()
    api_client.put_media(image).raise_for_status()
    api_client.delete_account()
    [schedule_entry] = worker.app.conf.beat_schedule.values()

    worker.app.tasks[schedule_entry["task"]].apply(throw=True)

    assert list(media_directory.rglob(image.key)) == []
