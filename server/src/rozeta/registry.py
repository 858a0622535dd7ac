"""Lists the importers. Importing it also registers every table."""

import rozeta.accounts.models
import rozeta.clergy.models
import rozeta.core.outbox
import rozeta.core.revisions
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
from rozeta.clergy.importer import IMPORTERS as CLERGY_IMPORTERS
from rozeta.curia.importer import IMPORTERS as CURIA_IMPORTERS
from rozeta.imports.importer import AnyImporter
from rozeta.liturgy.adoration_importer import IMPORTERS as ADORATION_IMPORTERS
from rozeta.liturgy.importer import IMPORTERS as LITURGY_IMPORTERS
from rozeta.parishes.importer import IMPORTERS as PARISHES_IMPORTERS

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
