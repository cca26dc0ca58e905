import json
import math
import random
from itertools import permutations
from pathlib import Path

import pytest

from layon.territories import features
from layon.territories.models import Feature
from tests.factories.territories import POINT, FeatureFactory, TerritoryFactory, TerritoryShareFactory
from tests.support.authentication import create_auth_headers
from tests.support.concurrency import post_concurrently
from tests.support.database import count_rows, record_statements, reload_row
from tests.support.territories import build_feature, create_timestamp, get_feature_page, post_feature

VECTORS = json.loads((Path(__file__).parents[3] / "test/fixtures/geometryVectors.json").read_text())["vectors"]


@pytest.fixture
def territory():
    return TerritoryFactory()


def post_batch(client, territory, feature_count):
    body = {"territoryId": territory.id, "features": [build_feature() for _ in range(feature_count)]}
    return client.post("/features/batch", json=body, headers=create_auth_headers(territory.owner))


def count_batch_statements(client, feature_count):
    territory = TerritoryFactory()
    with record_statements() as statements:
        post_batch(client, territory, feature_count)
    return len(statements)


def build_circle(vertex_count):
    angles = [math.tau * index / vertex_count for index in range(vertex_count)]
    return {"type": "Polygon", "coordinates": [[[5 + math.cos(angle), 46 + math.sin(angle)] for angle in angles]]}


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
def test_geometry_validation_matches_shared_vector(client, territory, vector):
    feature_type = "poi" if vector["geometry"]["type"] == "Point" else "boundary"

    body = post_feature(client, territory, build_feature(type=feature_type, geometry=vector["geometry"])).json

    expected_geometry = None if vector["expectedReason"] else vector.get("expectedGeometry", vector["geometry"])
    assert (body.get("code"), body.get("geometry")) == (vector["expectedReason"], expected_geometry)


@pytest.mark.parametrize(("vertex_count", "expected_code"), [(10_000, None), (10_001, "too_many_vertices")])
def test_feature_has_at_most_10000_vertices(client, territory, vertex_count, expected_code):
    response = post_feature(client, territory, build_feature(geometry=build_circle(vertex_count)))

    assert response.json.get("code") == expected_code


def test_ring_of_shuffled_vertices_is_refused(client, territory):
    geometry = build_circle(10_000)
    random.Random(1).shuffle(geometry["coordinates"][0])

    assert post_feature(client, territory, build_feature(geometry=geometry)).json["code"] == "self_intersection"


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"geometry": POINT}, "geometry"),
        ({"type": "poi"}, "geometry"),
        ({"geometry": "POINT (5 46)"}, "geometry"),
        ({"geometry": {"type": "LineString", "coordinates": [[5, 46], [6, 46]]}}, "geometry"),
        ({"geometry": {"type": "Polygon", "coordinates": [5, 46]}}, "geometry"),
        ({"type": "poi", "geometry": {"type": "Point", "coordinates": ["5", "46"]}}, "geometry"),
        ({"type": "poi", "geometry": {"type": "Point", "coordinates": [math.nan, 46]}}, "geometry"),
        ({"category": "stand"}, "category"),
        ({"type": "poi", "geometry": POINT, "category": "hide", "standNumber": 1}, "standNumber"),
        ({"type": "poi", "geometry": POINT, "category": "stand", "standNumber": 1000}, "standNumber"),
        ({"notes": "A" * 1001}, "notes"),
    ],
)
def test_invalid_feature_names_field(client, territory, overrides, expected_field):
    response = post_feature(client, territory, build_feature(**overrides))

    assert (response.status_code, list(response.json["fields"])) == (422, [expected_field])


def test_replay_keeps_revision(client, territory):
    feature = build_feature()

    statuses = [post_feature(client, territory, feature).status_code for _ in range(2)]

    assert (statuses, reload_row(territory).revision) == ([201, 200], 1)


@pytest.mark.parametrize("ages_minutes", list(permutations([1, 2])))
def test_newest_edit_wins_in_either_delivery_order(client, territory, ages_minutes):
    feature = build_feature()

    for age in ages_minutes:
        edit = {"name": f"{age} min old", "updatedAt": create_timestamp(minutes=-age)}
        response = post_feature(client, territory, feature | edit)

    assert response.json["name"] == "1 min old"


@pytest.mark.parametrize("names", list(permutations(["A", "B"])))
def test_tie_has_same_winner_in_either_delivery_order(client, territory, names):
    feature = build_feature()

    responses = [post_feature(client, territory, feature | {"name": name}) for name in names]

    assert responses[-1].json["name"] == "B"


@pytest.mark.parametrize("edits", list(permutations([{"deleted": True}, {"name": "Z"}])))
def test_tombstone_wins_tie(client, territory, edits):
    feature = build_feature()

    responses = [post_feature(client, territory, feature | edit) for edit in edits]

    assert responses[-1].json["deleted"] is True


def test_older_edit_does_not_undo_deletion(client, territory):
    feature = build_feature()
    post_feature(client, territory, feature | {"deleted": True, "updatedAt": create_timestamp()})

    assert post_feature(client, territory, feature).json["deleted"] is True


def test_future_timestamp_does_not_block_later_edit(client, territory):
    feature = build_feature(updatedAt=create_timestamp(hours=1))
    post_feature(client, territory, feature)

    response = post_feature(client, territory, feature | {"name": "Later", "updatedAt": create_timestamp(seconds=1)})

    assert response.json["name"] == "Later"


def test_id_of_another_territory_returns_409(client, territory):
    assert post_feature(client, territory, build_feature(id=FeatureFactory().id)).json["code"] == "id_conflict"


def test_batch_beyond_feature_limit_stores_nothing(client, territory, monkeypatch):
    monkeypatch.setattr(features, "MAX_FEATURE_COUNT", 2)

    response = post_batch(client, territory, 3)

    assert (response.json["code"], count_rows(Feature)) == ("too_many_features", 0)


def test_batch_runs_constant_statement_count(client):
    assert count_batch_statements(client, 50) == count_batch_statements(client, 2)


def test_change_requests_pull_from_other_users(client, push_gateway):
    share = TerritoryShareFactory()

    post_feature(client, share.territory, build_feature())

    assert [call.user_ids for call in push_gateway.calls] == [{share.user_id}]


def test_page_holds_only_changes_after_cursor(client, territory):
    feature = build_feature()
    post_feature(client, territory, feature)
    post_feature(client, territory, build_feature())
    post_feature(client, territory, feature | {"deleted": True})

    page = get_feature_page(client, territory, after_revision=2).json

    assert [(row["id"], row["deleted"]) for row in page["features"]] == [(feature["id"], True)]


@pytest.mark.parametrize(("limit_name", "limit"), [("MAX_PAGE_FEATURE_COUNT", 2), ("MAX_PAGE_VERTEX_COUNT", 8)])
def test_pages_are_bounded(client, territory, monkeypatch, limit_name, limit):
    monkeypatch.setattr(features, limit_name, limit)
    post_batch(client, territory, 3)

    first_page = get_feature_page(client, territory).json
    second_page = get_feature_page(client, territory, first_page["revision"]).json

    assert [(len(page["features"]), page["hasMore"]) for page in (first_page, second_page)] == [(2, True), (1, False)]


def test_concurrent_writes_get_distinct_revisions(app, client, territory):
    headers = create_auth_headers(territory.owner)
    bodies = [build_feature(territoryId=territory.id) for _ in range(4)] * 2

    responses = post_concurrently(app, "/features", bodies, headers)

    assert sorted(response.status_code for response in responses) == [200] * 4 + [201] * 4
    assert get_feature_page(client, territory).json["revision"] == 4
