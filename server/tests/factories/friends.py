from factory import SubFactory

from layon.friends.models import Block, Friendship, FriendshipStatus
from tests.factories.accounts import UserFactory
from tests.factories.base import CURRENT_TIME, RANDOM_ID, BaseFactory


class FriendshipFactory(BaseFactory):
    class Meta:
        model = Friendship

    id = RANDOM_ID
    requester = SubFactory(UserFactory)
    addressee = SubFactory(UserFactory)
    status = FriendshipStatus.ACCEPTED
    created_at = CURRENT_TIME


class BlockFactory(BaseFactory):
    class Meta:
        model = Block

    blocker = SubFactory(UserFactory)
    blocked = SubFactory(UserFactory)
