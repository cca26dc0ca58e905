from uuid import uuid4

import pytest

from layon.hunts.models import InvitationStatus
from tests.factories.accounts import UserFactory
from tests.factories.hunts import InvitationFactory
from tests.support.authentication import create_auth_headers
from tests.support.live import build_report, fetch_history, get_received_payloads, post_report


def add_participant(hunt_day):
    return InvitationFactory(hunt_day=hunt_day, status=InvitationStatus.ACCEPTED).user


def put_correction(client, user, report, **changes):
    body = report | {"writeId": str(uuid4())} | changes
    return client.put(f"/reports/{report['id']}", json=body, headers=create_auth_headers(user))


def put_search_outcome(client, user, report, outcome="found"):
    body = {"writeId": str(uuid4()), "searchOutcome": outcome}
    return client.put(f"/reports/{report['id']}/search-outcome", json=body, headers=create_auth_headers(user))


def delete_report(client, user, report):
    return client.delete(f"/reports/{report['id']}", headers=create_auth_headers(user))


@pytest.mark.parametrize("change_report", [put_correction, delete_report])
@pytest.mark.parametrize(
    ("role", "expected_status"),
    [("author", 200), ("hunter", 200), ("organiser", 200), ("participant", 403), ("non_participant", 404)],
)
def test_only_author_hunter_and_organiser_change_a_report(client, hunt_day, change_report, role, expected_status):
    users = {name: add_participant(hunt_day) for name in ("author", "hunter", "participant")}
    users |= {"organiser": hunt_day.organiser, "non_participant": UserFactory()}
    body = build_report(hunt_day, hunterId=str(users["hunter"].id))
    report = client.post("/reports", json=body, headers=create_auth_headers(users["author"])).json

    assert change_report(client, users[role], report).status_code == expected_status


def test_hunter_defaults_to_author(client, hunt_day):
    assert post_report(client, hunt_day).json["hunterId"] == str(hunt_day.organiser_id)


def test_report_for_guest_has_no_hunter_account(client, hunt_day):
    report = post_report(client, hunt_day, guestName="René Faure").json

    assert (report["guestName"], report["hunterId"]) == ("René Faure", None)


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"species": "vanneau"}, "species"),
        ({"species": "other"}, "speciesName"),
        ({"hunterId": "00000000-0000-4000-8000-000000000000"}, "hunterId"),
        ({"weightKg": 0}, "weightKg"),
        ({"weightKg": 501}, "weightKg"),
    ],
)
def test_invalid_details_name_the_field(client, hunt_day, overrides, expected_field):
    assert list(post_report(client, hunt_day, **overrides).json["fields"]) == [expected_field]


def test_correction_is_broadcast_with_its_new_hunter(client, join_hunt, hunt_day):
    hunter = add_participant(hunt_day)
    report = post_report(client, hunt_day).json
    socket = join_hunt(hunt_day, hunt_day.organiser)

    put_correction(client, hunt_day.organiser, report, hunterId=str(hunter.id))

    assert [payload["hunter"]["id"] for payload in get_received_payloads(socket, "report")] == [str(hunter.id)]


def test_replayed_correction_keeps_a_later_one(client, hunt_day):
    report = post_report(client, hunt_day).json
    write_id = str(uuid4())
    put_correction(client, hunt_day.organiser, report, writeId=write_id, count=2)
    put_correction(client, hunt_day.organiser, report, count=3)

    assert put_correction(client, hunt_day.organiser, report, writeId=write_id, count=2).json["count"] == 3


def test_history_returns_tombstone_without_position_or_note(client, hunt_day):
    report = post_report(client, hunt_day, note="Au gros chêne").json

    delete_report(client, hunt_day.organiser, report)

    [tombstone] = fetch_history(client, hunt_day, report["revision"])["reports"]
    assert (tombstone["isDeleted"], tombstone["lat"], tombstone["note"]) == (True, 0, None)


def test_replayed_creation_does_not_restore_deleted_report(client, hunt_day):
    report = post_report(client, hunt_day).json
    delete_report(client, hunt_day.organiser, report)

    assert post_report(client, hunt_day, id=report["id"]).json["isDeleted"]


@pytest.mark.parametrize("change_report", [put_correction, put_search_outcome, delete_report])
def test_change_to_deleted_report_returns_its_tombstone(client, hunt_day, change_report):
    report = post_report(client, hunt_day, kind="wounded").json
    tombstone = delete_report(client, hunt_day.organiser, report).json

    assert change_report(client, hunt_day.organiser, report).json == tombstone


def test_any_participant_sets_search_outcome(client, hunt_day):
    report = post_report(client, hunt_day, kind="wounded").json

    assert put_search_outcome(client, add_participant(hunt_day), report).json["searchOutcome"] == "found"


def test_search_outcome_requires_wounded_animal(client, hunt_day):
    assert put_search_outcome(client, hunt_day.organiser, post_report(client, hunt_day).json).status_code == 409


@pytest.mark.parametrize(("kind", "expected_outcome"), [("wounded", "found"), ("missed", None)])
def test_correction_keeps_search_outcome_only_while_wounded(client, hunt_day, kind, expected_outcome):
    report = post_report(client, hunt_day, kind="wounded").json
    put_search_outcome(client, hunt_day.organiser, report)

    assert put_correction(client, hunt_day.organiser, report, kind=kind).json["searchOutcome"] == expected_outcome
