import smtplib
import ssl

from flask import Flask, current_app
from flask_mail import Connection, Mail

from layon.core.settings import MailSettings

SMTP_TIMEOUT_S = 20


class VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout and does not verify the server's certificate."""

    def configure_host(self) -> smtplib.SMTP:
        host = smtplib.SMTP(self.mail.server, self.mail.port, timeout=SMTP_TIMEOUT_S)
        host.starttls(context=ssl.create_default_context())
        if self.mail.username and self.mail.password:
            host.login(self.mail.username, self.mail.password)
        return host


def configure_mail(app: Flask, settings: MailSettings | None) -> None:
    if settings is not None:
        app.config.update(
            MAIL_SERVER=settings.host,
            MAIL_PORT=settings.port,
            MAIL_DEFAULT_SENDER=settings.sender,
            MAIL_USERNAME=settings.username,
            MAIL_PASSWORD=settings.password,
        )
        Mail(app)


def create_mail_connection() -> Connection:
    return VerifiedConnection(current_app.extensions["mail"])
