"""The production routes on development settings, for the Flask CLI: `flask --app dev.cli db migrate`."""

from dev.gateways import AdjustableClock, FakeIdentityProvider, RecordingPushGateway
from dev.settings import create_dev_settings
from layon.app import create_app
from layon.core.gateways import Gateways

app = create_app(create_dev_settings(), Gateways(AdjustableClock(), RecordingPushGateway(), FakeIdentityProvider()))
