"""The API for development. Only the browser preview needs CORS, so the production API has none."""

from flask import Flask
from flask_cors import CORS

from hodi.app import create_app


def create_dev_app() -> Flask:
    app = create_app()
    CORS(app, expose_headers=["Content-Disposition", "Date", "Retry-After"], max_age=600)
    return app
