"""Map tiles of invented terrain. Each picture is one zoom 12 tile that repeats seamlessly."""

from functools import cache, lru_cache
from io import BytesIO
from pathlib import Path

from flask import Flask, Response
from PIL import Image

from layon.accounts.authentication import allow_anonymous
from layon.core.rate_limits import limiter

ARTWORK_DIRECTORY = Path(__file__).parent / "artwork"
PICTURE_ZOOM = 12
# Further out, tiles repeat this zoom's pattern, since smaller copies of the picture would be a flat colour.
MIN_PATTERN_ZOOM = 11
TILE_SIZE_PX = 512
TILE_RULE = "/dev/tiles/<any(satellite, cadastre, topographic, relief):layer>/<int(max=20):zoom>/<int:x>/<int:y>"


@cache
def load_terrain(layer: str) -> Image.Image:
    return Image.open(ARTWORK_DIRECTORY / f"terrain-{layer}.webp").convert("RGB")


def crop_terrain(terrain: Image.Image, zoom: int, x: int, y: int) -> Image.Image:
    tiles_per_side = 2 ** (zoom - PICTURE_ZOOM)
    side_px = terrain.width // tiles_per_side
    left, top = x % tiles_per_side * side_px, y % tiles_per_side * side_px
    return terrain.resize((TILE_SIZE_PX, TILE_SIZE_PX), box=(left, top, left + side_px, top + side_px), reducing_gap=2)


def repeat_terrain(terrain: Image.Image, zoom: int) -> Image.Image:
    side_px = TILE_SIZE_PX // 2 ** (PICTURE_ZOOM - max(zoom, MIN_PATTERN_ZOOM))
    pattern = terrain.resize((side_px, side_px), reducing_gap=2)
    tile = Image.new("RGB", (TILE_SIZE_PX, TILE_SIZE_PX))
    for left in range(0, TILE_SIZE_PX, side_px):
        for top in range(0, TILE_SIZE_PX, side_px):
            tile.paste(pattern, (left, top))
    return tile


@lru_cache(maxsize=1024)
def render_tile(layer: str, zoom: int, x: int, y: int) -> bytes:
    terrain = load_terrain(layer)
    tile = crop_terrain(terrain, zoom, x, y) if zoom >= PICTURE_ZOOM else repeat_terrain(terrain, zoom)
    output = BytesIO()
    tile.save(output, "JPEG", quality=82)
    return output.getvalue()


@allow_anonymous
@limiter.exempt
def get_tile(layer: str, zoom: int, x: int, y: int) -> Response:
    return Response(render_tile(layer, zoom, x, y), mimetype="image/jpeg")


def register_demo_tiles(app: Flask) -> None:
    app.add_url_rule(TILE_RULE, view_func=get_tile)
