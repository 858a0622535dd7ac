"""Submits the admin's forms with the values that a browser would send."""

import html
import io
import re
from html.parser import HTMLParser

from fastapi.testclient import TestClient
from PIL import Image

from tests.factories.accounts import PASSWORD

PDF = b"%PDF-1.7 test"
MP3 = b"\xff\xfb\x90\x00" + bytes(413)


def create_image(size=(40, 20), image_format="JPEG", mode="RGB", **options):
    output = io.BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


def extract_text(response):
    return " ".join(html.unescape(re.sub(r"<[^>]+>", "", response.text)).split())


class FormParser(HTMLParser):
    def __init__(self):
        super().__init__()
        self.values = {}
        self.open_tag = self.open_name = None

    def handle_starttag(self, tag, attrs):
        attributes = dict(attrs)
        input_type = attributes.get("type")
        if tag in ("select", "textarea"):
            self.open_tag, self.open_name = tag, attributes["name"]
        elif tag == "option" and ("selected" in attributes or self.open_name not in self.values):
            self.values[self.open_name] = [attributes["value"]]
        elif tag == "input" and ("checked" in attributes or input_type not in ("checkbox", "file")):
            self.values.setdefault(attributes["name"], []).append(attributes.get("value", ""))

    def handle_data(self, data):
        if self.open_tag == "textarea":
            self.values[self.open_name] = [data.replace("\n", "\r\n")]

    def handle_endtag(self, tag):
        self.open_tag = None


def read_form(page):
    parser = FormParser()
    parser.feed(re.sub(r"<template>.*?</template>", "", page.text, flags=re.DOTALL))
    return parser.values


class AdminBrowser(TestClient):
    def submit_form(self, page, values=None, *, action=None):
        """`page` is a URL or an opened page. A value of type bytes is sent as a file."""
        if isinstance(page, str):
            page = self.get(page).raise_for_status()
        data = read_form(page) | (values or {})
        names = [name for name, value in data.items() if isinstance(value, bytes)]
        files = {name: ("upload.bin", data.pop(name)) for name in names}
        return self.post(action or page.url, data=data, files=files)

    def press_button(self, action, values=None):
        return self.submit_form("/admin/password-reset", values, action=action)

    def sign_in(self, login, password=PASSWORD):
        credentials = {"username": login, "password": password}
        return self.submit_form("/admin/login?next=/admin/password-reset", credentials)

    def find_edit_url(self, key):
        page = self.get(f"/admin/{key}/list")
        return re.search(rf"/admin/{key}/edit\?pk=\w+", page.text)[0]
