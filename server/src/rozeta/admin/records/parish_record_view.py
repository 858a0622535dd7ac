from typing import TypeVar

from sqlalchemy.orm import Session

from rozeta.admin.records.record_view import RecordView
from rozeta.parishes.models import Announcement, DayOverride, Intention
from rozeta.parishes.service import lock_parish

ParishRecordT = TypeVar("ParishRecordT", bound=Announcement | DayOverride | Intention)


class ParishRecordView(RecordView[ParishRecordT]):
    """For the records that a priest also edits in the app."""

    def lock_record(self, session: Session, record_id: str) -> ParishRecordT:
        # The app's writes lock the parish, so the version is current only under that lock.
        lock_parish(session, parish_id=self.load_record(session, record_id).parish_id)
        return super().lock_record(session, record_id)
