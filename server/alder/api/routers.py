from alder.api import (
    controls,
    health,
    limits,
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
    recurring.router,
]
