"""Audited writes of intentions, for the app and the admin. Audit entries hold no names."""

from collections import Counter, defaultdict
from collections.abc import Collection
from dataclasses import asdict
from datetime import date

from sqlalchemy import select
from sqlalchemy.orm import Session

from rozeta.accounts.audit import AuditAction
from rozeta.core.clock import get_today
from rozeta.core.errors import InvalidInputError
from rozeta.core.validation import validate_optional_text
from rozeta.curia.announcements.grammar import format_time
from rozeta.parish_editing.access import ParishEditor, record_edit
from rozeta.parish_editing.conflicts import validate_expected_value
from rozeta.parish_editing.formatting import format_full_date
from rozeta.parish_editing.intention_parser import ParsedIntentions, parse_intentions
from rozeta.parish_editing.schemas import (
    MAX_PASTE_LENGTH,
    IntentionPreview,
    PreviewDay,
    PreviewMass,
    RejectedLine,
)
from rozeta.parishes import bulletin
from rozeta.parishes.bulletin import IntentionInput
from rozeta.parishes.models import Intention
from rozeta.parishes.occurrences import resolve_mass_occurrences
from rozeta.parishes.service import lock_parish
from rozeta.parishes.types import ServiceKind

AUDIT_LABEL = "Intencje"


def parse_pasted_text(text: str) -> ParsedIntentions:
    validate_optional_text(text, field="text", max_length=MAX_PASTE_LENGTH)
    return parse_intentions(text, today=get_today())


def list_stored_intentions(
    session: Session, *, parish_id: int, dates: Collection[date]
) -> list[IntentionInput]:
    query = (
        select(Intention.date, Intention.time, Intention.text)
        .where(Intention.parish_id == parish_id, Intention.date.in_(dates))
        .order_by(Intention.date, Intention.time, Intention.id)
    )
    return [IntentionInput(*row) for row in session.execute(query)]


def build_preview_days(
    session: Session, *, parish_id: int, parsed: ParsedIntentions
) -> list[PreviewDay]:
    texts: dict[date, dict[str, list[str]]] = defaultdict(lambda: defaultdict(list))
    for item in parsed.intentions:
        texts[item.date][item.time].append(item.text)
    dates = sorted({*texts, *parsed.captions})
    if not dates:
        return []
    schedule = resolve_mass_occurrences(
        session, start_date=dates[0], end_date=dates[-1], parish_ids=[parish_id]
    )
    starts = {(item.date, item.time) for item in schedule.items if item.kind is ServiceKind.MASS}
    stored = Counter(list_stored_intentions(session, parish_id=parish_id, dates=texts))
    replaced_counts = Counter(
        item.date for item in (stored - Counter(parsed.intentions)).elements()
    )
    return [
        PreviewDay(
            date=day,
            caption=parsed.captions.get(day),
            replaced_count=replaced_counts[day],
            masses=[
                PreviewMass(time=time, is_scheduled=(day, time) in starts, texts=mass_texts)
                for time, mass_texts in sorted(texts[day].items())
            ],
        )
        for day in dates
    ]


def preview_intentions(session: Session, *, parish_id: int, text: str) -> IntentionPreview:
    parsed = parse_pasted_text(text)
    return IntentionPreview(
        intention_count=len(parsed.intentions),
        days=build_preview_days(session, parish_id=parish_id, parsed=parsed),
        rejected_lines=[RejectedLine.model_validate(line) for line in parsed.rejected_lines],
    )


def validate_parsed_intentions(parsed: ParsedIntentions) -> None:
    if parsed.rejected_lines:
        line = parsed.rejected_lines[0]
        raise InvalidInputError(
            f"Line {line.number} of text was rejected with code={line.code}.",
            polish=f"Popraw albo usuń wiersz {line.number}.",
            field="text",
        )
    if not parsed.intentions:
        raise InvalidInputError(
            "text contains no intention.", polish="W tekście nie ma żadnej intencji.", field="text"
        )


def publish_intentions(
    session: Session, *, editor: ParishEditor, text: str, expected_replaced_count: int | None = None
) -> None:
    """Replace the intentions of each date in `text`. One rejected line refuses the whole text."""
    parsed = parse_pasted_text(text)
    validate_parsed_intentions(parsed)
    intentions = sorted(parsed.intentions, key=lambda item: (item.date, item.time))
    parish_id, dates = editor.parish.id, {item.date for item in intentions}
    lock_parish(session, parish_id=parish_id)
    stored = list_stored_intentions(session, parish_id=parish_id, dates=dates)
    if stored == intentions:
        return
    replaced_count = (Counter(stored) - Counter(intentions)).total()
    validate_expected_value(expected=expected_replaced_count, previous=replaced_count)
    bulletin.replace_intentions(session, parish_id=parish_id, intentions=intentions)
    date_range = f"{format_full_date(min(dates))} – {format_full_date(max(dates))}"
    record_edit(
        session,
        editor=editor,
        action=AuditAction.IMPORT,
        label=AUDIT_LABEL,
        details=f"{date_range}, liczba intencji: {len(intentions)}",
    )


def read_values(record: Intention) -> IntentionInput:
    return IntentionInput(record.date, record.time, record.text)


def record_intention_edit(
    session: Session, editor: ParishEditor, action: AuditAction, record: Intention
) -> None:
    details = f"{format_full_date(record.date)}, godz. {format_time(record.time)}"
    record_edit(session, editor=editor, action=action, label=AUDIT_LABEL, details=details)


def create_intention(session: Session, *, editor: ParishEditor, values: IntentionInput) -> None:
    """Do nothing when the same Mass already has the same text."""
    record = Intention(parish_id=editor.parish.id, **asdict(values))
    lock_parish(session, parish_id=record.parish_id)
    stored = list_stored_intentions(session, parish_id=record.parish_id, dates=[record.date])
    if read_values(record) not in stored:
        session.add(record)
        record_intention_edit(session, editor, AuditAction.CREATE, record)


def update_intention(
    session: Session,
    *,
    editor: ParishEditor,
    intention_id: int,
    values: IntentionInput,
    expected_values: IntentionInput | None,
) -> None:
    parish_id = editor.parish.id
    lock_parish(session, parish_id=parish_id)
    record = bulletin.get_intention(session, parish_id=parish_id, intention_id=intention_id)
    previous_values = read_values(record)
    bulletin.update_intention(
        session, parish_id=parish_id, intention_id=intention_id, values=values
    )
    validate_expected_value(
        expected=expected_values, previous=previous_values, saved=read_values(record)
    )
    if session.is_modified(record):
        record_intention_edit(session, editor, AuditAction.UPDATE, record)


def delete_intention(
    session: Session,
    *,
    editor: ParishEditor,
    intention_id: int,
    expected_values: IntentionInput | None,
) -> None:
    parish_id = editor.parish.id
    lock_parish(session, parish_id=parish_id)
    if record := session.scalar(select(Intention).filter_by(id=intention_id, parish_id=parish_id)):
        validate_expected_value(expected=expected_values, previous=read_values(record))
        record_intention_edit(session, editor, AuditAction.DELETE, record)
        bulletin.delete_intention(session, parish_id=parish_id, intention_id=intention_id)
