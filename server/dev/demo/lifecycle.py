from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import gevent
from flask import Flask
from sqlalchemy import select

from dev.demo.accounts import get_or_create_users
from dev.demo.agenda import refresh_agenda
from dev.demo.community import seed_friendships, seed_groups
from dev.demo.live_hunt import delete_live_hunts, open_live_hunt
from dev.demo.observations import seed_observations
from dev.demo.posts import seed_posts
from dev.demo.simulation import simulate_hunt
from dev.demo.territories import seed_territories
from layon.accounts.models import User
from layon.core.database import commit_transaction, db

# Leaves time to read the summary of a hunt that has just ended.
REOPEN_DELAY_S = 120


def prepare_demo() -> UUID:
    """Seed an empty database, then replace the live hunt, in one transaction. Returns the new hunt's id."""
    if db.session.scalar(select(User.id).limit(1)) is None:
        users = get_or_create_users()
        seed_friendships(users)
        seed_groups(users)
        seed_territories(users)
        seed_posts(users)
        seed_observations(users)
    delete_live_hunts()
    return refresh_hunts()


def refresh_hunts() -> UUID:
    """Date the agenda from today, open a live hunt, and commit. Returns the live hunt's id."""
    users = get_or_create_users()
    refresh_agenda(users)
    hunt_day_id = open_live_hunt(users)
    commit_transaction()
    return hunt_day_id


def run_live_hunts(app: Flask, api_url: str, first_hunt_day_id: UUID) -> None:
    """Simulate first_hunt_day_id, then a new hunt each time that the organiser or the 12-hour limit ends one."""
    hunt_day_id = first_hunt_day_id
    while True:
        simulate_hunt(api_url, hunt_day_id)
        gevent.sleep(REOPEN_DELAY_S)
        with app.app_context():
            hunt_day_id = refresh_hunts()


@contextmanager
def run_demo(app: Flask, api_url: str) -> Iterator[None]:
    with app.app_context():
        hunt_day_id = prepare_demo()
    simulation = gevent.spawn(run_live_hunts, app, api_url, hunt_day_id)
    try:
        yield
    finally:
        simulation.kill()
