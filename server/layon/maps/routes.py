from http import HTTPStatus
from typing import Any, cast

from flask import Flask, current_app
from flask.blueprints import BlueprintSetupState

from layon.core.blueprint import Blueprint
from layon.core.settings import get_settings
from layon.maps.rasters_file import load_map_rasters
from layon.maps.schemas import MapRasterSchema

EXTENSION_KEY = "layon.map_rasters"

blueprint = Blueprint("maps", __name__)


@blueprint.record
def register_map_rasters(state: BlueprintSetupState) -> None:
    """Read MAP_RASTERS_FILE when the app is created, so that an invalid file stops the server at start."""
    with cast(Flask, state.app).app_context():
        path = get_settings().map_rasters_file
    state.app.extensions[EXTENSION_KEY] = load_map_rasters(path) if path else []


@blueprint.get("/map-rasters")
@blueprint.response(HTTPStatus.OK, MapRasterSchema(many=True))
def list_map_rasters() -> list[dict[str, Any]]:
    """List the operator's raster tile services, in drawing order."""
    rasters: list[dict[str, Any]] = current_app.extensions[EXTENSION_KEY]
    return rasters
