from datetime import UTC, date, datetime

import pytest
import time_machine
from sqlalchemy import text


@time_machine.travel(datetime(2027, 2, 3, 23, 30, tzinfo=UTC))
def test_batches_become_counters_of_the_warsaw_date(client, session):
    client.post("/events/usage", json={"screens": ["Today", "News", "Today"]})
    client.post("/events/usage", json={"screens": ["Today"]})

    assert session.execute(text("SELECT * FROM usage_counters ORDER BY screen")).all() == [
        (date(2027, 2, 4), "News", 1),
        (date(2027, 2, 4), "Today", 3),
    ]


@pytest.mark.parametrize(
    "body",
    [
        {"screens": ["Confession"]},
        {"screens": ["Lectio"]},
        {"screens": ["Today"], "deviceId": "abc"},
        {"screens": ["Today"] * 101},
        {"screens": []},
    ],
)
def test_batch_outside_the_contract_gets_422(client, body):
    assert client.post("/events/usage", json=body).status_code == 422
