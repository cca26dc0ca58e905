from factory import LazyAttribute, SelfAttribute, Sequence, SubFactory

from layon.moderation.models import ContentFlag, FlagReason
from layon.posts.models import Audience, Comment, Like, Post
from tests.factories.accounts import UserFactory
from tests.factories.base import CURRENT_TIME, RANDOM_ID, BaseFactory


class PostFactory(BaseFactory):
    class Meta:
        model = Post

    id = RANDOM_ID
    author = SubFactory(UserFactory)
    text = Sequence(lambda index: f"Post {index}")
    group = None
    audience = LazyAttribute(lambda post: Audience.GROUP if post.group else Audience.PUBLIC)
    created_at = CURRENT_TIME
    received_at = SelfAttribute("created_at")


class CommentFactory(BaseFactory):
    class Meta:
        model = Comment

    id = RANDOM_ID
    post = SubFactory(PostFactory)
    author = SubFactory(UserFactory)
    text = Sequence(lambda index: f"Comment {index}")
    created_at = CURRENT_TIME


class LikeFactory(BaseFactory):
    class Meta:
        model = Like

    post = SubFactory(PostFactory)
    user = SubFactory(UserFactory)


class ContentFlagFactory(BaseFactory):
    """Requires one of post, comment and user."""

    class Meta:
        model = ContentFlag

    id = RANDOM_ID
    reporter = SubFactory(UserFactory)
    reason = FlagReason.SPAM
    note = ""
    created_at = CURRENT_TIME
