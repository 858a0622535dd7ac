from datetime import UTC, date, datetime

import pytest

from rozeta.curia.announcements.grammar import format_celebration
from rozeta.events.models import Event
from rozeta.liturgical_calendar.service import list_calendar_days
from rozeta.liturgical_calendar.types import Rank
from rozeta.parishes.models import DayOverride, OverrideTime
from rozeta.parishes.types import Period
from tests.factories.parishes import MassTimeFactory, ParishFactory


@pytest.fixture
def get_body(priest_client):
    return lambda sunday: priest_client.get(f"/announcement-template?date={sunday}").json()["body"]


@pytest.fixture
def parish(session, priest):
    priest.parish = ParishFactory()
    for weekday, time in [(0, "08:00"), (0, "11:00"), (2, "17:00"), (5, "17:00")]:
        MassTimeFactory(parish=priest.parish, weekday=weekday, time=time)
    return priest.parish


@pytest.mark.parametrize(
    ("sunday", "expected_text"),
    [
        ("2027-01-31", "1. Dziś przypada IV Niedziela zwykła."),
        ("2027-01-10", "Dziś przypada święto Chrztu Pańskiego."),
        ("2027-05-23", "Dziś przypada uroczystość Najświętszej Trójcy."),
        ("2027-01-31", "– we wtorek, 2 lutego – święto Ofiarowania Pańskiego;"),
        ("2027-01-31", "– w piątek, 5 lutego – wspomnienie św. Agaty, dziewicy i męczennicy;"),
        ("2027-01-31", "W czwartek, 4 lutego, przypada pierwszy czwartek miesiąca."),
        ("2027-01-31", "W piątek, 5 lutego, przypada pierwszy piątek miesiąca."),
        ("2027-01-31", "W sobotę, 6 lutego, przypada pierwsza sobota miesiąca"),
        ("2027-01-03", "W środę, 6 stycznia, przypada święto nakazane."),
        ("2027-02-07", "W Środę Popielcową obowiązuje wstrzemięźliwość"),
        ("2027-03-21", "W Wielki Piątek obowiązuje wstrzemięźliwość"),
        ("2027-03-14", "W piątek, 19 marca, ze względu na uroczystość nie obowiązuje"),
        ("2027-11-21", "Za tydzień przypada I Niedziela Adwentu."),
        ("2027-11-28", "Dziś rozpoczynamy Adwent"),
        ("2099-12-27", "w piątek, 1 stycznia – uroczystość Świętej Bożej Rodzicielki Maryi"),
    ],
)
def test_template_announces_the_calendar_in_inflected_polish(get_body, sunday, expected_text):
    assert expected_text in get_body(sunday)


def test_every_fixed_celebration_gets_a_rank_noun(session):
    days = list_calendar_days(session, start_date=date(2027, 1, 1), end_date=date(2033, 12, 31))

    uninflected_names = {
        day.celebration.name
        for day in days
        if (day.celebration != day.temporal or day.celebration.rank is Rank.FEAST)
        and format_celebration(day.celebration) == day.celebration.name
    }

    assert uninflected_names == {"Wspomnienie wszystkich wiernych zmarłych"}


def test_good_friday_is_not_announced_as_a_first_friday(get_body):
    assert "pierwszy piątek" not in get_body("2026-03-29")


def test_weekday_gets_422(priest_client):
    assert priest_client.get("/announcement-template?date=2027-02-03").status_code == 422


def test_usual_hours_after_a_holy_day_are_not_announced(get_body, parish):
    assert "Zmiany" not in get_body("2027-01-10")


@pytest.mark.parametrize(
    ("times", "expected_hours"),
    [
        (["07:00", "09:30", "18:00"], "o godz. 7:00, 9:30 i 18:00."),
        ([], "nie będzie Mszy Świętej."),
    ],
)
def test_override_is_announced(session, get_body, parish, times, expected_hours):
    override_times = [OverrideTime(time=time) for time in times]
    session.add(DayOverride(parish=parish, date=date(2027, 2, 2), times=override_times))
    session.commit()

    assert f"– we wtorek, 2 lutego – {expected_hours}" in get_body("2027-01-31")


@pytest.mark.parametrize(
    ("sunday", "expected_text"),
    [
        ("2027-01-03", "w środę, 6 stycznia – o godz. 8:00 i 11:00 [sprawdź godziny]"),
        ("2027-12-19", "w piątek, 24 grudnia – o godz. 17:00 [sprawdź godziny]"),
        ("2027-03-21", "w czwartek, 25 marca – [uzupełnij godziny]"),
        ("2027-03-21", "w niedzielę, 28 marca – o godz. 8:00 i 11:00 [sprawdź godziny]"),
    ],
)
def test_unconfirmed_hours_are_marked_for_the_pastor(get_body, parish, sunday, expected_text):
    assert expected_text in get_body(sunday)


def test_missing_schedule_is_not_announced_as_a_cancellation(session, get_body, priest):
    priest.parish = ParishFactory()
    session.commit()

    assert "w środę, 6 stycznia – [uzupełnij godziny]" in get_body("2027-01-03")


def test_start_of_seasonal_hours_is_announced_as_one_range(get_body, parish):
    for weekday in (3, 4):
        MassTimeFactory(parish=parish, weekday=weekday, time="06:30", period=Period.ADVENT)

    assert "– od 1 grudnia do 2 grudnia – o godz. 6:30." in get_body("2027-11-28")


def test_event_is_announced_in_warsaw_time(session, get_body):
    start, end = (datetime(2027, 2, 6, hour, tzinfo=UTC) for hour in (9, 12))
    session.add(Event(title="Dzień skupienia", place="Katedra", start=start, end=end))
    session.commit()

    assert "w sobotę, 6 lutego, o godz. 10:00 – Dzień skupienia (Katedra)." in get_body(
        "2027-01-31"
    )
