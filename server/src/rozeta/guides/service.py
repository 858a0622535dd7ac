import re
from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from rozeta.core.text import fold_text
from rozeta.guides.models import ConscienceStep, Explanation, SacramentGuide
from rozeta.guides.types import Sacrament


def list_explanations(session: Session, *, search_term: str) -> Sequence[Explanation]:
    """Return the explanations that contain every word of `search_term`, the newest first."""
    words = re.findall(r"[^\s,.]+", fold_text(search_term))
    query = (
        select(Explanation)
        .where(*(Explanation.search_text.contains(word, autoescape=True) for word in words))
        .order_by(Explanation.id.desc())
    )
    return session.scalars(query).all()


def list_sacrament_guides(session: Session) -> list[SacramentGuide]:
    guides = {guide.id: guide for guide in session.scalars(select(SacramentGuide))}
    return [guides[sacrament] for sacrament in Sacrament if sacrament in guides]


def list_conscience_steps(session: Session) -> Sequence[ConscienceStep]:
    query = select(ConscienceStep).order_by(ConscienceStep.order, ConscienceStep.id)
    return session.scalars(query).all()
