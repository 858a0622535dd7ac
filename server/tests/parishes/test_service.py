from datetime import date

import pytest

from rozeta.core.errors import InvalidInputError
from rozeta.parishes.models import Church, MassTime, Parish
from rozeta.parishes.service import validate_church, validate_mass_time
from rozeta.parishes.types import Period, ServiceKind
from tests.factories.parishes import ParishFactory


def test_parish_photos_are_media_urls(session, client):
    parish = ParishFactory(photo_file_names=["front.jpg"])

    assert client.get(f"/parishes/{parish.id}").json()["photoUrls"] == ["/media/front.jpg"]


def test_unknown_parish_is_404(client):
    assert client.get("/parishes/999999").status_code == 404


def test_masstimes_omits_confession_by_default(add_mass, client):
    add_mass(time="08:00")
    add_mass(time="07:30", kind=ServiceKind.CONFESSION)

    assert [item["time"] for item in client.get("/masstimes").json()["items"]] == ["08:00"]


def test_website_without_a_scheme_gets_https():
    assert Parish(website="www.example.org").website == "https://www.example.org"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", " "),
        ("latitude", 23.72),
        ("phone", "84 664 00 00, 600 000 000"),
        ("email", "parafia.example.org"),
        ("stream_url", "rtmp://example.org/live"),
    ],
)
def test_invalid_parish_field_is_named(field, value):
    with pytest.raises(InvalidInputError) as error:
        Parish(**{field: value})

    assert error.value.field == field


@pytest.mark.parametrize(
    ("values", "expected_field"),
    [
        ({"time": "24:30"}, "time"),
        ({"weekday": 7}, "weekday"),
        ({"week_of_month": 0}, "week_of_month"),
        ({"end_time": "07:00"}, "end_time"),
        ({"period": Period.LENT, "excluded_period": Period.LENT}, "excluded_period"),
        ({"season_from": date(2027, 5, 1), "season_to": date(2027, 4, 1)}, "season_to"),
        ({"season_from": date(2027, 5, 1), "repeats_yearly": True}, "season_to"),
    ],
)
def test_invalid_mass_time_field_is_named(session, values, expected_field):
    with pytest.raises(InvalidInputError) as error:
        validate_mass_time(session, mass_time=MassTime(**{"weekday": 0, "time": "08:00"} | values))

    assert error.value.field == expected_field


def test_church_needs_both_coordinates_or_neither():
    with pytest.raises(InvalidInputError, match="both"):
        validate_church(church=Church(name="Ulów", latitude=50.4))
