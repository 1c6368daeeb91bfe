"""Logging that holds no token, e-mail address, user text, query string or client address."""

import logging
import traceback
from typing import Any

# At INFO level these log every request or task, with client addresses and query strings.
REQUEST_LOGGER_NAMES = ("celery", "httpx", "uvicorn", "websockets")


def format_traceback(error: BaseException) -> str:
    """Format the frames and types of an exception chain, without the messages."""
    frames = "".join(traceback.format_tb(error.__traceback__))
    error_type = f"{type(error).__module__}.{type(error).__qualname__}"
    error_code = f" {error.args[0]}" if error.args and isinstance(error.args[0], int) else ""
    text = f"Traceback (most recent call last):\n{frames}{error_type}{error_code}"
    return f"{format_traceback(error.__cause__)}\n{text}" if error.__cause__ else text


class RedactingFormatter(logging.Formatter):
    """Omits exception messages, in which drivers and validators quote their input."""

    def formatException(self, exc_info: Any) -> str:  # noqa: N802
        return format_traceback(exc_info[1]) if exc_info[1] else ""


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter("%(asctime)s %(levelname)s %(name)s: %(message)s"))
    logging.basicConfig(level=logging.INFO, handlers=[handler])
    for name in REQUEST_LOGGER_NAMES:
        logging.getLogger(name).setLevel(logging.WARNING)
