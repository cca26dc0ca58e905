from datetime import datetime
from typing import TypedDict
from uuid import UUID

from sqlalchemy import select

from layon.accounts.models import User
from layon.core.clock import cap_at_current_time
from layon.core.database import AnySelect, prepare_query
from layon.core.replays import create_once
from layon.media.operations import require_own_media
from layon.observations.models import ObservationCategory, SentinelObservation

MAX_LISTED_OBSERVATION_COUNT = 500


class ObservationValues(TypedDict):
    id: UUID
    category: ObservationCategory
    lat: float
    lon: float
    accuracy_m: float | None
    description: str
    media_key: UUID | None
    created_at: datetime | None


def create_observation(user: User, values: ObservationValues) -> tuple[SentinelObservation, bool]:
    """Store user's observation with the status SUBMITTED. Returns (observation, is_created)."""
    if media_key := values["media_key"]:
        require_own_media(user, [media_key], "mediaKey")
    return create_once(
        SentinelObservation,
        values["id"],
        "user_id",
        user_id=user.id,
        category=values["category"],
        lat=values["lat"],
        lon=values["lon"],
        accuracy_m=values["accuracy_m"],
        description=values["description"],
        media_key=media_key,
        created_at=cap_at_current_time(values["created_at"]),
    )


@prepare_query
def query_own_observations(user_id: UUID) -> AnySelect:
    return (
        select(SentinelObservation.__table__)
        .where(SentinelObservation.user_id == user_id)
        .order_by(SentinelObservation.created_at.desc(), SentinelObservation.id)
        .limit(MAX_LISTED_OBSERVATION_COUNT)
    )
