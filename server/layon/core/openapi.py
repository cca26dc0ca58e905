from flask import Flask
from flask_smorest import Api

from layon.core.request_parsing import register_location_loaders
from layon.core.schemas import ErrorSchema


class LayonApi(Api):  # type: ignore[misc]  # flask-smorest has no annotations.
    ERROR_SCHEMA = ErrorSchema


def create_api(app: Flask) -> Api:
    app.config.update(API_TITLE="Layon", API_VERSION="1", OPENAPI_VERSION="3.1.0")
    register_location_loaders()
    api = LayonApi(app, spec_kwargs={"security": [{"bearerToken": []}]})
    api.spec.components.security_scheme("bearerToken", {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"})
    return api
