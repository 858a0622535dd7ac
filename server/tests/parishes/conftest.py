from functools import partial

import pytest

from tests.factories.parishes import MassTimeFactory, ParishFactory


@pytest.fixture
def parish(session):
    return ParishFactory(stream_url="https://transmisja.example.org/1")


@pytest.fixture
def add_mass(parish):
    return partial(MassTimeFactory, parish=parish)


@pytest.fixture
def get_schedule(client):
    return lambda day: client.get("/mass-occurrences", params={"from": day, "to": day}).json()


@pytest.fixture
def list_times(get_schedule):
    return lambda day: [item["time"] for item in get_schedule(day)["items"]]
