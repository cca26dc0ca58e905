"""One private row of each entity, with constant ids, for the tests that call every route."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID

from layon.accounts.models import User, UserRole
from layon.alerts.models import EmergencyAlert
from layon.friends.models import FriendshipStatus
from layon.groups.models import MembershipStatus
from layon.live.models import ReportKind
from layon.rosters.models import DriveSession, RosterEntry
from layon.territories.models import TerritoryLink
from tests.factories.accounts import UserFactory
from tests.factories.friends import FriendshipFactory
from tests.factories.groups import GroupFactory, GroupMemberFactory
from tests.factories.hunts import HuntDayFactory, InvitationFactory
from tests.factories.live import AnimalReportFactory, LiveMessageFactory
from tests.factories.notifications import NotificationFactory
from tests.factories.observations import ObservationFactory
from tests.factories.posts import CommentFactory, ContentFlagFactory, PostFactory
from tests.factories.territories import FeatureFactory, TerritoryFactory, TerritoryShareFactory
from tests.support.database import session
from tests.support.images import upload_media

PRIVATE_TEXT = "Confidential"


class SampleId(StrEnum):
    @staticmethod
    def _generate_next_value_(_name, _start, count, _last_values):
        return str(UUID(int=count, version=4))

    OWNER = auto()
    MEMBER = auto()
    APPLICANT = auto()
    GROUP = auto()
    MEDIA = auto()
    POST = auto()
    COMMENT = auto()
    OBSERVATION = auto()
    NOTIFICATION = auto()
    TERRITORY = auto()
    FEATURE = auto()
    LINK = auto()
    LIVE_HUNT = auto()
    SCHEDULED_HUNT = auto()
    ENDED_HUNT = auto()
    REPORT = auto()
    ALERT = auto()
    GUEST = auto()
    DRIVE_SESSION = auto()
    # These two have no row.
    NEW = auto()
    UNKNOWN = auto()


# By the snake_case name of a path parameter, a query parameter or a body field.
IDS_BY_FIELD_NAME = {
    "addressee_id": SampleId.APPLICANT,
    "alert_id": SampleId.ALERT,
    "author_id": SampleId.OWNER,
    "comment_id": SampleId.COMMENT,
    "drive_id": SampleId.FEATURE,
    "drive_session_id": SampleId.DRIVE_SESSION,
    "group_id": SampleId.GROUP,
    "guest_id": SampleId.GUEST,
    "hunt_day_id": SampleId.LIVE_HUNT,
    "hunter_id": SampleId.MEMBER,
    "media_key": SampleId.MEDIA,
    "media_keys": SampleId.MEDIA,
    "observation_id": SampleId.OBSERVATION,
    "person_id": SampleId.OWNER,
    "photo_key": SampleId.MEDIA,
    "post_id": SampleId.POST,
    "recipient_id": SampleId.GROUP,
    "report_id": SampleId.REPORT,
    "subject_id": SampleId.POST,
    "territory_id": SampleId.TERRITORY,
    "user_id": SampleId.APPLICANT,
}


@dataclass(frozen=True)
class SampleUsers:
    # Owns every row, and is a moderator.
    owner: User
    # In the owner's group and hunts, and a viewer of their territory.
    member: User
    stranger: User


def create_group_rows(owner, member, applicant):
    group = GroupFactory(id=UUID(SampleId.GROUP), owner=owner)
    GroupMemberFactory(group=group, user=member)
    GroupMemberFactory(group=group, user=applicant, status=MembershipStatus.REQUESTED)
    post = PostFactory(
        id=UUID(SampleId.POST), author=owner, group=group, text=PRIVATE_TEXT, media_keys=[UUID(SampleId.MEDIA)]
    )
    CommentFactory(id=UUID(SampleId.COMMENT), post=post, author=owner, text=PRIVATE_TEXT)
    ContentFlagFactory(post=post, reporter=member)
    return group


def create_territory_rows(group):
    territory = TerritoryFactory(id=UUID(SampleId.TERRITORY), owner=group.owner, name=PRIVATE_TEXT, revision=1)
    FeatureFactory(id=UUID(SampleId.FEATURE), territory=territory, name=PRIVATE_TEXT)
    session.add(
        TerritoryLink(id=UUID(SampleId.LINK), territory=territory, expires_at=datetime.now(UTC) + timedelta(days=1))
    )
    TerritoryShareFactory(territory=territory, user=None, group=group)
    return territory


def create_hunt_rows(territory, member):
    fields = {"organiser": territory.owner, "territory_id": territory.id, "title": PRIVATE_TEXT, "revision": 1}
    live_hunt = HuntDayFactory(id=UUID(SampleId.LIVE_HUNT), is_live=True, **fields)
    scheduled_hunt = HuntDayFactory(id=UUID(SampleId.SCHEDULED_HUNT), **fields)
    ended_hunt = HuntDayFactory(id=UUID(SampleId.ENDED_HUNT), is_ended=True, **fields)
    for hunt_day in (live_hunt, scheduled_hunt, ended_hunt):
        InvitationFactory(hunt_day=hunt_day, user=member)

    hunt_day_id, started_at = live_hunt.id, live_hunt.live_started_at
    session.add_all(
        [
            EmergencyAlert(
                id=UUID(SampleId.ALERT),
                hunt_day_id=hunt_day_id,
                sender_id=territory.owner_id,
                revision=1,
                created_at=started_at,
            ),
            RosterEntry(hunt_day_id=hunt_day_id, person_id=UUID(SampleId.GUEST), guest_name=PRIVATE_TEXT),
            DriveSession(
                id=UUID(SampleId.DRIVE_SESSION),
                hunt_day_id=hunt_day_id,
                drive_id=UUID(SampleId.FEATURE),
                drive_name=PRIVATE_TEXT,
                started_at=started_at,
            ),
        ]
    )
    LiveMessageFactory(hunt_day=live_hunt, text=PRIVATE_TEXT)
    AnimalReportFactory(id=UUID(SampleId.REPORT), hunt_day=live_hunt, kind=ReportKind.WOUNDED, note=PRIVATE_TEXT)


def create_sample_rows(client):
    owner = UserFactory(id=UUID(SampleId.OWNER), role=UserRole.MODERATOR, email=f"{PRIVATE_TEXT}@example.org")
    member = UserFactory(id=UUID(SampleId.MEMBER))
    applicant = UserFactory(id=UUID(SampleId.APPLICANT))
    upload_media(client, owner, id=SampleId.MEDIA)
    FriendshipFactory(requester=member, addressee=owner, status=FriendshipStatus.PENDING)
    ObservationFactory(id=UUID(SampleId.OBSERVATION), user=owner, description=PRIVATE_TEXT)
    NotificationFactory(id=UUID(SampleId.NOTIFICATION), user=owner, actor=member, subject_name=PRIVATE_TEXT)
    group = create_group_rows(owner, member, applicant)
    create_hunt_rows(create_territory_rows(group), member)
    return SampleUsers(owner, member, stranger=UserFactory())
