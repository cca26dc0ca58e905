from enum import StrEnum

from layon.notifications.models import NotificationKind


class PushTopic(StrEnum):
    """A set of the app's pulls. A push that lists topics runs only their pulls; any other push runs them all."""

    ALERTS = "alerts"
    FRIENDS = "friends"
    # Hunt days, with their invitations, rosters and histories.
    HUNTS = "hunts"
    INBOX = "inbox"
    POSTS = "posts"
    TERRITORIES = "territories"


# Taking part in a hunt gives access to its territory and its alerts.
HUNT_ACCESS_TOPICS = [PushTopic.HUNTS, PushTopic.TERRITORIES, PushTopic.ALERTS]

# What each kind can change besides the inbox. A kind that is not listed, such as a new membership, can change anything.
TOPICS_BY_KIND = {
    NotificationKind.HUNT_INVITATION: HUNT_ACCESS_TOPICS,
    NotificationKind.HUNT_INVITATION_ACCEPTED: [PushTopic.HUNTS],
    NotificationKind.HUNT_INVITATION_DECLINED: [PushTopic.HUNTS],
    NotificationKind.HUNT_INVITATION_REMOVED: HUNT_ACCESS_TOPICS,
    NotificationKind.HUNT_CHANGED: HUNT_ACCESS_TOPICS,
    NotificationKind.HUNT_CANCELLED: HUNT_ACCESS_TOPICS,
    NotificationKind.HUNT_STARTED: HUNT_ACCESS_TOPICS,
    NotificationKind.HUNT_REQUEST: [PushTopic.HUNTS],
    NotificationKind.HUNT_REQUEST_ACCEPTED: HUNT_ACCESS_TOPICS,
    NotificationKind.HUNT_REQUEST_DECLINED: [PushTopic.HUNTS],
    # The stand plan has its own, earlier push.
    NotificationKind.HUNT_STAND_ASSIGNED: [],
    NotificationKind.FRIEND_REQUEST: [PushTopic.FRIENDS],
    NotificationKind.TERRITORY_SHARED: [PushTopic.TERRITORIES],
    NotificationKind.POST_COMMENTED: [PushTopic.POSTS],
}


def get_notification_topics(kind: NotificationKind) -> list[PushTopic]:
    return [PushTopic.INBOX, *TOPICS_BY_KIND[kind]] if kind in TOPICS_BY_KIND else []
