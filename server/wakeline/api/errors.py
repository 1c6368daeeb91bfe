"""Exception handlers. Every error response is `{"detail": ...}`."""

import json
import logging

import redis
import sqlalchemy.exc
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse

logger = logging.getLogger(__name__)

MAX_REPORTED_ERRORS = 20
UNAVAILABLE_ERRORS = (
    sqlalchemy.exc.InterfaceError,
    sqlalchemy.exc.OperationalError,
    sqlalchemy.exc.TimeoutError,
    redis.ConnectionError,
    redis.TimeoutError,
)


async def handle_unavailable_error(request: Request, error: Exception) -> Response:
    logger.warning("Responding with 503 after %s.%s", type(error).__module__, type(error).__name__)
    return JSONResponse(
        {"detail": "A backing service is unavailable"}, 503, headers={"Retry-After": "5"}
    )


async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
    """Unlike the default handler, omit the input, which can be large or not encodable."""
    detail = [
        {"loc": item["loc"], "msg": item["msg"], "type": item["type"]}
        for item in error.errors()[:MAX_REPORTED_ERRORS]
    ]
    return Response(json.dumps({"detail": detail}), 422, media_type="application/json")


def add_exception_handlers(app: FastAPI) -> None:
    app.exception_handler(RequestValidationError)(handle_validation_error)
    for error_type in UNAVAILABLE_ERRORS:
        app.exception_handler(error_type)(handle_unavailable_error)
