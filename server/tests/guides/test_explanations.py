import pytest

from tests.factories.prayer import ExplanationFactory


def search_titles(client, search_term):
    response = client.get("/explanations", params={"q": search_term})
    return [item["title"] for item in response.json()["items"]]


@pytest.mark.parametrize("search_term", ["WIELBLAD", "mk 10,25", "przesada wielbłąd"])
def test_search_ignores_case_diacritics_and_word_order(client, search_term):
    ExplanationFactory(title="Wielbłąd", passage_ref="Mk 10, 25", body="Celowa przesada.")
    ExplanationFactory()

    assert search_titles(client, search_term) == ["Wielbłąd"]


def test_percent_sign_is_no_wildcard(client):
    ExplanationFactory()

    assert search_titles(client, "%") == []


def test_search_finds_edited_text(client, session):
    ExplanationFactory(title="Figa").body = "Nowa treść"
    session.commit()

    assert search_titles(client, "nowa") == ["Figa"]
