"""GeoJSON validation. test/fixtures/geometryVectors.json states the rule that the app shares."""

import math
from itertools import accumulate, groupby, pairwise
from typing import Any

import shapely
from marshmallow import ValidationError

from layon.core.errors import InvalidFieldError
from layon.core.schemas import MAX_LATITUDE, MAX_LONGITUDE

Position = list[float]
Ring = list[Position]
Geometry = dict[str, Any]

MIN_RING_VERTEX_COUNT = 3
MAX_VERTEX_COUNT = 10_000
# Half of the app's minimum, so that rounding never refuses what the app saved.
MIN_RING_AREA_SQUARE_DEGREES = 5e-14
AREA_TOLERANCE_SQUARE_DEGREES = 1e-13
# Rounding explains a few crossings. make_valid would take minutes on the millions that a scribble can have.
MAX_TOLERATED_CROSSING_COUNT = 1000


def require_list(value: object) -> list[Any]:
    if not isinstance(value, list):
        raise ValidationError("coordinates must be nested arrays that match type.")
    return value


def parse_position(value: object) -> Position:
    match value:
        case [int() | float() as longitude, int() | float() as latitude, *_]:
            if abs(longitude) <= MAX_LONGITUDE and abs(latitude) <= MAX_LATITUDE:
                return [float(longitude), float(latitude)]
            raise InvalidFieldError("invalid_coordinates", "geometry", "A position is outside the WGS84 range")
    raise ValidationError("A position must be [longitude, latitude].")


def parse_ring(value: object) -> Ring:
    """Drop consecutive repeated positions, and close the ring."""
    ring = [position for position, _ in groupby(map(parse_position, require_list(value)))]
    return ring if ring[:1] == ring[-1:] else [*ring, ring[0]]


def parse_polygon(value: object) -> list[Ring]:
    return [parse_ring(ring) for ring in require_list(value)]


def parse_geometry(value: object) -> Geometry:
    match value:
        case {"type": "Point", "coordinates": position}:
            return {"type": "Point", "coordinates": parse_position(position)}
        case {"type": "Polygon", "coordinates": rings}:
            return {"type": "Polygon", "coordinates": parse_polygon(rings)}
        case {"type": "MultiPolygon", "coordinates": polygons}:
            return {"type": "MultiPolygon", "coordinates": [parse_polygon(rings) for rings in require_list(polygons)]}
    raise ValidationError("Must be a GeoJSON Point, Polygon or MultiPolygon.")


def get_polygons(geometry: Geometry) -> list[list[Ring]]:
    return [geometry["coordinates"]] if geometry["type"] == "Polygon" else list(geometry["coordinates"])


def count_vertices(geometry: Geometry) -> int:
    if geometry["type"] == "Point":
        return 1
    return sum(len(ring[1:]) for rings in get_polygons(geometry) for ring in rings)


def has_self_intersection(polygon: shapely.Polygon) -> bool:
    if polygon.exterior.is_simple:
        return False

    segments = [shapely.LineString(segment) for segment in pairwise(polygon.exterior.coords)]
    segment_index = shapely.STRtree(segments)
    running_counts = accumulate(len(segment_index.query(segment, predicate="crosses")) for segment in segments)
    if any(crossing_count > MAX_TOLERATED_CROSSING_COUNT for crossing_count in running_counts):
        return True
    return not math.isclose(shapely.make_valid(polygon).area, polygon.area, abs_tol=AREA_TOLERANCE_SQUARE_DEGREES)


def require_valid_geometry(geometry: Geometry) -> None:
    """Check each ring of a result of parse_geometry alone."""
    if geometry["type"] == "Point":
        return
    polygons = get_polygons(geometry)
    rings = [ring for polygon in polygons for ring in polygon]

    if not polygons or not all(polygons) or any(len(ring) - 1 < MIN_RING_VERTEX_COUNT for ring in rings):
        raise InvalidFieldError("too_few_vertices", "geometry", f"A ring needs {MIN_RING_VERTEX_COUNT} vertices")
    if count_vertices(geometry) > MAX_VERTEX_COUNT:
        raise InvalidFieldError("too_many_vertices", "geometry", f"A feature has at most {MAX_VERTEX_COUNT} vertices")
    # shapely.Polygon would convert each vertex in Python.
    shapes = [shapely.polygons(ring) for ring in rings]
    if any(has_self_intersection(shape) for shape in shapes):
        raise InvalidFieldError("self_intersection", "geometry", "A ring intersects itself")
    if any(shape.area < MIN_RING_AREA_SQUARE_DEGREES for shape in shapes):
        raise InvalidFieldError("zero_area", "geometry", "A ring has zero area")
