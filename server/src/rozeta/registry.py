"""Lists what each feature contributes. Importing it also registers every table."""

import rozeta.accounts.models
import rozeta.clergy.models
import rozeta.core.outbox
import rozeta.curia.models
import rozeta.diocese.models
import rozeta.events.models
import rozeta.guides.models
import rozeta.liturgical_calendar.models
import rozeta.liturgy.models
import rozeta.news.models
import rozeta.notifications.models
import rozeta.parish_editing.models
import rozeta.parishes.models
import rozeta.usage.models  # noqa: F401
from rozeta.accounts.router import router as accounts_router
from rozeta.clergy.importer import IMPORTERS as CLERGY_IMPORTERS
from rozeta.core.health import router as health_router
from rozeta.curia.importer import IMPORTERS as CURIA_IMPORTERS
from rozeta.curia.router import router as curia_router
from rozeta.diocese.router import router as diocese_router
from rozeta.events.router import router as events_router
from rozeta.guides.router import router as guides_router
from rozeta.imports.importer import AnyImporter
from rozeta.liturgy.adoration_importer import IMPORTERS as ADORATION_IMPORTERS
from rozeta.liturgy.importer import IMPORTERS as LITURGY_IMPORTERS
from rozeta.liturgy.router import router as liturgy_router
from rozeta.live.router import router as live_router
from rozeta.news.router import router as news_router
from rozeta.notifications.router import router as notifications_router
from rozeta.parish_editing.router import router as parish_editing_router
from rozeta.parishes.importer import IMPORTERS as PARISHES_IMPORTERS
from rozeta.parishes.router import router as parishes_router
from rozeta.usage.router import router as usage_router

ROUTERS = (
    liturgy_router,
    parishes_router,
    news_router,
    usage_router,
    events_router,
    guides_router,
    diocese_router,
    notifications_router,
    accounts_router,
    curia_router,
    parish_editing_router,
    live_router,
    health_router,
)

IMPORTERS: dict[str, AnyImporter] = {
    importer.kind: importer
    for importer in (
        *LITURGY_IMPORTERS,
        *PARISHES_IMPORTERS,
        *CLERGY_IMPORTERS,
        *CURIA_IMPORTERS,
        *ADORATION_IMPORTERS,
    )
}
