from datetime import UTC, datetime

import pytest
import time_machine

from rozeta.core.clock import WARSAW
from rozeta.core.errors import InvalidInputError
from rozeta.events.service import save_event
from tests.factories.news import EventFactory

AUGUST = {"from": "2027-08-01", "to": "2027-08-31"}


def list_titles(client, params=None):
    return [item["title"] for item in client.get("/events", params=params).json()["items"]]


def test_event_has_the_documented_fields(client):
    event = EventFactory(type="retreat", lat=50.5, lng=23.4, description="Opis")

    assert client.get(f"/events/{event.id}").json() == {
        "id": event.id,
        "type": "retreat",
        "title": "Rekolekcje",
        "start": "2090-07-10T07:00:00Z",
        "end": "2090-07-10T09:00:00Z",
        "place": "Olszanka",
        "lat": 50.5,
        "lng": 23.4,
        "description": "Opis",
    }


@time_machine.travel(datetime(2027, 2, 15, tzinfo=UTC))
def test_default_list_starts_with_the_current_month(client):
    for title, month in (("Marzec", 3), ("Luty", 2), ("Styczeń", 1)):
        EventFactory(title=title, start=datetime(2027, month, 2, tzinfo=UTC))

    assert list_titles(client) == ["Luty", "Marzec"]


def test_range_includes_an_event_that_started_before_it(client):
    EventFactory(start=datetime(2027, 7, 30, tzinfo=UTC), end=datetime(2027, 8, 2, tzinfo=UTC))

    assert list_titles(client, AUGUST) == ["Rekolekcje"]


def test_range_ends_at_midnight_in_warsaw(client):
    EventFactory(start=datetime(2027, 9, 1, 0, 30, tzinfo=WARSAW))

    assert list_titles(client, AUGUST) == []


def test_list_filters_by_type(client):
    EventFactory(title="Wilno", type="pilgrimage")
    EventFactory(type="retreat")

    assert list_titles(client, {"type": "pilgrimage"}) == ["Wilno"]


@pytest.mark.parametrize(
    "query", ["from=2027-01-01", "from=2027-02-01&to=2027-01-01", "from=2027-01-01&to=2029-01-01"]
)
def test_invalid_range_gets_422(client, query):
    assert client.get(f"/events?{query}").status_code == 422


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"end": datetime(2090, 7, 9, tzinfo=UTC)}, "end"),
        ({"end": None}, "end"),
        ({"start": datetime(207, 7, 9, tzinfo=UTC)}, "start"),
        ({"lat": 50.5}, "lng"),
        ({"lat": 91, "lng": 20}, "lat"),
    ],
)
def test_invalid_event_error_names_the_field(session, fields, expected_field):
    with pytest.raises(InvalidInputError) as error:
        save_event(session, event=EventFactory.build(**fields))

    assert error.value.field == expected_field
