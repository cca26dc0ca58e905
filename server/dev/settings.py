import os
from pathlib import Path

from dev.databases import get_database_url
from dev.gateways import DEV_CLIENT_ID
from layon.core.settings import Settings

DEV_SECRET_KEY = "layon-development-secret-not-for-production"
DEV_MEDIA_DIRECTORY = Path(__file__).parent.parent / "var" / "media"
DEMO_RASTERS_FILE = Path(__file__).parent / "demo-rasters.json"


def create_dev_settings() -> Settings:
    return Settings(
        database_url=get_database_url(),
        secret_key=DEV_SECRET_KEY,
        google_client_ids=[DEV_CLIENT_ID],
        media_directory=DEV_MEDIA_DIRECTORY,
        map_rasters_file=Path(os.environ.get("MAP_RASTERS_FILE") or DEMO_RASTERS_FILE),
    )
