from datetime import date

import pytest

from rozeta.core.errors import InvalidInputError
from rozeta.parishes import overrides
from rozeta.parishes.overrides import OverrideTimeInput
from rozeta.parishes.types import ServiceKind
from tests.factories.parishes import ChurchFactory

ORDINARY_SUNDAY = date(2027, 2, 7)
GOOD_FRIDAY = date(2027, 3, 26)
CHRISTMAS_EVE = date(2027, 12, 24)
EPIPHANY = date(2028, 1, 6)


@pytest.fixture
def replace_day(session, parish):
    def replace_and_commit(day, *times):
        overrides.replace_day_override(session, parish_id=parish.id, day=day, times=times)
        session.commit()

    return replace_and_commit


def test_override_replaces_the_weekly_times(add_mass, replace_day, list_times):
    add_mass(time="08:00")

    replace_day(ORDINARY_SUNDAY, OverrideTimeInput("9.30"))

    assert list_times(ORDINARY_SUNDAY) == ["09:30"]


def test_second_override_replaces_the_first(replace_day, list_times):
    replace_day(ORDINARY_SUNDAY, OverrideTimeInput("09:30"))

    replace_day(ORDINARY_SUNDAY, OverrideTimeInput("10:00"))

    assert list_times(ORDINARY_SUNDAY) == ["10:00"]


def test_emptied_override_cancels_a_cached_day(replace_day, get_schedule):
    replace_day(ORDINARY_SUNDAY, OverrideTimeInput("09:30"))
    get_schedule(ORDINARY_SUNDAY)

    replace_day(ORDINARY_SUNDAY)

    schedule = get_schedule(ORDINARY_SUNDAY)
    assert (schedule["items"], schedule["parishDays"][0]["status"]) == ([], "cancelled")


def test_midnight_mass_ends_christmas_eve(replace_day, list_times):
    replace_day(CHRISTMAS_EVE, OverrideTimeInput("24:00"), OverrideTimeInput("07:00"))

    assert list_times(CHRISTMAS_EVE) == ["07:00", "24:00"]


def test_good_friday_refuses_a_mass(replace_day):
    with pytest.raises(InvalidInputError, match="Good Friday"):
        replace_day(GOOD_FRIDAY, OverrideTimeInput("18:00"))


def test_good_friday_liturgy_publishes_the_day(replace_day, get_schedule):
    replace_day(GOOD_FRIDAY, OverrideTimeInput("18:00", kind=ServiceKind.LITURGY))

    schedule = get_schedule(GOOD_FRIDAY)
    assert (schedule["items"][0]["kind"], schedule["parishDays"]) == ("liturgy", [])


def test_church_of_another_parish_is_refused(replace_day):
    with pytest.raises(InvalidInputError, match="does not belong"):
        replace_day(ORDINARY_SUNDAY, OverrideTimeInput("09:00", church_id=ChurchFactory().id))


def test_confirmation_keeps_the_listed_hours(session, parish, add_mass, get_schedule):
    add_mass(church=ChurchFactory(parish=parish), note="suma", is_streamed=True)
    [unconfirmed_item] = get_schedule(EPIPHANY)["items"]

    overrides.confirm_day_hours(session, parish_id=parish.id, day=EPIPHANY)
    session.commit()

    assert get_schedule(EPIPHANY)["items"] == [unconfirmed_item | {"isConfirmed": True}]


def test_day_without_hours_cannot_be_confirmed(session, parish):
    with pytest.raises(InvalidInputError, match="no hours to confirm"):
        overrides.confirm_day_hours(session, parish_id=parish.id, day=GOOD_FRIDAY)


def test_deleted_override_restores_the_weekly_times(
    session, parish, add_mass, replace_day, list_times
):
    add_mass(time="08:00")
    replace_day(ORDINARY_SUNDAY, OverrideTimeInput("09:30"))

    overrides.delete_day_override(session, parish_id=parish.id, day=ORDINARY_SUNDAY)
    session.commit()

    assert list_times(ORDINARY_SUNDAY) == ["08:00"]
