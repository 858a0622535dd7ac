"""Walks openapi.json, so a new route is treated as private until it is listed here."""

import json
import re
from datetime import UTC, datetime
from pathlib import Path

import pytest
from pydantic import SecretStr

from rozeta.accounts.models import SessionKind

PUBLIC_OPERATIONS = {
    "GET /announcements",
    "GET /articles",
    "GET /articles/{id}",
    "GET /clergy",
    "GET /conscience-steps",
    "GET /day-bundles",
    "GET /days",
    "GET /days/{date}",
    "GET /diocese",
    "GET /events",
    "GET /events/{id}",
    "GET /explanations",
    "GET /formularies/{id}",
    "GET /health",
    "GET /intentions",
    "GET /mass-occurrences",
    "GET /masstimes",
    "GET /parishes",
    "GET /parishes/{id}",
    "GET /reflections",
    "GET /sacraments",
    "GET /saints/{id}",
    "GET /streams",
    "POST /auth/login",
    "POST /auth/password-reset",
    "POST /events/usage",
    "POST /push/subscribe",
}
OPENAPI_DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_bytes())
OPERATIONS = {
    f"{method.upper()} {path}"
    for path, methods in OPENAPI_DOCUMENT["paths"].items()
    for method in methods
}
PRIVATE_OPERATIONS = sorted(OPERATIONS - PUBLIC_OPERATIONS)


@pytest.fixture
def invalid_headers(client, priest_account, create_auth_headers):
    revoked_headers = create_auth_headers(priest_account)
    client.post("/auth/logout", headers=revoked_headers)
    return {
        "expired": create_auth_headers(priest_account, expires_at=datetime(2020, 1, 1, tzinfo=UTC)),
        "revoked": revoked_headers,
        "wrongly signed": create_auth_headers(priest_account, secret_key=SecretStr("other-" * 6)),
        "admin session": create_auth_headers(priest_account, kind=SessionKind.ADMIN),
        "malformed": {"Authorization": "Bearer abc"},
        "other scheme": {"Authorization": "Basic abc"},
    }


def send_operation(client, operation, headers=None):
    method, path = operation.split()
    return client.request(method, re.sub(r"{\w+}", "1", path), headers=headers)


def test_public_list_names_only_existing_operations():
    assert PUBLIC_OPERATIONS < OPERATIONS


@pytest.mark.parametrize("operation", PRIVATE_OPERATIONS)
def test_private_operation_refuses_a_missing_token(client, operation):
    assert send_operation(client, operation).status_code == 401


@pytest.mark.parametrize("operation", [*PRIVATE_OPERATIONS, "GET /clergy"])
def test_operation_refuses_every_invalid_token(client, invalid_headers, operation):
    status_codes = {
        name: send_operation(client, operation, headers).status_code
        for name, headers in invalid_headers.items()
    }

    assert status_codes == dict.fromkeys(invalid_headers, 401)


def test_clergy_session_sees_contacts(priest_client):
    assert priest_client.get("/clergy").json()["items"][0]["phone"] == "600 000 000"


def test_anonymous_clergy_list_after_an_authenticated_one_has_no_contacts(client, priest_client):
    private_item = priest_client.get("/clergy").json()["items"][0]

    public_item = client.get("/clergy").json()["items"][0]

    assert private_item.keys() - public_item.keys() == {"phone", "email"}


@pytest.mark.parametrize("path", ["/clergy", "/cash", "/me", "/name-days"])
def test_private_response_forbids_caching(priest_client, path):
    assert priest_client.get(path).headers["cache-control"] == "no-store"
