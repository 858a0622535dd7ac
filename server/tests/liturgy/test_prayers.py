from datetime import date

import pytest

from rozeta.core.errors import ConflictError, InvalidInputError
from rozeta.liturgy.prayers import validate_prayer_scope
from tests.factories.liturgy import ReadingSetFactory
from tests.factories.prayer import PrayerSetFactory, SaintTextFactory


def list_intros(client, iso_date):
    [bundle] = client.get("/day-bundles", params={"date": iso_date}).json()["items"]
    return [formulary["massIntro"] for formulary in bundle["formularies"]]


def test_weekday_set_wins_over_the_set_of_the_whole_season(client):
    PrayerSetFactory(season="ordinary", mass_intro="Okres")
    PrayerSetFactory(season="ordinary", weekday=3, mass_intro="Środa")

    assert list_intros(client, "2027-02-03") == ["Środa"]
    assert list_intros(client, "2027-02-04") == ["Okres"]


def test_obligatory_memorial_takes_its_class_after_the_saints_message(client):
    SaintTextFactory()
    PrayerSetFactory(season="ordinary", weekday=4, mass_intro="Czwartek")
    PrayerSetFactory(saint_class="martyrs", mass_intro="Męczennicy")

    assert list_intros(client, "2027-01-21") == ["Przesłanie\n\nMęczennicy"]


def test_celebration_set_wins_over_the_saint_class(client):
    SaintTextFactory()
    PrayerSetFactory(saint_class="martyrs")
    PrayerSetFactory(celebration_id="agnes_of_rome_virgin", mass_intro="Agnieszka")

    assert list_intros(client, "2027-01-21") == ["Agnieszka"]


def test_dated_set_wins_over_the_celebration_in_its_year_only(client):
    PrayerSetFactory(celebration_id="agnes_of_rome_virgin", mass_intro="Agnieszka")
    PrayerSetFactory(date=date(2027, 1, 21), mass_intro="Jubileusz")

    assert list_intros(client, "2027-01-21") == ["Jubileusz"]
    assert list_intros(client, "2028-01-21") == ["Agnieszka"]


def test_prayers_move_with_a_transferred_solemnity(client):
    PrayerSetFactory(celebration_id="annunciation_of_the_lord", mass_intro="Zwiastowanie")

    assert list_intros(client, "2027-04-05") == ["Zwiastowanie"]


def test_vigil_mass_takes_the_prayers_of_the_following_day(client):
    ReadingSetFactory(celebration_id="nativity_of_the_lord", mass_type="vigil")
    PrayerSetFactory(date=date(2027, 12, 24), mass_intro="Adwent")
    PrayerSetFactory(season="christmas", mass_intro="Narodzenie")

    assert list_intros(client, "2027-12-24") == ["Adwent", "Narodzenie"]


def test_blank_petitions_are_dropped():
    assert PrayerSetFactory.build(petitions=[" Za świat ", " "]).petitions == ["Za świat"]


@pytest.mark.parametrize(
    ("scope", "field"),
    [({"weekday": 0}, "date"), ({"celebration_id": "unknown"}, "celebration_id")],
)
def test_invalid_scope_names_its_field(session, scope, field):
    with pytest.raises(InvalidInputError) as raised:
        validate_prayer_scope(session, prayer_set=PrayerSetFactory.build(**scope))

    assert raised.value.field == field


def test_scope_of_another_set_is_a_conflict(session):
    PrayerSetFactory(season="lent")

    with pytest.raises(ConflictError):
        validate_prayer_scope(session, prayer_set=PrayerSetFactory.build(season="lent"))
