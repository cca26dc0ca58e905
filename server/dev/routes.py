"""Test logins and controls. Only the development server registers them."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from flask import Blueprint, request

from dev.demo.accounts import LOGIN_DESCRIPTIONS, build_identity
from dev.gateways import AdjustableClock, FakeIdentityProvider, RecordingPushGateway
from layon.accounts.authentication import allow_anonymous
from layon.accounts.models import UserRole
from layon.accounts.socket_sessions import request_token_renewals
from layon.core.database import commit_transaction
from layon.live import position_broadcasts
from layon.live.fix_storage import group_committer
from layon.live.positions import record_positions
from layon.live.schemas import ParticipantPositionSchema
from layon.moderation.operations import set_user_role


def create_dev_blueprint(
    clock: AdjustableClock, push_gateway: RecordingPushGateway, identity_provider: FakeIdentityProvider
) -> Blueprint:
    blueprint = Blueprint("dev", __name__, url_prefix="/dev")

    @blueprint.get("/accounts")
    @allow_anonymous
    def list_demo_accounts() -> list[dict[str, str]]:
        return [build_identity(subject) | {"description": text} for subject, text in LOGIN_DESCRIPTIONS.items()]

    @blueprint.post("/id-token")
    @allow_anonymous
    def create_id_token() -> dict[str, str]:
        body = request.get_json()
        return {"idToken": identity_provider.create_id_token(body["subject"], body["email"], body["name"])}

    @blueprint.post("/moderators")
    @allow_anonymous
    def grant_moderator_role() -> dict[str, str]:
        set_user_role(request.get_json()["email"], UserRole.MODERATOR)
        commit_transaction()
        return {}

    @blueprint.put("/clock")
    @allow_anonymous
    def set_clock_offset() -> dict[str, str]:
        clock.offset = timedelta(milliseconds=request.get_json()["offsetMs"])
        return {}

    @blueprint.post("/hunt-days/<uuid:hunt_day_id>/steps")
    @allow_anonymous
    def run_hunt_step(hunt_day_id: UUID) -> dict[str, str]:
        """Set the clock to timestamp, store positions, then emit the events that otherwise follow real time."""
        body = request.get_json()
        clock.offset = datetime.fromisoformat(body["timestamp"]) - datetime.now(UTC)
        # The window is in real time, and the positions are stored one after the other.
        group_committer.window_s = 0
        # So is the broadcast delay, whose timers would split the frames of later steps.
        position_broadcasts.BROADCAST_DELAY_S = timedelta(days=1).total_seconds()
        for position in ParticipantPositionSchema(many=True).load(body["positions"]):
            record_positions(position.pop("user_id"), hunt_day_id, [position])
        position_broadcasts.send_position_broadcast(hunt_day_id)
        request_token_renewals()
        return {}

    @blueprint.get("/push-calls")
    @allow_anonymous
    def list_push_calls() -> list[dict[str, object]]:
        return [{"userIds": list(call.user_ids), "payload": call.payload} for call in push_gateway.calls]

    return blueprint
