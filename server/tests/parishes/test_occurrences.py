from datetime import date

import pytest

from rozeta.parishes.types import Period
from tests.factories.parishes import ChurchFactory, MassTimeFactory

SUNDAY, TUESDAY, FRIDAY = 0, 2, 5


@pytest.fixture
def regular_hours(add_mass):
    add_mass(weekday=SUNDAY, time="08:00")
    add_mass(weekday=SUNDAY, time="11:00")
    for weekday in range(1, 7):
        add_mass(weekday=weekday, time="17:00")


def list_confirmations(schedule):
    return [(item["time"], item["isConfirmed"]) for item in schedule["items"]]


@pytest.mark.usefixtures("regular_hours")
@pytest.mark.parametrize(
    "day",
    [
        "2028-01-06",
        "2027-01-01",
        "2027-03-29",
        "2027-05-27",
        "2028-08-15",
        "2027-11-01",
        "2027-12-25",
        "2028-12-26",
    ],
)
def test_weekday_feast_has_unconfirmed_sunday_hours(get_schedule, day):
    assert list_confirmations(get_schedule(day)) == [("08:00", False), ("11:00", False)]


@pytest.mark.usefixtures("regular_hours")
@pytest.mark.parametrize("day", ["2027-02-10", "2027-11-02", "2027-12-24"])
def test_special_weekday_has_unconfirmed_regular_hours(get_schedule, day):
    assert list_confirmations(get_schedule(day)) == [("17:00", False)]


@pytest.mark.usefixtures("regular_hours")
@pytest.mark.parametrize("day", ["2027-03-28", "2027-08-15"])
def test_feast_on_sunday_is_unconfirmed(get_schedule, day):
    assert list_confirmations(get_schedule(day)) == [("08:00", False), ("11:00", False)]


@pytest.mark.usefixtures("regular_hours")
@pytest.mark.parametrize("day", ["2027-02-04", "2027-12-08"])
def test_weekday_without_obligation_is_confirmed(get_schedule, day):
    assert list_confirmations(get_schedule(day)) == [("17:00", True)]


@pytest.mark.usefixtures("regular_hours")
@pytest.mark.parametrize("day", ["2027-03-25", "2027-03-26", "2027-03-27"])
def test_triduum_is_unpublished_without_an_override(get_schedule, parish, day):
    schedule = get_schedule(day)

    assert schedule["items"] == []
    assert schedule["parishDays"] == [{"parishId": parish.id, "date": day, "status": "unpublished"}]


def test_schedule_names_its_feasts(get_schedule):
    assert get_schedule("2027-02-10")["feasts"] == [
        {"date": "2027-02-10", "name": "Środa Popielcowa", "isObligation": False, "note": None}
    ]


@pytest.mark.parametrize(
    ("day", "expected_note"),
    [
        ("2027-03-25", None),
        ("2027-03-26", "W Wielki Piątek nie ma Mszy Świętej. Sprawuje się Liturgię Męki Pańskiej."),
        ("2027-03-27", "W ciągu dnia nie ma Mszy. Wigilia Paschalna zaczyna się po zmroku."),
        ("2027-03-28", None),
    ],
)
def test_only_days_without_mass_have_a_note(get_schedule, day, expected_note):
    assert get_schedule(day)["feasts"][0]["note"] == expected_note


@pytest.mark.parametrize(
    ("day", "expected_time"),
    [
        ("2028-03-19", "09:15"),
        ("2028-03-26", "08:00"),
        ("2027-07-11", "08:00"),
        ("2027-10-24", "08:00"),
        ("2027-10-31", "09:15"),
    ],
)
def test_hours_switch_on_the_day_of_each_clock_change(add_mass, list_times, day, expected_time):
    add_mass(time="09:15", period=Period.WINTER_TIME)
    add_mass(time="08:00", period=Period.SUMMER_TIME)

    assert list_times(day) == [expected_time]


@pytest.mark.parametrize(
    ("day", "is_confirmed"), [("2027-04-18", False), ("2027-07-11", True), ("2027-09-12", False)]
)
def test_summer_hours_without_dates_are_unconfirmed_near_the_switch(
    add_mass, get_schedule, day, is_confirmed
):
    add_mass(period=Period.SUMMER)

    assert list_confirmations(get_schedule(day)) == [("08:00", is_confirmed)]


@pytest.mark.parametrize(
    ("week_of_month", "day", "expected_times"),
    [
        (1, "2027-02-05", ["16:00"]),
        (1, "2027-02-12", []),
        (-1, "2027-02-19", []),
        (-1, "2027-02-26", ["16:00"]),
    ],
)
def test_monthly_mass_applies_in_its_week(add_mass, list_times, week_of_month, day, expected_times):
    add_mass(weekday=FRIDAY, time="16:00", week_of_month=week_of_month)

    assert list_times(day) == expected_times


def test_first_sunday_mass_does_not_apply_on_epiphany(add_mass, list_times):
    add_mass(weekday=SUNDAY, week_of_month=1)

    assert list_times("2028-01-06") == []


@pytest.mark.parametrize(
    ("day", "expected_times"),
    [("2027-12-07", ["06:30"]), ("2028-12-05", ["06:30"]), ("2027-12-28", [])],
)
def test_advent_mass_follows_the_calendar(add_mass, list_times, day, expected_times):
    add_mass(weekday=TUESDAY, time="06:30", period=Period.ADVENT)

    assert list_times(day) == expected_times


@pytest.mark.parametrize(("day", "expected_times"), [("2027-08-29", []), ("2027-09-05", ["08:00"])])
def test_excluded_period_removes_the_mass(add_mass, list_times, day, expected_times):
    add_mass(excluded_period=Period.JULY_AUGUST)

    assert list_times(day) == expected_times


@pytest.mark.parametrize(
    ("repeats_yearly", "day", "expected_times"),
    [
        (False, "2027-11-07", ["08:00"]),
        (False, "2028-02-06", ["08:00"]),
        (False, "2029-01-14", []),
        (True, "2029-01-14", ["08:00"]),
        (True, "2029-02-11", []),
    ],
)
def test_season_window_is_inclusive_and_can_wrap_the_year(
    add_mass, list_times, repeats_yearly, day, expected_times
):
    add_mass(
        season_from=date(2027, 11, 7), season_to=date(2028, 2, 6), repeats_yearly=repeats_yearly
    )

    assert list_times(day) == expected_times


def test_two_rules_for_one_mass_give_one_occurrence(add_mass, get_schedule):
    add_mass(weekday=FRIDAY, is_streamed=True)
    add_mass(weekday=FRIDAY, week_of_month=1, note="dla chorych")

    items = get_schedule("2027-02-05")["items"]

    assert [(item["note"], item["isStreamed"]) for item in items] == [("dla chorych", True)]


def test_filial_mass_names_its_church(add_mass, get_schedule, parish):
    add_mass()
    add_mass(church=ChurchFactory(parish=parish, name="Ulów"))

    assert [item["churchName"] for item in get_schedule("2027-02-07")["items"]] == [None, "Ulów"]


def test_parish_id_limits_the_occurrences(add_mass, client, parish):
    add_mass(time="09:00")
    MassTimeFactory(time="10:00")

    response = client.get(f"/mass-occurrences?from=2027-02-07&to=2027-02-07&parishId={parish.id}")

    assert [item["time"] for item in response.json()["items"]] == ["09:00"]


def test_range_over_31_days_is_refused(client):
    assert client.get("/mass-occurrences?from=2027-01-01&to=2027-02-01").status_code == 422
