from concurrent.futures import ThreadPoolExecutor

import pytest

TWO_DAYS = "21 grudnia\n18.00 + Helenę\n22 grudnia – Dzień skupienia\n18.00 + Adama\n18.00 + Ewę"
SINGLE_INTENTION = {"date": "2026-12-21", "time": "18:00", "text": "Za parafian"}


@pytest.fixture
def preview_text(priest_client, parish_path):
    path = f"{parish_path}/intention-preview"
    return lambda text: priest_client.post(path, json={"text": text}).json()


@pytest.fixture
def publish_text(priest_client, parish_path):
    return lambda text: priest_client.put(f"{parish_path}/intentions", json={"text": text})


@pytest.fixture
def list_texts(list_public_items):
    return lambda: [item["text"] for item in list_public_items("/intentions")]


@pytest.fixture
def intention_path(publish_text, parish_path, list_public_items):
    publish_text(TWO_DAYS)
    return f"{parish_path}/intentions/{list_public_items('/intentions')[0]['id']}"


def test_preview_groups_by_day_and_mass(preview_text):
    assert preview_text(TWO_DAYS)["days"][1] == {
        "date": "2026-12-22",
        "caption": "Dzień skupienia",
        "replacedCount": 0,
        "masses": [{"time": "18:00", "isScheduled": True, "texts": ["+ Adama", "+ Ewę"]}],
    }


def test_preview_stores_nothing(preview_text, list_texts):
    preview_text(TWO_DAYS)

    assert list_texts() == []


def test_preview_shows_a_caption_without_intentions(preview_text):
    assert preview_text("21 grudnia – za parafian")["days"][0]["caption"] == "za parafian"


def test_preview_marks_a_time_without_a_mass(preview_text):
    assert preview_text("21 grudnia\n9.00 + Ewę")["days"][0]["masses"][0]["isScheduled"] is False


def test_preview_counts_the_intentions_that_would_disappear(publish_text, preview_text):
    publish_text(TWO_DAYS)

    assert preview_text("22 grudnia\n18.00 + Ewę")["days"][0]["replacedCount"] == 1


def test_time_without_a_mass_is_published(publish_text, list_texts):
    publish_text("21 grudnia\n9.00 + Ewę")

    assert list_texts() == ["+ Ewę"]


def test_rejected_line_refuses_the_whole_text(publish_text, list_texts):
    response = publish_text(f"{TWO_DAYS}\nod sąsiadów")

    assert (response.status_code, list_texts()) == (422, [])


def test_text_without_intentions_is_refused(publish_text):
    assert publish_text("INTENCJE MSZALNE").status_code == 422


def test_paste_replaces_only_its_own_dates(publish_text, list_texts):
    publish_text(TWO_DAYS)

    publish_text("22 grudnia\n18.00 + Leona")

    assert list_texts() == ["+ Helenę", "+ Leona"]


def test_concurrent_repeats_create_no_duplicate(publish_text, list_texts):
    with ThreadPoolExecutor(4) as executor:
        list(executor.map(publish_text, [TWO_DAYS] * 4))

    assert list_texts() == ["+ Helenę", "+ Adama", "+ Ewę"]


def test_repeated_single_intention_is_created_once(priest_client, parish_path, list_texts):
    priest_client.post(f"{parish_path}/intentions", json=SINGLE_INTENTION)
    priest_client.post(f"{parish_path}/intentions", json=SINGLE_INTENTION)

    assert list_texts() == ["Za parafian"]


def test_single_intention_can_be_edited(priest_client, intention_path, list_texts):
    priest_client.put(intention_path, json=SINGLE_INTENTION)

    assert list_texts() == ["Za parafian", "+ Adama", "+ Ewę"]


def test_single_intention_can_be_deleted(priest_client, intention_path, list_texts):
    priest_client.delete(intention_path)

    assert list_texts() == ["+ Adama", "+ Ewę"]


def test_each_change_is_audited_once_without_names(
    priest_client, parish_path, intention_path, publish_text, list_audit_entries
):
    publish_text(TWO_DAYS)
    requests = [
        ("PUT", intention_path),
        ("DELETE", intention_path),
        ("POST", f"{parish_path}/intentions"),
    ]
    for method, path in requests:
        priest_client.request(method, path, json=SINGLE_INTENTION)
        priest_client.request(method, path, json=SINGLE_INTENTION)

    assert list_audit_entries() == [
        ("import", "21 grudnia 2026 – 22 grudnia 2026, liczba intencji: 3"),
        ("update", "21 grudnia 2026, godz. 18:00"),
        ("delete", "21 grudnia 2026, godz. 18:00"),
        ("create", "21 grudnia 2026, godz. 18:00"),
    ]


@pytest.fixture
def edit_single_intention(priest_client, intention_path):
    priest_client.put(intention_path, json=SINGLE_INTENTION)
    return lambda text: priest_client.put(
        intention_path, json={**SINGLE_INTENTION, "text": text, "expectedValues": SINGLE_INTENTION}
    )


def test_stale_edit_is_refused(edit_single_intention, list_texts):
    edit_single_intention("Za chorych")

    response = edit_single_intention("Za zmarłych")

    assert (response.status_code, list_texts()[0]) == (409, "Za chorych")


def test_repeated_edit_is_no_conflict(edit_single_intention):
    edit_single_intention("Za chorych ")

    assert edit_single_intention("Za chorych ").status_code == 204


@pytest.mark.parametrize(
    ("seen_text", "expected_status", "expected_count"),
    [("Za chorych", 204, 2), ("Za parafian", 409, 3)],
)
def test_deletion_needs_the_current_values(
    edit_single_intention,
    priest_client,
    intention_path,
    list_texts,
    seen_text,
    expected_status,
    expected_count,
):
    edit_single_intention("Za chorych")

    response = priest_client.request(
        "DELETE", intention_path, json={"expectedValues": {**SINGLE_INTENTION, "text": seen_text}}
    )

    assert (response.status_code, len(list_texts())) == (expected_status, expected_count)


@pytest.fixture
def paste_over_single_intention(priest_client, parish_path):
    path = f"{parish_path}/intentions"
    priest_client.post(path, json=SINGLE_INTENTION)
    return lambda replaced_count: priest_client.put(
        path, json={"text": TWO_DAYS, "expectedReplacedCount": replaced_count}
    )


def test_paste_keeps_an_intention_added_after_its_preview(paste_over_single_intention, list_texts):
    response = paste_over_single_intention(replaced_count=0)

    assert (response.status_code, list_texts()) == (409, ["Za parafian"])


def test_repeated_paste_is_no_conflict(paste_over_single_intention, list_texts):
    paste_over_single_intention(replaced_count=1)

    response = paste_over_single_intention(replaced_count=1)

    assert (response.status_code, list_texts()) == (204, ["+ Helenę", "+ Adama", "+ Ewę"])
