from uuid import uuid4

import pytest

from layon.territories import operations
from layon.territories.models import Feature, Territory
from tests.factories.accounts import UserFactory
from tests.factories.hunts import HuntDayFactory
from tests.factories.territories import FeatureFactory, TerritoryFactory, TerritoryShareFactory
from tests.support.authentication import create_auth_headers
from tests.support.database import count_rows, record_statements, reload_row
from tests.support.territories import get_listings


def post_territory(client, user, territory_id, name="Le Grand Bois"):
    return client.post("/territories", json={"id": territory_id, "name": name}, headers=create_auth_headers(user))


def delete_territory(client, territory):
    return client.delete(f"/territories/{territory.id}", headers=create_auth_headers(territory.owner))


def count_list_statements(client, territory_count):
    user = UserFactory()
    TerritoryShareFactory.create_batch(territory_count, user=user)
    TerritoryShareFactory.create_batch(territory_count, territory__owner=user)
    headers = create_auth_headers(user)
    with record_statements() as statements:
        client.get("/territories", headers=headers)
    return len(statements)


def test_replayed_creation_returns_200(client):
    user, territory_id = UserFactory(), uuid4()

    assert [post_territory(client, user, territory_id).status_code for _ in range(2)] == [201, 200]


def test_id_of_another_user_returns_409(client):
    assert post_territory(client, UserFactory(), TerritoryFactory().id).status_code == 409


@pytest.mark.parametrize("name", [" ", "A" * 81, None])
def test_creation_names_invalid_name(client, name):
    assert list(post_territory(client, UserFactory(), uuid4(), name).json["fields"]) == ["name"]


def test_creation_beyond_limit_stores_nothing(client, monkeypatch):
    monkeypatch.setattr(operations, "MAX_OWNED_TERRITORY_COUNT", 1)

    response = post_territory(client, TerritoryFactory().owner, uuid4())

    assert (response.json["code"], count_rows(Territory)) == ("too_many_territories", 1)


def test_deletion_succeeds_twice(client):
    territory = TerritoryFactory()

    assert [delete_territory(client, territory).status_code for _ in range(2)] == [204, 204]


def test_replayed_creation_does_not_restore_deleted_territory(client):
    territory = TerritoryFactory()
    delete_territory(client, territory)

    post_territory(client, territory.owner, territory.id)

    assert get_listings(client, territory.owner) == []


def test_deletion_removes_features(client):
    delete_territory(client, FeatureFactory().territory)

    assert count_rows(Feature) == 0


def test_deletion_detaches_hunt_days(client):
    hunt_day = HuntDayFactory(territory=TerritoryFactory())

    delete_territory(client, hunt_day.territory)

    assert reload_row(hunt_day).territory_id is None


def test_deletion_requests_pull_from_recipients(client, push_gateway):
    share = TerritoryShareFactory()

    delete_territory(client, share.territory)

    assert [call.user_ids for call in push_gateway.calls] == [{share.user_id}]


def test_list_runs_constant_statement_count(client):
    assert count_list_statements(client, 10) == count_list_statements(client, 1)
