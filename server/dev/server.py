import argparse
import logging
import os
import signal
import socket
import sys
from collections.abc import Iterator
from contextlib import contextmanager, nullcontext
from dataclasses import replace
from pathlib import Path
from tempfile import TemporaryDirectory

import gevent
import psycopg
from flask import Flask
from flask_cors import CORS
from flask_migrate import upgrade
from gevent.pywsgi import WSGIServer

from dev.databases import create_database_if_missing, create_temporary_database
from dev.demo.lifecycle import run_demo
from dev.gateways import AdjustableClock, FakeIdentityProvider, RecordingPushGateway
from dev.periodic_tasks import start_periodic_tasks
from dev.routes import create_dev_blueprint
from dev.settings import create_dev_settings
from dev.tiles import register_demo_tiles
from layon.app import create_app
from layon.core.gateways import Gateways
from layon.core.settings import Settings

DEFAULT_PREVIEW_PORT = 8082


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev")
    parser.add_argument("--temporary", action="store_true", help="use a new database, and drop it on exit")
    parser.add_argument("--no-demo", action="store_true", help="create no demo data and no demo hunt")
    parser.add_argument("--no-periodic-tasks", action="store_true", help="leave the periodic tasks to Celery beat")
    parser.add_argument("--preview-port", type=int, default=DEFAULT_PREVIEW_PORT)
    return parser.parse_args()


@contextmanager
def create_temporary_settings() -> Iterator[Settings]:
    with create_temporary_database() as database_url, TemporaryDirectory() as media_directory:
        try:
            yield replace(
                create_dev_settings(),
                database_url=database_url,
                media_directory=Path(media_directory),
                is_rate_limit_enabled=False,
            )
        finally:
            # The worker loops run until the process exits, and would log the loss of their connections.
            logging.disable()


def create_dev_app(settings: Settings, preview_port: int) -> Flask:
    preview_origins = [f"http://{host}:{preview_port}" for host in ("localhost", "127.0.0.1")]
    clock, push_gateway, identity_provider = AdjustableClock(), RecordingPushGateway(), FakeIdentityProvider()
    app = create_app(
        # A phone's Origin is whichever address it reaches this host by. The handshake still needs a token.
        replace(settings, socket_origins="*"),
        Gateways(clock, push_gateway, identity_provider),
    )
    CORS(app, origins=preview_origins, expose_headers=["X-Server-Time", "Retry-After", "ETag"], max_age=600)
    app.register_blueprint(create_dev_blueprint(clock, push_gateway, identity_provider))
    register_demo_tiles(app)
    return app


def serve_app(settings: Settings, arguments: argparse.Namespace) -> None:
    create_database_if_missing(settings.database_url)
    app = create_dev_app(settings, arguments.preview_port)
    with app.app_context():
        upgrade()
        if not arguments.no_periodic_tasks:
            start_periodic_tasks()

    host = os.environ.get("API_HOST", "127.0.0.1")
    server = WSGIServer((host, int(os.environ.get("API_PORT", "8000"))), app, log=None)
    server.start()
    # gevent writes headers and body separately, which Nagle's algorithm delays on a reused connection.
    server.socket.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        gevent.signal_handler(signal_number, server.stop)

    api_url = f"http://{'127.0.0.1' if host == '0.0.0.0' else host}:{server.server_port}"
    with nullcontext() if arguments.no_demo else run_demo(app, api_url):
        print(f"Layon API ready on {api_url}", flush=True)
        server.serve_forever()


def run_server() -> None:
    arguments = parse_arguments()
    try:
        with create_temporary_settings() if arguments.temporary else nullcontext(create_dev_settings()) as settings:
            serve_app(settings, arguments)
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"Cannot use PostgreSQL; start it or set DATABASE_URL: {reason}")
