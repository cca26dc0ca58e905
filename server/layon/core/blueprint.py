from typing import Any

import flask_smorest
from marshmallow import Schema


class Blueprint(flask_smorest.Blueprint):  # type: ignore[misc]  # flask-smorest has no annotations.
    def arguments(self, schema: type[Schema], **options: Any) -> Any:
        """Instantiate schema once. Given the class, webargs would copy each of its fields on each request."""
        return super().arguments(schema(), **options)
