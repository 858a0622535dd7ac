"""Every feature's routes, in matching order."""

from rozeta.accounts.router import router as accounts_router
from rozeta.core.health import router as health_router
from rozeta.curia.router import router as curia_router
from rozeta.diocese.router import router as diocese_router
from rozeta.events.router import router as events_router
from rozeta.guides.router import router as guides_router
from rozeta.liturgy.router import router as liturgy_router
from rozeta.live.router import router as live_router
from rozeta.news.router import router as news_router
from rozeta.notifications.router import router as notifications_router
from rozeta.parish_editing.router import router as parish_editing_router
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
