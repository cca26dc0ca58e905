from datetime import UTC, datetime, timedelta

import pytest

from layon.hunts.models import HuntState
from layon.live.models import PositionFix
from layon.live.tasks import delete_expired_positions, end_overdue_hunts
from tests.factories.hunts import HuntDayFactory
from tests.factories.live import PositionFixFactory
from tests.support.database import count_rows, reload_row
from tests.support.live import get_received_payloads


def create_live_hunt(live_duration):
    return HuntDayFactory(is_live=True, starts_at=datetime.now(UTC) - live_duration)


def test_hunt_stays_live_before_12_hours():
    hunt_day = create_live_hunt(timedelta(hours=11, minutes=59))

    end_overdue_hunts()

    assert reload_row(hunt_day).state is HuntState.LIVE


def test_overdue_hunt_ends_at_its_deadline():
    hunt_day = create_live_hunt(timedelta(hours=13))

    end_overdue_hunts()

    assert reload_row(hunt_day).state is HuntState.ENDED
    assert hunt_day.live_ended_at - hunt_day.live_started_at == timedelta(hours=12)


def test_overdue_hunt_emits_hunt_ended_once(join_hunt):
    hunt_day = create_live_hunt(timedelta(hours=13))
    socket = join_hunt(hunt_day, hunt_day.organiser)

    end_overdue_hunts()
    end_overdue_hunts()

    assert len(get_received_payloads(socket, "hunt:ended")) == 1


@pytest.mark.parametrize(("days_since_end", "expected_fix_count"), [(29.9, 1), (30.1, 0)])
def test_positions_are_deleted_30_days_after_the_end(days_since_end, expected_fix_count):
    live_ended_at = datetime.now(UTC) - timedelta(days=days_since_end)
    PositionFixFactory(hunt_day=HuntDayFactory(state=HuntState.ENDED, live_ended_at=live_ended_at))

    delete_expired_positions()

    assert count_rows(PositionFix) == expected_fix_count
