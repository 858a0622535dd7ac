import re
from collections import Counter
from datetime import date

import pytest
from sqlalchemy import delete, select

from rozeta.core.clock import iterate_dates
from rozeta.guides.models import ConscienceStep
from rozeta.liturgical_calendar.national import read_national_calendar
from rozeta.liturgy.catalogue import get_celebration_names
from rozeta.liturgy.models import PrayerSet, SaintText
from rozeta.liturgy.saints import CELEBRATIONS_WITHOUT_SAINT
from rozeta.liturgy.service import list_day_bundles
from tests.factories.prayer import SaintTextFactory


@pytest.fixture
def starter_content(run_cli):
    assert run_cli("seed-content").exit_code == 0


@pytest.fixture
def bundles(starter_content, session):
    return list_day_bundles(session, dates=iterate_dates(date(2027, 1, 1), date(2027, 12, 31)))


def test_only_good_friday_lacks_an_introduction_with_five_petitions(bundles):
    assert [
        formulary.id
        for bundle in bundles
        for formulary in bundle.formularies
        if not formulary.mass_intro or len(formulary.prayers_of_faithful) < 5
    ] == ["2027-03-26.good_friday.day"]


def test_every_saint_offered_has_a_message_and_a_prayer(bundles):
    saints = [saint for bundle in bundles for saint in bundle.saints]

    assert {bool(saint.message and saint.prayer) for saint in saints} == {True}


def test_every_day_has_lectio_prompts(bundles):
    assert [bundle.day.date for bundle in bundles if bundle.lectio_prompts is None] == []


def test_every_solemnity_has_its_own_prayers(bundles, session):
    solemnity_ids = {
        bundle.formularies[0].celebration_id
        for bundle in bundles
        if bundle.day.rank_label == "Uroczystość"
    }

    assert solemnity_ids - set(session.scalars(select(PrayerSet.celebration_id))) == set()


def test_saints_that_a_year_omits_have_texts_too(starter_content, session):
    saint_ids = set(session.scalars(select(SaintText.celebration_id)))

    assert read_national_calendar().keys() - saint_ids - CELEBRATIONS_WITHOUT_SAINT == set()


def test_prayers_name_only_celebrations_of_the_calendar(starter_content, session):
    celebration_ids = set(session.scalars(select(PrayerSet.celebration_id)))

    assert celebration_ids - get_celebration_names(session).keys() == {None}


def test_saints_share_no_sentence_except_the_conclusion(starter_content, session):
    sentence_counts = Counter(
        sentence
        for text in session.scalars(select(SaintText))
        for sentence in re.split(r"(?<=\.) ", f"{text.message} {text.prayer}")
    )

    assert {sentence for sentence, count in sentence_counts.items() if count > 1} == {
        "Przez Chrystusa, Pana naszego.",
        "Amen.",
    }


def test_seven_sacraments_are_served_in_order(starter_content, client):
    assert [guide["id"] for guide in client.get("/sacraments").json()["items"]] == [
        "baptism",
        "confirmation",
        "eucharist",
        "penance",
        "anointing",
        "holy_orders",
        "marriage",
    ]


def test_examination_has_the_ten_commandments_in_order(starter_content, client):
    numbers = [
        step["commandmentNumber"] for step in client.get("/conscience-steps").json()["items"]
    ]

    assert list(filter(None, numbers)) == [1, 2, 3, 4, 5, 6, 7, 8, 9, 10]


def test_second_run_keeps_an_edit(starter_content, session, run_cli, client):
    session.get_one(SaintText, "agnes_of_rome_virgin").message = "Tekst kurii"
    session.commit()

    run_cli("seed-content")

    assert client.get("/saints/agnes_of_rome_virgin").json()["message"] == "Tekst kurii"


def test_second_run_does_not_restore_deleted_entries(starter_content, session, run_cli):
    session.execute(delete(ConscienceStep))
    session.commit()

    assert run_cli("seed-content").output == "0 entries created.\n"


def test_first_run_keeps_a_text_that_an_editor_wrote_earlier(run_cli, client):
    SaintTextFactory(message="Tekst kurii")

    assert run_cli("seed-content").exit_code == 0
    assert client.get("/saints/agnes_of_rome_virgin").json()["message"] == "Tekst kurii"


def test_prayer_that_ends_with_the_son_takes_the_relative_conclusion(starter_content, session):
    conclusions = filter(None, session.scalars(select(PrayerSet.conclusion)))

    assert {text.partition("Twój Syn. ")[2] for text in conclusions} == {
        "",
        "Który żyje i króluje na wieki wieków. Amen.",
    }
