from collections import Counter
from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from rozeta.liturgical_calendar.models import CalendarOverride, FixedCelebration
from rozeta.liturgical_calendar.national import load_national_calendar
from rozeta.liturgical_calendar.precedence import compute_year
from rozeta.liturgical_calendar.service import get_calendar_days, list_calendar_days
from rozeta.liturgical_calendar.types import Celebration, Rank, ScheduledCelebration

MOVABLE_SOLEMNITIES = {
    "easter_sunday",
    "ascension",
    "pentecost",
    "trinity",
    "corpus_christi",
    "sacred_heart",
    "christ_king",
}


def get_day(session, iso_date):
    return get_calendar_days(session, [date.fromisoformat(iso_date)])[0]


@pytest.fixture
def all_days(session):
    return list_calendar_days(session, start_date=date(2018, 1, 1), end_date=date(2099, 12, 31))


@pytest.mark.parametrize(
    ("iso_date", "name", "color"),
    [
        ("2027-01-03", "II Niedziela po Narodzeniu Pańskim", "white"),
        ("2027-01-06", "Objawienie Pańskie", "white"),
        ("2027-02-03", "Środa IV tygodnia zwykłego", "green"),
        ("2024-02-14", "Środa Popielcowa", "violet"),
        ("2027-03-07", "IV Niedziela Wielkiego Postu", "rose"),
        ("2027-03-26", "Wielki Piątek Męki Pańskiej", "red"),
        ("2026-05-03", "V Niedziela Wielkanocna", "white"),
        ("2027-05-09", "Wniebowstąpienie Pańskie", "white"),
        ("2027-05-17", "Najświętszej Maryi Panny, Matki Kościoła", "white"),
        ("2027-05-27", "Najświętszego Ciała i Krwi Chrystusa", "white"),
        ("2027-10-31", "XXXI Niedziela zwykła", "green"),
        ("2027-12-26", "Świętej Rodziny Jezusa, Maryi i Józefa", "white"),
        ("2022-12-30", "Świętej Rodziny Jezusa, Maryi i Józefa", "white"),
    ],
)
def test_day_has_ordo_name_and_color(session, iso_date, name, color):
    celebration = get_day(session, iso_date).celebration

    assert (celebration.name, celebration.color) == (name, color)


@pytest.mark.parametrize(
    ("iso_date", "celebration_id"),
    [
        ("2027-04-05", "annunciation_of_the_lord"),
        ("2035-03-17", "joseph_spouse_of_mary"),
        ("2023-03-20", "joseph_spouse_of_mary"),
        ("2022-06-23", "nativity_of_john_the_baptist"),
        ("2025-04-28", "adalbert_of_prague_bishop"),
        ("2026-05-02", "our_lady_queen_of_poland"),
        ("2024-12-08", "immaculate_conception_of_the_blessed_virgin_mary"),
    ],
)
def test_impeded_solemnity_follows_norms_and_decrees(session, iso_date, celebration_id):
    assert get_day(session, iso_date).celebration.id == celebration_id


def test_lenten_memorial_is_optional_and_violet(session):
    (memorial,) = get_day(session, "2027-02-23").optional_celebrations

    assert (memorial.rank, memorial.color) == ("optional", "violet")


def test_coinciding_obligatory_memorials_become_optional(session):
    day = get_day(session, "2027-06-05")

    assert (day.celebration.rank, len(day.optional_celebrations)) == ("weekday", 2)


def test_cycles_change_on_first_sunday_of_advent(session):
    days = [get_day(session, "2027-11-27"), get_day(session, "2027-11-28")]

    assert [(day.sunday_cycle, day.weekday_cycle) for day in days] == [("B", "I"), ("C", "II")]


def test_weekday_obligations_are_the_polish_six(session):
    days = list_calendar_days(session, start_date=date(2029, 1, 1), end_date=date(2029, 12, 31))

    dates = [
        f"{day.date:%m-%d}" for day in days if day.is_holy_day_of_obligation and not day.is_sunday
    ]

    assert dates == ["01-01", "01-06", "05-31", "08-15", "11-01", "12-25"]


def test_diocesan_solemnity_replaces_ordinary_sunday(session):
    session.add(
        FixedCelebration(
            id="patron",
            name="Patronki diecezji",
            month=7,
            day=4,
            rank="solemnity",
            color="white",
            precedence=4,
        )
    )
    session.commit()

    assert get_day(session, "2027-07-04").celebration.id == "patron"


def test_override_without_date_omits_celebration_for_one_year(session):
    session.add(CalendarOverride(celebration_id="thomas_apostle", year=2027))

    assert get_day(session, "2027-07-03").celebration.rank == "weekday"
    assert get_day(session, "2028-07-03").celebration.id == "thomas_apostle"


def test_reloading_national_calendar_keeps_edits(session):
    session.get(FixedCelebration, "thomas_apostle").name = "Św. Tomasza, patrona diecezji"

    load_national_calendar(session)

    assert get_day(session, "2027-07-03").celebration.name == "Św. Tomasza, patrona diecezji"


def test_every_supported_date_has_a_named_day(all_days):
    assert len({day.date for day in all_days if day.celebration.name}) == 29950


def test_every_solemnity_occurs_once_in_every_year(session, all_days):
    fixed_ids = {
        record.id for record in session.query(FixedCelebration).filter_by(rank="solemnity")
    }
    counts = Counter((day.date.year, day.celebration.id) for day in all_days)

    assert {
        counts[year, key] for year in range(2018, 2100) for key in fixed_ids | MOVABLE_SOLEMNITIES
    } == {1}


@given(
    year=st.integers(2018, 2099),
    days=st.lists(st.dates(date(2001, 1, 1), date(2001, 12, 31)), max_size=12),
)
def test_any_diocesan_solemnities_each_occur_once(year, days):
    entries = [
        ScheduledCelebration(
            day.replace(year=year),
            Celebration(f"patron_{index}", "Patrona", Rank.SOLEMNITY, "white", 4),
        )
        for index, day in enumerate(days)
    ]

    ids = [day.celebration.id for day in compute_year(year, entries).values()]

    assert [ids.count(entry.celebration.id) for entry in entries] == [1] * len(entries)
