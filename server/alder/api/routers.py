from alder.api import health

ROUTERS = [
    health.router,
]
