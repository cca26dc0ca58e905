import subprocess
import sys
import tomllib
from importlib.metadata import packages_distributions
from pathlib import Path

import pytest
from environs import EnvError
from packaging.utils import canonicalize_name

from layon.core.settings import MIN_SECRET_KEY_LENGTH, load_settings

SERVER_DIRECTORY = Path(__file__).parents[2]
REQUIRED_VARIABLES = ["DATABASE_URL", "SECRET_KEY", "GOOGLE_CLIENT_IDS", "MEDIA_DIRECTORY", "REDIS_URL"]


@pytest.fixture(autouse=True)
def set_production_environment(monkeypatch, tmp_path):
    # Importing the entry points opens no connection.
    monkeypatch.setenv("DATABASE_URL", f"postgresql:///layon?host={tmp_path}")
    monkeypatch.setenv("REDIS_URL", "redis://redis.invalid")
    monkeypatch.setenv("SECRET_KEY", "k" * MIN_SECRET_KEY_LENGTH)
    monkeypatch.setenv("GOOGLE_CLIENT_IDS", "ios-client, android-client")
    monkeypatch.setenv("MEDIA_DIRECTORY", str(tmp_path))


def run_python(*arguments):
    return subprocess.run([sys.executable, *arguments], cwd=SERVER_DIRECTORY, capture_output=True, text=True)


def get_development_module_names():
    """Return the installed top-level modules that `poetry install --only main` would not provide."""
    packages = tomllib.loads((SERVER_DIRECTORY / "poetry.lock").read_text())["package"]
    main_names = {package["name"] for package in packages if "main" in package["groups"]}
    return [
        module_name
        for module_name, package_names in packages_distributions().items()
        if main_names.isdisjoint(map(canonicalize_name, package_names))
    ]


def test_load_settings_splits_google_client_ids():
    assert load_settings().google_client_ids == ["ios-client", "android-client"]


@pytest.mark.parametrize("variable_name", REQUIRED_VARIABLES)
def test_load_settings_names_a_missing_variable(monkeypatch, variable_name):
    monkeypatch.delenv(variable_name)

    with pytest.raises(EnvError, match=variable_name):
        load_settings()


@pytest.mark.parametrize(
    ("variable_name", "value"),
    [
        *((variable_name, "") for variable_name in REQUIRED_VARIABLES),
        ("SECRET_KEY", "k" * (MIN_SECRET_KEY_LENGTH - 1)),
        ("GOOGLE_CLIENT_IDS", " , "),
        ("PROXY_COUNT", "-1"),
    ],
)
def test_load_settings_names_an_invalid_variable(monkeypatch, variable_name, value):
    monkeypatch.setenv(variable_name, value)

    with pytest.raises(EnvError, match=variable_name):
        load_settings()


@pytest.mark.parametrize("variable_name", ["SECRET_KEY", "GOOGLE_CLIENT_IDS"])
def test_gunicorn_refuses_to_start_without_variable(monkeypatch, variable_name):
    monkeypatch.delenv(variable_name)

    result = run_python("-m", "gunicorn", "--check-config")

    assert result.returncode != 0
    assert f'"{variable_name}" not set' in result.stderr


def test_production_entry_has_no_dev_route():
    result = run_python("-m", "flask", "--app", "layon.wsgi", "routes")

    assert "/auth/google" in result.stdout
    assert "/dev" not in result.stdout


def test_production_entries_import_without_development_packages():
    blocked_module_names = ["dev", "tests", *get_development_module_names()]
    assert "flask_cors" in blocked_module_names

    # Importing a module whose entry in sys.modules is None raises ImportError.
    result = run_python(
        "-c", f"import sys; sys.modules.update(dict.fromkeys({blocked_module_names})); import layon.wsgi, layon.worker"
    )

    assert result.returncode == 0, result.stderr
