"""Loads the model-written starter content from the TOML files under `data`."""

import tomllib
from dataclasses import dataclass
from importlib.resources import files

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from rozeta.core.database import Base
from rozeta.guides.models import ConscienceStep, SacramentGuide, SeededContentKey
from rozeta.liturgy.models import LectioPromptSet, PrayerSet, SaintText


@dataclass(frozen=True)
class ContentSource:
    """Each TOML table in `directory` is a row of `model`. Its name fills `key_field`, if any."""

    directory: str
    model: type[Base]
    key_field: str | None = None


SOURCES = (
    ContentSource("saints", SaintText, key_field="celebration_id"),
    ContentSource("celebration_prayers", PrayerSet, key_field="celebration_id"),
    ContentSource("saint_class_prayers", PrayerSet, key_field="saint_class"),
    ContentSource("season_prayers", PrayerSet),
    ContentSource("lectio", LectioPromptSet),
    ContentSource("sacraments", SacramentGuide, key_field="id"),
    ContentSource("confession", ConscienceStep),
)


def read_entries(source: ContentSource) -> dict[str, dict[str, object]]:
    directory = files("rozeta.guides") / "data" / source.directory
    entries: dict[str, dict[str, object]] = {}
    for path in sorted(directory.iterdir(), key=lambda path: path.name):
        if path.name.endswith(".toml"):
            entries |= tomllib.loads(path.read_text(encoding="utf-8"))
    if source.key_field is None:
        return entries
    return {key: {source.key_field: key} | values for key, values in entries.items()}


def load_source(session: Session, source: ContentSource) -> int:
    seeded_keys = set(
        session.scalars(select(SeededContentKey.key).filter_by(directory=source.directory))
    )
    entries = {key: row for key, row in read_entries(source).items() if key not in seeded_keys}
    if not entries:
        return 0
    session.add_all(SeededContentKey(directory=source.directory, key=key) for key in entries)
    statement = insert(source.model).on_conflict_do_nothing().returning(source.model)
    return len(session.scalars(statement, list(entries.values())).all())


def load_starter_content(session: Session) -> int:
    """Insert the entries that were never loaded, and return their count. Stored rows stay."""
    return sum(load_source(session, source) for source in SOURCES)
