import pytest


@pytest.mark.parametrize("secret_key", ["short", "x" * 40, "change-me-to-a-long-random-value-0123"])
def test_weak_secret_key_is_refused(run_cli, secret_key):
    result = run_cli("migrate", SECRET_KEY=secret_key)

    assert result.exit_code == 1
    assert result.output.startswith("SECRET_KEY:")


def test_missing_variable_is_named(run_cli):
    assert run_cli("migrate", MEDIA_DIRECTORY=None).output == "MEDIA_DIRECTORY: Field required\n"
