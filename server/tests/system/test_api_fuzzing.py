import subprocess
import sys

import pytest
from sqlalchemy import select

from dev.server.fixtures import seed_fixtures
from dev.server.process import run_server
from rozeta.accounts.models import Account

CHECKS = [
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_schema_conformance",
]


@pytest.mark.parametrize("is_signed_in", [False, True])
def test_schemathesis_finds_no_server_error_or_schema_mismatch(
    settings, session, storage, create_auth_headers, tmp_path, is_signed_in
):
    seed_fixtures(session, storage)
    headers = create_auth_headers(session.scalar(select(Account).filter_by(login="m.zawilski")))
    options = [
        "--seed=1",
        "--max-examples=25",
        "--phases=coverage,fuzzing",
        f"--checks={','.join(CHECKS)}",
        "--suppress-health-check=all",
    ]
    if is_signed_in:
        # Signing out would revoke the token for the remaining operations.
        options += [
            f"--header=Authorization: {headers['Authorization']}",
            "--exclude-path=/auth/logout",
        ]

    with run_server(settings) as server:
        command = [
            sys.executable,
            "-m",
            "schemathesis.cli",
            "run",
            f"{server.url}/openapi.json",
            *options,
        ]
        result = subprocess.run(command, cwd=tmp_path, capture_output=True, text=True)

    assert result.returncode == 0, result.stdout + result.stderr
