import pytest


@pytest.mark.parametrize(
    ("day", "expected_date"),
    [
        ("2027-01-04", None),
        ("2027-01-05", "2027-01-06"),
        ("2027-01-06", "2027-01-06"),
        ("2027-01-07", None),
        pytest.param("2027-01-09", None, id="ordinary Saturday"),
        pytest.param("2027-08-14", None, id="eve of a holy day on a Sunday"),
        pytest.param("2027-10-31", "2027-11-01", id="Sunday before a holy day"),
    ],
)
def test_bundle_names_a_weekday_holy_day_on_its_eve_and_day(client, day, expected_date):
    holy_day = client.get("/day-bundles", params={"date": day}).json()["items"][0]["holyDay"]

    assert (holy_day and holy_day["date"]) == expected_date
