from enum import StrEnum


class PublicResource(StrEnum):
    """A group of public routes that change together."""

    ANNOUNCEMENTS = "announcements"
    ARTICLES = "articles"
    CLERGY = "clergy"
    DIOCESE = "diocese"
    EVENTS = "events"
    EXPLANATIONS = "explanations"
    GUIDES = "guides"
    INTENTIONS = "intentions"
    LITURGY = "liturgy"
    PARISHES = "parishes"
    STREAMS = "streams"
