from datetime import date

from tests.factories.prayer import ReflectionFactory


def test_reflections_are_limited_to_the_date(client):
    ReflectionFactory(title="Środa")
    ReflectionFactory(title="Czwartek", date=date(2027, 2, 4))

    items = client.get("/reflections?date=2027-02-03").json()["items"]

    assert [item["title"] for item in items] == ["Środa"]


def test_bundle_names_the_author_of_a_reflection(client):
    ReflectionFactory(author__name="ks. Jan Lis")

    [bundle] = client.get("/day-bundles?date=2027-02-03").json()["items"]

    assert bundle["reflections"][0]["authorName"] == "ks. Jan Lis"


def test_new_reflection_changes_the_revision_of_its_day_only(client):
    url = "/days?from=2027-02-02&to=2027-02-04"
    previous_days = client.get(url).json()["items"]

    ReflectionFactory()

    changed_days = [day for day in client.get(url).json()["items"] if day not in previous_days]
    assert [day["date"] for day in changed_days] == ["2027-02-03"]
