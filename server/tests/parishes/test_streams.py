from datetime import date, datetime, timedelta

import pytest

from rozeta.core.clock import get_now
from rozeta.core.errors import InvalidInputError
from rozeta.core.resources import PublicResource
from rozeta.core.revisions import read_revisions
from rozeta.parishes.overrides import OverrideTimeInput, replace_day_override
from rozeta.parishes.streams import list_streams, set_stream_override
from rozeta.parishes.types import Period
from tests.factories.parishes import MassTimeFactory, ParishFactory


def is_live_at(session, instant):
    return list_streams(session, now=datetime.fromisoformat(instant))[0].stream_live_now


@pytest.mark.parametrize(
    ("time", "is_live"), [("07:54", False), ("07:55", True), ("09:15", True), ("09:16", False)]
)
def test_stream_is_live_from_5_minutes_before_to_75_after(session, add_mass, time, is_live):
    add_mass(time="08:00", is_streamed=True)

    assert is_live_at(session, f"2027-02-07T{time}+01:00") is is_live


@pytest.mark.parametrize(
    ("instant", "is_live"),
    [
        ("2028-03-26T05:54Z", False),
        ("2028-03-26T05:55Z", True),
        ("2027-10-31T06:54Z", False),
        ("2027-10-31T06:55Z", True),
    ],
)
def test_live_state_follows_the_wall_clock_on_both_clock_changes(
    session, add_mass, instant, is_live
):
    add_mass(time="08:00", is_streamed=True)

    assert is_live_at(session, instant) is is_live


def test_midnight_mass_is_live_on_the_next_date(session, parish):
    times = [OverrideTimeInput("24:00", is_streamed=True)]
    replace_day_override(session, parish_id=parish.id, day=date(2027, 12, 24), times=times)

    assert is_live_at(session, "2027-12-25T00:30+01:00")


def test_mass_without_a_stream_is_not_live(session, add_mass):
    add_mass(time="08:00")

    assert not is_live_at(session, "2027-02-07T08:10+01:00")


@pytest.mark.parametrize(("time", "is_live"), [("12:59", True), ("13:00", False)])
def test_editor_override_lasts_until_it_expires(session, parish, time_machine, time, is_live):
    time_machine.move_to("2027-02-03T12:00Z", tick=False)

    set_stream_override(
        session, parish_id=parish.id, is_live=True, expires_at=get_now() + timedelta(hours=1)
    )

    assert is_live_at(session, f"2027-02-03T{time}Z") is is_live


def test_editor_override_must_expire(session, parish):
    with pytest.raises(InvalidInputError, match="expires_at"):
        set_stream_override(session, parish_id=parish.id, is_live=False, expires_at=None)


def test_live_streams_precede_scheduled_ones(session, client, time_machine):
    for time in ("18:00", "12:00", "10:00"):
        MassTimeFactory(
            time=time, is_streamed=True, parish__name=time, parish__stream_url="https://example.org"
        )
    time_machine.move_to("2027-02-07T10:10+01:00")

    items = client.get("/streams").json()["items"]

    assert [(item["parishName"], item["streamLiveNow"]) for item in items] == [
        ("10:00", True),
        ("12:00", False),
        ("18:00", False),
    ]


def test_streams_use_the_seasonal_time(add_mass, client, time_machine):
    add_mass(time="09:15", period=Period.WINTER_TIME, is_streamed=True)
    add_mass(time="08:00", period=Period.SUMMER_TIME, is_streamed=True)
    time_machine.move_to("2027-07-11T06:00+02:00")

    assert client.get("/streams").json()["items"][0]["nextMass"]["time"] == "08:00"


def test_cached_parish_becomes_live_with_the_clock(add_mass, client, time_machine):
    add_mass(time="08:00", is_streamed=True)
    time_machine.move_to("2027-02-07T07:54+01:00")
    client.get("/parishes")

    time_machine.move_to("2027-02-07T07:55+01:00")

    assert client.get("/parishes").json()["items"][0]["streamLiveNow"] is True


def test_new_mass_time_changes_the_streams_revision(session, add_mass):
    previous_revision = read_revisions(session)[PublicResource.STREAMS]

    add_mass()

    assert read_revisions(session)[PublicResource.STREAMS] == previous_revision + 1


def test_streams_can_be_limited_to_one_parish(session):
    parish, _ = ParishFactory.create_batch(2, stream_url="https://tv.example.org")

    streams = list_streams(session, now=get_now(), parish_id=parish.id)

    assert [stream.parish_id for stream in streams] == [parish.id]
