"""Assembles the FastAPI application from a context that an entry point hands in."""

from collections.abc import AsyncIterator
from contextlib import ExitStack, asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from starlette.types import ASGIApp

from alder.api.error_responses import ErrorResponse, add_error_handlers
from alder.api.hashing_limits import HashingSemaphores
from alder.api.live_subscriptions import LiveSubscriptions
from alder.api.processor_threads import create_processor_limiter
from alder.api.request_limits import RequestLimitMiddleware
from alder.api.request_log import RequestLogMiddleware
from alder.api.routers import ROUTERS
from alder.context import ServerContext
from alder.core.live_events import LiveEvent
from alder.jobs.runner import JobRunner
from alder.jobs.service import JobReference
from alder.scheduler import create_scheduler


class _LoggedFastAPI(FastAPI):
    def build_middleware_stack(self) -> ASGIApp:
        # `add_middleware` would put it inside the handler that sends the response to a crash.
        return RequestLogMiddleware(super().build_middleware_stack())


@asynccontextmanager
async def _run_background_services(app: FastAPI) -> AsyncIterator[None]:
    context: ServerContext = app.state.context
    job_runner: JobRunner = app.state.job_runner
    with ExitStack() as stack:
        stack.callback(context.database.close)
        context.event_bus.start(app.state.live_subscriptions.deliver_event)
        stack.callback(context.event_bus.stop)
        job_runner.start()
        stack.callback(job_runner.stop)
        scheduler = create_scheduler(context, job_runner)
        scheduler.start()
        stack.callback(scheduler.shutdown)
        yield


def create_api() -> FastAPI:
    """Create the routes alone, which is all that the OpenAPI document needs."""
    app = _LoggedFastAPI(
        title="Alder",
        version=version("alder-server"),
        lifespan=_run_background_services,
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        openapi_url=None,
    )
    app.add_middleware(RequestLimitMiddleware)
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(context: ServerContext, job_runner: JobRunner) -> FastAPI:
    app = create_api()
    app.state.context = context
    app.state.job_runner = job_runner
    app.state.hashing_semaphores = HashingSemaphores()
    app.state.processor_limiter = create_processor_limiter(context.database)
    app.state.live_subscriptions = LiveSubscriptions()
    context.database.add_commit_listener(JobReference, job_runner.dispatch_job)
    context.database.add_commit_listener(LiveEvent, context.event_bus.publish_event)
    return app
