"""Production entry point for gunicorn and the Flask CLI."""

from layon.accounts.google import CachingTransport
from layon.app import create_app
from layon.core.clock import SystemClock
from layon.core.gateways import Gateways
from layon.core.settings import load_settings
from layon.notifications.push import SocketPushGateway

app = create_app(
    load_settings(),
    Gateways(clock=SystemClock(), push=SocketPushGateway(), google_transport=CachingTransport()),
)
