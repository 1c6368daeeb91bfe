"""The FastAPI application factory."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

from anyio.to_thread import current_default_thread_limiter
from fastapi import FastAPI
from starlette.middleware.gzip import GZipMiddleware
from starlette.routing import Route

from wakeline.accounts.router import router as accounts_router
from wakeline.accounts.tokens import TokenAuthority
from wakeline.analytics.router import router as analytics_router
from wakeline.api.authentication import AuthenticationMiddleware
from wakeline.api.errors import add_exception_handlers
from wakeline.api.health import router as health_router
from wakeline.api.rate_limits import AccountRateLimit
from wakeline.logs import configure_logging
from wakeline.photos.router import router as photos_router
from wakeline.ports.router import list_ports
from wakeline.ports.router import router as ports_router
from wakeline.quotes.router import router as quotes_router
from wakeline.settings import ApiSettings, get_settings
from wakeline.ships.router import list_ships
from wakeline.ships.router import router as ships_router
from wakeline.sync.router import router as sync_router
from wakeline.voyages.router import router as voyages_router
from wakeline.weather.router import router as weather_router

# A router or route that needs more passes its own `max_body_size`.
DEFAULT_MAX_BODY_BYTES = 16 * 1024

# Matched first, as plain Starlette routes: these handlers take no parameters, and FastAPI's
# dependency resolution would be a third of their time. Their routers still document them.
HOT_ROUTES = {"/ships": list_ships, "/ports": list_ports}

# Matched in order, so the most requested routers come first.
ROUTERS = [
    ports_router,
    ships_router,
    weather_router,
    sync_router,
    voyages_router,
    photos_router,
    accounts_router,
    quotes_router,
    analytics_router,
    health_router,
]


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[dict[str, Any]]:
    # One thread per MySQL connection. Further requests wait in order, and not in the connection
    # pool, whose timeout would fail them. More threads would only contend for the GIL.
    current_default_thread_limiter().total_tokens = get_settings().database_pool_size
    settings = ApiSettings()
    yield {
        "token_authority": TokenAuthority(settings.jwt_secret.get_secret_value()),
        "account_rate_limit": AccountRateLimit(settings.account_requests_per_minute),
    }


def create_app() -> FastAPI:
    """Build the application. Settings are first read when its lifespan starts."""
    configure_logging()
    app = FastAPI(
        title="Wakeline",
        version="1.0.0",
        lifespan=run_lifespan,
        generate_unique_id_function=lambda route: route.name,
        openapi_url=None,
        # Spans would record query strings, and looking for an exporter slows every request.
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    app.add_middleware(
        GZipMiddleware, minimum_size=1024, compresslevel=5, exclude_content_types=("image/*",)
    )
    app.add_middleware(AuthenticationMiddleware)
    add_exception_handlers(app)
    for path, handler in HOT_ROUTES.items():
        app.routes.append(Route(path, handler, max_body_size=DEFAULT_MAX_BODY_BYTES))
    for router in ROUTERS:
        app.include_router(router, max_body_size=DEFAULT_MAX_BODY_BYTES)
    return app
