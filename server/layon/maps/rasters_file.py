import json
from pathlib import Path
from typing import Any

from marshmallow import ValidationError

from layon.maps.schemas import MapRasterSchema


def load_map_rasters(path: Path) -> list[dict[str, Any]]:
    """Read the operator's raster list. Raises ValueError naming the index and field of each invalid entry."""
    try:
        rasters: list[dict[str, Any]] = MapRasterSchema(many=True).load(json.loads(path.read_bytes()))
    except (OSError, ValueError, ValidationError) as error:
        raise ValueError(f"MAP_RASTERS_FILE={path} is invalid: {error}") from error

    raster_ids = [raster["id"] for raster in rasters]
    if len(set(raster_ids)) < len(raster_ids):
        raise ValueError(f"MAP_RASTERS_FILE={path} repeats an id: {raster_ids}")
    return rasters
