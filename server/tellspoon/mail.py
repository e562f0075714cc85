"""Outgoing mail."""

import smtplib
import ssl

from flask import Flask, current_app
from flask_mail import Connection, Mail, Message

from tellspoon.config import Settings, get_settings

SMTP_TIMEOUT_SECONDS = 5


class _SmtpConnection(Connection):
    """Adds a timeout and certificate verification, both of which Flask-Mail omits."""

    def configure_host(self) -> smtplib.SMTP:
        settings = get_settings()
        host = _connect_to_smtp_server(settings)
        if settings.smtp_username and settings.smtp_password:
            host.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        return host


def _connect_to_smtp_server(settings: Settings) -> smtplib.SMTP:
    address = (settings.smtp_host, settings.smtp_port)
    if settings.smtp_security == "tls":
        return smtplib.SMTP_SSL(
            *address, timeout=SMTP_TIMEOUT_SECONDS, context=ssl.create_default_context()
        )
    host = smtplib.SMTP(*address, timeout=SMTP_TIMEOUT_SECONDS)
    if settings.smtp_security == "starttls":
        host.starttls(context=ssl.create_default_context())
    return host


def init_mail(app: Flask, settings: Settings) -> None:
    app.config["MAIL_DEFAULT_SENDER"] = settings.mail_sender
    Mail(app)


def send_mail(*, recipient: str, subject: str, body: str) -> None:
    """Send a plain-text message. Raises OSError, which includes SMTP errors, on failure."""
    with _SmtpConnection(current_app.extensions["mail"]) as connection:
        connection.send(Message(subject=subject, recipients=[recipient], body=body))
