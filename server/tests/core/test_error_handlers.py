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


def test_unhandled_exception_returns_code_and_message(app):
    app.get("/failure")(lambda: 1 / 0)

    response = TestClient(app, raise_server_exceptions=False).get("/failure")

    assert response.status_code == 500
    assert response.json() == {"code": "internal_server_error", "message": "Internal Server Error"}


def test_range_beyond_a_media_file_returns_code_and_size(client, storage):
    file_name = storage.public.save_file(b"audio", suffix=".mp3")

    response = client.get(f"/media/{file_name}", headers={"Range": "bytes=9-"})

    assert (response.status_code, response.json()["code"]) == (416, "range_not_satisfiable")
    assert response.headers["Content-Range"] == "bytes */5"
