from calendar import isleap
from datetime import date, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from rozeta.clergy.models import Clergy
from rozeta.clergy.service import convert_clergy
from rozeta.core.clock import iterate_dates
from rozeta.core.text import fold_text
from rozeta.curia.schemas import NameDay

LOOKAHEAD = timedelta(days=7)


def map_name_days(start_date: date) -> dict[str, date]:
    """Map each MM-DD of the period to its date. A common year observes 02-29 on 02-28."""
    dates = {f"{day:%m-%d}": day for day in iterate_dates(start_date, start_date + LOOKAHEAD)}
    if "02-28" in dates and not isleap(dates["02-28"].year):
        dates["02-29"] = dates["02-28"]
    return dates


def list_name_days(session: Session, *, start_date: date) -> list[NameDay]:
    dates = map_name_days(start_date)
    query = select(Clergy).where(Clergy.name_day.in_(dates)).options(joinedload(Clergy.parish))
    name_days = [
        NameDay(**dict(convert_clergy(clergy)), date=dates[clergy.name_day], phone=clergy.phone)
        for clergy in session.scalars(query)
    ]
    return sorted(name_days, key=lambda item: (item.date, fold_text(item.name), item.id))
