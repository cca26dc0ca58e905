"""The feature modules that create_app registers."""

from types import ModuleType

from flask import Flask
from flask_smorest import Api

from layon.accounts import events as accounts_events
from layon.accounts import routes as accounts_routes
from layon.alerts import routes as alerts_routes
from layon.alerts import tasks as alerts_tasks
from layon.deferred_jobs import tasks as deferred_jobs_tasks
from layon.friends import routes as friends_routes
from layon.groups import routes as groups_routes
from layon.health import routes as health_routes
from layon.hunts import notifications as hunts_notifications
from layon.hunts import routes as hunts_routes
from layon.live import events as live_events
from layon.live import routes as live_routes
from layon.live import tasks as live_tasks
from layon.maps import routes as maps_routes
from layon.media import routes as media_routes
from layon.media import tasks as media_tasks
from layon.moderation import commands as moderation_commands
from layon.moderation import routes as moderation_routes
from layon.notifications import routes as notifications_routes
from layon.notifications import tasks as notifications_tasks
from layon.observations import routes as observations_routes
from layon.personal_data import deletion as personal_data_deletion
from layon.personal_data import routes as personal_data_routes
from layon.posts import routes as posts_routes
from layon.receipts import tasks as receipts_tasks
from layon.rosters import routes as rosters_routes
from layon.territories import routes as territories_routes
from layon.territories import tasks as territories_tasks

ROUTE_MODULES: list[ModuleType] = [
    accounts_routes,
    alerts_routes,
    friends_routes,
    groups_routes,
    health_routes,
    hunts_routes,
    live_routes,
    maps_routes,
    media_routes,
    moderation_routes,
    notifications_routes,
    observations_routes,
    personal_data_routes,
    posts_routes,
    rosters_routes,
    territories_routes,
]
COMMAND_MODULES: list[ModuleType] = [
    moderation_commands,
]
# Importing these modules registers their socket handlers, Celery tasks and deferred jobs.
EVENT_MODULES: list[ModuleType] = [
    accounts_events,
    live_events,
]
TASK_MODULES: list[ModuleType] = [
    alerts_tasks,
    deferred_jobs_tasks,
    hunts_notifications,
    live_tasks,
    media_tasks,
    notifications_tasks,
    personal_data_deletion,
    receipts_tasks,
    territories_tasks,
]


def register_features(app: Flask, api: Api) -> None:
    for module in ROUTE_MODULES:
        api.register_blueprint(module.blueprint)
    for module in COMMAND_MODULES:
        app.cli.add_command(module.command_group)
    for module in EVENT_MODULES:
        for schema in module.PAYLOAD_SCHEMAS:
            # Resolving a schema publishes it as an OpenAPI component, from which the app's socket types come.
            api.ma_plugin.converter.resolve_nested_schema(schema)
