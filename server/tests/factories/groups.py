from factory import RelatedFactory, SelfAttribute, Sequence, SubFactory

from layon.groups.models import Group, GroupMember, GroupRole, MembershipStatus
from tests.factories.accounts import UserFactory
from tests.factories.base import CURRENT_TIME, RANDOM_ID, BaseFactory


class GroupMemberFactory(BaseFactory):
    class Meta:
        model = GroupMember

    group = SubFactory("tests.factories.groups.GroupFactory")
    user = SubFactory(UserFactory)
    role = GroupRole.MEMBER
    status = MembershipStatus.ACTIVE
    created_at = CURRENT_TIME


class GroupFactory(BaseFactory):
    class Meta:
        model = Group

    id = RANDOM_ID
    name = Sequence(lambda index: f"Group {index}")
    owner = SubFactory(UserFactory)
    last_joined_at = CURRENT_TIME
    created_at = CURRENT_TIME
    owner_membership = RelatedFactory(GroupMemberFactory, "group", user=SelfAttribute("..owner"), role=GroupRole.ADMIN)
