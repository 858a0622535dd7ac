from rozeta.admin.formatting import truncate_text


def test_truncated_text_ends_after_a_whole_word():
    assert truncate_text("Czytaj powoli, jak list", 17) == "Czytaj powoli…"
