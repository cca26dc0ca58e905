from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import select

from layon.accounts.models import Country, User, UserRole
from layon.core.clock import get_current_time
from layon.core.database import db

ACCOUNT_AGE = timedelta(days=400)

UsersBySubject = dict[str, User]


@dataclass(frozen=True)
class DemoHunter:
    name: str
    country: Country = Country.FR
    role: UserRole = UserRole.MEMBER


# By Google subject, which is how the other demo modules refer to a user.
DEMO_HUNTERS = {
    "mathieu": DemoHunter("Mathieu Roche"),
    "claire": DemoHunter("Claire Martin"),
    "sophie": DemoHunter("Sophie Aubert"),
    "yann": DemoHunter("Yann Berthet"),
    "henri": DemoHunter("Henri Dumas"),
    "luc": DemoHunter("Luc Perrin"),
    "ines": DemoHunter("Inès Carrel"),
    "bastien": DemoHunter("Bastien Morel"),
    "paul": DemoHunter("Paul Girard"),
    "odile": DemoHunter("Odile Jacquet"),
    "karim": DemoHunter("Karim Benali"),
    "gerard": DemoHunter("Gérard Poncet"),
    "theo": DemoHunter("Théo Grandjean"),
    "manon": DemoHunter("Manon Vuillet"),
    "franck": DemoHunter("Franck Tissot"),
    "helene": DemoHunter("Hélène Bailly", role=UserRole.MODERATOR),
    "anne": DemoHunter("Anne Lejeune", Country.BE),
    "benoit": DemoHunter("Benoît Collignon", Country.BE),
    "maud": DemoHunter("Maud Lambert", Country.BE),
    "loic": DemoHunter("Loïc Fournier", Country.CH),
    "aline": DemoHunter("Aline Rochat", Country.CH),
    "cedric": DemoHunter("Cédric Zufferey", Country.CH),
}
CLUB_MEMBERS = (
    "mathieu",
    "claire",
    "sophie",
    "yann",
    "henri",
    "luc",
    "ines",
    "bastien",
    "paul",
    "odile",
    "karim",
    "gerard",
)
BELGIAN_HUNTERS = ("anne", "benoit", "maud")
SWISS_HUNTERS = ("loic", "aline", "cedric")

# The accounts of the test login's chooser. None is simulated, since its marker would then have two positions.
LOGIN_DESCRIPTIONS = {
    "mathieu": "Organise la chasse en cours",
    "sophie": "Sociétaire, au poste 2",
    "helene": "Modératrice",
}


def build_identity(subject: str) -> dict[str, str]:
    """Return the body of POST /dev/id-token for subject."""
    return {"subject": subject, "email": f"{subject}@example.org", "name": DEMO_HUNTERS[subject].name}


def get_or_create_users() -> UsersBySubject:
    """Return every demo user. An account that was deleted from the app is created again, without its data."""
    stored_users = db.session.scalars(select(User).where(User.google_subject.in_(DEMO_HUNTERS)))
    users = {user.google_subject: user for user in stored_users}
    for subject in DEMO_HUNTERS.keys() - users.keys():
        hunter = DEMO_HUNTERS[subject]
        users[subject] = User(
            google_subject=subject,
            email=build_identity(subject)["email"],
            display_name=hunter.name,
            country=hunter.country,
            role=hunter.role,
            created_at=get_current_time() - ACCOUNT_AGE,
        )
    db.session.add_all(users.values())
    db.session.flush()
    return users
