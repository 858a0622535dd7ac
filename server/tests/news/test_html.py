import pytest

from rozeta.core.errors import InvalidInputError
from rozeta.news.models import Article


@pytest.mark.parametrize(
    ("html", "expected"),
    [
        ("<p>A</p><script>alert(1)</script>", "<p>A</p>"),
        ('<p onclick="x()" style="color:#000" lang="pl">A</p>', "<p>A</p>"),
        ('<a href="javascript:x()">A</a>', "<a>A</a>"),
        ('<a href="sms:123">A</a>', "<a>A</a>"),
        ('<img src="data:image/png;base64,AA" alt="A">', '<img alt="A">'),
        ('<p class="MsoNormal"><span>A<o:p></o:p></span></p><p>&nbsp;</p>', "<p>A</p>"),
    ],
)
def test_body_is_sanitized_on_assignment(html, expected):
    assert Article(body=html).body == expected


@pytest.mark.parametrize(
    "html",
    [
        "<h2>A</h2><blockquote>B</blockquote><ul><li><strong>C</strong></li></ul>",
        '<a href="tel:+48840000000">A</a><a href="mailto:a@example.org">B</a>',
        '<img src="/media/a.jpg" alt="Żółć">',
        '<table><tbody><tr><td colspan="2">A</td></tr></tbody></table>',
    ],
)
def test_supported_markup_is_kept(html):
    assert Article(body=html).body == html


def test_body_without_content_is_refused():
    with pytest.raises(InvalidInputError, match="body"):
        Article(body="<script>alert(1)</script><p> </p>")
