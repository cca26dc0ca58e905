"""The viewer-by-audience matrix. Every route that reads or refers to a post must agree with it."""

from uuid import uuid4

import pytest

from layon.accounts.models import UserRole
from layon.friends.models import FriendshipStatus
from layon.groups.models import MembershipStatus
from layon.posts.models import Audience, PostState
from tests.factories.accounts import UserFactory
from tests.factories.friends import BlockFactory, FriendshipFactory
from tests.factories.groups import GroupFactory, GroupMemberFactory
from tests.factories.posts import CommentFactory, PostFactory
from tests.support.authentication import create_auth_headers
from tests.support.database import session
from tests.support.images import upload_media


def delete_row(row):
    session.delete(row)
    session.commit()
    return row


def create_friend_and_member(group):
    return GroupMemberFactory(group=group, user=FriendshipFactory(requester=group.owner).addressee).user


# Each factory takes the group whose owner is the post's author.
VIEWERS = {
    "stranger": (lambda group: UserFactory(), {Audience.PUBLIC}),
    "moderator": (lambda group: UserFactory(role=UserRole.MODERATOR), {Audience.PUBLIC}),
    "friend_as_addressee": (
        lambda group: FriendshipFactory(requester=group.owner).addressee,
        {Audience.PUBLIC, Audience.FRIENDS},
    ),
    "friend_as_requester": (
        lambda group: FriendshipFactory(addressee=group.owner).requester,
        {Audience.PUBLIC, Audience.FRIENDS},
    ),
    "pending_friend": (
        lambda group: FriendshipFactory(addressee=group.owner, status=FriendshipStatus.PENDING).requester,
        {Audience.PUBLIC},
    ),
    "former_friend": (lambda group: delete_row(FriendshipFactory(requester=group.owner)).addressee, {Audience.PUBLIC}),
    "member": (lambda group: GroupMemberFactory(group=group).user, {Audience.PUBLIC, Audience.GROUP}),
    "requested_member": (
        lambda group: GroupMemberFactory(group=group, status=MembershipStatus.REQUESTED).user,
        {Audience.PUBLIC},
    ),
    "removed_member": (lambda group: delete_row(GroupMemberFactory(group=group)).user, {Audience.PUBLIC}),
    "blocker": (
        lambda group: BlockFactory(blocker=create_friend_and_member(group), blocked=group.owner).blocker,
        set(),
    ),
    "blocked": (
        lambda group: BlockFactory(blocker=group.owner, blocked=create_friend_and_member(group)).blocked,
        set(),
    ),
}


def create_post_with_photo(client, author, **values):
    return PostFactory(author=author, media_keys=[upload_media(client, author).json["mediaKey"]], **values)


def get_access_by_route(client, viewer, post):
    headers = create_auth_headers(viewer)

    def is_listed(**query):
        posts = client.get("/posts", query_string=query, headers=headers).json["posts"]
        return str(post.id) in [listed_post["id"] for listed_post in posts]

    def is_allowed(method, path, body=None):
        status_code = client.open(path, method=method, json=body, headers=headers).status_code
        assert status_code in {200, 201, 204, 404}
        return status_code != 404

    comment = CommentFactory(post=post)
    return {
        "feed": is_listed(),
        "author feed": is_listed(authorId=post.author_id),
        "detail": is_allowed("GET", f"/posts/{post.id}"),
        "media": is_allowed("GET", f"/media/{post.media_keys[0]}"),
        "comment list": is_allowed("GET", f"/posts/{post.id}/comments"),
        "comment": is_allowed("POST", "/comments", {"id": uuid4(), "postId": post.id, "text": "Bravo"}),
        "like": is_allowed("PUT", f"/posts/{post.id}/like", {"isLiked": True}),
        "comment flag": is_allowed("POST", "/flags", {"subjectType": "comment", "subjectId": comment.id}),
        "post flag": is_allowed("POST", "/flags", {"subjectType": "post", "subjectId": post.id}),
    }


@pytest.mark.parametrize("audience", Audience)
@pytest.mark.parametrize("viewer_name", VIEWERS)
def test_access_follows_audience(client, viewer_name, audience):
    create_viewer, visible_audiences = VIEWERS[viewer_name]
    group = GroupFactory()
    post = create_post_with_photo(
        client, group.owner, audience=audience, group=group if audience is Audience.GROUP else None
    )

    access = get_access_by_route(client, create_viewer(group), post)

    assert access == dict.fromkeys(access, audience in visible_audiences)


@pytest.mark.parametrize("state", [PostState.UNDER_REVIEW, PostState.DELETED])
def test_unpublished_post_is_inaccessible_to_a_friend(client, state):
    friendship = FriendshipFactory()
    post = create_post_with_photo(client, friendship.requester, state=state)

    assert not any(get_access_by_route(client, friendship.addressee, post).values())


@pytest.mark.parametrize("audience", Audience)
def test_author_sees_own_post_under_review(client, audience):
    group = GroupFactory()
    PostFactory(
        author=group.owner,
        audience=audience,
        group=group if audience is Audience.GROUP else None,
        state=PostState.UNDER_REVIEW,
    )

    (post,) = client.get("/posts", headers=create_auth_headers(group.owner)).json["posts"]

    assert post["state"] == "under_review"


def test_author_loses_own_group_post_after_removal(client):
    membership = delete_row(GroupMemberFactory())
    post = PostFactory(author=membership.user, group=membership.group)

    assert client.get(f"/posts/{post.id}", headers=create_auth_headers(post.author)).status_code == 404


@pytest.mark.parametrize(("viewer_side", "author_side"), [("blocker", "blocked"), ("blocked", "blocker")])
def test_block_hides_comments_and_their_count(client, viewer_side, author_side):
    block = BlockFactory()
    post = CommentFactory(author=getattr(block, author_side)).post
    headers = create_auth_headers(getattr(block, viewer_side))

    assert client.get(f"/posts/{post.id}/comments", headers=headers).json == []
    assert client.get(f"/posts/{post.id}", headers=headers).json["commentCount"] == 0
