from dataclasses import dataclass
from pathlib import Path

from environs import Env, validate
from flask import current_app

MIN_SECRET_KEY_LENGTH = 32
REDIS_TIMEOUT_S = 2
REDIS_TIMEOUT_OPTIONS = {"socket_connect_timeout": REDIS_TIMEOUT_S, "socket_timeout": REDIS_TIMEOUT_S}
NOT_EMPTY = validate.Length(min=1)


@dataclass(frozen=True)
class MailSettings:
    host: str
    port: int
    sender: str
    username: str | None = None
    password: str | None = None


@dataclass(frozen=True)
class Settings:
    database_url: str
    secret_key: str
    google_client_ids: list[str]
    media_directory: Path
    # None selects single-process operation: eager Celery tasks, in-memory rate limits, no Socket.IO queue.
    redis_url: str | None = None
    # None disables SMTP delivery.
    mail: MailSettings | None = None
    # None restricts socket handshakes to the server's own origin.
    socket_origins: str | None = None
    # None serves no raster layers, and so no cadastre.
    map_rasters_file: Path | None = None
    proxy_count: int = 0
    is_rate_limit_enabled: bool = True


def load_settings() -> Settings:
    """Read the production settings from the environment. Raises EnvError naming a missing or invalid variable."""
    env = Env()
    return Settings(
        database_url=env.str("DATABASE_URL", validate=NOT_EMPTY),
        secret_key=env.str("SECRET_KEY", validate=validate.Length(min=MIN_SECRET_KEY_LENGTH)),
        google_client_ids=env.list(
            "GOOGLE_CLIENT_IDS", subcast=str.strip, validate=[NOT_EMPTY, validate.ContainsNoneOf([""])]
        ),
        media_directory=Path(env.str("MEDIA_DIRECTORY", validate=NOT_EMPTY)).resolve(),
        redis_url=env.str("REDIS_URL", validate=NOT_EMPTY),
        mail=load_mail_settings(env) if env.str("MAIL_HOST", "") else None,
        map_rasters_file=env.path("MAP_RASTERS_FILE") if env.str("MAP_RASTERS_FILE", "") else None,
        proxy_count=env.int("PROXY_COUNT", 0, validate=validate.Range(min=0)),
    )


def load_mail_settings(env: Env) -> MailSettings:
    return MailSettings(
        host=env.str("MAIL_HOST"),
        port=env.int("MAIL_PORT", 587),
        sender=env.str("MAIL_SENDER", validate=NOT_EMPTY),
        username=env.str("MAIL_USERNAME", None),
        password=env.str("MAIL_PASSWORD", None),
    )


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["layon.settings"]
    return settings
