from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from layon.core.database import Base


class WriteReceipt(Base):
    """The device-generated id of a processed creation. It outlives the created row, so a replay cannot restore it."""

    __tablename__ = "write_receipts"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)


class WriteSequence(Base):
    """The greatest sequence number that one sign-in has committed for one entity."""

    __tablename__ = "write_sequences"

    # No foreign key, which would lock the sign-in's row in each write. A periodic task deletes these rows.
    auth_session_id: Mapped[UUID] = mapped_column(primary_key=True)
    entity_key: Mapped[str] = mapped_column(primary_key=True)
    sequence_number: Mapped[int] = mapped_column(BigInteger)
    updated_at: Mapped[datetime]
