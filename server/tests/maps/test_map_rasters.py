import json
from pathlib import Path

import pytest

from dev.settings import create_dev_settings
from layon.maps.rasters_file import load_map_rasters
from tests.factories.accounts import UserFactory
from tests.support.authentication import create_auth_headers

EXAMPLE_FILE = Path(__file__).parents[2] / "map-rasters.example.json"
VALID_RASTER = json.loads(EXAMPLE_FILE.read_bytes())[0]


def write_rasters_file(directory, rasters):
    path = directory / "rasters.json"
    path.write_text(json.dumps(rasters))
    return path


def test_list_map_rasters_returns_the_configured_file(client):
    expected_rasters = json.loads(create_dev_settings().map_rasters_file.read_bytes())

    response = client.get("/map-rasters", headers=create_auth_headers(UserFactory()))

    assert response.json == expected_rasters


def test_list_map_rasters_returns_401_without_token(client):
    assert client.get("/map-rasters").status_code == 401


def test_example_file_has_a_cadastre_per_country():
    assert [raster["id"] for raster in load_map_rasters(EXAMPLE_FILE)] == ["ch-cadastre", "fr-cadastre", "be-cadastre"]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("id", "../photos"),
        ("layer", "streets"),
        ("urlTemplate", "http://tiles.invalid/{z}/{x}/{y}"),
        ("urlTemplate", "https://tiles.invalid/{z}/{x}"),
        ("bounds", {"west": 9, "south": 41, "east": -5, "north": 51}),
        ("minZoom", 22),
        ("tileSizePx", 300),
        ("attribution", " "),
        ("misspeltField", True),
    ],
)
def test_load_map_rasters_names_the_invalid_field(tmp_path, field_name, value):
    path = write_rasters_file(tmp_path, [{**VALID_RASTER, field_name: value}])

    with pytest.raises(ValueError, match=f"is invalid: .*'{field_name}"):
        load_map_rasters(path)


def test_load_map_rasters_refuses_a_repeated_id(tmp_path):
    with pytest.raises(ValueError, match="repeats an id"):
        load_map_rasters(write_rasters_file(tmp_path, [VALID_RASTER, VALID_RASTER]))


def test_load_map_rasters_names_the_setting_for_a_missing_file(tmp_path):
    with pytest.raises(ValueError, match="MAP_RASTERS_FILE"):
        load_map_rasters(tmp_path / "absent.json")
