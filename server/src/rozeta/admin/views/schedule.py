from dataclasses import asdict

from sqlalchemy import select
from sqlalchemy.orm import Session
from starlette.requests import Request

from rozeta.admin import lookups
from rozeta.admin.access import EDITORS
from rozeta.admin.fields.choices import CheckboxesField, ChoiceField, LookupField, SwitchField
from rozeta.admin.fields.rows import RowsField, Values
from rozeta.admin.fields.text import DateField, Field, TimeField
from rozeta.admin.formatting import WEEKDAY_LABELS, format_value, join_labels
from rozeta.admin.records.columns import (
    PARISH_COLUMN,
    PARISH_FILTER,
    Column,
    create_choice_filter,
    create_date_filters,
    get_parish_label,
)
from rozeta.admin.records.forms import Section
from rozeta.admin.records.list_view import Command, ListView
from rozeta.admin.records.parish_record_view import ParishRecordView
from rozeta.admin.records.record_view import RecordView
from rozeta.admin.transactions import run_in_transaction
from rozeta.admin.views.parishes import PARISH_FIELD, get_parish_url
from rozeta.core.errors import ConflictError
from rozeta.core.text import format_day_month
from rozeta.imports.cells import parse_date, parse_integer
from rozeta.parish_editing.push import notify_on_hours_change, notify_on_weekly_change
from rozeta.parishes import overrides
from rozeta.parishes.models import DayOverride, MassTime, Parish, ScheduleCell, ServiceTime
from rozeta.parishes.schemas import MassOccurrence
from rozeta.parishes.service import lock_parish, resolve_schedule_cell, validate_mass_time
from rozeta.parishes.types import (
    CELEBRATION_KINDS,
    LAST_WEEK_OF_MONTH,
    PERIOD_LABELS,
    SCHEDULE_COLUMN_LABELS,
    SERVICE_KIND_LABELS,
)

WEEK_LABELS = {
    **{number: f"{number}. w miesiącu" for number in range(1, 6)},
    LAST_WEEK_OF_MONTH: "Ostatni raz w miesiącu",
}
PUSH_NOTE = "O zmianie godzin Mszy parafianie dostaną powiadomienie."
WEEKLY_CHANGE_NOTE = (
    f"Dni z własnym porządkiem, np. potwierdzone święta, się nie zmienią. {PUSH_NOTE}"
)
MASS_TIME_KEY_NAMES = (
    "parish_id", "church_id", "kind", "weekday", "time", "end_time", "week_of_month",
    "period", "excluded_period", "season_from", "season_to",
)  # fmt: skip
SERVICE_TIME_FIELDS = (
    TimeField("time", "Godzina", required=True, width=2),
    TimeField("end_time", "Do godziny", width=2),
    ChoiceField("kind", "Rodzaj", labels=SERVICE_KIND_LABELS, required=True),
    LookupField(
        "church_id",
        "Kościół",
        lookup=lookups.CHURCHES,
        parent_field="parish_id",
        placeholder="Kościół parafialny",
        width=4,
    ),
    Field("note", "Dopisek", width=8),
    SwitchField("is_streamed", "Transmitowana", width=4),
)


def format_time_range(record: ServiceTime | MassOccurrence) -> str:
    return "–".join(filter(None, (record.time, record.end_time)))


def describe_override(record: DayOverride) -> str:
    masses = (item for item in record.times if item.kind in CELEBRATION_KINDS)
    return join_labels(*map(format_time_range, masses)) or "Nie ma Mszy Świętej"


def describe_conditions(record: MassTime) -> str:
    format_date = format_day_month if record.repeats_yearly else format_value
    return join_labels(
        record.church.name if record.church else None,
        record.note,
        WEEK_LABELS[record.week_of_month].lower() if record.week_of_month else None,
        f"tylko: {PERIOD_LABELS[record.period]}" if record.period else None,
        f"oprócz: {PERIOD_LABELS[record.excluded_period]}" if record.excluded_period else None,
        f"od {format_date(record.season_from)}" if record.season_from else None,
        f"do {format_date(record.season_to)}" if record.season_to else None,
        "transmisja" if record.is_streamed else None,
    )


def validate_unique_mass_time(session: Session, record: MassTime) -> None:
    """The app lists duplicates once, so correcting one of them would leave the old time listed."""
    key = {name: getattr(record, name) for name in MASS_TIME_KEY_NAMES}
    if session.scalar(select(MassTime.id).filter_by(**key).where(MassTime.id != record.id)):
        raise ConflictError(
            f"Parish {record.parish_id} already has weekday={record.weekday} time={record.time}.",
            polish=f"{WEEKDAY_LABELS[record.weekday]}, {record.time} jest już w planie parafii.",
            field="time",
        )


class MassTimeView(RecordView[MassTime]):
    model = MassTime
    key = "mass-times"
    roles = EDITORS
    menu_label = "Stałe godziny"
    description = "Cotygodniowe Msze Święte, spowiedź i adoracja."
    create_label = "Dodaj stałą godzinę"
    deletion_note = WEEKLY_CHANGE_NOTE
    parents = (MassTime.parish, MassTime.church)
    search_columns = (Parish.name, Parish.town, MassTime.time, MassTime.note)
    default_order = (MassTime.parish_id, MassTime.weekday, MassTime.time)
    columns = (
        PARISH_COLUMN,
        Column("weekday", "Dzień", labels=WEEKDAY_LABELS),
        Column("time", "Godzina", read=format_time_range),
        Column("kind", "Rodzaj", labels=SERVICE_KIND_LABELS),
        Column("conditions", "Uwagi", read=describe_conditions),
    )
    filters = (
        PARISH_FILTER,
        create_choice_filter("weekday", "Dzień", WEEKDAY_LABELS),
        create_choice_filter("kind", "Rodzaj", SERVICE_KIND_LABELS),
    )
    sections = (
        Section(
            "Dzień i godzina",
            PARISH_FIELD,
            CheckboxesField(
                "weekdays",
                "Dni tygodnia",
                labels=WEEKDAY_LABELS,
                required=True,
                exclude_from_edit=True,
            ),
            ChoiceField(
                "weekday",
                "Dzień tygodnia",
                labels=WEEKDAY_LABELS,
                required=True,
                exclude_from_create=True,
                width=12,
            ),
            *SERVICE_TIME_FIELDS,
            description=WEEKLY_CHANGE_NOTE,
        ),
        Section(
            "Ograniczenia",
            ChoiceField(
                "week_of_month", "Jak często", labels=WEEK_LABELS, empty_label="Co tydzień"
            ),
            ChoiceField("period", "Tylko w okresie", labels=PERIOD_LABELS, empty_label="Cały rok"),
            ChoiceField("excluded_period", "Z wyjątkiem okresu", labels=PERIOD_LABELS),
            DateField("season_from", "Od dnia", width=4),
            DateField("season_to", "Do dnia", width=4),
            SwitchField("repeats_yearly", "Te daty wracają co roku", width=4),
            description="Pomiń tę część, jeśli godzina obowiązuje co tydzień przez cały rok.",
        ),
    )

    def get_record_label(self, session: Session, record: MassTime) -> str:
        return f"{WEEKDAY_LABELS[record.weekday]}, {self.get_creation_label(session, record)}"

    def get_creation_label(self, session: Session, record: MassTime) -> str:
        return (
            f"{SERVICE_KIND_LABELS[record.kind]} {record.time} ({get_parish_label(record.parish)})"
        )

    def save_record(self, session: Session, record: MassTime, values: Values) -> MassTime:
        with notify_on_weekly_change(session, parish_id=values.get("parish_id", record.parish_id)):
            if record.id:
                return super().save_record(session, record, values)
            for weekday in values.pop("weekdays"):
                record = super().save_record(session, MassTime(weekday=weekday), values)
            return record

    def delete_record(self, session: Session, record: MassTime) -> None:
        with notify_on_weekly_change(session, parish_id=record.parish_id):
            session.delete(record)

    def store_record(self, session: Session, record: MassTime) -> None:
        validate_mass_time(session, mass_time=record)
        validate_unique_mass_time(session, record)
        session.add(record)


async def load_current_times(request: Request) -> list[Values]:
    """Prefill a new override with the times that the app lists on the requested date."""
    query = request.query_params
    if not (query.get("parish_id") and query.get("date")):
        return [{}]
    times = await run_in_transaction(
        request,
        overrides.list_day_times,
        parish_id=parse_integer(query["parish_id"]),
        day=parse_date(query["date"]),
    )
    return [asdict(item) for item in times]


class DayOverrideView(ParishRecordView[DayOverride]):
    model = DayOverride
    key = "overrides"
    roles = EDITORS
    menu_label = "Zmiany godzin"
    description = "Porządek na jeden dzień: święto, odpust albo odwołana Msza."
    create_label = "Zmień godziny jednego dnia"
    deletion_note = f"Dzień wróci do stałych godzin, a święto straci potwierdzenie. {PUSH_NOTE}"
    parents = (DayOverride.parish,)
    children = (DayOverride.times,)
    search_columns = (Parish.name, Parish.town)
    default_order = (DayOverride.date.desc(),)
    columns = (
        PARISH_COLUMN,
        Column("date", "Dzień"),
        Column("times", "Godziny Mszy", read=describe_override),
    )
    filters = (PARISH_FILTER, *create_date_filters(DayOverride.date))
    sections = (
        Section(
            "Dzień", PARISH_FIELD, DateField("date", "Data", required=True, exclude_from_edit=True)
        ),
        Section(
            "Godziny w tym dniu",
            RowsField(
                "times",
                "Godziny",
                row_fields=SERVICE_TIME_FIELDS,
                add_label="Dodaj godzinę",
                default=load_current_times,
            ),
            description="Ta lista zastępuje wszystkie stałe godziny, a pusta oznacza, że nie ma "
            f"Mszy. Pasterkę wpisz 24 grudnia o 24:00. {PUSH_NOTE}",
        ),
    )

    def get_record_label(self, session: Session, record: DayOverride) -> str:
        return f"Godziny {format_value(record.date)} ({get_parish_label(record.parish)})"

    def save_record(self, session: Session, record: DayOverride, values: Values) -> DayOverride:
        parish_id, day = values.get("parish_id", record.parish_id), values.get("date", record.date)
        lock_parish(session, parish_id=parish_id)
        if not record.id and overrides.find_day_override(session, parish_id=parish_id, day=day):
            raise ConflictError(
                f"Parish {parish_id} already has an override on {day}.",
                polish="Ten dzień ma już własne godziny. Popraw je na stronie parafii.",
                field="date",
            )
        times = [overrides.OverrideTimeInput(**row) for row in values["times"]]
        with notify_on_hours_change(session, parish_id=parish_id, day=day):
            return overrides.replace_day_override(
                session, parish_id=parish_id, day=day, times=times
            )

    def delete_record(self, session: Session, record: DayOverride) -> None:
        with notify_on_hours_change(session, parish_id=record.parish_id, day=record.date):
            overrides.delete_day_override(session, parish_id=record.parish_id, day=record.date)


class ScheduleCellView(ListView[ScheduleCell]):
    model = ScheduleCell
    key = "schedule-cells"
    roles = EDITORS
    menu_label = "Do sprawdzenia"
    description = (
        "Godziny, których import nie odczytał jednoznacznie. Aplikacja pokazuje je dosłownie, "
        "dopóki nie wpiszesz ich na stronie parafii."
    )
    empty_message = "Wszystkie zaimportowane godziny zostały odczytane."
    base_clauses = (~ScheduleCell.is_parsed,)
    parents = (ScheduleCell.parish,)
    search_columns = (Parish.name, Parish.town, ScheduleCell.text)
    columns = (
        Column(
            "parish",
            "Parafia",
            read=PARISH_COLUMN.read,
            build_link=lambda record: get_parish_url(record.parish_id),
        ),
        Column("column", "Kolumna", labels=SCHEDULE_COLUMN_LABELS),
        Column("text", "Tekst z pliku"),
    )
    commands = (
        Command(
            "resolve",
            "Oznacz jako wpisane",
            "Aplikacja nie pokazuje już tekstu z pliku.",
            run=lambda session, record, _: resolve_schedule_cell(session, cell_id=record.id),
            is_available=lambda record: not record.is_parsed,
        ),
    )

    def get_record_label(self, session: Session, record: ScheduleCell) -> str:
        return get_parish_label(record.parish)
