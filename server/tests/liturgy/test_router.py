from datetime import date

import pytest
import time_machine

from rozeta.liturgy.models import PrimaryMass
from tests.factories.liturgy import ReadingSetFactory, build_readings


def get_bundle(client, iso_date):
    return client.get("/day-bundles", params={"date": iso_date}).json()["items"][0]


def get_primary_formulary(client, iso_date):
    formulary_id = client.get(f"/days/{iso_date}").json()["primaryFormularyId"]
    return client.get(f"/formularies/{formulary_id}").json()


def list_references(formulary):
    return [
        [passage["reference"] for passage in (section, *section["alternatives"])]
        for section in formulary["sections"]
    ]


@pytest.fixture
def christmas_and_triduum(session):
    ReadingSetFactory(celebration_id="advent_dec_24", gospel="Łk 1, 67-79")
    for mass_type, gospel in [
        ("vigil", "Mt 1, 1-25"),
        ("night", "Łk 2, 1-14"),
        ("day", "J 1, 1-18"),
    ]:
        ReadingSetFactory(celebration_id="nativity_of_the_lord", mass_type=mass_type, gospel=gospel)
    ReadingSetFactory(celebration_id="holy_thursday", mass_type="chrism", gospel="Łk 4, 16-21")
    ReadingSetFactory(celebration_id="holy_thursday", mass_type="evening", gospel="J 13, 1-15")
    ReadingSetFactory(celebration_id="easter_vigil", mass_type="night", gospel="Mk 16, 1-7")


@pytest.mark.usefixtures("christmas_and_triduum")
@pytest.mark.parametrize(
    ("iso_date", "gospel"),
    [
        ("2027-12-24", "Łk 1, 67-79"),
        ("2027-12-25", "J 1, 1-18"),
        ("2027-03-25", "J 13, 1-15"),
        ("2027-03-27", "Mk 16, 1-7"),
    ],
)
def test_primary_mass_on_days_with_several(client, iso_date, gospel):
    assert list_references(get_primary_formulary(client, iso_date)) == [[gospel]]


@pytest.mark.usefixtures("christmas_and_triduum")
def test_vigil_and_night_masses_are_offered_on_the_eve(client):
    titles = [formulary["title"] for formulary in get_bundle(client, "2027-12-24")["formularies"]]

    assert titles == ["Z dnia", "Msza wigilii", "Msza w nocy"]


def test_vigil_never_replaces_unpublished_readings_of_the_eve(client):
    ReadingSetFactory(celebration_id="nativity_of_the_lord", mass_type="vigil")

    assert get_primary_formulary(client, "2027-12-24")["sections"] == []


def test_transferred_solemnity_brings_its_readings_and_audio(client):
    ReadingSetFactory(celebration_id="easter_2_monday", audio_file_name="monday.mp3")
    ReadingSetFactory(
        celebration_id="annunciation_of_the_lord", gospel="Łk 1, 26-38", audio_file_name="feast.mp3"
    )

    (formulary,) = get_bundle(client, "2027-04-05")["formularies"]

    assert (formulary["celebrationName"], formulary["color"]) == ("Zwiastowanie Pańskie", "white")
    assert (list_references(formulary), formulary["audioUrl"]) == (
        [["Łk 1, 26-38"]],
        "/media/feast.mp3",
    )


def test_memorial_uses_weekday_readings(client):
    ReadingSetFactory(celebration_id="ordinary_2_thursday", gospel="Mk 3, 7-12")
    ReadingSetFactory(celebration_id="agnes_of_rome_virgin", gospel="Mt 13, 44-46")

    assert list_references(get_primary_formulary(client, "2027-01-21")) == [["Mk 3, 7-12"]]


def test_memorial_with_proper_readings_uses_its_own(client):
    ReadingSetFactory(celebration_id="ordinary_24_wednesday", gospel="Łk 7, 31-35")
    ReadingSetFactory(celebration_id="our_lady_of_sorrows", gospel="J 19, 25-27")

    assert list_references(get_primary_formulary(client, "2027-09-15")) == [["J 19, 25-27"]]


def test_editor_can_mark_another_primary(client, session):
    session.add(
        PrimaryMass(date=date(2027, 1, 21), celebration_id="agnes_of_rome_virgin", mass_type="day")
    )
    ReadingSetFactory(celebration_id="agnes_of_rome_virgin")

    assert get_primary_formulary(client, "2027-01-21")["title"] == "Św. Agnieszki"


def test_cycle_selects_readings(client):
    ReadingSetFactory(celebration_id="advent_1_sunday", sunday_cycle="B", gospel="Mk 13, 33-37")
    ReadingSetFactory(celebration_id="advent_1_sunday", sunday_cycle="C", gospel="Łk 21, 25-28")

    assert list_references(get_primary_formulary(client, "2027-11-28")) == [["Łk 21, 25-28"]]


def test_gospel_for_every_year_joins_first_reading_of_cycle(client):
    ReadingSetFactory(gospel="Mk 6, 1-6")
    ReadingSetFactory(weekday_cycle="I", readings=build_readings(first_reading="Hbr 12, 4-7"))

    assert list_references(get_primary_formulary(client, "2027-02-03")) == [
        ["Hbr 12, 4-7"],
        ["Mk 6, 1-6"],
    ]


@pytest.mark.parametrize(
    ("iso_date", "expected"),
    [
        ("2027-02-02", [["Ml 3", "Hbr 2"], ["Ps 24"], ["Łk 2"]]),
        ("2025-02-02", [["Ml 3"], ["Ps 24"], ["Hbr 2"], ["Łk 2"]]),
    ],
)
def test_feast_of_the_lord_has_two_readings_only_on_sunday(client, iso_date, expected):
    readings = build_readings(
        first_reading="Ml 3", psalm="Ps 24", second_reading="Hbr 2", gospel="Łk 2"
    )
    ReadingSetFactory(celebration_id="presentation_of_the_lord", readings=readings)

    assert list_references(get_primary_formulary(client, iso_date)) == expected


def test_heading_defaults_to_book_name(client):
    ReadingSetFactory(readings=build_readings(first_reading="1 J 4, 7-16"))

    assert (
        get_primary_formulary(client, "2027-02-03")["sections"][0]["heading"]
        == "Z Pierwszego Listu św. Jana"
    )


def test_correction_changes_only_that_days_revision(client, session):
    reading_set = ReadingSetFactory()
    url = "/days?from=2027-01-31&to=2027-03-01"
    previous_days = client.get(url).json()["items"]

    reading_set.readings[0].text = "Poprawiony tekst"
    session.commit()

    assert [day["date"] for day in client.get(url).json()["items"] if day not in previous_days] == [
        "2027-02-03"
    ]


@pytest.mark.parametrize("iso_date", ["2027-02-03", "2027-06-05", "2027-10-31"])
def test_saint_ids_of_a_day_resolve(client, iso_date):
    saint_ids = client.get(f"/days/{iso_date}").json()["saintIds"]

    assert {client.get(f"/saints/{saint_id}").status_code for saint_id in saint_ids} == {200}


@pytest.mark.parametrize(
    "url",
    [
        "/days/2017-12-31",
        "/days/2100-01-01",
        "/days/1801612800",
        "/days?from=2027-01-01&to=2028-01-02",
        "/days?from=2027-01-02&to=2027-01-01",
        "/day-bundles",
        "/day-bundles?" + "date=2027-01-01&" * 31,
    ],
)
def test_out_of_range_request_returns_422(client, url):
    response = client.get(url)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_input")


@pytest.mark.parametrize(
    "url", ["/formularies/1", "/formularies/2027-02-03.trinity.day", "/saints/unknown"]
)
def test_unknown_id_returns_404(client, url):
    assert client.get(url).status_code == 404


def test_cached_date_of_a_movable_celebration_expires_with_the_year(client):
    with time_machine.travel("2027-12-31T12:00Z"):
        client.get("/saints/mary_mother_church")

    with time_machine.travel("2028-01-01T12:00Z"):
        assert client.get("/saints/mary_mother_church").json()["feastDate"] == "06-05"
