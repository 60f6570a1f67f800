"""The Celery configuration of the job worker."""

import logging
from datetime import timedelta
from typing import Any

from celery import Celery, Task
from flask import Flask

from hodi.config import Settings

logger = logging.getLogger("hodi.jobs")

# A job that is not acknowledged within this time goes to another worker.
REDELIVERY_SECONDS = 300
JOB_MODULES = ["hodi.auth.jobs", "hodi.exports.jobs", "hodi.invites.jobs"]
BEAT_SCHEDULE = {
    "resume-exports": {"task": "exports.resume", "schedule": timedelta(minutes=1)},
    "delete-expired-exports": {"task": "exports.delete_expired", "schedule": timedelta(hours=1)},
    "delete-expired-credentials": {
        "task": "auth.delete_expired_credentials",
        "schedule": timedelta(hours=1),
    },
}


def create_worker_app(flask_app: Flask) -> Celery:
    """Create the Celery app whose jobs each run in an application context of `flask_app`."""
    settings: Settings = flask_app.extensions["settings"]

    class FlaskTask(Task):  # type: ignore[type-arg]
        def __call__(self, *arguments: Any, **keyword_arguments: Any) -> Any:
            with flask_app.app_context():
                return self.run(*arguments, **keyword_arguments)

        def on_success(self, *_: Any) -> None:
            logger.info("Job %s succeeded.", self.name)

        def on_retry(self, error: Exception, *_: Any) -> None:
            logger.warning("Job %s will retry after %s.", self.name, type(error).__name__)

        def on_failure(self, error: Exception, *_: Any) -> None:
            logger.error("Job %s failed.", self.name, exc_info=error)

    celery_app: Celery[Any] = Celery(
        "hodi", broker=settings.redis_url, task_cls=FlaskTask, include=JOB_MODULES
    )
    celery_app.conf.update(
        broker_transport_options={
            "global_keyprefix": settings.redis_key_prefix,
            "visibility_timeout": REDELIVERY_SECONDS,
        },
        broker_connection_max_retries=None,
        # A job is acknowledged after it ends, so the job of a killed worker runs again.
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        task_ignore_result=True,
        worker_prefetch_multiplier=1,
        worker_enable_remote_control=False,
        worker_hijack_root_logger=False,
        beat_schedule=BEAT_SCHEDULE,
    )
    return celery_app
