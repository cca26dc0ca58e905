"""The part of an account's deletion that runs in the request. deletion.py has the rest."""

from uuid import uuid4

from sqlalchemy import delete, select, update

from layon.accounts.models import AuthSession, Locale, User
from layon.core.database import db
from layon.core.errors import ConflictError
from layon.deferred_jobs.models import JobKind
from layon.deferred_jobs.tasks import defer_job
from layon.hunts.models import HuntDay, HuntState

ANONYMOUS_USER_NAMES = {Locale.FR: "Compte supprimé", Locale.EN: "Deleted account"}


def build_anonymous_profile(locale: Locale) -> dict[str, object]:
    """Return User's column values. Nobody can sign in as that user, and without a country it appears in no search."""
    return {
        "google_subject": f"deleted:{uuid4()}",
        "email": "",
        "display_name": ANONYMOUS_USER_NAMES[locale],
        "search_name": "",
        "country": None,
        "photo_key": None,
        "is_mail_enabled": False,
    }


def deactivate_account(user: User) -> None:
    """Revoke user's tokens, erase their profile and defer the purge, whose job also hides their content.

    Raises ConflictError while a hunt that user organises is live.
    """
    db.session.execute(update(User).where(User.id == user.id).values(build_anonymous_profile(user.locale)))
    live_hunt_day_ids = select(HuntDay.id).where(HuntDay.organiser_id == user.id, HuntDay.state == HuntState.LIVE)
    if hunt_day_id := db.session.scalar(live_hunt_day_ids):
        raise ConflictError("live_hunt_in_progress", f"user_id={user.id} organises the live hunt_day_id={hunt_day_id}")

    db.session.execute(delete(AuthSession).where(AuthSession.user_id == user.id))
    defer_job(JobKind.PURGE_USER, user.id)
