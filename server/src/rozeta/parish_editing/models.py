from datetime import date

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from rozeta.core.database import Base
from rozeta.parishes.models import Parish


class FeastReminder(Base):
    """The date on which a parish was last reminded to confirm its feast hours."""

    __tablename__ = "feast_reminders"

    parish_id: Mapped[int] = mapped_column(
        ForeignKey(Parish.id, ondelete="CASCADE"), primary_key=True
    )
    sent_on: Mapped[date]
