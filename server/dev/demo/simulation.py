"""Plays the scenario through the HTTP API, as phones in the background would."""

from contextlib import suppress
from datetime import UTC, datetime, timedelta
from itertools import cycle
from uuid import UUID, uuid4

import gevent
from requests import RequestException

from dev.demo.api_client import DemoApiClient
from dev.demo.live_hunt import LIVE_HUNT
from dev.demo.scenario import CHAT_SCRIPT, TRACKS
from layon.core.clock import format_timestamp
from layon.hunts.models import HuntState

TICK_INTERVAL_S = 5
CHAT_INTERVAL_S = 90
# The chat opens with the entries of this period.
CHAT_HISTORY_S = 420
ACCURACY_M = 8


class HuntSimulation:
    """Times that end in _s are seconds since started_at."""

    def __init__(self, api_url: str, hunt_day_id: UUID) -> None:
        self.hunt_day_id = hunt_day_id
        self.started_at = datetime.now(UTC)
        self.clients = {subject: DemoApiClient(api_url, subject) for subject in (LIVE_HUNT.organiser, *TRACKS)}
        self.last_fix_times_s: dict[str, float] = {}
        self.chat_entries = cycle(CHAT_SCRIPT)
        self.next_chat_time_s = -CHAT_HISTORY_S

    def format_time(self, time_s: float) -> str:
        return format_timestamp(self.started_at + timedelta(seconds=time_s))

    def post_as_hunter(self, subject: str, path: str, body: dict[str, object]) -> None:
        # The server refuses a hunter whom the organiser has removed. The others continue.
        with suppress(RequestException):
            self.clients[subject].call_api("POST", path, body)

    def send_due_fixes(self, elapsed_s: int) -> None:
        for subject, track in TRACKS.items():
            fix_time_s = elapsed_s - (elapsed_s + track.first_fix_age_s) % track.fix_interval_s
            if fix_time_s != self.last_fix_times_s.get(subject):
                self.last_fix_times_s[subject] = fix_time_s
                lat, lon = track.get_coordinate(fix_time_s)
                fix = {"lat": lat, "lon": lon, "accuracyM": ACCURACY_M, "recordedAt": self.format_time(fix_time_s)}
                self.post_as_hunter(subject, f"/hunt-days/{self.hunt_day_id}/positions", {"fixes": [fix]})

    def send_due_chat_entries(self, elapsed_s: int) -> None:
        # After the computer has slept, the missed entries are skipped.
        self.next_chat_time_s = max(self.next_chat_time_s, elapsed_s - CHAT_HISTORY_S)
        while self.next_chat_time_s <= elapsed_s:
            entry = next(self.chat_entries)
            created_at = self.format_time(self.next_chat_time_s)
            body = entry.body | {"id": str(uuid4()), "huntDayId": str(self.hunt_day_id), "createdAt": created_at}
            self.post_as_hunter(entry.author, entry.path, body)
            self.next_chat_time_s += CHAT_INTERVAL_S

    def send_due_writes(self) -> None:
        elapsed_s = int((datetime.now(UTC) - self.started_at).total_seconds())
        self.send_due_fixes(elapsed_s)
        self.send_due_chat_entries(elapsed_s)

    def has_hunt_ended(self) -> bool:
        """Returns False while the API fails, so that the simulation outlasts a restart of PostgreSQL."""
        try:
            hunt_day = self.clients[LIVE_HUNT.organiser].call_api("GET", f"/hunt-days/{self.hunt_day_id}")
        except RequestException:
            return False
        return HuntState(hunt_day["state"]) is HuntState.ENDED


def simulate_hunt(api_url: str, hunt_day_id: UUID) -> None:
    """Returns once hunt_day_id has ended."""
    simulation = HuntSimulation(api_url, hunt_day_id)
    while not simulation.has_hunt_ended():
        simulation.send_due_writes()
        gevent.sleep(TICK_INTERVAL_S)
