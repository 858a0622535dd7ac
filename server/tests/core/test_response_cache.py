import asyncio
import gzip

import pytest
from sqlalchemy import text, update

from rozeta.core.database import create_database_engine
from rozeta.core.response_cache import ResponseCache
from rozeta.liturgy.models import Reading
from tests.factories.liturgy import ReadingSetFactory

URL = "/day-bundles?date=2027-02-03"


@pytest.fixture
def cached_response(client):
    ReadingSetFactory()
    return client.get(URL)


def edit_without_revision(session):
    session.execute(text("UPDATE readings SET text = 'Poprawka'"))
    session.commit()


def count_loads(cache, key_batches):
    """Request the keys of each batch concurrently, and return how many bodies were loaded."""
    loads = []

    async def load_body():
        loads.append(None)
        return b"{}"

    async def request_batches():
        for keys in key_batches:
            await asyncio.gather(*(cache.get_entry(key, load_body) for key in keys))

    asyncio.run(request_batches())
    return len(loads)


def test_repeated_request_is_served_from_cache(client, session, cached_response):
    edit_without_revision(session)

    assert client.get(URL).text == cached_response.text


@pytest.mark.usefixtures("cached_response")
def test_committed_edit_invalidates_cache(client, session):
    session.execute(update(Reading).values(text="Poprawka"))
    session.commit()

    assert "Poprawka" in client.get(URL).text


@pytest.mark.usefixtures("cached_response")
def test_authorization_header_bypasses_cache(client, session):
    edit_without_revision(session)

    assert "Poprawka" in client.get(URL, headers={"Authorization": "Bearer token"}).text


def test_unchanged_list_returns_304_after_edit_of_another_day(client, cached_response):
    ReadingSetFactory(celebration_id="trinity")

    assert (
        client.get(URL, headers={"If-None-Match": cached_response.headers["ETag"]}).status_code
        == 304
    )


def test_client_without_gzip_gets_plain_body(client, cached_response):
    response = client.get(URL, headers={"Accept-Encoding": "identity"})

    assert "Content-Encoding" not in response.headers
    assert response.json() == cached_response.json()


def test_concurrent_misses_load_once(session_factory):
    assert count_loads(ResponseCache(session_factory), [["key"] * 50]) == 1


def test_full_cache_evicts_least_recently_used_entry(session_factory):
    cache = ResponseCache(session_factory, max_bytes=5000)

    assert count_loads(cache, [["a"], ["b"], ["c"], ["c"], ["a"]]) == 4


def test_lookup_awaits_a_running_load(session_factory):
    cache = ResponseCache(session_factory, poll_interval_seconds=3600)
    lookups = []

    async def load_body():
        lookups.append(asyncio.create_task(cache.find_entry("key")))
        await asyncio.sleep(0)
        return b"{}"

    async def look_up_during_load():
        await cache.get_entry("key", load_body)
        return await lookups[0]

    assert gzip.decompress(asyncio.run(look_up_during_load()).gzipped_body) == b"{}"


@pytest.mark.usefixtures("cached_response")
def test_entry_that_cannot_be_revalidated_returns_503(client, session_factory, tmp_path):
    session_factory.configure(bind=create_database_engine(f"postgresql:///rozeta?host={tmp_path}"))

    assert client.get(URL).status_code == 503
