from sqlalchemy import select
from sqlalchemy.orm import Session

from rozeta.admin.access import EDITORS
from rozeta.admin.fields.rows import Values
from rozeta.admin.fields.text import DateField, TextAreaField, TimeField
from rozeta.admin.formatting import format_value
from rozeta.admin.records.columns import (
    PARISH_COLUMN,
    PARISH_FILTER,
    Column,
    create_date_filters,
    get_parish_label,
)
from rozeta.admin.records.forms import Section
from rozeta.admin.records.parish_record_view import ParishRecordView
from rozeta.admin.views.parishes import PARISH_FIELD
from rozeta.core.errors import ConflictError
from rozeta.parish_editing.push import cancel_announcement_push, schedule_announcement_push
from rozeta.parishes.bulletin import get_week_sunday, publish_announcement, withdraw_announcement
from rozeta.parishes.models import Announcement, Intention, Parish
from rozeta.parishes.service import lock_parish


class IntentionView(ParishRecordView[Intention]):
    model = Intention
    key = "intentions"
    roles = EDITORS
    menu_label = "Intencje"
    description = "Intencje mszalne są publiczne. Znikają z aplikacji 14 dni po swojej dacie."
    create_label = "Dodaj intencję"
    parents = (Intention.parish,)
    search_columns = (Intention.text, Parish.name, Parish.town)
    default_order = (Intention.id.desc(),)
    columns = (
        Column("text", "Intencja"),
        Column("date", "Dzień"),
        Column("time", "Godzina"),
        PARISH_COLUMN,
    )
    filters = (PARISH_FILTER, *create_date_filters(Intention.date))
    sections = (
        Section(
            "Intencja",
            PARISH_FIELD,
            DateField("date", "Dzień", required=True),
            TimeField("time", "Godzina", required=True),
            TextAreaField("text", "Treść", required=True, rows=3),
        ),
    )

    def get_record_label(self, session: Session, record: Intention) -> str:
        return f"{format_value(record.date)} {record.time} ({get_parish_label(record.parish)})"


class AnnouncementView(ParishRecordView[Announcement]):
    model = Announcement
    key = "announcements"
    roles = EDITORS
    menu_label = "Ogłoszenia"
    description = "Ogłoszenia parafialne, po jednym tekście na tydzień."
    create_label = "Dodaj ogłoszenia"
    parents = (Announcement.parish,)
    search_columns = (Parish.name, Parish.town, Announcement.body)
    default_order = (Announcement.week_of.desc(),)
    columns = (PARISH_COLUMN, Column("week_of", "Niedziela"), Column("body", "Treść"))
    filters = (PARISH_FILTER, *create_date_filters(Announcement.week_of))
    sections = (
        Section(
            "Ogłoszenia",
            PARISH_FIELD,
            DateField("week_of", "Niedziela", required=True, exclude_from_edit=True),
            TextAreaField("body", "Treść", required=True, rows=16),
        ),
    )

    def get_record_label(self, session: Session, record: Announcement) -> str:
        return f"Niedziela {format_value(record.week_of)} ({get_parish_label(record.parish)})"

    def save_record(self, session: Session, record: Announcement, values: Values) -> Announcement:
        parish_id = values.get("parish_id", record.parish_id)
        sunday = get_week_sunday(values.get("week_of", record.week_of))
        lock_parish(session, parish_id=parish_id)
        query = select(Announcement.id).filter_by(parish_id=parish_id, week_of=sunday)
        if session.scalar(query) != record.id:
            raise ConflictError(
                f"Parish {parish_id} already has announcements for {sunday}.",
                polish="Parafia ma już ogłoszenia na ten tydzień. Popraw istniejący wpis.",
                field="week_of",
            )
        if not record.id:
            schedule_announcement_push(session, parish_id=parish_id, sunday=sunday)
        return publish_announcement(
            session, parish_id=parish_id, week_of=sunday, body=values["body"]
        )

    def delete_record(self, session: Session, record: Announcement) -> None:
        withdraw_announcement(session, parish_id=record.parish_id, week_of=record.week_of)
        cancel_announcement_push(session, parish_id=record.parish_id, sunday=record.week_of)
