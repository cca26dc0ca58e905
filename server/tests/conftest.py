from dataclasses import replace
from datetime import timedelta

import pytest
from flask_migrate import upgrade

from dev.databases import create_temporary_database
from dev.gateways import AdjustableClock, FakeIdentityProvider, RecordingPushGateway
from dev.settings import create_dev_settings
from layon.app import create_app
from layon.core.database import db
from layon.core.gateways import Gateways
from layon.core.rate_limits import limiter
from layon.core.sockets import socketio
from layon.live.position_broadcasts import pending_broadcasts
from tests.support.database import delete_all_rows, session


@pytest.fixture(scope="session")
def gateways():
    return Gateways(AdjustableClock(), RecordingPushGateway(), FakeIdentityProvider())


@pytest.fixture(scope="session")
def app(gateways, tmp_path_factory):
    with create_temporary_database() as database_url:
        settings = replace(
            create_dev_settings(), database_url=database_url, media_directory=tmp_path_factory.mktemp("media")
        )
        app = create_app(settings, gateways)
        with app.app_context():
            upgrade()
            session.configure(bind=db.engine)
        yield app


@pytest.fixture(autouse=True)
def reset_state(app, gateways):
    yield
    delete_all_rows()
    limiter.reset()
    gateways.clock.offset = timedelta()
    gateways.push.calls.clear()


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def clock(gateways):
    return gateways.clock


@pytest.fixture
def push_gateway(gateways):
    return gateways.push


@pytest.fixture
def identity_provider(gateways):
    return gateways.google_transport


@pytest.fixture
def connect_socket(app):
    sockets = []

    def create_socket(token):
        sockets.append(socketio.test_client(app, auth={"token": token}))
        return sockets[-1]

    yield create_socket
    for socket in sockets:
        if socket.is_connected():
            socket.disconnect()
    pending_broadcasts.clear()
