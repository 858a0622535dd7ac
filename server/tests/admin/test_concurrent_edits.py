from concurrent.futures import ThreadPoolExecutor
from datetime import date

from sqlalchemy import text

from dev.server.process import wait_until
from rozeta.parishes.overrides import OverrideTimeInput, list_day_times, replace_day_override
from tests.admin.browser import extract_text
from tests.factories.parishes import ParishFactory

DAY = date(2093, 7, 6)
BLOCKED_LOCK_QUERY = text(
    "SELECT count(*) FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


def test_hours_saved_during_a_priests_transaction_are_refused(admin, session):
    key = {"parish_id": ParishFactory().id, "day": DAY}
    override = replace_day_override(session, **key, times=[OverrideTimeInput("18:00")])
    session.commit()
    page = admin.get(f"/admin/overrides/edit?pk={override.id}")
    replace_day_override(session, **key, times=[OverrideTimeInput("17:00")])

    with ThreadPoolExecutor(1) as executor:
        submission = executor.submit(admin.submit_form, page)
        wait_until(lambda: session.scalar(BLOCKED_LOCK_QUERY))
        session.commit()

    assert "Ktoś inny zmienił ten wpis" in extract_text(submission.result())
    assert [item.time for item in list_day_times(session, **key)] == ["17:00"]
