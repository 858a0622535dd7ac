"""`rozeta import adoration`. A file replaces the entries of each date that it lists."""

from collections import defaultdict
from collections.abc import Iterator
from datetime import date
from functools import partial
from typing import Annotated

from pydantic import AfterValidator, BaseModel, Field
from sqlalchemy import select
from sqlalchemy.orm import Session

from rozeta.imports.cells import DateCell
from rozeta.imports.importer import Importer
from rozeta.imports.report import ImportReport
from rozeta.imports.rows import ParsedRows
from rozeta.liturgy.models import AdorationEntry
from rozeta.liturgy.validation import clean_line

DescriptionCell = Annotated[str, AfterValidator(partial(clean_line, "description"))]


class AdorationRow(BaseModel):
    date: DateCell = Field(title="Data")
    description: DescriptionCell = Field(title="Opis")


def apply_rows(session: Session, rows: ParsedRows[AdorationRow], report: ImportReport) -> None:
    descriptions_by_date = defaultdict[date, list[str]](list)
    for row in rows.valid:
        descriptions_by_date[row.values.date].append(row.values.description)
    entries_by_date = defaultdict[date, dict[str, AdorationEntry]](dict)
    query = select(AdorationEntry).where(AdorationEntry.date.in_(descriptions_by_date))
    for entry in session.scalars(query):
        entries_by_date[entry.date][entry.description] = entry

    for day, descriptions in descriptions_by_date.items():
        entries = entries_by_date[day]
        added = [text for text in dict.fromkeys(descriptions) if text not in entries]
        # A skipped row may be the one that lists a stored entry, so nothing is deleted then.
        removed = set() if rows.invalid else entries.keys() - descriptions
        session.add_all(AdorationEntry(date=day, description=text) for text in added)
        for text in removed:
            session.delete(entries[text])
        report.add_result(
            f"{day:%d.%m.%Y}: {'; '.join(descriptions)}",
            is_new=not entries,
            is_changed=bool(added or removed),
        )


def export_rows(session: Session) -> Iterator[dict[str, object]]:
    query = select(AdorationEntry).order_by(AdorationEntry.date, AdorationEntry.id)
    for entry in session.scalars(query):
        yield {"date": entry.date, "description": entry.description}


IMPORTERS = (Importer("adoration", "Adoracja", AdorationRow, apply_rows, export_rows),)
