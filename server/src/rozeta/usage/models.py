import datetime
from enum import StrEnum

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from rozeta.core.database import Base


class UsageScreen(StrEnum):
    """The app's route names that may be counted. Confession and Lectio are deliberately absent."""

    TODAY = "Today"
    READINGS = "Readings"
    SAINT = "Saint"
    REFLECTION = "Reflection"
    LITURGY_HELPER = "LiturgyHelper"
    LITURGICAL_CALENDAR = "LiturgicalCalendar"
    ADORATION = "Adoration"
    EXPLANATIONS = "Explanations"
    SACRAMENTS = "Sacraments"
    NEWS = "News"
    ARTICLE = "Article"
    SAVED_ARTICLES = "SavedArticles"
    EVENTS = "Events"
    MY_PARISH = "MyParish"
    FIND_MASS = "FindMass"
    PARISH_CATALOGUE = "ParishCatalogue"
    PARISH_DETAIL = "ParishDetail"
    STREAMS = "Streams"
    CLERGY_DIRECTORY = "ClergyDirectory"


USAGE_SCREEN_LABELS = {
    UsageScreen.TODAY: "Dziś",
    UsageScreen.READINGS: "Czytania",
    UsageScreen.SAINT: "Patron dnia",
    UsageScreen.REFLECTION: "Rozważanie",
    UsageScreen.LITURGY_HELPER: "Modlitwa wiernych",
    UsageScreen.LITURGICAL_CALENDAR: "Kalendarz liturgiczny",
    UsageScreen.ADORATION: "Adoracja",
    UsageScreen.EXPLANATIONS: "Objaśnienia biblijne",
    UsageScreen.SACRAMENTS: "Sakramenty",
    UsageScreen.NEWS: "Aktualności",
    UsageScreen.ARTICLE: "Artykuł",
    UsageScreen.SAVED_ARTICLES: "Zapisane artykuły",
    UsageScreen.EVENTS: "Wydarzenia",
    UsageScreen.MY_PARISH: "Moja parafia",
    UsageScreen.FIND_MASS: "Znajdź Mszę",
    UsageScreen.PARISH_CATALOGUE: "Parafie i sanktuaria",
    UsageScreen.PARISH_DETAIL: "Strona parafii",
    UsageScreen.STREAMS: "Transmisje Mszy",
    UsageScreen.CLERGY_DIRECTORY: "Biskupi i księża",
}


class UsageCounter(Base):
    __tablename__ = "usage_counters"

    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    screen: Mapped[UsageScreen] = mapped_column(primary_key=True)
    view_count: Mapped[int] = mapped_column(BigInteger)
