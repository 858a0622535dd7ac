from datetime import timedelta

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import event

from rozeta.app import create_api, create_app
from rozeta.core.clock import get_now, get_today
from rozeta.core.response_cache import ResponseCache
from rozeta.guides.models import ConscienceStep, SacramentGuide
from rozeta.guides.types import Sacrament
from rozeta.liturgy.catalogue import get_celebration_names
from rozeta.liturgy.models import AdorationEntry
from rozeta.liturgy.types import MassType
from rozeta.parishes.models import Announcement, DayOverride, Intention, OverrideTime
from tests.factories import curia
from tests.factories.clergy import ClergyFactory
from tests.factories.liturgy import ReadingSetFactory
from tests.factories.news import ArticleFactory, EventFactory
from tests.factories.parishes import ChurchFactory, MassTimeFactory, ParishFactory
from tests.factories.prayer import ExplanationFactory, ReflectionFactory

LIST_URLS = (
    "/days?from=2027-01-01&to=2027-12-31",
    "/day-bundles?date=2027-02-03&date=2027-02-04",
    "/reflections?date=2027-02-03",
    "/parishes",
    "/masstimes",
    "/mass-occurrences?from=2027-02-01&to=2027-02-08",
    "/intentions?parishId={parish_id}",
    "/announcements?parishId={parish_id}",
    "/streams",
    "/clergy",
    "/articles",
    "/events",
    "/explanations",
    "/explanations?q=objasnienie",
    "/sacraments",
    "/conscience-steps",
    "/formation",
    "/obligations",
    "/certificates",
    "/retreats",
    "/cash",
    "/notices",
    "/name-days",
)


def create_parish_rows(session, day):
    parish = ParishFactory(stream_url="https://tv.example.org")
    church = ChurchFactory(parish=parish)
    MassTimeFactory(parish=parish, church=church, is_streamed=True)
    times = [OverrideTime(time="09:00", church=church)]
    session.add(DayOverride(parish=parish, date=day, times=times))
    ClergyFactory(parish=parish, name_day=f"{get_today() + timedelta(days=2):%m-%d}")


def create_content_rows(session, day, index):
    ReadingSetFactory(mass_type=list(MassType)[index])
    ArticleFactory()
    EventFactory(start=get_now() + timedelta(days=1))
    ExplanationFactory()
    texts = dict.fromkeys(("name", "summary", "preparation", "contact"), "Tekst")
    session.add(SacramentGuide(id=list(Sacrament)[index], documents=[], **texts))
    session.add(ConscienceStep(order=index, stage="decision", heading="Krok", questions=[]))
    session.add(AdorationEntry(date=day, description=f"Parafia {index}"))


def create_priest_rows(session, priest, index):
    curia.ObligationFactory(clergy=priest)
    curia.CertificateFactory(clergy=priest)
    curia.CashEntryFactory(clergy=priest)
    curia.FormationItemFactory()
    curia.NoticeFactory()
    curia.RetreatFactory(registration_count=2)
    day = get_today() - timedelta(days=index)
    session.add(Intention(parish_id=priest.parish_id, date=day, time="08:00", text="Za parafian"))
    session.add(Announcement(parish_id=priest.parish_id, week_of=day, body="Ogłoszenia"))


@pytest.fixture
def create_rows(session, priest):
    """Add one row, with its own related rows, to every list."""
    priest.parish_id = ParishFactory().id

    def create_indexed_rows(index):
        day = ReflectionFactory().date
        create_parish_rows(session, day)
        create_content_rows(session, day, index)
        create_priest_rows(session, priest, index)
        session.commit()

    return create_indexed_rows


@pytest.fixture
def measure_request(settings, engine, session_factory, priest_account, create_auth_headers):
    """Return the query count and the response size of a signed-in, uncached request."""
    disabled_cache = ResponseCache(session_factory, max_bytes=0)
    app = create_app(settings, session_factory=session_factory, response_cache=disabled_cache)
    client = TestClient(app, headers=create_auth_headers(priest_account))
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    def measure_url(url):
        statements.clear()
        response = client.get(url).raise_for_status()
        return len(statements), len(response.content)

    event.listen(engine, "before_cursor_execute", record_statement)
    yield measure_url
    event.remove(engine, "before_cursor_execute", record_statement)


def test_every_list_route_is_measured():
    document = create_api().openapi()
    list_schemas = [
        {"schema": {"$ref": f"#/components/schemas/{name}"}}
        for name, schema in document["components"]["schemas"].items()
        if "items" in schema.get("properties", {})
    ]
    list_paths = {
        path
        for path, operations in document["paths"].items()
        if "get" in operations
        and operations["get"]["responses"]["200"]["content"].get("application/json") in list_schemas
    }

    assert list_paths == {url.partition("?")[0] for url in LIST_URLS}


@pytest.mark.parametrize("url_template", LIST_URLS)
def test_query_count_is_independent_of_row_count(
    url_template, priest, create_rows, measure_request
):
    url = url_template.format(parish_id=priest.parish_id)
    create_rows(0)
    initial_query_count, initial_byte_count = measure_request(url)

    for index in range(1, 4):
        create_rows(index)
    query_count, byte_count = measure_request(url)

    assert byte_count > initial_byte_count
    assert query_count == initial_query_count


def test_query_count_of_a_year_is_the_same_with_a_full_lectionary(session, measure_request):
    url = "/days?from=2027-01-01&to=2027-12-31"
    ReadingSetFactory(mass_type=MassType.DAWN)
    initial_query_count, _ = measure_request(url)

    session.add_all(
        ReadingSetFactory.build(celebration_id=celebration_id, mass_type=mass_type)
        for celebration_id in get_celebration_names(session)
        for mass_type in (MassType.DAY, MassType.EVENING)
    )
    session.commit()

    assert measure_request(url)[0] == initial_query_count
