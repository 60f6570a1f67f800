"""The API with a settable clock, so that the demo's past goes through the real request handlers."""

from datetime import datetime

import time_machine
from flask import Flask, request

from hodi.app import create_app
from hodi.clock import get_now


def create_replay_app() -> Flask:
    app = create_app()
    traveller = time_machine.travel(get_now()).start()

    @app.put("/clock")
    def set_clock() -> tuple[str, int]:
        traveller.move_to(datetime.fromisoformat(request.get_data(as_text=True)))
        return "", 204

    return app
