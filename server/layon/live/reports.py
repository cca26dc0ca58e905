from datetime import datetime
from typing import NotRequired, TypedDict
from uuid import UUID

from sqlalchemy import or_, select

from layon.accounts.models import User
from layon.authorization.hunts import is_hunt_participant
from layon.authorization.reports import can_edit_report
from layon.core.clock import cap_at_current_time
from layon.core.database import db
from layon.core.errors import ConflictError, ForbiddenError, InvalidFieldError, NotFoundError
from layon.core.replays import create_once
from layon.hunts.models import HuntDay, is_invitee
from layon.live.models import AnimalReport, AnimalSex, ReportKind, SearchOutcome
from layon.live.operations import lock_open_hunt_day
from layon.live.rooms import broadcast_after_commit
from layon.live.schemas import AnimalReportSchema
from layon.live.species import SIGHTING_ONLY_SPECIES, Species
from layon.receipts.operations import record_write

TOMBSTONE_VALUES: dict[str, object] = {
    "is_deleted": True,
    "lat": 0,
    "lon": 0,
    "hunter_id": None,
    "guest_name": None,
    "species_name": None,
    "note": None,
    "tag_number": None,
}

report_schema = AnimalReportSchema()


class ReportDetails(TypedDict):
    kind: ReportKind
    species: Species
    species_name: NotRequired[str | None]
    count: int
    lat: float
    lon: float
    note: NotRequired[str | None]
    hunter_id: NotRequired[UUID | None]
    guest_name: NotRequired[str | None]
    sex: NotRequired[AnimalSex | None]
    weight_kg: NotRequired[float | None]
    tag_number: NotRequired[str | None]


class ReportFields(ReportDetails):
    id: UUID
    hunt_day_id: UUID
    created_at: NotRequired[datetime]


class ReportCorrection(ReportDetails):
    write_id: UUID


def validate_details(details: ReportDetails, hunt_day: HuntDay, stored_report: AnimalReport | None) -> None:
    species = details["species"]
    if species in SIGHTING_ONLY_SPECIES and details["kind"] is not ReportKind.SEEN:
        raise InvalidFieldError("species_sighting_only", "kind", f"species={species} requires kind=seen")
    if species is Species.OTHER and not details.get("species_name"):
        raise InvalidFieldError("invalid_input", "speciesName", "species=other requires speciesName")

    hunter_id = details.get("hunter_id")
    # The stored hunter stays valid after leaving the hunt.
    is_unchanged = stored_report is not None and stored_report.hunter_id == hunter_id
    if hunter_id is None or is_unchanged or hunter_id == hunt_day.organiser_id:
        return
    if not is_invitee(hunt_day.find_invitation(hunter_id)):
        raise InvalidFieldError(
            "hunter_not_in_hunt", "hunterId", f"hunter_id={hunter_id} is not invited to hunt_day_id={hunt_day.id}"
        )


def build_column_values(details: ReportDetails, author_id: UUID) -> dict[str, object]:
    guest_name = details.get("guest_name") or None
    return {
        "kind": details["kind"],
        "species": details["species"],
        "species_name": details.get("species_name") if details["species"] is Species.OTHER else None,
        "count": details["count"],
        "lat": details["lat"],
        "lon": details["lon"],
        "note": details.get("note") or None,
        "hunter_id": None if guest_name else details.get("hunter_id", author_id),
        "guest_name": guest_name,
        "sex": details.get("sex"),
        "weight_kg": details.get("weight_kg"),
        "tag_number": details.get("tag_number") or None,
    }


def create_report(user_id: UUID, fields: ReportFields) -> tuple[AnimalReport, bool]:
    """Store and broadcast a report. Returns (report, is_created)."""
    hunt_day = lock_open_hunt_day(user_id, fields["hunt_day_id"])
    validate_details(fields, hunt_day, db.session.get(AnimalReport, fields["id"]))
    report, is_created = create_once(
        AnimalReport,
        fields["id"],
        "user_id",
        user_id=user_id,
        hunt_day_id=hunt_day.id,
        creation_revision=hunt_day.revision + 1,
        revision=hunt_day.revision + 1,
        created_at=cap_at_current_time(fields.get("created_at")),
        **build_column_values(fields, user_id),
    )
    if is_created:
        hunt_day.revision = report.revision
        broadcast_after_commit(hunt_day.id, "report", report_schema.dump(report))
    return report, is_created


def lock_report(user: User, report_id: UUID) -> tuple[AnimalReport, HuntDay]:
    """Lock the hunt of report_id, then read the report. user must be a participant."""
    hunt_day = db.session.scalar(
        select(HuntDay)
        .join(AnimalReport)
        .where(AnimalReport.id == report_id, is_hunt_participant(user.id))
        .with_for_update(of=HuntDay)
    )
    report = db.session.get(AnimalReport, report_id)
    if hunt_day is None or report is None:
        raise NotFoundError("report_not_found", f"report_id={report_id} does not exist or is not visible")
    return report, hunt_day


def require_editor(user: User, report_id: UUID) -> None:
    statement = select(AnimalReport.id).join(HuntDay).where(AnimalReport.id == report_id, can_edit_report(user.id))
    if db.session.scalar(statement) is None:
        raise ForbiddenError("not_report_editor", f"user_id={user.id} may not change report_id={report_id}")


def update_report(report: AnimalReport, hunt_day: HuntDay, values: dict[str, object]) -> None:
    """Write values under a new revision and broadcast the report. The caller must hold hunt_day's row lock."""
    for column_name, value in values.items():
        setattr(report, column_name, value)
    hunt_day.revision += 1
    report.revision = hunt_day.revision
    db.session.flush()
    db.session.refresh(report)
    broadcast_after_commit(hunt_day.id, "report", report_schema.dump(report))


def correct_report(user: User, report_id: UUID, correction: ReportCorrection) -> AnimalReport:
    """Replace the details of report_id. Does nothing on a replay or to a deleted report."""
    report, hunt_day = lock_report(user, report_id)
    if report.is_deleted or not record_write(user, correction["write_id"]):
        return report

    require_editor(user, report_id)
    validate_details(correction, hunt_day, report)
    values = build_column_values(correction, report.user_id)
    if correction["kind"] is not ReportKind.WOUNDED:
        values["search_outcome"] = None
    update_report(report, hunt_day, values)
    return report


def set_search_outcome(user: User, report_id: UUID, write_id: UUID, outcome: SearchOutcome | None) -> AnimalReport:
    """Any participant may have done the search. Does nothing on a replay or to a deleted report."""
    report, hunt_day = lock_report(user, report_id)
    if report.is_deleted or not record_write(user, write_id):
        return report
    if report.kind is not ReportKind.WOUNDED:
        raise ConflictError("report_not_wounded", f"report_id={report_id} has kind={report.kind}")

    update_report(report, hunt_day, {"search_outcome": outcome})
    return report


def delete_report(user: User, report_id: UUID) -> AnimalReport:
    """Replace report_id with a tombstone. Idempotent."""
    report, hunt_day = lock_report(user, report_id)
    if not report.is_deleted:
        require_editor(user, report_id)
        update_report(report, hunt_day, TOMBSTONE_VALUES)
    return report


def release_reports(user: User, anonymous_user: User) -> None:
    """Remove user from every report, before their account is deleted. Each change reaches the other phones.

    A report that user wrote about themself becomes a tombstone. The others stay in their hunt's totals.
    """
    rows = db.session.execute(
        select(AnimalReport, HuntDay)
        .join(HuntDay)
        .where(or_(AnimalReport.user_id == user.id, AnimalReport.hunter_id == user.id))
        # A hunt that user still organises is deleted with the account.
        .where(HuntDay.organiser_id != user.id)
        .order_by(HuntDay.id)
        .with_for_update(of=HuntDay, key_share=True)
    ).all()
    for report, hunt_day in rows:
        is_author = report.user_id == user.id
        is_hunter = report.hunter_id == user.id
        if is_author and is_hunter:
            update_report(report, hunt_day, {"user": anonymous_user, **TOMBSTONE_VALUES})
        elif is_author:
            update_report(report, hunt_day, {"user": anonymous_user, "note": None})
        else:
            update_report(report, hunt_day, {"hunter_id": None})
