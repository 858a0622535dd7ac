from datetime import UTC, datetime

import pytest
from sqlalchemy import select

from rozeta.accounts.audit import AuditEntry
from rozeta.notifications.delivery import dispatch_due_messages


@pytest.fixture
def announcement_path(parish_path):
    return f"{parish_path}/announcements/2026-12-20"


@pytest.fixture
def publish_body(priest_client, announcement_path):
    return lambda body: priest_client.put(announcement_path, json={"body": body})


def test_correction_replaces_the_published_text(publish_body, list_public_items):
    publish_body("Roraty o 6:00.")
    publish_body("Roraty o 6:30.")

    assert [item["body"] for item in list_public_items("/announcements")] == ["Roraty o 6:30."]


def test_blank_text_is_refused(publish_body):
    assert publish_body(" \n").status_code == 422


def test_template_carries_the_published_text(publish_body, priest_client):
    publish_body("Roraty")

    response = priest_client.get("/announcement-template", params={"date": "2026-12-20"})

    assert response.json()["publishedBody"] == "Roraty"


def test_withdrawal_removes_the_text(
    publish_body, priest_client, announcement_path, list_public_items
):
    publish_body("Roraty")

    priest_client.delete(announcement_path)

    assert list_public_items("/announcements") == []


def test_each_change_is_audited_once(
    publish_body, priest_client, announcement_path, list_audit_entries
):
    for body in ("Roraty", "Roraty", "Kolęda", "Kolęda"):
        publish_body(body)
    priest_client.delete(announcement_path)
    priest_client.delete(announcement_path)

    assert [action for action, _ in list_audit_entries()] == ["create", "update", "delete"]


def test_audit_entry_names_the_priest_and_the_parish(session, publish_body):
    publish_body("Roraty")

    assert session.execute(select(AuditEntry.account_login, AuditEntry.subject)).one() == (
        "m.zawilski",
        "Ogłoszenia: Parafia św. Jadwigi, Tomaszów Lubelski",
    )


def test_publication_notifies_the_parish_topic(publish_body, parish, list_push_messages):
    publish_body("Roraty")

    assert [(item.topics, item.link_path) for item in list_push_messages()] == [
        ([f"parish:{parish.id}"], "/my-parish?section=announcements")
    ]


def test_correction_does_not_notify_again(session_factory, publish_body, list_push_messages):
    publish_body("Roraty")
    with session_factory.begin() as session:
        dispatch_due_messages(session)

    publish_body("Kolęda")

    assert [item.dispatched_at is None for item in list_push_messages()] == [False]


@pytest.mark.parametrize("instant", ["2026-12-19T20:00:00Z", "2026-12-20T01:00:00Z"])
def test_night_publication_notifies_at_seven(
    publish_body, list_push_messages, time_machine, instant
):
    time_machine.move_to(instant, tick=False)

    publish_body("Roraty")

    assert list_push_messages()[0].send_at == datetime(2026, 12, 20, 6, tzinfo=UTC)


def test_withdrawal_cancels_a_waiting_notification(
    publish_body, priest_client, announcement_path, list_push_messages
):
    publish_body("Roraty")

    priest_client.delete(announcement_path)

    assert list_push_messages() == []


@pytest.mark.parametrize(
    ("expected_body", "expected_status", "expected_text"),
    [("Roraty", 204, "Kolęda"), ("Opłatki", 409, "Roraty"), ("", 409, "Roraty")],
)
def test_correction_needs_the_current_text(
    publish_body,
    priest_client,
    announcement_path,
    list_public_items,
    expected_body,
    expected_status,
    expected_text,
):
    publish_body("Roraty")

    response = priest_client.put(
        announcement_path, json={"body": "Kolęda", "expectedBody": expected_body}
    )

    assert response.status_code == expected_status
    assert [item["body"] for item in list_public_items("/announcements")] == [expected_text]


def test_repeated_publication_is_no_conflict(priest_client, announcement_path):
    body = {"body": "Roraty\r\no 6:00 ", "expectedBody": ""}
    priest_client.put(announcement_path, json=body)

    assert priest_client.put(announcement_path, json=body).status_code == 204


def test_withdrawn_text_is_no_conflict(priest_client, announcement_path):
    body = {"body": "Kolęda", "expectedBody": "Roraty"}

    assert priest_client.put(announcement_path, json=body).status_code == 204


@pytest.mark.parametrize(
    ("expected_body", "expected_status", "expected_texts"),
    [("Roraty", 204, []), ("Opłatki", 409, ["Roraty"])],
)
def test_withdrawal_needs_the_current_text(
    publish_body,
    priest_client,
    announcement_path,
    list_public_items,
    expected_body,
    expected_status,
    expected_texts,
):
    publish_body("Roraty")

    response = priest_client.request(
        "DELETE", announcement_path, json={"expectedBody": expected_body}
    )

    assert response.status_code == expected_status
    assert [item["body"] for item in list_public_items("/announcements")] == expected_texts
