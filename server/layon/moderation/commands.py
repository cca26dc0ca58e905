import click
from flask.cli import AppGroup

from layon.accounts.models import UserRole
from layon.core.database import commit_transaction
from layon.moderation.operations import set_user_role

command_group = AppGroup("moderators", help="Manage the moderator role.")


@command_group.command("grant")
@click.argument("email")
def grant_moderator_role(email: str) -> None:
    """Make the account with the Google address EMAIL a moderator."""
    change_role(email, UserRole.MODERATOR)


@command_group.command("revoke")
@click.argument("email")
def revoke_moderator_role(email: str) -> None:
    """Make the account with the Google address EMAIL an ordinary member."""
    change_role(email, UserRole.MEMBER)


def change_role(email: str, role: UserRole) -> None:
    if not set_user_role(email, role):
        raise click.ClickException(f"No account has email={email}. The user must sign in once first.")
    commit_transaction()
    click.echo(f"{email} has role={role}")
