from rozeta.diocese.models import Diocese


def test_profile_is_empty_before_the_curia_enters_it(client):
    assert set(client.get("/diocese").json().values()) == {None}


def test_profile_returns_the_stored_details(client, session):
    session.add(Diocese(name="Diecezja Tomaszowska", phone="84 000 00 00", website="example.org"))
    session.commit()

    assert client.get("/diocese").json() == {
        "name": "Diecezja Tomaszowska",
        "address": None,
        "officeHours": None,
        "phone": "84 000 00 00",
        "email": None,
        "website": "https://example.org",
    }
