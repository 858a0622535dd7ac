import pytest

from rozeta.accounts import service
from rozeta.accounts.models import Role
from rozeta.core.errors import InvalidInputError
from tests.factories.accounts import AccountFactory


def change_account(session, account, **changes):
    names = ("login", "role", "clergy_id", "email", "is_active")
    values = {name: getattr(account, name) for name in names} | changes
    service.update_account(session, account=account, **values)
    session.commit()


def test_password_change_revokes_sessions(session, priest_account, priest_client):
    service.set_password(session, account=priest_account, password="nowe długie hasło")
    session.commit()

    assert priest_client.get("/me").status_code == 401


def test_reactivation_does_not_restore_sessions(session, priest_account, priest_client):
    change_account(session, priest_account, is_active=False)
    change_account(session, priest_account, is_active=True)

    assert priest_client.get("/me").status_code == 401


def test_saving_without_a_change_keeps_sessions(session, priest_account, priest_client):
    change_account(session, priest_account)

    assert priest_client.get("/me").status_code == 200


@pytest.mark.parametrize("changes", [{"is_active": False}, {"role": Role.EDITOR}])
def test_only_administrator_keeps_access(session, changes):
    account = AccountFactory(role=Role.ADMINISTRATOR, clergy=None)

    with pytest.raises(InvalidInputError, match="only active administrator"):
        change_account(session, account, **changes)


def test_only_administrator_cannot_be_deleted(session):
    account = AccountFactory(role=Role.ADMINISTRATOR, clergy=None)

    with pytest.raises(InvalidInputError, match="only active administrator"):
        service.delete_account(session, account=account)


@pytest.mark.parametrize("password", ["krótkie", "1234567890", "aaaaaaaaaaaa", "M.Zawilski"])
def test_weak_password_is_refused(session, priest_account, password):
    with pytest.raises(InvalidInputError, match="password must"):
        service.set_password(session, account=priest_account, password=password)
