"""Creating and editing a hunt day."""

from collections.abc import Collection
from datetime import datetime
from typing import TypedDict
from uuid import UUID

from layon.accounts.models import User
from layon.core.clock import format_timestamp, get_current_time
from layon.core.errors import InvalidFieldError
from layon.core.replays import create_once
from layon.groups.queries import lock_joined_group
from layon.hunts.invitations import invite_visible_users
from layon.hunts.models import HuntDay, InvitationStatus
from layon.hunts.notifications import create_hunt_notifications
from layon.hunts.queries import lock_organised_hunt_day
from layon.hunts.transitions import require_open_hunt
from layon.live.changes import record_hunt_change
from layon.notifications.models import NotificationKind
from layon.notifications.operations import request_pull
from layon.territories.access import get_editable_territory

# Invitees get an inbox entry when one of these fields changes.
NOTIFIED_FIELD_NAMES = {"title", "starts_at", "ends_at", "territory_id", "notes"}


class HuntDayFields(TypedDict, total=False):
    title: str
    starts_at: datetime
    ends_at: datetime
    time_zone: str
    territory_id: UUID | None
    group_id: UUID | None
    is_community_event: bool
    notes: str | None


def validate_time_order(starts_at: datetime, ends_at: datetime) -> None:
    if ends_at <= starts_at:
        message = f"endsAt={format_timestamp(ends_at)} must be later than startsAt={format_timestamp(starts_at)}"
        raise InvalidFieldError("invalid_time_order", "endsAt", message)


def validate_group(user: User, group_id: UUID | None, is_community_event: bool) -> None:
    if is_community_event and group_id is None:
        raise InvalidFieldError("event_group_required", "groupId", "groupId is required if isCommunityEvent is true")
    if group_id is None:
        return
    if not lock_joined_group(user, group_id):
        message = f"user_id={user.id} is not an active member of groupId={group_id}"
        raise InvalidFieldError("organiser_not_in_group", "groupId", message)


def apply_fields(user: User, hunt_day: HuntDay, fields: HuntDayFields) -> set[str]:
    """Validate and assign the fields that differ from hunt_day's. Returns their names."""
    changes = {name: value for name, value in fields.items() if getattr(hunt_day, name) != value}
    validate_time_order(fields.get("starts_at", hunt_day.starts_at), fields.get("ends_at", hunt_day.ends_at))
    if "territory_id" in changes and fields["territory_id"] is not None:
        get_editable_territory(user, fields["territory_id"])
    if "group_id" in changes or changes.get("is_community_event"):
        validate_group(
            user,
            fields.get("group_id", hunt_day.group_id),
            fields.get("is_community_event", hunt_day.is_community_event),
        )

    for name, value in changes.items():
        setattr(hunt_day, name, value)
    return set(changes)


def create_hunt_day(user: User, hunt_day_id: UUID, fields: HuntDayFields, invitee_ids: Collection[UUID]) -> bool:
    """Create hunt_day_id with user as its organiser, and invite invitee_ids. Returns False on a replay."""
    validate_time_order(fields["starts_at"], fields["ends_at"])
    hunt_day, is_created = create_once(
        HuntDay,
        hunt_day_id,
        "organiser_id",
        organiser_id=user.id,
        title=fields["title"],
        starts_at=fields["starts_at"],
        ends_at=fields["ends_at"],
        time_zone=fields["time_zone"],
        created_at=get_current_time(),
    )
    # A replay must succeed even if user has since lost access to the territory or the group.
    if is_created:
        apply_fields(user, hunt_day, fields)
        invite_visible_users(user, hunt_day, set(invitee_ids) - {user.id})
    return is_created


def update_hunt_day(user: User, hunt_day_id: UUID, fields: HuntDayFields) -> None:
    """Apply fields and notify the invitees who have not declined. Idempotent; user must be the organiser."""
    hunt_day = lock_organised_hunt_day(user, hunt_day_id)
    changed_field_names = apply_fields(user, hunt_day, fields)
    if not changed_field_names:
        return
    require_open_hunt(hunt_day)

    record_hunt_change(hunt_day)
    recipient_ids = hunt_day.get_user_ids(InvitationStatus.INVITED, InvitationStatus.ACCEPTED)
    if changed_field_names & NOTIFIED_FIELD_NAMES:
        create_hunt_notifications(user, recipient_ids, NotificationKind.HUNT_CHANGED, hunt_day)
    else:
        request_pull(recipient_ids)
