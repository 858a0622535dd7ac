def test_public_file_supports_range_requests(client, storage):
    file_name = storage.public.save_file(b"0123456789", suffix=".mp3")

    response = client.get(f"/media/{file_name}", headers={"Range": "bytes=2-4"})

    assert (response.status_code, response.content) == (206, b"234")


def test_private_file_is_not_served(client, storage):
    file_name = storage.private.save_file(b"%PDF", suffix=".pdf")

    assert client.get(f"/media/{file_name}").status_code == 404
    assert client.get(f"/media/%2e%2e/private/{file_name}").status_code == 404
