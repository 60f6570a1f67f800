"""The job worker's entry point: `celery --app hodi.jobs.worker worker`."""

from typing import Any

from celery.signals import setup_logging

from hodi.app import create_app
from hodi.jobs.celery_app import create_worker_app


@setup_logging.connect
def keep_logging_configuration(**_: Any) -> None:
    """Celery leaves logging as `create_app` configured it when this signal has a receiver."""


app = create_worker_app(create_app())
app.set_default()
