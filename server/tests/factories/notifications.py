from factory import SubFactory

from layon.notifications.models import Notification, NotificationKind
from tests.factories.accounts import UserFactory
from tests.factories.base import CURRENT_TIME, RANDOM_ID, BaseFactory


class NotificationFactory(BaseFactory):
    class Meta:
        model = Notification

    user = SubFactory(UserFactory)
    actor = SubFactory(UserFactory)
    kind = NotificationKind.POST_COMMENTED
    subject_id = RANDOM_ID
    subject_name = ""
    created_at = CURRENT_TIME
