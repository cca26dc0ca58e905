"""Interfaces of the external systems that an entry point passes to create_app."""

from collections.abc import Collection, Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

from flask import current_app
from google.auth.transport import Request

# A push to thousands of users takes their ids from a text query.
RecipientId = UUID | str


class Clock(Protocol):
    def get_current_time(self) -> datetime: ...


class PushGateway(Protocol):
    def register(self, token: str) -> None:
        """Associate the device address `token` with the authenticated user."""

    def notify(self, user_ids: Collection[RecipientId], payload: Mapping[str, object]) -> None:
        """Deliver payload to the registered devices of user_ids."""


@dataclass(frozen=True)
class Gateways:
    clock: Clock
    push: PushGateway
    # The transport through which google-auth fetches Google's signing certificates.
    google_transport: Request


def get_gateways() -> Gateways:
    gateways: Gateways = current_app.extensions["layon.gateways"]
    return gateways
