"""`python -m dev.upstreams --port N`: the weather and webcam stand-ins in one process."""

import typer
import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev import weather, webcams
from dev.processes import LOOPBACK_HOST


def create_app() -> FastAPI:
    app = FastAPI(openapi_url=None)
    # The browser preview fetches the HLS stream from another origin.
    app.add_middleware(CORSMiddleware, allow_origins=["*"])
    app.include_router(weather.router)
    app.include_router(webcams.router)
    return app


def serve_upstreams(port: int = typer.Option(...), host: str = LOOPBACK_HOST) -> None:
    uvicorn.run(create_app(), host=host, port=port, log_level="warning")


if __name__ == "__main__":
    typer.run(serve_upstreams)
