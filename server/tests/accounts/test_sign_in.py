import unicodedata
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from fastapi.testclient import TestClient

from rozeta.accounts.models import Role, SessionKind
from rozeta.accounts.service import set_password
from rozeta.accounts.sessions import InvalidCredentialsError, sign_in_account
from rozeta.app import create_app
from tests.factories.accounts import PASSWORD, AccountFactory

pytestmark = pytest.mark.usefixtures("priest_account")


def post_login(client, login="m.zawilski", password=PASSWORD):
    return client.post("/auth/login", json={"login": login, "password": password})


def exhaust_attempts(client, login="m.zawilski", attempt_count=8):
    for _ in range(attempt_count):
        post_login(client, login, "wrong")


def create_client_at(app, address):
    return TestClient(app, client=(address, 1))


def test_token_opens_the_priests_profile(client):
    token = post_login(client).json()["token"]

    response = client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["name"] == "ks. Marek Zawilski"


def test_session_lasts_30_days(client, time_machine):
    time_machine.move_to("2027-02-03T10:00:00Z", tick=False)

    assert post_login(client).json()["expiresAt"] == "2027-03-05T10:00:00Z"


def test_login_ignores_letter_case_and_outer_spaces(client):
    assert post_login(client, login="M.Zawilski ").status_code == 200


def test_password_matches_with_decomposed_diacritics(client):
    assert post_login(client, password=unicodedata.normalize("NFD", PASSWORD)).status_code == 200


@pytest.mark.parametrize(
    ("login", "password"),
    [
        ("m.zawilski", "wrong"),
        ("m.zawilski", ""),
        ("m.zawilski", "nul\x00byte"),
        ("unknown", PASSWORD),
        ("inactive", PASSWORD),
        ("invited", PASSWORD),
        ("editor", PASSWORD),
    ],
)
def test_every_refusal_has_the_same_response(client, login, password):
    AccountFactory(login="inactive", is_active=False)
    AccountFactory(login="invited", password_hash=None)
    AccountFactory(login="editor", role=Role.EDITOR, clergy=None)

    response = post_login(client, login, password)

    assert response.status_code == 401
    assert response.json() == {"code": "invalid_credentials", "message": "Wrong login or password."}


def test_priest_gets_no_admin_session(session_factory, settings):
    with pytest.raises(InvalidCredentialsError):
        sign_in_account(
            session_factory,
            secret_key=settings.secret_key,
            login="m.zawilski",
            password=PASSWORD,
            client_address="phone",
            kind=SessionKind.ADMIN,
        )


@pytest.mark.parametrize("login", ["m.zawilski", "unknown"])
def test_attempt_after_eight_failures_gets_429(client, login):
    exhaust_attempts(client, login)

    assert post_login(client, login).status_code == 429


def test_limit_is_shared_by_app_instances(client, settings, session_factory):
    exhaust_attempts(client)

    other_app = create_app(settings, session_factory=session_factory)

    assert post_login(TestClient(other_app)).status_code == 429


def test_concurrent_guesses_cannot_exceed_the_limit(client):
    with ThreadPoolExecutor(20) as executor:
        responses = executor.map(lambda _: post_login(client, password="wrong"), range(20))

    assert Counter(response.status_code for response in responses) == {401: 8, 429: 12}


def test_refused_attempts_do_not_extend_the_five_minute_window(client, time_machine):
    time_machine.move_to("2027-02-03T10:00:00Z", tick=False)
    exhaust_attempts(client)
    time_machine.shift(timedelta(minutes=4))
    exhaust_attempts(client)
    time_machine.shift(timedelta(minutes=1))

    assert post_login(client).status_code == 200


def test_one_address_cannot_lock_out_another(app):
    exhaust_attempts(create_client_at(app, "other-phone"), attempt_count=50)

    assert post_login(create_client_at(app, "own-phone")).status_code == 200


def test_login_has_a_limit_across_addresses(app):
    for index in range(5):
        exhaust_attempts(create_client_at(app, f"phone-{index}"))

    assert post_login(create_client_at(app, "new-phone"), password="wrong").status_code == 429


def test_successful_sign_ins_do_not_count(client):
    assert {post_login(client).status_code for _ in range(10)} == {200}


def test_new_password_lifts_the_limit(client, session, priest_account):
    exhaust_attempts(client)

    set_password(session, account=priest_account, password="nowe długie hasło")
    session.commit()

    assert post_login(client, password="nowe długie hasło").status_code == 200


def test_sign_out_keeps_the_session_of_another_phone(client, priest_account, create_auth_headers):
    other_headers = create_auth_headers(priest_account)

    client.post("/auth/logout", headers=create_auth_headers(priest_account))

    assert client.get("/me", headers=other_headers).status_code == 200
