"""Runs the production command in child processes, and breaks them or their database."""

import subprocess
import sys
import threading
from concurrent.futures import ThreadPoolExecutor

import httpx
import pytest
from sqlalchemy import func, select, text

from dev.server.database import connect_to_server
from dev.server.process import create_environment, run_server, wait_until
from rozeta.curia.models import RetreatRegistration
from rozeta.liturgy.models import ReadingSet
from tests.factories.accounts import AccountFactory
from tests.factories.curia import RetreatFactory
from tests.factories.liturgy import ReadingSetFactory

BUNDLE_PATH = "/day-bundles?date=2027-02-03"


@pytest.fixture
def server(settings, session_factory):
    with run_server(settings) as server:
        yield server


@pytest.fixture
def second_server(settings, session_factory):
    with run_server(settings) as server:
        yield server


@pytest.fixture
def http():
    with httpx.Client(timeout=60, trust_env=False) as client:
        yield client


def set_database_available(engine, database_url, is_available):
    with connect_to_server(database_url) as (connection, name):
        connection.execute(text(f"ALTER DATABASE {name} ALLOW_CONNECTIONS {is_available}"))
        connection.execute(
            text(
                "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = :name"
            ),
            {"name": engine.url.database},
        )


def test_server_returns_503_during_database_outage_and_recovers(server, http, engine, database_url):
    statuses = [http.get(f"{server.url}/health").status_code]

    for is_available in (False, True):
        set_database_available(engine, database_url, is_available)
        statuses.append(http.get(f"{server.url}/parishes").status_code)

    assert statuses == [200, 503, 200]


def test_database_outage_under_load_gives_no_other_error(server, http, engine, database_url):
    statuses = []
    stop_event = threading.Event()

    def send_requests(path):
        while not stop_event.is_set():
            statuses.append(http.get(server.url + path).status_code)

    with ThreadPoolExecutor(12) as executor:
        paths = ["/parishes", BUNDLE_PATH, "/explanations?q=a"] * 4
        futures = [executor.submit(send_requests, path) for path in paths]
        try:
            wait_until(lambda: 200 in statuses)
            set_database_available(engine, database_url, False)
            wait_until(lambda: statuses[-50:] == [503] * 50)
            set_database_available(engine, database_url, True)
            wait_until(lambda: statuses[-50:] == [200] * 50)
        finally:
            stop_event.set()

    assert [future.exception() for future in futures] == [None] * 12
    assert set(statuses) == {200, 503}


def test_edit_reaches_every_process(server, second_server, http, session):
    urls = [server.url + BUNDLE_PATH, second_server.url + BUNDLE_PATH]
    previous_bodies = [http.get(url).text for url in urls]

    ReadingSetFactory(gospel="Mk 6, 1-6")
    wait_until(lambda: all(http.get(url).text not in previous_bodies for url in urls))

    assert ["Mk 6, 1-6" in http.get(url).text for url in urls] == [True, True]


def test_sign_out_revokes_token_in_every_process(
    server, second_server, http, priest_account, create_auth_headers
):
    http.headers.update(create_auth_headers(priest_account))
    http.get(f"{second_server.url}/me").raise_for_status()

    http.post(f"{server.url}/auth/logout")

    assert http.get(f"{second_server.url}/me").status_code == 401


def test_killed_import_writes_nothing(settings, session, engine, tmp_path):
    path = tmp_path / "readings.csv"
    path.write_text(
        "celebration,sunday_cycle,weekday_cycle,section_index,kind,text\ntrinity,,,1,gospel,Tekst\n"
    )
    command = [sys.executable, "-m", "rozeta", "import", "readings", path]
    blocked_query = text(
        "SELECT 1 FROM pg_locks WHERE relation = 'readings'::regclass AND NOT granted"
    )

    # The lock stops the import after it has inserted the reading set, and before its readings.
    with engine.begin() as connection:
        connection.execute(text("LOCK TABLE readings IN SHARE MODE"))
        with subprocess.Popen(command, env=create_environment(settings)) as process:
            wait_until(lambda: connection.scalar(blocked_query))
            process.kill()

    assert session.scalar(select(func.count(ReadingSet.id))) == 0


def test_killed_server_keeps_every_acknowledged_registration(
    server, http, session, create_auth_headers
):
    url = f"{server.url}/retreats/{RetreatFactory(capacity=5).id}/register"
    headers_by_clergy_id = {
        account.clergy_id: create_auth_headers(account)
        for account in AccountFactory.create_batch(30)
    }
    acknowledged_states = {}

    def register_priest(clergy_id):
        response = http.post(url, headers=headers_by_clergy_id[clergy_id])
        acknowledged_states[clergy_id] = response.json()["myRegistration"]
        if len(acknowledged_states) >= 8:
            server.process.kill()

    with ThreadPoolExecutor(6) as executor:
        for clergy_id in headers_by_clergy_id:
            executor.submit(register_priest, clergy_id)

    stored_states = {row.clergy_id: row.state for row in session.query(RetreatRegistration)}
    assert len(acknowledged_states) >= 8
    assert acknowledged_states.items() <= stored_states.items()


def test_command_line_import_invalidates_running_server(client, settings, tmp_path):
    path = tmp_path / "adoration.csv"
    path.write_text("date,description\n2027-02-03,Katedra\n")
    client.get("/days/2027-02-03")

    subprocess.run(
        [sys.executable, "-m", "rozeta", "import", "adoration", path],
        env=create_environment(settings),
        check=True,
    )

    assert client.get("/days/2027-02-03").json()["adoration"] == "Katedra"
