"""Polish for the messages of starlette-admin that reach a page. The templates hold the rest."""

from babel.support import NullTranslations
from starlette_admin import i18n

MESSAGES = {
    'The item "%(repr)s" was added successfully.': "Dodano: %(repr)s.",
    'The item "%(repr)s" was changed successfully.': "Zapisano: %(repr)s.",
}


class PolishTranslations(NullTranslations):
    def ugettext(self, message: str) -> str:
        return MESSAGES.get(message, message)


def register_polish_locale() -> i18n.I18nConfig:
    # The library loads catalogues only for the locales that it ships, and Polish is not one.
    i18n.translations["pl"] = PolishTranslations()
    return i18n.I18nConfig("pl", language_cookie_name=None, language_header_name=None)
