"""Replacements for two of webargs' location loaders."""

from flask import Request
from flask_smorest import Blueprint
from flask_smorest.fields import Upload
from marshmallow import Schema
from werkzeug.exceptions import BadRequest

parser = Blueprint.ARGUMENTS_PARSER


def load_json_body(request: Request, schema: Schema) -> object:
    """webargs handles invalid syntax, but not the json module's limits on nesting depth and integer length."""
    try:
        return parser.load_json(request, schema)
    except (RecursionError, ValueError) as error:
        raise BadRequest("The JSON body is nested too deeply or has too long an integer") from error


def load_multipart_body(request: Request, schema: Schema) -> dict[str, object]:
    """Include the text parts, since an OpenAPI 3 request body has a single schema."""
    upload_names = {field.data_key for field in schema.fields.values() if isinstance(field, Upload)}
    text_parts = {name: text for name, text in request.form.items() if name not in upload_names}
    return {**request.files.to_dict(), **text_parts}


def register_location_loaders() -> None:
    parser.location_loader("json")(load_json_body)
    parser.location_loader("files")(load_multipart_body)
