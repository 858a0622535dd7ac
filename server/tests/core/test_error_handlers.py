from fastapi.testclient import TestClient

from rozeta.app import create_app
from rozeta.core.database import create_database_engine, create_session_factory


def test_health_is_ok_with_database(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_unreachable_database_returns_503(settings, tmp_path):
    engine = create_database_engine(f"postgresql:///rozeta?host={tmp_path}")
    client = TestClient(create_app(settings, session_factory=create_session_factory(engine)))

    response = client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")


def test_unknown_route_returns_code_and_message(client):
    assert client.get("/unknown").json() == {"code": "not_found", "message": "Not Found"}
