import io
import os
import time

import pytest
from PIL import ExifTags, Image

from tests.admin.browser import MP3, PDF, create_image, extract_text
from tests.factories.liturgy import ReadingSetFactory
from tests.factories.news import ArticleFactory
from tests.factories.parishes import ParishFactory


def list_public_files(storage):
    return [path.name for path in storage.public.directory.iterdir()]


def upload_article_photo(admin, content, **values):
    values = {"title": "List", "body": "Treść", "image_file_name": content} | values
    return admin.submit_form("/admin/articles/create", values)


def test_photo_is_rotated_resized_and_stripped_of_exif(admin):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Artist: "Jan"})
    upload_article_photo(admin, create_image((3200, 1600), exif=exif))

    image_url = admin.get("/articles").json()["items"][0]["imageUrl"]

    image = Image.open(io.BytesIO(admin.get(image_url).content))
    assert (image.size, dict(image.getexif())) == ((800, 1600), {})


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        pytest.param(b"<svg/>", "Nie można odczytać zdjęcia.", id="svg"),
        pytest.param(create_image((800, 800))[:900], "Nie można odczytać zdjęcia.", id="truncated"),
        pytest.param(create_image((8000, 8000), "PNG", "1"), "Zdjęcie może mieć", id="pixels"),
        pytest.param(create_image() + bytes(21 * 2**20), "Zdjęcie może mieć", id="bytes"),
    ],
)
def test_invalid_photo_is_refused(admin, storage, content, expected_message):
    response = upload_article_photo(admin, content)

    assert f"Zdjęcie główne: {expected_message}" in extract_text(response)
    assert list_public_files(storage) == []


def test_refused_form_leaves_no_file(admin, storage):
    response = upload_article_photo(admin, create_image(), title="x" * 201)

    assert "Wybierz plik ponownie." in extract_text(response)
    assert list_public_files(storage) == []


def test_error_summary_names_the_file_to_choose_again(admin):
    response = upload_article_photo(admin, create_image(), title="x" * 201)

    assert "Zdjęcie główne: Wybrany plik nie został zapisany." in extract_text(response)


def test_deleting_an_article_deletes_its_embedded_image(admin, storage):
    url = admin.press_button("/admin/article-images", {"file": create_image()}).json()["url"]
    article = ArticleFactory(body=f'<img src="{url}">')

    admin.submit_form(f"/admin/articles/delete?pk={article.id}")

    assert list_public_files(storage) == []


def upload_embedded_image(admin, storage, *, age_days=0):
    url = admin.press_button("/admin/article-images", {"file": create_image()}).json()["url"]
    timestamp = time.time() - age_days * 86_400
    os.utime(storage.pending.get_path(url), (timestamp, timestamp))
    return url


@pytest.mark.parametrize(("age_days", "expected_status"), [(29, 200), (31, 404)])
def test_abandoned_image_is_deleted_after_30_days(admin, storage, age_days, expected_status):
    url = upload_embedded_image(admin, storage, age_days=age_days)

    upload_embedded_image(admin, storage)

    assert admin.get(url).status_code == expected_status


def test_old_image_stays_while_an_article_embeds_it(admin, storage):
    url = upload_embedded_image(admin, storage, age_days=31)
    ArticleFactory(body=f'<img src="{url}">')

    upload_embedded_image(admin, storage)

    assert admin.get(url).status_code == 200


def test_removing_one_parish_photo_keeps_the_other(admin, storage):
    removed, kept = (storage.public.save_file(b"", suffix=".jpg") for _ in range(2))
    parish = ParishFactory(photo_file_names=[removed, kept])

    admin.submit_form(f"/admin/parishes/edit?pk={parish.id}", {"photo_file_names.removed": removed})

    assert admin.get(f"/parishes/{parish.id}").json()["photoUrls"] == [f"/media/{kept}"]
    assert list_public_files(storage) == [kept]


def test_audio_is_served_with_its_formulary(admin):
    admin.submit_form(f"/admin/readings/edit?pk={ReadingSetFactory().id}", {"audio_file_name": MP3})

    formulary = admin.get("/day-bundles?date=2027-02-03").json()["items"][0]["formularies"][0]

    assert (admin.get(formulary["audioUrl"]).content, formulary["audioByteCount"]) == (MP3, 417)


def test_audio_is_checked_by_content(admin):
    url = f"/admin/readings/edit?pk={ReadingSetFactory().id}"

    response = admin.submit_form(url, {"audio_file_name": b"ID3 is only a prefix here"})

    assert "Nagranie czytań: Wybierz nagranie MP3 albo M4A" in extract_text(response)


def test_replaced_audio_stays_while_another_set_uses_it(admin, storage):
    file_name = storage.public.save_file(MP3, suffix=".mp3")
    ReadingSetFactory(celebration_id="all_saints", audio_file_name=file_name)
    record = ReadingSetFactory(audio_file_name=file_name)

    admin.submit_form(f"/admin/readings/edit?pk={record.id}", {"audio_file_name": MP3})

    assert len(list_public_files(storage)) == 2


def test_certificate_is_private_to_its_priest(admin, storage, priest, priest_client):
    values = {"title": "Celebret", "clergy_id": priest.id, "file_name": PDF}
    admin.submit_form("/admin/certificates/create", values)

    [certificate] = priest_client.get("/certificates").json()["items"]

    assert priest_client.get(certificate["fileUrl"]).content == PDF
    assert admin.get(f"/admin/certificates/file?pk={certificate['id']}").content == PDF
    assert list_public_files(storage) == []


def test_oversized_request_gets_a_polish_page(admin):
    response = admin.post("/admin/articles/create", headers={"Content-Length": str(65 * 2**20)})

    assert response.status_code == 413
    assert "Wysłane pliki mają razem ponad 64 MB." in extract_text(response)
