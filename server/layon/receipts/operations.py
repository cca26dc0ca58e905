from uuid import UUID

from layon.accounts.models import User
from layon.core.replays import create_once
from layon.receipts.models import WriteReceipt


def record_write(user: User, write_id: UUID) -> bool:
    """Store the receipt of write_id. Returns False on a replay; raises ConflictError if another user sent write_id."""
    _, is_created = create_once(WriteReceipt, write_id, "user_id", user_id=user.id)
    return is_created
