import factory

from rozeta.liturgy.models import Reading, ReadingSet
from rozeta.liturgy.types import MassType
from tests.factories.base import BaseFactory


def build_readings(**references_by_kind):
    """Build one section per keyword; a list of references gives alternatives."""
    return [
        Reading(
            section_index=section_index,
            option_index=option_index,
            kind=kind,
            reference=reference,
            text=f"Tekst {reference}",
        )
        for section_index, (kind, references) in enumerate(references_by_kind.items(), start=1)
        for option_index, reference in enumerate(
            [references] if isinstance(references, str) else references, start=1
        )
    ]


class ReadingSetFactory(BaseFactory):
    class Meta:
        model = ReadingSet

    class Params:
        gospel = "Mk 6, 1-6"

    celebration_id = "ordinary_4_wednesday"
    mass_type = MassType.DAY
    readings = factory.LazyAttribute(lambda values: build_readings(gospel=values.gospel))
