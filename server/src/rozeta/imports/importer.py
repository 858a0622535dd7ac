"""Runs one importer in one transaction."""

from collections.abc import Callable, Iterable, Mapping
from dataclasses import dataclass
from typing import Any, Generic

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from rozeta.imports.report import ImportReport
from rozeta.imports.rows import ParsedRows, ValuesT, parse_rows


@dataclass(frozen=True)
class Importer(Generic[ValuesT]):
    """`export_rows` yields cells by field name, and importing them again must change nothing."""

    kind: str
    label: str
    row_model: type[ValuesT]
    apply_rows: Callable[[Session, ParsedRows[ValuesT], ImportReport], None]
    export_rows: Callable[[Session], Iterable[Mapping[str, object]]]


AnyImporter = Importer[Any]


def run_import(
    session: Session,
    *,
    importer: Importer[ValuesT],
    content: bytes,
    dry_run: bool = False,
    skip_invalid: bool = False,
) -> ImportReport:
    """Apply `content` in `session`, or roll `session` back on a dry run or a refusal.

    The caller commits.
    """
    report = ImportReport()
    rows = parse_rows(content, row_model=importer.row_model, report=report)
    # Two concurrent imports of one kind would both create the rows that neither can see yet.
    session.execute(select(func.pg_advisory_xact_lock(func.hashtext(f"import:{importer.kind}"))))
    importer.apply_rows(session, rows, report)
    session.flush()
    report.errors.sort(key=lambda issue: issue.row_number)
    report.is_applied = not (dry_run or report.is_refused(skip_invalid=skip_invalid))
    if not report.is_applied:
        session.rollback()
    return report
