from collections import Counter
from collections.abc import Iterable

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from rozeta.core.clock import get_today
from rozeta.usage.models import UsageCounter, UsageScreen


def count_screen_views(session: Session, *, screens: Iterable[UsageScreen]) -> None:
    today = get_today()
    # A fixed row order prevents a deadlock between two concurrent batches.
    statement = insert(UsageCounter).values(
        [
            {"date": today, "screen": screen, "view_count": view_count}
            for screen, view_count in sorted(Counter(screens).items())
        ]
    )
    session.execute(
        statement.on_conflict_do_update(
            index_elements=[UsageCounter.date, UsageCounter.screen],
            set_={"view_count": UsageCounter.view_count + statement.excluded.view_count},
        )
    )
