"""Helpers for tests that run the worker or the live-update server as a process."""

import time

WORKER_COMMAND = ("celery", "--app", "hodi.jobs.worker", "worker", "--pool", "solo")
TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.05


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"condition stayed false for {TIMEOUT_SECONDS} seconds."
        time.sleep(POLL_INTERVAL_SECONDS)
