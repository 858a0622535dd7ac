"""`rozeta import clergy`. A row matches by `external_id`."""

import re
from collections import defaultdict
from collections.abc import Iterator
from datetime import date
from typing import Annotated

from pydantic import BaseModel, BeforeValidator, Field
from sqlalchemy import select
from sqlalchemy.orm import Session

from rozeta.clergy.models import NAME_DAY_YEAR, Clergy
from rozeta.clergy.service import load_clergy
from rozeta.clergy.types import CLERGY_ROLE_LABELS, ClergyRole
from rozeta.core.database import assign_fields
from rozeta.core.errors import InvalidInputError
from rozeta.core.text import fold_text, format_day_month
from rozeta.imports.cells import create_choice_validator, parse_month
from rozeta.imports.importer import Importer
from rozeta.imports.report import ImportReport
from rozeta.imports.rows import ParsedRows, require_unique_external_id
from rozeta.parishes.models import Parish

# A spreadsheet adds the current year to a day and month, so both forms allow one.
MONTH_FIRST = re.compile(r"(?:\d{4}-)?(?P<month>\d\d)-(?P<day>\d\d)")
DAY_FIRST = re.compile(r"(?P<day>\d\d?)(?:\. ?| |-(?=[a-z]))(?P<month>\d\d|[a-z]+)\.?(?: ?\d{4})?")

ParishIds = dict[str, set[int]]


def parse_name_day(text: str) -> str:
    """Read "04-25", "25.04", "25 IV" or "25 kwietnia" as "04-25".

    "25.1" is refused, because a spreadsheet also stores "25.10" as that number.
    """
    error = InvalidInputError(
        "Expected an existing day such as 04-25, 25.04 or '25 kwietnia'.",
        polish="Podaj dzień i miesiąc, np. 25.04 albo 25 kwietnia.",
    )
    match = MONTH_FIRST.fullmatch(text) or DAY_FIRST.fullmatch(fold_text(text))
    if match is None:
        raise error
    try:
        return date(NAME_DAY_YEAR, parse_month(match["month"]), int(match["day"])).strftime("%m-%d")
    except ValueError:
        raise error from None


NameDayCell = Annotated[str, BeforeValidator(parse_name_day)]
ClergyRoleCell = Annotated[ClergyRole, create_choice_validator(CLERGY_ROLE_LABELS)]


class ClergyRow(BaseModel):
    external_id: str = Field(title="Identyfikator")
    name: str = Field(title="Imię i nazwisko")
    role: ClergyRoleCell = Field(title="Rola")
    title: str = Field(title="Funkcja")
    name_day: NameDayCell = Field(title="Imieniny")
    parish: str | None = Field(None, title="Parafia")
    phone: str | None = Field(None, title="Telefon")
    email: str | None = Field(None, title="E-mail")


def format_parish_reference(parish: Parish) -> str:
    return parish.external_id or f"{parish.name}, {parish.town}"


def load_parish_ids(session: Session) -> ParishIds:
    """Map each folded way of naming a parish to the parishes that it fits."""
    parish_ids: ParishIds = defaultdict(set)
    for parish in session.scalars(select(Parish)):
        for reference in (
            format_parish_reference(parish),
            f"{parish.name}, {parish.town}",
            f"{parish.patron}, {parish.town}",
            parish.name,
            parish.town,
        ):
            parish_ids[fold_text(reference)].add(parish.id)
    return parish_ids


def find_parish_id(reference: str, parish_ids: ParishIds) -> int:
    matches = parish_ids[fold_text(reference)]
    if len(matches) != 1:
        raise InvalidInputError(
            f"{len(matches)} parishes match; use an external_id or 'patron, town'.",
            polish="Wskaż jedną parafię: podaj jej identyfikator albo „wezwanie, miejscowość”.",
            field="parish",
        )
    return next(iter(matches))


def get_clergy_fields(values: ClergyRow, parish_ids: ParishIds) -> dict[str, object]:
    """Return the present columns, validated and normalized by the model."""
    fields = values.model_dump(exclude={"parish"}, exclude_unset=True)
    if "parish" in values.model_fields_set:
        fields["parish_id"] = find_parish_id(values.parish, parish_ids) if values.parish else None
    draft = Clergy(**fields)
    return {name: getattr(draft, name) for name in fields}


def apply_rows(session: Session, rows: ParsedRows[ClergyRow], report: ImportReport) -> None:
    records = {record.external_id: record for record in session.scalars(select(Clergy))}
    parish_ids = load_parish_ids(session)
    row_numbers: dict[str, int] = {}
    for row in rows.valid:
        try:
            require_unique_external_id(row, row_numbers)
            fields = get_clergy_fields(row.values, parish_ids)
        except InvalidInputError as error:
            report.errors.append(row.create_issue(error))
            continue
        record = records.get(row.values.external_id)
        is_changed = record is not None and assign_fields(record, fields)
        if record is None:
            session.add(Clergy(**fields))
        report.add_result(row.values.name, is_new=record is None, is_changed=is_changed)


def export_rows(session: Session) -> Iterator[dict[str, object]]:
    for record in load_clergy(session):
        yield {
            "external_id": record.external_id,
            "name": record.name,
            "role": CLERGY_ROLE_LABELS[record.role],
            "title": record.title,
            "name_day": format_day_month(date.fromisoformat(f"{NAME_DAY_YEAR}-{record.name_day}")),
            "parish": format_parish_reference(record.parish) if record.parish else None,
            "phone": record.phone,
            "email": record.email,
        }


IMPORTERS = (Importer("clergy", "Duchowni", ClergyRow, apply_rows, export_rows),)
