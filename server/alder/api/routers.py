from alder.api import (
    alert_delivery,
    alerts,
    controls,
    health,
    insights,
    limits,
    live,
    merchant_blocks,
    positions,
    recurring,
    transactions,
    travel_notices,
)

ROUTERS = [
    health.router,
    controls.router,
    merchant_blocks.router,
    positions.router,
    limits.router,
    travel_notices.router,
    transactions.router,
    insights.router,
    recurring.router,
    alerts.router,
    alert_delivery.router,
    live.router,
]
