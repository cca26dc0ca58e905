"""A request for each route and socket event that succeeds on the sample rows."""

from dataclasses import dataclass, field
from io import BytesIO
from types import SimpleNamespace

from tests.support.images import create_image_bytes
from tests.support.live import build_fix, build_message, build_position_payload, build_report, build_room_payload
from tests.support.sample_rows import IDS_BY_FIELD_NAME, SampleId
from tests.support.territories import build_feature, create_timestamp

# The status that each unauthorised user gets, by field of SampleUsers.
ANY_USER = {}
MEMBERS_ONLY = {"stranger": 404}
OWNER_ONLY = {"stranger": 404, "member": 403}
# Every user may know that a group, or moderation, exists.
ADMIN_ONLY = {"stranger": 403, "member": 403}
# A deletion that ends the caller's access must succeed on its replay, so a stranger gets the same status.
OWNER_ONLY_DELETION = {"stranger": 204, "member": 403}


@dataclass(frozen=True)
class SampleRequest:
    refusals: dict[str, int]
    body: dict | None = None
    query: dict = field(default_factory=dict)
    # Overrides IDS_BY_FIELD_NAME.
    path_ids: dict = field(default_factory=dict)
    # The field of SampleUsers for whom the request takes effect.
    caller: str = "owner"


TIMESTAMP = create_timestamp()
LIVE_HUNT = SimpleNamespace(id=SampleId.LIVE_HUNT)
NEW_ROW = {"id": SampleId.NEW}
SCHEDULED_HUNT_PATH = {"hunt_day_id": SampleId.SCHEDULED_HUNT}
MEMBER_PATH = {"user_id": SampleId.MEMBER}
POST = {"text": "Belle journée", "audience": "group", "groupId": SampleId.GROUP, "mediaKeys": [SampleId.MEDIA]}
HUNT_DAY = {
    "title": "Battue",
    "startsAt": TIMESTAMP,
    "endsAt": create_timestamp(hours=8),
    "territoryId": SampleId.TERRITORY,
    "groupId": SampleId.GROUP,
}
FEATURE = build_feature(**NEW_ROW)
REPORT = build_report(LIVE_HUNT, **NEW_ROW, hunterId=SampleId.MEMBER, weightKg=20)
ROSTER_ENTRY = {"guestName": None, "role": "shooter", "attendance": "present", "isLicenceChecked": True}
BRIEFING = {"meetingPoint": "Cabane", "instructions": "", "hornCode": "", "updatedAt": TIMESTAMP}
STAND_ASSIGNMENT = {
    "personId": SampleId.MEMBER,
    "standId": SampleId.FEATURE,
    "standNumber": 1,
    "standName": "",
    "isManual": False,
}
DRIVE_SESSION = {"driveId": SampleId.FEATURE, "driveName": "Nord", "startedAt": TIMESTAMP, "endedAt": None}

# These need no access token. tests/accounts covers the tokens that /auth takes.
PUBLIC_ROUTES = {"GET /health", "GET /reachability", "POST /auth/google"}
REFRESH_TOKEN_ROUTES = {"POST /auth/refresh", "POST /auth/sign-out"}

SAMPLE_REQUESTS = {
    "GET /me": SampleRequest(ANY_USER),
    "PATCH /me": SampleRequest(ANY_USER, {"displayName": "Claire", "photoKey": SampleId.MEDIA}),
    "DELETE /me": SampleRequest(ANY_USER, caller="member"),
    "GET /me/export": SampleRequest(ANY_USER),
    "GET /map-rasters": SampleRequest(ANY_USER),
    "POST /media": SampleRequest(ANY_USER, NEW_ROW),
    "GET /media/{media_key}": SampleRequest(MEMBERS_ONLY),
    "GET /notifications": SampleRequest(ANY_USER),
    "POST /notifications/read": SampleRequest(
        {"stranger": 204, "member": 204}, {"notificationIds": [SampleId.NOTIFICATION]}
    ),
    "GET /observations": SampleRequest(ANY_USER),
    "POST /observations": SampleRequest(
        ANY_USER, NEW_ROW | {"category": "other", "lat": 46, "lon": 5, "mediaKey": SampleId.MEDIA}
    ),
    # Friends
    "GET /users": SampleRequest(ANY_USER),
    "GET /users/{user_id}": SampleRequest(ANY_USER, path_ids={"user_id": SampleId.OWNER}),
    "GET /friendships": SampleRequest(ANY_USER),
    "POST /friendships": SampleRequest(ANY_USER, NEW_ROW | {"addresseeId": SampleId.APPLICANT}),
    "POST /users/{user_id}/friendship/accept": SampleRequest({"stranger": 404, "member": 404}, path_ids=MEMBER_PATH),
    "DELETE /users/{user_id}/friendship": SampleRequest({"stranger": 204}, path_ids=MEMBER_PATH),
    "GET /blocks": SampleRequest(ANY_USER),
    "PUT /blocks/{user_id}": SampleRequest(ANY_USER),
    "DELETE /blocks/{user_id}": SampleRequest(ANY_USER),
    # Groups
    "GET /me/groups": SampleRequest(ANY_USER),
    "GET /groups": SampleRequest(ANY_USER),
    "POST /groups": SampleRequest(ANY_USER, NEW_ROW | {"name": "ACCA du Val"}),
    "GET /groups/{group_id}": SampleRequest(ANY_USER),
    "PATCH /groups/{group_id}": SampleRequest(ADMIN_ONLY, {"name": "ACCA du Val"}),
    "DELETE /groups/{group_id}": SampleRequest(ADMIN_ONLY),
    "POST /groups/{group_id}/join": SampleRequest(ANY_USER, NEW_ROW, caller="stranger"),
    "POST /groups/{group_id}/members/{user_id}/approve": SampleRequest(ADMIN_ONLY),
    "PATCH /groups/{group_id}/members/{user_id}": SampleRequest(ADMIN_ONLY, {"role": "admin"}, path_ids=MEMBER_PATH),
    "DELETE /groups/{group_id}/members/{user_id}": SampleRequest(ADMIN_ONLY),
    # Posts and moderation
    "GET /posts": SampleRequest(ANY_USER, query={"groupId": SampleId.GROUP}),
    "POST /posts": SampleRequest({"stranger": 403}, NEW_ROW | POST | {"mediaKeys": []}),
    "GET /posts/{post_id}": SampleRequest(MEMBERS_ONLY),
    "PATCH /posts/{post_id}": SampleRequest(OWNER_ONLY, POST),
    "DELETE /posts/{post_id}": SampleRequest(OWNER_ONLY),
    "PUT /posts/{post_id}/like": SampleRequest(MEMBERS_ONLY, {"isLiked": True}),
    "GET /posts/{post_id}/comments": SampleRequest(MEMBERS_ONLY),
    "GET /comments": SampleRequest(ANY_USER, query={"postIds": SampleId.POST}),
    "POST /comments": SampleRequest(
        MEMBERS_ONLY, NEW_ROW | {"postId": SampleId.POST, "text": "Bravo"}, caller="member"
    ),
    "DELETE /comments/{comment_id}": SampleRequest(OWNER_ONLY),
    "POST /flags": SampleRequest(
        MEMBERS_ONLY, NEW_ROW | {"subjectType": "comment", "subjectId": SampleId.COMMENT}, caller="member"
    ),
    "GET /moderation/flags": SampleRequest(ADMIN_ONLY),
    "POST /moderation/reviews": SampleRequest(
        ADMIN_ONLY, {"subjectType": "post", "subjectId": SampleId.POST, "isUpheld": True}
    ),
    "GET /moderation/observations": SampleRequest(ADMIN_ONLY),
    "PATCH /moderation/observations/{observation_id}": SampleRequest(ADMIN_ONLY, {"status": "closed"}),
    # Territories
    "GET /territories": SampleRequest(ANY_USER),
    "POST /territories": SampleRequest(ANY_USER, NEW_ROW | {"name": "Le Grand Bois"}),
    "PATCH /territories/{territory_id}": SampleRequest(OWNER_ONLY, {"name": "Le Grand Bois"}),
    "DELETE /territories/{territory_id}": SampleRequest(OWNER_ONLY_DELETION),
    "POST /territories/{territory_id}/shares": SampleRequest(OWNER_ONLY, {"userId": SampleId.MEMBER, "role": "editor"}),
    "DELETE /territories/{territory_id}/shares/{recipient_id}": SampleRequest(OWNER_ONLY_DELETION),
    "POST /territories/{territory_id}/link": SampleRequest(OWNER_ONLY, NEW_ROW),
    "DELETE /territories/{territory_id}/link": SampleRequest(OWNER_ONLY),
    "POST /territory-links/redeem": SampleRequest(ANY_USER, {"id": SampleId.LINK}, caller="stranger"),
    "GET /territories/{territory_id}/features": SampleRequest(MEMBERS_ONLY),
    "POST /features": SampleRequest(OWNER_ONLY, FEATURE | {"territoryId": SampleId.TERRITORY}),
    "POST /features/batch": SampleRequest(OWNER_ONLY, {"territoryId": SampleId.TERRITORY, "features": [FEATURE]}),
    # Hunt days
    "GET /hunt-days": SampleRequest(ANY_USER),
    "GET /community-events": SampleRequest(ANY_USER),
    "POST /hunt-days": SampleRequest(OWNER_ONLY, NEW_ROW | HUNT_DAY | {"inviteeIds": [SampleId.MEMBER]}),
    "GET /hunt-days/{hunt_day_id}": SampleRequest(MEMBERS_ONLY),
    "PATCH /hunt-days/{hunt_day_id}": SampleRequest(OWNER_ONLY, HUNT_DAY),
    "POST /hunt-days/{hunt_day_id}/start": SampleRequest(OWNER_ONLY, path_ids=SCHEDULED_HUNT_PATH),
    "POST /hunt-days/{hunt_day_id}/end": SampleRequest(OWNER_ONLY),
    "POST /hunt-days/{hunt_day_id}/cancel": SampleRequest(OWNER_ONLY, path_ids=SCHEDULED_HUNT_PATH),
    "GET /invitations": SampleRequest(ANY_USER, query={"huntDayIds": SampleId.LIVE_HUNT}),
    "POST /invitations": SampleRequest(
        OWNER_ONLY, NEW_ROW | {"huntDayId": SampleId.LIVE_HUNT, "userId": SampleId.APPLICANT}
    ),
    "DELETE /hunt-days/{hunt_day_id}/invitations/{user_id}": SampleRequest(OWNER_ONLY, path_ids=MEMBER_PATH),
    # Live mode
    "POST /hunt-days/{hunt_day_id}/positions": SampleRequest(MEMBERS_ONLY, {"fixes": [build_fix()]}),
    "GET /hunt-days/{hunt_day_id}/history": SampleRequest(MEMBERS_ONLY),
    "POST /messages": SampleRequest(MEMBERS_ONLY, build_message(LIVE_HUNT, **NEW_ROW)),
    "POST /reports": SampleRequest(MEMBERS_ONLY, REPORT),
    "PUT /reports/{report_id}": SampleRequest(OWNER_ONLY, REPORT | {"writeId": SampleId.NEW}),
    "PUT /reports/{report_id}/search-outcome": SampleRequest(
        MEMBERS_ONLY, {"writeId": SampleId.NEW, "searchOutcome": "found"}
    ),
    "DELETE /reports/{report_id}": SampleRequest(OWNER_ONLY),
    "GET /alerts": SampleRequest(ANY_USER),
    "POST /alerts": SampleRequest(MEMBERS_ONLY, NEW_ROW | {"huntDayId": SampleId.LIVE_HUNT, "position": build_fix()}),
    "PUT /alerts/{alert_id}/position": SampleRequest(OWNER_ONLY, build_fix()),
    "PUT /alerts/{alert_id}/acknowledgement": SampleRequest(MEMBERS_ONLY, caller="member"),
    "PUT /alerts/{alert_id}/resolution": SampleRequest(OWNER_ONLY, {}),
    # Rosters
    "GET /hunt-days/{hunt_day_id}/roster": SampleRequest(MEMBERS_ONLY),
    "PUT /hunt-days/{hunt_day_id}/roster/{person_id}": SampleRequest(OWNER_ONLY, ROSTER_ENTRY),
    "DELETE /hunt-days/{hunt_day_id}/guests/{guest_id}": SampleRequest(OWNER_ONLY),
    "PUT /hunt-days/{hunt_day_id}/briefing": SampleRequest(OWNER_ONLY, BRIEFING),
    "PUT /hunt-days/{hunt_day_id}/briefing/acknowledgement": SampleRequest(
        MEMBERS_ONLY, {"briefingUpdatedAt": TIMESTAMP}
    ),
    "PUT /hunt-days/{hunt_day_id}/stand-plans/{drive_id}": SampleRequest(
        OWNER_ONLY, {"driveName": "Nord", "assignments": [STAND_ASSIGNMENT], "updatedAt": TIMESTAMP}
    ),
    "PUT /hunt-days/{hunt_day_id}/stand-plans/{drive_id}/check-ins/{person_id}": SampleRequest(
        OWNER_ONLY, {"standId": SampleId.FEATURE, "recordedAt": TIMESTAMP}
    ),
    "PUT /hunt-days/{hunt_day_id}/drive-sessions/{drive_session_id}": SampleRequest(
        OWNER_ONLY, DRIVE_SESSION, path_ids={"drive_session_id": SampleId.NEW}
    ),
    "DELETE /hunt-days/{hunt_day_id}/drive-sessions/{drive_session_id}": SampleRequest(OWNER_ONLY),
}

SAMPLE_EVENTS = {
    "hunt:join": build_room_payload(LIVE_HUNT),
    "hunt:leave": build_room_payload(LIVE_HUNT),
    "position": build_position_payload(LIVE_HUNT),
    "message": build_message(LIVE_HUNT),
    "report": build_report(LIVE_HUNT),
}


def get_sample_request(route):
    """Return an empty request for a route that takes no access token."""
    return SAMPLE_REQUESTS.get(route, SampleRequest(ANY_USER))


def send_request(client, route, request, headers=None):
    method, path_template = route.split()
    if route == "POST /media":
        content = {"data": request.body | {"file": (BytesIO(create_image_bytes()), "photo.jpg")}}
    else:
        content = {"json": request.body}
    path = path_template.format_map(IDS_BY_FIELD_NAME | request.path_ids)
    return client.open(path, method=method, query_string=request.query, headers=headers, **content)
