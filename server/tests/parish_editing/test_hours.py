from datetime import UTC, datetime

import pytest

from tests.factories.parishes import ChurchFactory

MASS = {"kind": "mass", "churchId": None, "endTime": None, "note": None, "isStreamed": False}


@pytest.fixture
def save_hours(priest_client, parish_path):
    def save_times(day, *times, **fields):
        body = {"times": [{**MASS, "time": time, **fields} for time in times]}
        return priest_client.put(f"{parish_path}/hours/{day}", json=body)

    return save_times


@pytest.fixture
def confirm_hours(priest_client, parish_path):
    return lambda day: priest_client.post(f"{parish_path}/hours/{day}/confirm")


@pytest.fixture
def list_masses(list_public_items):
    def list_day_masses(day):
        items = list_public_items("/mass-occurrences", **{"from": day, "to": day})
        return [(item["time"], item["isConfirmed"]) for item in items]

    return list_day_masses


@pytest.fixture
def get_editable_days(priest_client, parish_path):
    def get_days(start_date="2026-12-19"):
        response = priest_client.get(f"{parish_path}/editable-content", params={"from": start_date})
        return {day["date"]: day for day in response.json()["days"]}

    return get_days


def test_editor_lists_the_feasts_of_90_days_and_changed_dates(save_hours, get_editable_days):
    save_hours("2027-07-05", "07:00")

    assert list(get_editable_days()) == [
        "2026-12-24",
        "2026-12-25",
        "2026-12-26",
        "2027-01-01",
        "2027-01-06",
        "2027-02-10",
        "2027-07-05",
    ]


@pytest.mark.parametrize(
    ("day", "expected_liturgy"),
    [
        ("2026-12-24", {"name": "Pasterka", "kind": "mass", "time": "24:00"}),
        ("2027-03-25", {"name": "Msza Wieczerzy Pańskiej", "kind": "mass", "time": None}),
        ("2027-03-26", {"name": "Liturgia Męki Pańskiej", "kind": "liturgy", "time": None}),
        ("2027-03-27", {"name": "Wigilia Paschalna", "kind": "mass", "time": None}),
    ],
)
def test_feast_suggests_its_proper_liturgy(get_editable_days, day, expected_liturgy):
    assert get_editable_days(day)[day]["properLiturgy"] == expected_liturgy


def test_confirmation_marks_the_listed_hours(confirm_hours, list_masses):
    confirm_hours("2026-12-25")

    assert list_masses("2026-12-25") == [("08:00", True)]


def test_confirmation_notifies_nobody(confirm_hours, list_push_messages):
    confirm_hours("2026-12-25")

    assert list_push_messages() == []


def test_repeated_save_creates_no_duplicate(save_hours, list_masses):
    save_hours("2026-12-24", "07:00", "24:00")
    save_hours("2026-12-24", "07:00", "24:00")

    assert list_masses("2026-12-24") == [("07:00", True), ("24:00", True)]


def test_restoring_returns_to_the_weekly_times(save_hours, priest_client, parish_path, list_masses):
    save_hours("2026-12-21")

    priest_client.delete(f"{parish_path}/hours/2026-12-21")

    assert list_masses("2026-12-21") == [("18:00", True)]


def test_past_date_is_refused(save_hours):
    assert save_hours("2026-12-18", "07:00").status_code == 422


def test_church_of_another_parish_is_refused(save_hours):
    assert save_hours("2026-12-21", "07:00", churchId=ChurchFactory().id).status_code == 422


def test_each_change_is_audited_once(priest_client, parish_path, list_audit_entries):
    path = f"{parish_path}/hours/2026-12-25"
    for method, suffix in [("POST", "/confirm"), ("PUT", ""), ("DELETE", "")]:
        priest_client.request(method, path + suffix, json={"times": []})
        priest_client.request(method, path + suffix, json={"times": []})

    assert list_audit_entries() == [
        ("create", "25 grudnia 2026: 8:00"),
        ("update", "25 grudnia 2026: nie ma Mszy Świętej"),
        ("delete", "25 grudnia 2026: 8:00"),
    ]


def test_cancellation_notifies_the_parish(save_hours, list_push_messages):
    save_hours("2026-12-21")

    assert list_push_messages()[0].body == "Poniedziałek, 21 grudnia: nie ma Mszy Świętej."


def test_second_change_replaces_a_waiting_notification(save_hours, list_push_messages):
    save_hours("2026-12-21", "16:00")
    save_hours("2026-12-21", "07:00", "17:00")

    assert [item.body for item in list_push_messages()] == [
        "Poniedziałek, 21 grudnia: 7:00, 17:00."
    ]


@pytest.mark.parametrize(
    ("day", "expected_instant"),
    [
        ("2026-12-20", datetime(2026, 12, 19, 21, tzinfo=UTC)),
        ("2026-12-21", datetime(2026, 12, 20, 6, tzinfo=UTC)),
    ],
)
def test_night_change_waits_for_the_morning_unless_it_is_for_tomorrow(
    save_hours, list_push_messages, time_machine, day, expected_instant
):
    time_machine.move_to("2026-12-19T21:00:00Z", tick=False)

    save_hours(day)

    assert list_push_messages()[0].send_at == expected_instant


@pytest.fixture
def move_evening_mass(priest_client, parish_path):
    def move_mass(time):
        body = {"times": [{**MASS, "time": time}], "expectedTimes": [{**MASS, "time": "18:00"}]}
        return priest_client.put(f"{parish_path}/hours/2026-12-22", json=body)

    return move_mass


def test_stale_hours_are_refused(move_evening_mass, list_masses):
    move_evening_mass("17:00")

    response = move_evening_mass("19:00")

    assert (response.status_code, list_masses("2026-12-22")) == (409, [("17:00", True)])


def test_stale_hours_notify_nobody(move_evening_mass, list_push_messages):
    move_evening_mass("17:00")

    move_evening_mass("19:00")

    [message] = list_push_messages()
    assert "17:00" in message.body


def test_repeated_hours_are_no_conflict(move_evening_mass):
    move_evening_mass("17:00")

    assert move_evening_mass("17:00").status_code == 204


@pytest.mark.parametrize(
    ("seen_time", "expected_status", "has_override"), [("18:00", 204, True), ("17:00", 409, False)]
)
def test_confirmation_needs_the_current_hours(
    priest_client, parish_path, seen_time, expected_status, has_override
):
    path = f"{parish_path}/hours/2027-02-10"

    response = priest_client.post(
        f"{path}/confirm", json={"expectedTimes": [{**MASS, "time": seen_time}]}
    )

    assert response.status_code == expected_status
    assert priest_client.get(path).json()["hasOverride"] is has_override


def test_repeated_confirmation_is_no_conflict(priest_client, parish_path, get_editable_days):
    path = f"{parish_path}/hours/2026-12-25/confirm"
    body = {"expectedTimes": get_editable_days()["2026-12-25"]["times"]}
    priest_client.post(path, json=body)

    assert priest_client.post(path, json=body).status_code == 204


@pytest.fixture
def restore_evening_mass(priest_client, parish_path):
    return lambda seen_time: priest_client.request(
        "DELETE",
        f"{parish_path}/hours/2026-12-22",
        json={"expectedTimes": [{**MASS, "time": seen_time}]},
    )


def test_stale_restoration_is_refused(move_evening_mass, restore_evening_mass, list_masses):
    move_evening_mass("17:00")

    response = restore_evening_mass("19:00")

    assert (response.status_code, list_masses("2026-12-22")) == (409, [("17:00", True)])


def test_repeated_restoration_is_no_conflict(move_evening_mass, restore_evening_mass, list_masses):
    move_evening_mass("17:00")
    restore_evening_mass("17:00")

    response = restore_evening_mass("17:00")

    assert (response.status_code, list_masses("2026-12-22")) == (204, [("18:00", True)])
