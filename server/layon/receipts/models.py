from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from layon.core.database import Base


class WriteReceipt(Base):
    """The device-generated id of a processed creation. It outlives the created row, so a replay cannot restore it."""

    __tablename__ = "write_receipts"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
