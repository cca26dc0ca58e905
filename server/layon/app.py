from datetime import timedelta
from http import HTTPStatus
from pathlib import Path

import orjson
from flask import Flask, Response
from flask_jwt_extended import JWTManager
from flask_migrate import Migrate
from werkzeug.middleware.proxy_fix import ProxyFix

from layon.accounts.authentication import authenticate_request
from layon.core.clock import format_timestamp, get_current_time
from layon.core.compression import compress_json_response
from layon.core.connection_pool import reject_closed_connection
from layon.core.database import commit_transaction, db
from layon.core.error_handlers import register_error_handlers
from layon.core.gateways import Gateways
from layon.core.jobs import configure_celery
from layon.core.mail import configure_mail
from layon.core.openapi import create_api
from layon.core.rate_limits import limiter
from layon.core.read_concurrency import acquire_read_permit, release_read_permit
from layon.core.serialization import OrjsonProvider
from layon.core.settings import REDIS_TIMEOUT_OPTIONS, Settings
from layon.core.sockets import configure_sockets
from layon.features import register_features
from layon.receipts.write_order import enforce_write_order

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
MAX_JSON_BODY_BYTES = 2 * 1024 * 1024
ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
# Longer than the closed season, so that a hunter is still signed in on opening day.
REFRESH_TOKEN_LIFETIME = timedelta(days=730)
POSTGRESQL_SETTINGS = {
    # The default of 4 models a hard disk. With it, PostgreSQL scans every user to join 1,000 of them.
    "random_page_cost": 1.1,
    # Starting a parallel worker, or compiling a query, takes longer than any request's query.
    "max_parallel_workers_per_gather": 0,
    "jit": "off",
    # Timestamps then load without a time zone conversion.
    "timezone": "UTC",
}
DATABASE_ENGINE_OPTIONS = {
    # Keeps coordinates and user text out of logged exceptions.
    "hide_parameters": True,
    "json_serializer": orjson.dumps,
    "json_deserializer": orjson.loads,
    "pool_size": 20,
    # Overflow connections would be opened and closed again in each burst.
    "max_overflow": 0,
    # Shorter than the app's request timeout of 15 s, so that requests do not accumulate during an outage.
    "pool_timeout": 10,
    # Reuses the connections whose statements are already prepared.
    "pool_use_lifo": True,
    "pool_events": [(reject_closed_connection, "checkout")],
    "connect_args": {
        "options": " ".join(f"-c {name}={value}" for name, value in POSTGRESQL_SETTINGS.items()),
        # PostgreSQL reuses a statement's plan only five executions after it is prepared. psycopg would add five more.
        "prepare_threshold": 1,
        # Without these, a connection to a host that drops packets occupies the pool for up to two hours.
        "connect_timeout": 5,
        "keepalives_idle": 10,
        "keepalives_interval": 5,
        "tcp_user_timeout": 20_000,
    },
}


def create_app(settings: Settings, gateways: Gateways) -> Flask:
    app = Flask(__name__, static_folder=None)
    app.json = OrjsonProvider(app)
    app.extensions["layon.settings"] = settings
    app.extensions["layon.gateways"] = gateways
    app.config.update(
        SECRET_KEY=settings.secret_key,
        MAX_CONTENT_LENGTH=MAX_JSON_BODY_BYTES,
        SQLALCHEMY_DATABASE_URI=settings.database_url,
        SQLALCHEMY_ENGINE_OPTIONS=DATABASE_ENGINE_OPTIONS,
        JWT_ACCESS_TOKEN_EXPIRES=ACCESS_TOKEN_LIFETIME,
        JWT_REFRESH_TOKEN_EXPIRES=REFRESH_TOKEN_LIFETIME,
        RATELIMIT_ENABLED=settings.is_rate_limit_enabled,
        RATELIMIT_STORAGE_URI=settings.redis_url or "memory://",
        RATELIMIT_STORAGE_OPTIONS=REDIS_TIMEOUT_OPTIONS,
    )

    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    JWTManager(app)
    # Registered before authentication, which takes a database connection.
    app.before_request(acquire_read_permit)
    app.teardown_request(release_read_permit)
    # Registered before the limiter, whose key is the authenticated user.
    app.before_request(authenticate_request)
    limiter.init_app(app)
    app.before_request(enforce_write_order)
    app.after_request(commit_response_reads)
    app.after_request(add_common_headers)
    app.after_request(compress_json_response)
    register_features(app, create_api(app))
    register_error_handlers(app)
    configure_celery(app, settings.redis_url)
    configure_mail(app, settings.mail)
    configure_sockets(app, settings)
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]  # Flask's documented way to add middleware.
        app.wsgi_app, x_for=settings.proxy_count, x_proto=settings.proxy_count
    )
    return app


def commit_response_reads(response: Response) -> Response:
    """End the transaction in which a write loaded its response. A rollback would discard the prepared statements."""
    if response.status_code < HTTPStatus.BAD_REQUEST and db.session().in_transaction():
        commit_transaction()
    return response


def add_common_headers(response: Response) -> Response:
    # The app corrects the device clock with this header.
    response.headers["X-Server-Time"] = format_timestamp(get_current_time())
    response.headers["X-Content-Type-Options"] = "nosniff"
    response.headers.setdefault("Cache-Control", "no-store")
    return response
