"""Valid requests in which one value is replaced. Unlike a generated request, each reaches the code behind its field."""

from dataclasses import replace
from string import Formatter
from uuid import uuid4

import pytest

from tests.factories.accounts import UserFactory
from tests.support.authentication import create_auth_headers
from tests.support.sample_requests import SAMPLE_REQUESTS, send_request
from tests.support.sample_rows import SampleId

EXTREME_NUMBERS = [-1, 2**31, 10**400, 1e308, 5e-324]
EXTREME_TEXTS = [" ", "a\x00b", "ab\ud800", "0001-01-01T00:00:00+23:59", "1970-01-01T00:00:00Z", "2199-12-31T23:59:59Z"]
# A foreign key violation answers 503, which the app retries, so no unknown or mismatched id may cause one.
WRONG_IDS = [SampleId.UNKNOWN, SampleId.OWNER, SampleId.GUEST]


def mutate_value(value):
    """Yield the copies of value in which one leaf is replaced."""
    if isinstance(value, dict):
        for key, child in value.items():
            yield from (value | {key: mutation} for mutation in mutate_value(child))
    elif isinstance(value, list):
        for child in value:
            yield from ([mutation] for mutation in mutate_value(child))
        yield value * 2
    elif isinstance(value, str):
        yield from WRONG_IDS if value in list(SampleId) else EXTREME_TEXTS
    elif type(value) in (int, float):
        yield from EXTREME_NUMBERS


def mutate_request(route):
    request = SAMPLE_REQUESTS[route]
    parameter_names = [name for _, name, _, _ in Formatter().parse(route) if name]
    return [
        *(
            replace(request, path_ids=request.path_ids | {name: row_id})
            for name in parameter_names
            for row_id in WRONG_IDS
        ),
        *(replace(request, query=query) for query in mutate_value(request.query)),
        *(replace(request, body=body) for body in mutate_value(request.body)),
    ]


def replace_new_id(values):
    return {name: uuid4() if value == SampleId.NEW else value for name, value in values.items()}


def assign_unique_id(request):
    """Keep request from counting as the replay of the previous one."""
    return replace(
        request, body=request.body and replace_new_id(request.body), path_ids=replace_new_id(request.path_ids)
    )


@pytest.mark.parametrize("route", [route for route in SAMPLE_REQUESTS if mutate_request(route)])
def test_mutated_request_causes_no_server_error(client, headers_by_caller, route):
    failed_requests = [
        request
        for request in map(assign_unique_id, mutate_request(route))
        if send_request(client, route, request, headers_by_caller[request.caller]).status_code >= 500
    ]

    assert failed_requests == []


@pytest.mark.parametrize(
    "body",
    [b"{", b"\xff\xfe", b"[" * 100_000, b'{"name":' + b"1" * 5000 + b"}"],
    ids=["truncated", "not_utf8", "deep", "long_integer"],
)
def test_unparsable_json_returns_400(client, body):
    headers = create_auth_headers(UserFactory())

    assert client.post("/groups", data=body, content_type="application/json", headers=headers).status_code == 400
