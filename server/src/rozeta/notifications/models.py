from datetime import datetime

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rozeta.core.database import Base
from rozeta.core.outbox import DeliveryStatus
from rozeta.notifications.types import Platform


class PushDevice(Base):
    __tablename__ = "push_devices"

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    token: Mapped[str] = mapped_column(unique=True)
    platform: Mapped[Platform]
    topics: Mapped[list[str]]


class PushMessage(Base):
    """The push outbox. A row outlives its delivery, so that one `key` never notifies twice."""

    __tablename__ = "push_messages"
    __table_args__ = (Index(None, "send_at", postgresql_where="dispatched_at IS NULL"),)

    id: Mapped[int] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(unique=True)
    topics: Mapped[list[str]]
    title: Mapped[str]
    body: Mapped[str]
    link_path: Mapped[str]
    send_at: Mapped[datetime]
    # Set when the worker creates the message's deliveries.
    dispatched_at: Mapped[datetime | None]


class PushDelivery(Base):
    """One message for one device. The row is deleted when the push service accepts it."""

    __tablename__ = "push_deliveries"
    __table_args__ = (Index(None, "status", "next_attempt_at"),)

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    message_id: Mapped[int] = mapped_column(
        ForeignKey(PushMessage.id, ondelete="CASCADE"), index=True
    )
    device_id: Mapped[int] = mapped_column(
        ForeignKey(PushDevice.id, ondelete="CASCADE"), index=True
    )
    status: Mapped[DeliveryStatus] = mapped_column(default=DeliveryStatus.PENDING)
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime]
    last_error: Mapped[str | None]
    message: Mapped[PushMessage] = relationship(lazy="raise")
    device: Mapped[PushDevice] = relationship(lazy="raise")
