"""`rozeta import cash`. A row matches by `external_id`."""

from collections.abc import Iterator
from functools import partial
from typing import Annotated

from pydantic import AfterValidator, BaseModel, BeforeValidator, Field
from sqlalchemy import ARRAY, Text, any_, literal, select
from sqlalchemy.orm import Session

from rozeta.clergy.models import Clergy
from rozeta.core.database import assign_fields
from rozeta.core.errors import InvalidInputError
from rozeta.core.validation import validate_required_text
from rozeta.curia.models import CashEntry, validate_cash_description
from rozeta.curia.money import convert_to_zloty, parse_grosze
from rozeta.imports.cells import DateCell
from rozeta.imports.importer import Importer
from rozeta.imports.report import ImportReport
from rozeta.imports.rows import ParsedRows, require_unique_external_id

ExternalIdCell = Annotated[
    str, AfterValidator(partial(validate_required_text, field="external_id"))
]


class CashRow(BaseModel):
    external_id: ExternalIdCell = Field(title="Identyfikator")
    clergy_external_id: str = Field(title="Identyfikator duchownego")
    date: DateCell = Field(title="Data")
    description: Annotated[str, AfterValidator(validate_cash_description)] = Field(title="Opis")
    amount: Annotated[int, BeforeValidator(parse_grosze)] = Field(title="Kwota")


def load_clergy_ids(session: Session) -> dict[str, int]:
    rows = session.execute(select(Clergy.external_id, Clergy.id))
    return {row.external_id: row.id for row in rows}


def get_clergy_id(external_id: str, clergy_ids: dict[str, int]) -> int:
    if external_id not in clergy_ids:
        raise InvalidInputError(
            "No clergy record has this external_id.",
            polish="Nie ma duchownego o takim identyfikatorze.",
            field="clergy_external_id",
        )
    return clergy_ids[external_id]


def load_entries(session: Session, *, external_ids: list[str]) -> dict[str, CashEntry]:
    # One array parameter, since IN would exceed PostgreSQL's limit of 65,535 parameters.
    is_listed = CashEntry.external_id == any_(literal(external_ids, ARRAY(Text)))
    entries = session.scalars(select(CashEntry).where(is_listed))
    return {entry.external_id: entry for entry in entries}


def apply_rows(session: Session, rows: ParsedRows[CashRow], report: ImportReport) -> None:
    clergy_ids = load_clergy_ids(session)
    entries = load_entries(session, external_ids=[row.values.external_id for row in rows.valid])
    row_numbers: dict[str, int] = {}
    for row in rows.valid:
        values = row.values
        fields = values.model_dump(exclude={"clergy_external_id"})
        try:
            require_unique_external_id(row, row_numbers)
            fields["clergy_id"] = get_clergy_id(values.clergy_external_id, clergy_ids)
        except InvalidInputError as error:
            report.errors.append(row.create_issue(error))
            continue
        entry = entries.get(values.external_id)
        if entry is None:
            session.add(CashEntry(**fields))
        report.add_result(
            f"{values.external_id}: {values.description}",
            is_new=entry is None,
            is_changed=entry is not None and assign_fields(entry, fields),
        )


def export_rows(session: Session) -> Iterator[dict[str, object]]:
    clergy_keys = {clergy_id: key for key, clergy_id in load_clergy_ids(session).items()}
    for entry in session.scalars(select(CashEntry).order_by(CashEntry.date, CashEntry.id)):
        yield {
            "external_id": entry.external_id,
            "clergy_external_id": clergy_keys[entry.clergy_id],
            "date": entry.date,
            "description": entry.description,
            "amount": convert_to_zloty(entry.amount),
        }


IMPORTERS = (Importer("cash", "Kasa kurii", CashRow, apply_rows, export_rows),)
