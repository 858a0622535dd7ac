from datetime import date, timedelta

from sqlalchemy.orm import Session

from rozeta.core.errors import InvalidInputError
from rozeta.core.text import format_day_month
from rozeta.curia.announcements import calendar_items
from rozeta.curia.announcements.event_items import announce_events
from rozeta.curia.announcements.grammar import format_celebration
from rozeta.curia.announcements.schedule_items import announce_changed_hours
from rozeta.curia.schemas import AnnouncementTemplate
from rozeta.liturgical_calendar.service import list_calendar_days

CLOSING_WISH = "Wszystkim parafianom i gościom życzymy błogosławionej niedzieli i dobrego tygodnia."


def build_announcement_template(
    session: Session, *, sunday: date, parish_id: int | None
) -> AnnouncementTemplate:
    if sunday.isoweekday() != 7:
        raise InvalidInputError(
            f"date={sunday} is not a Sunday.", polish="Wybierz niedzielę.", field="date"
        )
    days = list_calendar_days(session, start_date=sunday, end_date=sunday + timedelta(days=7))
    *week, next_sunday = days
    items = [
        calendar_items.announce_sunday(week[0]),
        *calendar_items.announce_celebrations(week),
        *calendar_items.announce_customs(week),
        *calendar_items.announce_holy_days(week),
        *calendar_items.announce_fasts(week),
        *calendar_items.announce_first_weekdays(week),
        *announce_changed_hours(session, days=days, parish_id=parish_id),
        *announce_events(session, sunday=sunday),
        calendar_items.announce_next_sunday(next_sunday),
    ]
    paragraphs = [f"{number}. {item}" for number, item in enumerate(items, start=1)]
    title = format_celebration(week[0].celebration)
    return AnnouncementTemplate(
        date=sunday,
        title=title[0].upper() + title[1:],
        subtitle=f"Ogłoszenia parafialne, {format_day_month(sunday)} {sunday.year} r.",
        body="\n\n".join([*paragraphs, CLOSING_WISH]),
    )
