from uuid import uuid4

from sqlalchemy import select

from layon.notifications.models import Notification
from tests.support.authentication import create_auth_headers
from tests.support.database import session


def post_hunt_day(client, user, **fields):
    body = {
        "id": uuid4(),
        "title": "Battue",
        "startsAt": "2027-10-24T08:00:00+02:00",
        "endsAt": "2027-10-24T16:00:00+02:00",
    }
    return client.post("/hunt-days", json=body | fields, headers=create_auth_headers(user))


def post_invitation(client, author, hunt_day, invitee, status="invited", **fields):
    body = {"id": uuid4(), "huntDayId": hunt_day.id, "userId": invitee.id, "status": status} | fields
    return client.post("/invitations", json=body, headers=create_auth_headers(author))


def get_notification_kinds(user):
    return session.scalars(select(Notification.kind).where(Notification.user_id == user.id)).all()
