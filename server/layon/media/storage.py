import os
from collections.abc import Iterable
from pathlib import Path
from uuid import UUID

from layon.core.settings import get_settings


def get_media_path(media_key: UUID) -> Path:
    return get_settings().media_directory / media_key.hex[:2] / f"{media_key}.jpg"


def write_media_file(media_key: UUID, content: bytes) -> None:
    """Write content and sync it to disk, so that a committed Media row always has its file."""
    path = get_media_path(media_key)
    path.parent.mkdir(parents=True, exist_ok=True)
    with path.open("wb") as file:
        file.write(content)
        file.flush()
        os.fsync(file.fileno())


def delete_media_files(media_keys: Iterable[UUID]) -> None:
    for media_key in media_keys:
        get_media_path(media_key).unlink(missing_ok=True)
