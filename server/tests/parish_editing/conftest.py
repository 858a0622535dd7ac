import pytest
from sqlalchemy import select

from rozeta.accounts.audit import AuditEntry
from rozeta.notifications.models import PushMessage
from tests.factories.accounts import AccountFactory
from tests.factories.parishes import MassTimeFactory, ParishFactory


@pytest.fixture
def parish(session, time_machine):
    """Has Masses at 8:00 on Sundays and 18:00 on other days. It is Saturday, 19 December 2026."""
    time_machine.move_to("2026-12-19T11:00:00Z", tick=False)
    parish = ParishFactory(email="parafia@example.org")
    for weekday in range(7):
        MassTimeFactory(parish=parish, weekday=weekday, time="18:00" if weekday else "08:00")
    return parish


@pytest.fixture
def priest_account(parish):
    return AccountFactory(login="m.zawilski", clergy__parish=parish, can_edit_parish=True)


@pytest.fixture
def parish_path(parish):
    return f"/parishes/{parish.id}"


@pytest.fixture
def list_public_items(client, parish):
    def list_items(path, **params):
        return client.get(path, params={"parishId": parish.id, **params}).json()["items"]

    return list_items


@pytest.fixture
def list_audit_entries(session):
    query = select(AuditEntry.action, AuditEntry.details).order_by(AuditEntry.id)
    return lambda: session.execute(query).all()


@pytest.fixture
def list_push_messages(session):
    return lambda: session.scalars(select(PushMessage).order_by(PushMessage.id)).all()
