"""Schemathesis against openapi.json, in process. FUZZ_EXAMPLE_COUNT sets the number of requests per route."""

import os
import re

import pytest
import schemathesis
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from layon.core.rate_limits import limiter
from layon.core.schemas import convert_to_camel_case
from tests.support.openapi import OPENAPI_DOCUMENT, OPERATIONS
from tests.support.sample_requests import get_sample_request
from tests.support.sample_rows import IDS_BY_FIELD_NAME, SampleId

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", 12))
CHECKS = [not_a_server_error, status_code_conformance, content_type_conformance, response_schema_conformance]
UUID_PATTERN = re.compile(r"[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}")


@pytest.fixture(scope="module")
def api_schema(app):
    schema = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)
    schema.app = app
    schema.config.generation.update(with_security_parameters=False)
    return schema


def insert_sample_ids(value, ids_by_name, random, field_name=None):
    """Replace most generated UUIDs with the id of a stored row, without which a request stops at its 404."""
    if isinstance(value, dict):
        return {name: insert_sample_ids(child, ids_by_name, random, name) for name, child in value.items()}
    if isinstance(value, list):
        return [insert_sample_ids(child, ids_by_name, random, field_name) for child in value]
    if isinstance(value, str) and UUID_PATTERN.fullmatch(value):
        candidates = [ids_by_name.get(field_name, value), random.choice(list(SampleId)), value]
        return str(random.choices(candidates, weights=[8, 1, 1])[0])
    return value


@pytest.mark.parametrize("route", OPERATIONS)
def test_generated_request_gets_a_documented_response(api_schema, headers_by_caller, route):
    method, path = route.split()
    operation = api_schema[path][method]
    sample_request = get_sample_request(route)
    ids_by_name = IDS_BY_FIELD_NAME | sample_request.path_ids
    ids_by_name |= {convert_to_camel_case(name): row_id for name, row_id in ids_by_name.items()}
    modes = list(GenerationMode) if operation.body or operation.query else [GenerationMode.POSITIVE]
    # Schemathesis asks for gzip by default, but its WSGI transport does not decompress it.
    headers = headers_by_caller[sample_request.caller] | {"Accept-Encoding": "identity"}

    @settings(max_examples=EXAMPLE_COUNT, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck))
    @given(st.one_of([operation.as_strategy(mode) for mode in modes]), st.randoms(use_true_random=True))
    def check_case(case, random):
        case.path_parameters = insert_sample_ids(case.path_parameters, ids_by_name, random)
        case.query = insert_sample_ids(case.query, ids_by_name, random)
        case.body = insert_sample_ids(case.body, ids_by_name, random)
        limiter.reset()
        case.call_and_validate(headers=headers, checks=CHECKS)

    check_case()
