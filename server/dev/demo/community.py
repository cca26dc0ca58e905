"""Friendships and groups."""

from dataclasses import dataclass
from datetime import timedelta
from itertools import combinations
from uuid import UUID, uuid4

from dev.demo.accounts import ACCOUNT_AGE, BELGIAN_HUNTERS, CLUB_MEMBERS, SWISS_HUNTERS, UsersBySubject
from dev.demo.notifications import add_notification
from layon.accounts.models import User
from layon.core.clock import get_current_time
from layon.core.database import db
from layon.friends.models import Friendship, FriendshipStatus
from layon.groups.models import Group, GroupMember, GroupRole, MembershipStatus
from layon.notifications.models import NotificationKind

FRIEND_REQUEST_AGE = timedelta(hours=4)
GROUP_REQUEST_AGE = timedelta(hours=20)


@dataclass(frozen=True)
class DemoGroup:
    # The app derives a group's cover from its id. These ids give each group a different one.
    id: UUID
    name: str
    description: str
    # The first member is the admin.
    members: tuple[str, ...]
    requires_approval: bool = False
    applicants: tuple[str, ...] = ()


CLUB_GROUP = DemoGroup(
    UUID("e15be847-aa70-4b82-afb7-28c0c243c73e"),
    "ACCA du Val",
    "Battues le week-end, travaux le premier dimanche du mois.",
    CLUB_MEMBERS,
    requires_approval=True,
    applicants=("theo", "manon"),
)
WOODCOCK_GROUP = DemoGroup(
    UUID("33997efa-88b8-4cc4-ac03-c62ed235d714"),
    "Bécassiers du Jura",
    "Passages, chiens d’arrêt et lecture d’ailes, des deux côtés de la frontière.",
    ("yann", "mathieu", "odile", "gerard", "manon", "helene", "aline", "cedric"),
    requires_approval=True,
)
BELGIAN_GROUP = DemoGroup(
    UUID("cac5e38b-7e07-43a6-b69e-d0a139a295ec"),
    "Chasseurs d’Ardenne",
    "Sorties, conseils et récits entre Semois et Ourthe.",
    (*BELGIAN_HUNTERS, "paul", "henri", "franck", "karim"),
)
SWISS_GROUP = DemoGroup(
    UUID("931ea422-a36b-4a5b-9ae2-840e1c4c5e01"),
    "Chamois du Valais",
    "La chasse en montagne, de l’approche au retour.",
    (*SWISS_HUNTERS, "claire", "bastien"),
    requires_approval=True,
)
TRACKING_GROUP = DemoGroup(
    UUID("f7c020ee-4570-4c41-8169-fbfd9bf35c45"),
    "Chiens de sang de Franche-Comté",
    "Un animal blessé se recherche toujours. Nos conducteurs se déplacent gratuitement.",
    ("odile", "luc", "ines", "helene"),
)
GROUPS = (CLUB_GROUP, WOODCOCK_GROUP, BELGIAN_GROUP, SWISS_GROUP, TRACKING_GROUP)

# (requester, addressee)
FRIENDSHIPS = (
    *combinations(CLUB_MEMBERS, 2),
    *combinations(BELGIAN_HUNTERS, 2),
    *combinations(SWISS_HUNTERS, 2),
    ("mathieu", "anne"),
    ("mathieu", "loic"),
    ("sophie", "anne"),
    ("helene", "odile"),
    ("helene", "yann"),
)
FRIEND_REQUESTS = (("aline", "mathieu"), ("mathieu", "benoit"), ("manon", "sophie"))


def add_friendship(requester: User, addressee: User, status: FriendshipStatus, age: timedelta) -> None:
    created_at = get_current_time() - age
    db.session.add(
        Friendship(id=uuid4(), requester=requester, addressee=addressee, status=status, created_at=created_at)
    )
    if status is FriendshipStatus.PENDING:
        kind = NotificationKind.FRIEND_REQUEST
        add_notification(requester, addressee, kind, requester.id, requester.display_name, age)


def seed_friendships(users: UsersBySubject) -> None:
    for requester, addressee in FRIENDSHIPS:
        add_friendship(users[requester], users[addressee], FriendshipStatus.ACCEPTED, ACCOUNT_AGE)
    for requester, addressee in FRIEND_REQUESTS:
        add_friendship(users[requester], users[addressee], FriendshipStatus.PENDING, FRIEND_REQUEST_AGE)


def add_member(group: Group, user: User, status: MembershipStatus, age: timedelta) -> None:
    role = GroupRole.ADMIN if user is group.owner else GroupRole.MEMBER
    db.session.add(GroupMember(group=group, user=user, role=role, status=status, created_at=get_current_time() - age))
    if status is MembershipStatus.REQUESTED:
        add_notification(user, group.owner, NotificationKind.GROUP_REQUEST, group.id, group.name, age)


def seed_groups(users: UsersBySubject) -> None:
    for demo_group in GROUPS:
        group = Group(
            id=demo_group.id,
            name=demo_group.name,
            description=demo_group.description,
            requires_approval=demo_group.requires_approval,
            owner=users[demo_group.members[0]],
            member_revision=1,
            created_at=get_current_time() - ACCOUNT_AGE,
        )
        db.session.add(group)
        for subject in demo_group.members:
            add_member(group, users[subject], MembershipStatus.ACTIVE, ACCOUNT_AGE)
        for subject in demo_group.applicants:
            add_member(group, users[subject], MembershipStatus.REQUESTED, GROUP_REQUEST_AGE)
