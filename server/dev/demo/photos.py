from functools import cache
from pathlib import Path
from typing import Literal
from uuid import UUID, uuid4

from layon.accounts.models import User
from layon.core.clock import get_current_time
from layon.core.inserts import insert_if_absent
from layon.media.images import convert_to_jpeg
from layon.media.models import Media
from layon.media.storage import write_media_file

IMAGES_DIRECTORY = Path(__file__).parents[3] / "assets" / "images"

Landscape = Literal["autumn", "dawn", "dusk", "spring", "twilight", "winter"]


@cache
def encode_landscape(landscape: Landscape) -> bytes:
    return convert_to_jpeg((IMAGES_DIRECTORY / f"landscape-{landscape}.webp").read_bytes())


def add_photo(owner: User, landscape: Landscape) -> UUID:
    """Store one of the app's landscapes as an upload of owner. Returns its media key."""
    media_key = uuid4()
    write_media_file(media_key, encode_landscape(landscape))
    insert_if_absent(Media, id=media_key, owner_id=owner.id, created_at=get_current_time())
    return media_key
