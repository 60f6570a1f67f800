"""The application factory."""

import orjson
from flask import Flask, Response
from flask_compress import Compress
from werkzeug.middleware.proxy_fix import ProxyFix

from hodi import health
from hodi.activity import routes as activity_routes
from hodi.api.error_handlers import register_error_handlers
from hodi.auth import routes as auth_routes
from hodi.config import Settings
from hodi.dashboard import routes as dashboard_routes
from hodi.db import build_engine_url, db
from hodi.directory import routes as directory_routes
from hodi.exports import routes as export_routes
from hodi.invites import routes as invite_routes
from hodi.jobs.queue import init_job_queue
from hodi.live.publisher import init_live_publisher
from hodi.logs import configure_logging, register_request_logging
from hodi.mail.delivery import init_mail
from hodi.patients import routes as patient_routes
from hodi.rate_limits import init_rate_limits
from hodi.redis_client import init_redis
from hodi.sync import routes as sync_routes
from hodi.users import routes as user_routes


def register_blueprints(app: Flask) -> None:
    for module in (
        activity_routes,
        auth_routes,
        dashboard_routes,
        directory_routes,
        export_routes,
        health,
        invite_routes,
        patient_routes,
        sync_routes,
        user_routes,
    ):
        app.register_blueprint(module.blueprint)


def forbid_caching(response: Response) -> Response:
    """Keep responses out of the phone's HTTP cache, which the app does not encrypt."""
    response.cache_control.no_store = True
    return response


def create_base_app(settings: Settings) -> Flask:
    """Create what the API and the live-update server share: logging, PostgreSQL and Redis."""
    configure_logging(settings.log_level)
    app = Flask("hodi", static_folder=None)
    app.extensions["settings"] = settings
    app.config.update(
        SQLALCHEMY_DATABASE_URI=build_engine_url(settings.database_url),
        # hide_parameters keeps patient data out of exception messages, and so out of the logs.
        SQLALCHEMY_ENGINE_OPTIONS={
            "pool_pre_ping": True,
            "hide_parameters": True,
            "json_deserializer": orjson.loads,
        },
    )
    db.init_app(app)
    init_redis(app, settings.redis_url)
    register_error_handlers(app)
    return app


def create_app(settings: Settings | None = None) -> Flask:
    """Create the API. Without `settings`, they are read from the environment."""
    settings = settings or Settings()
    app = create_base_app(settings)
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=0
    )
    app.config.update(
        COMPRESS_ALGORITHM=["br", "gzip"],
        COMPRESS_BR_LEVEL=5,
        COMPRESS_MIMETYPES=["application/json"],
    )
    register_request_logging(app)
    app.after_request(forbid_caching)
    Compress(app)
    init_rate_limits(app, settings)
    init_job_queue(app, settings)
    init_live_publisher(app, settings)
    init_mail(app, settings)
    register_blueprints(app)
    return app
