import pytest

from tests.factories.accounts import UserFactory
from tests.support.authentication import create_auth_headers


def search_users(client, **parameters):
    return client.get("/users", query_string=parameters, headers=create_auth_headers(UserFactory())).json


@pytest.mark.parametrize("query", ["helene", "HÉLÈNE", "He\u0301le\u0300ne", "leboeuf marie", "marie helene"])
def test_search_ignores_accents_case_and_word_order(client, query):
    user = UserFactory(display_name="Marie-Hélène Lebœuf")

    assert [result["id"] for result in search_users(client, query=query)] == [str(user.id)]


def test_search_matches_word_shorter_than_trigram(client):
    user = UserFactory(display_name="Zoé")
    UserFactory(display_name="Claire")

    assert [result["id"] for result in search_users(client, query="zo")] == [str(user.id)]


@pytest.mark.parametrize("query", ["%", "_", "\\"])
def test_search_treats_sql_wildcard_as_text(client, query):
    UserFactory(display_name="Claire")

    assert search_users(client, query=query) == []


def test_search_omits_user_without_completed_profile(client):
    UserFactory(display_name="Claire", country=None)

    assert search_users(client, query="Claire") == []


def test_search_result_has_no_email(client):
    UserFactory(display_name="Claire")

    assert "email" not in search_users(client, query="Claire")[0]
