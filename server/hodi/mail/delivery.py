"""Delivery over SMTP."""

import smtplib
import ssl
from typing import Any

from flask import Flask, current_app
from flask_mail import Connection, Mail, Message

from hodi.config import Settings, get_settings

SMTP_TIMEOUT_SECONDS = 20

# Options of a job that sends mail: it retries for about an hour. SMTP errors extend OSError.
MAIL_RETRY_OPTIONS: dict[str, Any] = {
    "autoretry_for": (OSError,),
    "max_retries": 35,
    "retry_backoff": 5,
    "retry_backoff_max": 120,
    "retry_jitter": False,
}


class VerifiedConnection(Connection):
    """Adds the timeout and the certificate verification that Flask-Mail has no setting for."""

    def configure_host(self) -> smtplib.SMTP:
        settings = get_settings()
        address = (settings.smtp_host, settings.smtp_port)
        context = ssl.create_default_context()
        host: smtplib.SMTP
        if settings.smtp_security == "tls":
            host = smtplib.SMTP_SSL(*address, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        else:
            host = smtplib.SMTP(*address, timeout=SMTP_TIMEOUT_SECONDS)
        if settings.smtp_security == "starttls":
            host.starttls(context=context)
        if settings.smtp_username:
            host.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        return host


def init_mail(app: Flask, settings: Settings) -> None:
    app.config.update(MAIL_DEFAULT_SENDER=settings.mail_sender, MAIL_SUPPRESS_SEND=False)
    Mail(app)


def deliver_message(message: Message) -> None:
    with VerifiedConnection(current_app.extensions["mail"]) as connection:
        connection.send(message)
