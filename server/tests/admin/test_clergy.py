import pytest
from sqlalchemy import select

from rozeta.accounts.models import Account
from rozeta.core.outbox import OutboxMail
from rozeta.curia.models import Obligation, RetreatRegistration
from tests.admin.browser import extract_text
from tests.factories.accounts import AccountFactory
from tests.factories.clergy import ClergyFactory
from tests.factories.curia import CashEntryFactory, ObligationFactory, RetreatRegistrationFactory
from tests.factories.parishes import ParishFactory


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"public_url": "https://rozeta.example.org"})


def test_obligation_is_assigned_to_a_deanery_and_to_selected_priests(admin, session):
    deanery_priest = ClergyFactory(parish=ParishFactory(deanery="Narol"))
    selected_priest, _ = ClergyFactory.create_batch(2)
    values = {"title": "Spis", "due_date": "1.03.2027", "deaneries": "Narol"}

    admin.submit_form("/admin/obligations/create", values | {"clergy_ids": selected_priest.id})

    assert set(session.scalars(select(Obligation.clergy_id))) == {
        deanery_priest.id,
        selected_priest.id,
    }


def test_command_completes_an_obligation(admin, session):
    admin.press_button(f"/admin/obligations/commands/complete?pk={ObligationFactory().id}")

    assert session.scalar(select(Obligation.is_done)) is True


def test_removing_a_participant_promotes_the_waitlist(admin, session):
    registration = RetreatRegistrationFactory(retreat__capacity=1)
    values = {"retreat_id": registration.retreat_id, "clergy_id": ClergyFactory().id}
    roster = admin.submit_form("/admin/registrations/create", values)

    admin.submit_form(f"/admin/registrations/delete?pk={registration.id}")

    assert "Zapisanych: 1, na liście rezerwowej: 1" in extract_text(roster)
    assert session.scalars(select(RetreatRegistration.state)).all() == ["registered"]


def test_cash_list_sums_the_entries_of_one_priest(admin):
    priest = CashEntryFactory(amount=10_000).clergy
    CashEntryFactory(clergy=priest, amount=-2_550)
    CashEntryFactory()

    assert "Suma: 74,50 zł" in extract_text(admin.get(f"/admin/cash/list?clergy_id={priest.id}"))


def test_new_account_is_invited(admin, session):
    values = {"login": "anna", "email": "anna@example.org", "role": "editor"}

    admin.submit_form("/admin/accounts/create", values)

    assert session.scalars(select(OutboxMail.recipient)).all() == ["anna@example.org"]


def test_bulk_invitation_needs_an_unshared_address_and_no_account(admin, session):
    ClergyFactory(email="Jan@example.org")
    ClergyFactory(email=None)
    ClergyFactory.create_batch(2, email="parafia@example.org")
    AccountFactory()

    admin.submit_form("/admin/invitations")

    assert session.scalars(select(OutboxMail.recipient)).all() == ["jan@example.org"]


def test_account_form_grants_the_parish_permission(admin, session):
    account = AccountFactory(clergy__parish=ParishFactory())

    admin.submit_form(f"/admin/accounts/edit?pk={account.id}", {"can_edit_parish": "True"})

    assert session.scalar(select(Account.can_edit_parish).filter_by(id=account.id)) is True


def test_only_administrator_cannot_be_deleted(admin):
    response = admin.submit_form(admin.find_edit_url("accounts").replace("/edit", "/delete"))

    assert "To jedyne aktywne konto administratora." in extract_text(response)


def test_password_reset_page_sends_a_link(browser, session):
    AccountFactory(login="anna")

    browser.submit_form("/admin/password-reset", {"login": "anna"})

    assert session.scalars(select(OutboxMail.recipient)).all() == ["anna@example.org"]
