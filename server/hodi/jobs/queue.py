"""How the API hands jobs to the worker."""

import logging
from typing import Protocol

from celery import Celery
from flask import Flask, current_app
from kombu.exceptions import OperationalError

from hodi.config import Settings
from hodi.redis_client import FAIL_FAST_OPTIONS

logger = logging.getLogger(__name__)


class Job(Protocol):
    """A function decorated with `shared_task`."""

    name: str


def init_job_queue(app: Flask, settings: Settings) -> None:
    """Create a producer that does not retry, so that no request waits for Redis."""
    producer = Celery("hodi", broker=settings.redis_url, set_as_current=False)
    producer.conf.update(
        task_publish_retry=False,
        broker_transport_options={
            "global_keyprefix": settings.redis_key_prefix,
            "max_retries": 0,
            "socket_connect_timeout": FAIL_FAST_OPTIONS["socket_connect_timeout"],
            "socket_timeout": FAIL_FAST_OPTIONS["socket_timeout"],
        },
    )
    app.extensions["job_producer"] = producer


def enqueue_job(job: Job, *arguments: str) -> bool:
    """Queue `job`, and return False if Redis is unavailable."""
    producer: Celery = current_app.extensions["job_producer"]
    try:
        # Celery logs `argsrepr` in place of the arguments, which hold emails and codes.
        producer.send_task(job.name, arguments, argsrepr="(redacted)", ignore_result=True)
    except OperationalError:
        logger.error("Redis is unavailable: job %s was not queued.", job.name)
        return False
    return True
