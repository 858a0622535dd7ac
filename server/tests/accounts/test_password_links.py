import email
import email.policy
import re
import socket
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from aiosmtpd.controller import Controller
from sqlalchemy import select

from rozeta.accounts.password_links import send_invitation
from rozeta.core.clock import get_now
from rozeta.core.mail import MailSettings, create_smtp_sender
from rozeta.core.outbox import OutboxMail, deliver_pending_mail
from tests.factories.clergy import ClergyFactory

PUBLIC_URL = "https://rozeta.example.org"
NEW_PASSWORD = "nowe długie hasło"


class RecordingHandler:
    def __init__(self):
        self.bodies = {}

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        message = email.message_from_bytes(envelope.content, policy=email.policy.default)
        self.bodies[envelope.rcpt_tos[0]] = message.get_body().get_content()
        return "250 OK"


@pytest.fixture
def smtp_server():
    with socket.create_server(("127.0.0.1", 0)) as probe:
        port = probe.getsockname()[1]
    controller = Controller(RecordingHandler(), hostname="127.0.0.1", port=port, ready_timeout=30)
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"public_url": PUBLIC_URL})


@pytest.fixture
def invitation_path(session, priest_account):
    send_invitation(session, account=priest_account, public_url=PUBLIC_URL)
    session.commit()
    return list_link_paths(session)[0]


def find_link_path(body):
    return re.search(rf"{PUBLIC_URL}(\S+)", body)[1]


def list_link_paths(session):
    return list(map(find_link_path, session.scalars(select(OutboxMail.body))))


def submit_password(client, path, password=NEW_PASSWORD, confirmation=None):
    return client.post(path, data={"password": password, "confirmation": confirmation or password})


def request_reset(client, login="m.zawilski", **options):
    return client.post("/auth/password-reset", json={"login": login}, **options)


def test_invitation_delivered_over_smtp_leads_to_a_working_account(
    run_cli, client, session_factory, smtp_server
):
    clergy = ClergyFactory(external_id="K001", email="jan@example.org")
    options = ("--login=jan", "--role=priest", "--clergy-id=K001", "--invite")
    run_cli("create-user", *options, PUBLIC_URL=PUBLIC_URL)
    mail_settings = MailSettings(
        smtp_host="127.0.0.1",
        smtp_port=smtp_server.port,
        smtp_security="none",
        mail_from="kuria@example.org",
    )

    deliver_pending_mail(session_factory, send_mail=create_smtp_sender(mail_settings))
    submit_password(client, find_link_path(smtp_server.handler.bodies["jan@example.org"]))

    response = client.post("/auth/login", json={"login": "jan", "password": NEW_PASSWORD})
    assert response.json()["clergyId"] == clergy.id


def test_opening_the_link_does_not_consume_it(client, invitation_path):
    client.get(invitation_path)

    assert "<h1>Ustaw hasło</h1>" in client.get(invitation_path).text


def test_link_works_once_under_concurrent_use(client, invitation_path):
    with ThreadPoolExecutor(3) as executor:
        responses = executor.map(lambda _: submit_password(client, invitation_path), range(3))

    assert sorted(response.status_code for response in responses) == [200, 410, 410]


def test_invitation_expires_after_seven_days(client, invitation_path, time_machine):
    time_machine.move_to(get_now() + timedelta(days=7, seconds=1))

    assert client.get(invitation_path).status_code == 410


def test_reset_link_expires_after_one_hour(client, session, priest_account, time_machine):
    request_reset(client)

    time_machine.move_to(get_now() + timedelta(hours=1, seconds=1))

    assert client.get(list_link_paths(session)[0]).status_code == 410


def test_new_invitation_voids_the_previous_one(client, session, priest_account, invitation_path):
    send_invitation(session, account=priest_account, public_url=PUBLIC_URL)
    session.commit()

    assert client.get(invitation_path).status_code == 410


@pytest.mark.parametrize(
    ("password", "confirmation", "expected_error"),
    [(NEW_PASSWORD, "inne", "Hasła nie są takie same."), ("krótkie", None, "od 10 do 200 znaków")],
)
def test_form_explains_a_refusal(client, invitation_path, password, confirmation, expected_error):
    assert expected_error in submit_password(client, invitation_path, password, confirmation).text


def test_link_survives_a_refused_password(client, invitation_path):
    submit_password(client, invitation_path, "krótkie")

    assert submit_password(client, invitation_path).status_code == 200


def test_link_origin_ignores_the_host_header(client, session, priest_account):
    request_reset(client, headers={"Host": "other.example.org"})

    body = session.scalars(select(OutboxMail.body)).one()
    assert "https://rozeta.example.org/auth/password?token=" in body


def test_reset_accepts_an_email_address(client, session, priest_account):
    request_reset(client, "M.Zawilski@example.org")

    assert session.scalars(select(OutboxMail.recipient)).all() == ["m.zawilski@example.org"]


@pytest.mark.parametrize("login", ["m.zawilski", "unknown"])
def test_reset_does_not_reveal_whether_the_login_exists(client, priest_account, login):
    assert request_reset(client, login).status_code == 204


def test_reset_sends_at_most_three_mails_an_hour(client, session, priest_account):
    for _ in range(6):
        request_reset(client)

    assert len(list_link_paths(session)) == 3


def test_reset_without_public_url_gets_409(client, settings):
    settings.public_url = None

    assert request_reset(client).status_code == 409
