import pytest
from sqlalchemy import select

from rozeta.accounts.models import Account
from tests.factories.accounts import PASSWORD, AccountFactory
from tests.factories.clergy import ClergyFactory


@pytest.fixture
def create_user(run_cli):
    def run_create_user(options):
        return run_cli("create-user", *options.split(), "--password-stdin", stdin=f"{PASSWORD}\n")

    return run_create_user


def test_production_database_starts_without_accounts(run_cli, session):
    assert [run_cli(command).exit_code for command in ("migrate", "seed-content")] == [0, 0]

    assert session.scalars(select(Account)).all() == []


def test_create_user_stores_an_argon2id_hash(create_user, session):
    create_user("--login admin --role administrator")

    assert session.scalars(select(Account.password_hash)).one().startswith("$argon2id$")


@pytest.mark.parametrize("id_field", ["external_id", "id"])
def test_created_priest_can_sign_in(create_user, client, id_field):
    clergy = ClergyFactory()
    create_user(f"--login jan --role priest --clergy-id {getattr(clergy, id_field)}")

    response = client.post("/auth/login", json={"login": "jan", "password": PASSWORD})

    assert response.json()["clergyId"] == clergy.id


@pytest.mark.parametrize(
    ("options", "expected_message"),
    [
        ("--login Taken --role editor", "login 'Taken' already exists"),
        ("--login jan --role priest", "requires clergy_id"),
        ("--login jan --role priest --clergy-id K999", "No clergy record"),
        ("--login jan --role priest --clergy-id K001", "already has the account 'taken'"),
        ("--login żółć --role editor", "ASCII letters"),
        ("--login jan --role editor --email jan", "not an e-mail address"),
    ],
)
def test_create_user_names_the_invalid_option(create_user, options, expected_message):
    AccountFactory(login="taken", clergy__external_id="K001")

    result = create_user(options)

    assert result.exit_code == 1
    assert expected_message in result.output


def test_invitation_without_public_url_creates_no_account(run_cli, session):
    result = run_cli(
        "create-user", "--login=jan", "--role=editor", "--email=jan@example.org", "--invite"
    )

    assert "PUBLIC_URL" in result.output
    assert session.scalars(select(Account)).all() == []


def test_public_url_requires_https(run_cli):
    result = run_cli("migrate", PUBLIC_URL="http://rozeta.example.org")

    assert result.output.startswith("PUBLIC_URL:")


def test_set_password_replaces_the_password(run_cli, client):
    AccountFactory(login="jan")

    run_cli("set-password", "--login=jan", "--password-stdin", stdin="nowe długie hasło\r\n")

    response = client.post("/auth/login", json={"login": "jan", "password": "nowe długie hasło"})
    assert response.status_code == 200
