from datetime import UTC, datetime, timedelta

import pytest

from layon.posts import feed
from layon.posts.models import Audience
from tests.factories.accounts import UserFactory
from tests.factories.friends import FriendshipFactory
from tests.factories.groups import GroupFactory, GroupMemberFactory
from tests.factories.posts import CommentFactory, LikeFactory, PostFactory
from tests.support.authentication import create_auth_headers
from tests.support.database import record_statements


def get_page(client, user, **query):
    return client.get("/posts", query_string=query, headers=create_auth_headers(user)).json


def get_texts(page):
    return [post["text"] for post in page["posts"]]


@pytest.mark.parametrize(
    ("feed_filter", "expected_texts"),
    [
        ("all", ["own group", "own friends", "group", "friend public", "friend friends", "public"]),
        ("friends", ["own friends", "friend public", "friend friends"]),
        ("groups", ["own group", "group"]),
    ],
)
def test_filter_selects_posts_newest_first(client, feed_filter, expected_texts):
    user = UserFactory()
    friend, group = FriendshipFactory(requester=user).addressee, GroupMemberFactory(user=user).group
    PostFactory(text="public")
    PostFactory(text="friend friends", author=friend, audience=Audience.FRIENDS)
    PostFactory(text="friend public", author=friend)
    PostFactory(text="group", group=group)
    PostFactory(text="own friends", author=user, audience=Audience.FRIENDS)
    PostFactory(text="own group", author=user, group=group)

    assert get_texts(get_page(client, user, filter=feed_filter)) == expected_texts


def test_group_feed_lists_one_group(client):
    user = UserFactory()
    post, _ = (PostFactory(group=GroupMemberFactory(user=user).group) for _ in range(2))

    assert get_texts(get_page(client, user, groupId=post.group_id)) == [post.text]


def test_group_feed_is_empty_for_non_member(client):
    post = PostFactory(group=GroupFactory())

    assert get_texts(get_page(client, UserFactory(), groupId=post.group_id)) == []


def test_author_feed_lists_one_author(client):
    post, _ = PostFactory.create_batch(2)

    assert get_texts(get_page(client, UserFactory(), authorId=post.author_id)) == [post.text]


def test_pages_of_20_list_each_post_once_when_receipt_times_are_equal(client):
    friendship = FriendshipFactory()
    posts = PostFactory.create_batch(40, author=friendship.requester, received_at=datetime.now(UTC))

    first_page = get_page(client, friendship.addressee)
    second_page = get_page(client, friendship.addressee, cursor=first_page["nextCursor"])

    assert (len(first_page["posts"]), second_page["nextCursor"]) == (20, None)
    assert sorted(get_texts(first_page) + get_texts(second_page)) == sorted(post.text for post in posts)


@pytest.mark.parametrize("friend_indexes", [[0, 1, 2, 3, 4], [4, 3, 2, 1, 0], [0, 1, 2, 3, 4, 0, 0]])
def test_page_has_newest_posts_when_friends_outnumber_limit(client, friend_indexes):
    user = UserFactory()
    friends = [FriendshipFactory(requester=user).addressee for _ in range(5)]
    posts = [PostFactory(author=friends[index], audience=Audience.FRIENDS) for index in friend_indexes]

    page = get_page(client, user, limit=2)

    assert [post["id"] for post in page["posts"]] == [str(posts[-1].id), str(posts[-2].id)]


@pytest.fixture
def lower_recent_scan_limits(monkeypatch):
    monkeypatch.setattr(feed, "MANY_KEYS_THRESHOLD", 0)
    monkeypatch.setattr(feed, "RECENT_POST_COUNT", 6)
    feed.build_feed_statement.cache_clear()
    yield
    feed.build_feed_statement.cache_clear()


@pytest.mark.usefixtures("lower_recent_scan_limits")
@pytest.mark.parametrize("stranger_post_count", [1, 3, 6])
def test_pages_of_user_with_many_friends_list_exactly_their_posts(client, stranger_post_count):
    friendship = FriendshipFactory()
    for text in "abcd":
        PostFactory(text=text, author=friendship.addressee, audience=Audience.FRIENDS)
        PostFactory.create_batch(stranger_post_count, audience=Audience.FRIENDS)

    first_page = get_page(client, friendship.requester, limit=2)
    second_page = get_page(client, friendship.requester, limit=2, cursor=first_page["nextCursor"])

    assert get_texts(first_page) + get_texts(second_page) == ["d", "c", "b", "a"]


def test_post_written_offline_is_ordered_by_receipt_time(client):
    PostFactory(text="online")
    PostFactory(text="offline", created_at=datetime.now(UTC) - timedelta(days=1), received_at=datetime.now(UTC))

    assert get_texts(get_page(client, UserFactory())) == ["offline", "online"]


@pytest.mark.parametrize("query", [{"cursor": "2"}, {"cursor": "2027-01-08T10:00:00Z_2"}, {"limit": 101}])
def test_feed_refuses_invalid_query(client, query):
    assert get_page(client, UserFactory(), **query)["code"] == "invalid_input"


def test_feed_counts_likes_and_comments_per_post(client):
    user = UserFactory()
    _, post = PostFactory.create_batch(2)
    LikeFactory(post=post, user=user)
    LikeFactory(post=post)
    CommentFactory(post=post)
    CommentFactory(post=post, is_deleted=True)

    counts = [(post["likeCount"], post["isLiked"], post["commentCount"]) for post in get_page(client, user)["posts"]]

    assert counts == [(2, True, 1), (0, False, 0)]


@pytest.mark.parametrize("post_count", [1, 20])
def test_feed_runs_one_statement_after_authentication(client, post_count):
    user = UserFactory()
    for _ in range(post_count):
        PostFactory(group=GroupFactory(owner=user))
    headers = create_auth_headers(user)

    with record_statements() as statements:
        client.get("/posts", headers=headers)

    assert len(statements) == 2
