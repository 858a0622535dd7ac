from datetime import date

import pytest

from rozeta.core.errors import NotFoundError
from rozeta.parishes import bulletin
from rozeta.parishes.bulletin import IntentionInput
from tests.factories.parishes import ParishFactory

SUNDAY, MONDAY = date(2027, 2, 7), date(2027, 2, 8)


@pytest.fixture(autouse=True)
def fixed_clock(time_machine):
    time_machine.move_to("2027-02-07T12:00+01:00")


@pytest.fixture
def save_intention(session, parish):
    def replace_with_one(day, text, time="07:00"):
        intentions = [IntentionInput(day, time, text)]
        return bulletin.replace_intentions(session, parish_id=parish.id, intentions=intentions)[0]

    return replace_with_one


@pytest.fixture
def list_values(session, client, parish):
    def commit_and_list(path, field):
        session.commit()
        return [item[field] for item in client.get(f"{path}?parishId={parish.id}").json()["items"]]

    return commit_and_list


def test_intentions_are_served_for_14_days(save_intention, list_values):
    save_intention(date(2027, 1, 23), "Sprzed 15 dni")
    save_intention(date(2027, 1, 24), "Sprzed 14 dni")

    assert list_values("/intentions", "text") == ["Sprzed 14 dni"]


def test_replacement_affects_only_its_own_dates(save_intention, list_values):
    save_intention(SUNDAY, "Stara")
    save_intention(MONDAY, "Poniedziałkowa")

    save_intention(SUNDAY, "Nowa")

    assert list_values("/intentions", "text") == ["Nowa", "Poniedziałkowa"]


def test_intention_at_24_00_starts_at_the_next_midnight(save_intention, list_values):
    save_intention(date(2027, 12, 24), "Za parafian", time="24:00")

    assert list_values("/intentions", "dateTime") == ["2027-12-24T23:00:00Z"]


def test_single_intention_can_be_edited(session, parish, save_intention, list_values):
    intention_id = save_intention(SUNDAY, "Za Jana").id
    values = IntentionInput(SUNDAY, "07:00", "Za Janinę")

    bulletin.update_intention(
        session, parish_id=parish.id, intention_id=intention_id, values=values
    )

    assert list_values("/intentions", "text") == ["Za Janinę"]


def test_another_parish_cannot_edit_an_intention(session, save_intention):
    intention_id = save_intention(SUNDAY, "Za Jana").id
    values = IntentionInput(SUNDAY, "07:00", "Za Janinę")

    with pytest.raises(NotFoundError):
        bulletin.update_intention(
            session, parish_id=ParishFactory().id, intention_id=intention_id, values=values
        )


def test_deleted_intention_is_not_served(session, parish, save_intention, list_values):
    intention_id = save_intention(SUNDAY, "Za Jana").id

    bulletin.delete_intention(session, parish_id=parish.id, intention_id=intention_id)

    assert list_values("/intentions", "text") == []


def test_second_publication_in_a_week_corrects_the_first(session, parish, list_values):
    bulletin.publish_announcement(session, parish_id=parish.id, week_of=SUNDAY, body="Pierwsza")

    bulletin.publish_announcement(session, parish_id=parish.id, week_of=MONDAY, body="Druga")

    assert list_values("/announcements", "body") == ["Druga"]


def test_latest_announcement_comes_first(session, parish, list_values):
    for sunday in (date(2027, 1, 31), SUNDAY):
        bulletin.publish_announcement(session, parish_id=parish.id, week_of=sunday, body="Treść")

    assert list_values("/announcements", "weekOf") == ["2027-02-07", "2027-01-31"]


def test_withdrawn_announcement_is_not_served(session, parish, list_values):
    bulletin.publish_announcement(session, parish_id=parish.id, week_of=SUNDAY, body="Treść")

    bulletin.withdraw_announcement(session, parish_id=parish.id, week_of=SUNDAY)

    assert list_values("/announcements", "body") == []
