from datetime import UTC, date, datetime

import pytest

from rozeta.core.errors import InvalidInputError
from rozeta.curia.documents import save_pdf
from rozeta.curia.service import assign_obligation
from tests.factories.clergy import ClergyFactory
from tests.factories.curia import (
    CashEntryFactory,
    CertificateFactory,
    FormationItemFactory,
    NoticeFactory,
    ObligationFactory,
)

PDF_CONTENT = b"%PDF-1.7 test"
DISTANT_FUTURE = datetime(2099, 1, 1, tzinfo=UTC)


def list_values(client, path, field):
    return [item[field] for item in client.get(path).json()["items"]]


@pytest.mark.parametrize(
    ("instant", "is_done", "expected_state"),
    [
        ("2027-01-31T22:59:00Z", False, "due"),
        ("2027-01-31T23:00:00Z", False, "overdue"),
        ("2027-01-31T23:00:00Z", True, "done"),
    ],
)
def test_obligation_state_follows_the_warsaw_date(
    priest_client, priest, time_machine, instant, is_done, expected_state
):
    ObligationFactory(clergy=priest, due_date=date(2027, 1, 31), is_done=is_done)
    time_machine.move_to(instant, tick=False)

    assert list_values(priest_client, "/obligations", "state") == [expected_state]


def test_repeated_assignment_adds_no_duplicate(session, priest_client, priest):
    for _ in range(2):
        assign_obligation(
            session, clergy_ids=[priest.id], title="Raport", due_date=date(2027, 3, 1)
        )
    session.commit()

    assert list_values(priest_client, "/obligations", "title") == ["Raport"]


@pytest.mark.parametrize(
    ("path", "record_factory"),
    [
        ("/obligations", ObligationFactory),
        ("/certificates", CertificateFactory),
        ("/cash", CashEntryFactory),
    ],
)
def test_list_has_only_the_callers_records(priest_client, priest, path, record_factory):
    own_record = record_factory(clergy=priest)
    record_factory()

    assert list_values(priest_client, path, "id") == [own_record.id]


def test_certificate_file_url_serves_the_pdf(priest_client, priest, storage):
    CertificateFactory(clergy=priest, file_name=save_pdf(storage, content=PDF_CONTENT))

    response = priest_client.get(list_values(priest_client, "/certificates", "fileUrl")[0])

    assert (response.headers["content-type"], response.content) == ("application/pdf", PDF_CONTENT)


def test_another_priests_certificate_is_404(priest_client, storage):
    certificate = CertificateFactory(file_name=save_pdf(storage, content=PDF_CONTENT))

    assert priest_client.get(f"/certificates/{certificate.id}/file").status_code == 404


def test_certificate_without_its_file_is_404(priest_client, priest):
    certificate = CertificateFactory(clergy=priest)

    assert priest_client.get(f"/certificates/{certificate.id}/file").status_code == 404


def test_pdf_is_not_under_the_public_media_path(client, storage):
    assert client.get(f"/media/{save_pdf(storage, content=PDF_CONTENT)}").status_code == 404


def test_save_pdf_refuses_other_content(storage):
    with pytest.raises(InvalidInputError, match="must be a PDF"):
        save_pdf(storage, content=b"<html>")


def test_formation_lists_meetings_before_materials(priest_client):
    FormationItemFactory()
    FormationItemFactory(starts_at=DISTANT_FUTURE)

    assert list_values(priest_client, "/formation", "kind") == ["meeting", "material"]


def test_formation_file_url_serves_the_pdf(priest_client, storage):
    FormationItemFactory(file_name=save_pdf(storage, content=PDF_CONTENT))

    file_url = list_values(priest_client, "/formation", "fileUrl")[0]

    assert priest_client.get(file_url).content == PDF_CONTENT


def test_balance_sums_the_callers_entries_on_all_pages(priest_client, priest):
    CashEntryFactory.create_batch(101, clergy=priest, amount=10)
    CashEntryFactory(clergy=priest, amount=-1999)
    CashEntryFactory(amount=500_000)

    assert priest_client.get("/cash").json()["balance"] == -989


def test_balance_without_entries_is_zero(priest_client):
    assert priest_client.get("/cash").json()["balance"] == 0


def test_cash_cursor_continues_within_one_date(priest_client, priest):
    CashEntryFactory(clergy=priest, description="Same date")
    CashEntryFactory.create_batch(100, clergy=priest)
    CashEntryFactory(clergy=priest, description="Earlier date", date=date(2026, 1, 1))

    cursor = priest_client.get("/cash").json()["nextCursor"]
    page = priest_client.get("/cash", params={"cursor": cursor}).json()

    assert [item["description"] for item in page["items"]] == ["Same date", "Earlier date"]
    assert page["nextCursor"] is None


def test_notice_board_omits_scheduled_notices(priest_client):
    NoticeFactory(title="Posted")
    NoticeFactory(title="Scheduled", posted_at=DISTANT_FUTURE)

    assert list_values(priest_client, "/notices", "title") == ["Posted"]


@pytest.mark.parametrize(
    ("today", "name_days", "expected_dates"),
    [
        ("2027-12-28", ["12-27", "01-04", "12-31", "01-05"], ["2027-12-31", "2028-01-04"]),
        ("2027-02-28", ["02-29"], ["2027-02-28"]),
        ("2028-02-28", ["02-29"], ["2028-02-29"]),
    ],
    ids=["year end", "common year", "leap year"],
)
def test_name_days_cover_today_and_seven_more_days(
    priest_client, time_machine, today, name_days, expected_dates
):
    for name_day in name_days:
        ClergyFactory(name_day=name_day)
    time_machine.move_to(f"{today}T10:00:00Z")

    assert list_values(priest_client, "/name-days", "date") == expected_dates
