"""Reduces article HTML to what the app renders."""

import re

import nh3

from rozeta.core.storage import MEDIA_URL_PREFIX

ALLOWED_TAGS = {
    "p", "div", "br", "hr", "h1", "h2", "h3", "h4", "h5", "h6", "blockquote", "ul", "ol", "li",
    "strong", "b", "em", "i", "u", "s", "del", "sub", "sup", "a", "img", "figure", "figcaption",
    "table", "caption", "thead", "tbody", "tfoot", "tr", "th", "td",
}  # fmt: skip
ALLOWED_ATTRIBUTES = {
    "*": set(),
    "a": {"href"},
    "img": {"src", "alt"},
    "ol": {"start"},
    "td": {"colspan", "rowspan"},
    "th": {"colspan", "rowspan"},
}
URL_PREFIXES = {
    "href": ("https://", "http://", "mailto:", "tel:", f"{MEDIA_URL_PREFIX}/"),
    # Phones refuse to load an image over plain HTTP.
    "src": ("https://", f"{MEDIA_URL_PREFIX}/"),
}
EMPTY_PARAGRAPH = re.compile(r"<p>(?:\s|&nbsp;|<br>)*</p>")


def filter_attribute(_tag: str, name: str, value: str) -> str | None:
    if name in URL_PREFIXES and not value.lower().startswith(URL_PREFIXES[name]):
        return None
    return value


def sanitize_html(html: str) -> str:
    clean_html = nh3.clean(
        html,
        tags=ALLOWED_TAGS,
        attributes=ALLOWED_ATTRIBUTES,
        attribute_filter=filter_attribute,
        clean_content_tags={"script", "style", "title", "xml", "iframe"},
        link_rel=None,
    )
    return EMPTY_PARAGRAPH.sub("", clean_html).strip()
