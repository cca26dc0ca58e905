"""What a phone pulls on joining a hunt's room."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, func, select, true

from layon.accounts.models import User
from layon.accounts.queries import label_user_summary
from layon.authorization.hunts import select_participant_ids
from layon.core.database import AnyRow, AnySelect, prepare_query
from layon.core.text_queries import prepare_text_query
from layon.hunts.models import HuntState
from layon.live.models import AnimalReport, LiveMessage, PositionFix
from layon.live.participation import get_participant_hunt_day

HISTORY_PAGE_REVISION_COUNT = 250


@dataclass(frozen=True)
class HuntHistory:
    revision: int
    has_more: bool
    earlier_message_count: int
    messages: Sequence[AnyRow]
    reports: Sequence[AnimalReport]
    positions: Sequence[AnyRow]


def is_in_page(
    model: type[LiveMessage | AnimalReport], hunt_day_id: UUID, after_revision: int, last_revision: int
) -> ColumnElement[bool]:
    return and_(model.hunt_day_id == hunt_day_id, model.revision > after_revision, model.revision <= last_revision)


@prepare_text_query
def query_messages(hunt_day_id: UUID, after_revision: int, last_revision: int) -> AnySelect:
    return (
        select(LiveMessage.__table__, *label_user_summary("author"))
        .join(User, User.id == LiveMessage.author_id)
        .where(is_in_page(LiveMessage, hunt_day_id, after_revision, last_revision))
        .order_by(LiveMessage.revision)
    )


@prepare_query
def query_reports(hunt_day_id: UUID, after_revision: int, last_revision: int) -> Select[AnimalReport]:
    return (
        select(AnimalReport)
        .where(is_in_page(AnimalReport, hunt_day_id, after_revision, last_revision))
        .order_by(AnimalReport.revision)
    )


@prepare_query
def query_message_count(hunt_day_id: UUID, last_revision: int) -> Select[int]:
    return select(func.count()).where(LiveMessage.hunt_day_id == hunt_day_id, LiveMessage.revision <= last_revision)


@prepare_text_query
def query_last_positions(hunt_day_id: UUID) -> AnySelect:
    """Select each participant's newest fix."""
    participants = select_participant_ids(hunt_day_id).subquery()
    newest_fix = (
        select(PositionFix.__table__)
        .where(PositionFix.hunt_day_id == hunt_day_id, PositionFix.user_id == participants.c.user_id)
        .order_by(PositionFix.recorded_at.desc())
        .limit(1)
        .lateral()
    )
    return select(newest_fix).join_from(participants, newest_fix, true())


def get_hunt_history(user_id: UUID, hunt_day_id: UUID, after_revision: int) -> HuntHistory:
    """Return one page of the messages and reports written after after_revision, and a live hunt's last positions."""
    hunt_day = get_participant_hunt_day(user_id, hunt_day_id)
    last_revision = min(hunt_day.revision, after_revision + HISTORY_PAGE_REVISION_COUNT)
    return HuntHistory(
        revision=last_revision,
        has_more=last_revision < hunt_day.revision,
        earlier_message_count=query_message_count(hunt_day_id, after_revision).scalar_one(),
        messages=query_messages(hunt_day_id, after_revision, last_revision).all(),
        reports=query_reports(hunt_day_id, after_revision, last_revision).scalars().all(),
        positions=query_last_positions(hunt_day_id).all() if hunt_day.state is HuntState.LIVE else [],
    )
