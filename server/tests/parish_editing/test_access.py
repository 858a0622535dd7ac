from datetime import date

import pytest

from rozeta.accounts.service import set_parish_permission, update_account
from rozeta.core.errors import InvalidInputError
from rozeta.parishes.models import Intention
from tests.factories.accounts import AccountFactory
from tests.factories.clergy import ClergyFactory
from tests.factories.parishes import ParishFactory

INTENTION = {"date": "2026-12-21", "time": "18:00", "text": "Za parafian"}
PASTE = {"text": "21 grudnia\n18.00 Za parafian"}
REQUESTS = [
    ("GET", "editable-content?from=2026-12-19", None),
    ("PUT", "announcements/2026-12-20", {"body": "Treść"}),
    ("DELETE", "announcements/2026-12-20", None),
    ("POST", "intention-preview", PASTE),
    ("PUT", "intentions", PASTE),
    ("POST", "intentions", INTENTION),
    ("PUT", "intentions/1", INTENTION),
    ("DELETE", "intentions/1", None),
    ("GET", "hours/2026-12-25", None),
    ("PUT", "hours/2026-12-25", {"times": []}),
    ("POST", "hours/2026-12-25/confirm", None),
    ("DELETE", "hours/2026-12-25", None),
]


def collect_status_codes(client, parish):
    return {
        client.request(method, f"/parishes/{parish.id}/{path}", json=body).status_code
        for method, path, body in REQUESTS
    }


def transfer_priest(session, priest, parish):
    priest.parish = parish
    session.commit()


def test_priest_cannot_edit_another_parish(priest_client):
    assert collect_status_codes(priest_client, ParishFactory()) == {403}


def test_new_account_cannot_edit_its_parish(client, create_auth_headers, parish):
    client.headers.update(create_auth_headers(AccountFactory(clergy__parish=parish)))

    assert collect_status_codes(client, parish) == {403}


def test_revocation_applies_to_an_open_session(session, priest_client, priest_account, parish):
    set_parish_permission(session, account=priest_account, is_allowed=False)
    session.commit()

    assert collect_status_codes(priest_client, parish) == {403}


def test_transferred_priest_cannot_edit_his_former_parish(session, priest_client, priest, parish):
    transfer_priest(session, priest, ParishFactory())

    assert collect_status_codes(priest_client, parish) == {403}


def test_transferred_priest_cannot_edit_his_new_parish(session, priest_client, priest):
    new_parish = ParishFactory()
    transfer_priest(session, priest, new_parish)

    assert collect_status_codes(priest_client, new_parish) == {403}


def test_transfer_back_does_not_restore_the_permission(session, priest_client, priest, parish):
    transfer_priest(session, priest, ParishFactory())
    transfer_priest(session, priest, parish)

    assert collect_status_codes(priest_client, parish) == {403}


def test_new_grant_applies_to_the_new_parish(session, priest_client, priest_account, priest):
    new_parish = ParishFactory()
    transfer_priest(session, priest, new_parish)
    set_parish_permission(session, account=priest_account, is_allowed=True)
    session.commit()

    assert priest_client.put(f"/parishes/{new_parish.id}/intentions", json=PASTE).status_code == 204


@pytest.mark.parametrize(("town", "is_allowed"), [("Zamość", False), ("Tomaszów Lubelski", True)])
def test_import_ends_the_permission_only_on_a_transfer(
    run_cli, tmp_path, priest_client, priest, town, is_allowed
):
    ParishFactory(town="Zamość")
    path = tmp_path / "clergy.csv"
    path.write_text(
        "external_id,name,title,role,name_day,parish\n"
        f"{priest.external_id},ks. Marek Zawilski,proboszcz,priest,04-25,{town}\n"
    )

    assert run_cli("import", "clergy", path).exit_code == 0

    assert priest_client.get("/me").json()["canEditParish"] is is_allowed


def test_linking_the_account_to_another_priest_ends_the_permission(session, priest_account):
    update_account(
        session,
        account=priest_account,
        login=priest_account.login,
        role=priest_account.role,
        clergy_id=ClergyFactory(parish=ParishFactory()).id,
        email=priest_account.email,
        is_active=True,
    )

    assert priest_account.can_edit_parish is False


def test_permission_requires_a_parish(session):
    with pytest.raises(InvalidInputError, match="parish_id"):
        set_parish_permission(session, account=AccountFactory(), is_allowed=True)


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_intention_of_another_parish_is_unreachable_by_its_id(
    session, priest_client, parish_path, list_public_items, method
):
    record = Intention(parish=ParishFactory(), date=date(2026, 12, 21), time="7:00", text="Obca")
    session.add(record)
    session.commit()

    priest_client.request(method, f"{parish_path}/intentions/{record.id}", json=INTENTION)

    assert list_public_items("/intentions", parishId=record.parish_id)[0]["text"] == "Obca"
