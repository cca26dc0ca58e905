from dataclasses import dataclass


@dataclass(frozen=True)
class DemoAccount:
    subject: str
    email: str
    name: str
    # Shown in the account chooser.
    description: str


DEMO_ACCOUNTS = [
    DemoAccount("mathieu", "mathieu@example.org", "Mathieu Roche", "Organisateur"),
    DemoAccount("claire", "claire@example.org", "Claire Martin", "Sociétaire"),
]
