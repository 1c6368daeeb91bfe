"""The Celery application and its periodic schedule."""

from typing import Any

from celery import Celery

from wakeline.redis_client import REDIS_TIMEOUT_SECONDS, build_redis_key
from wakeline.settings import get_settings

TASK_MODULES: list[str] = []

BEAT_SCHEDULE: dict[str, dict[str, Any]] = {}


def build_celery_config() -> dict[str, Any]:
    return {
        "broker_url": get_settings().redis_url,
        "broker_transport_options": {
            "global_keyprefix": build_redis_key("celery:"),
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        },
        "broker_connection_max_retries": None,
        "broker_connection_retry_on_startup": True,
        "beat_schedule": BEAT_SCHEDULE,
        # The in-memory scheduler, which needs no state file.
        "beat_scheduler": "celery.beat:Scheduler",
        "task_ignore_result": True,
        "worker_enable_remote_control": False,
        "worker_hijack_root_logger": False,
        "worker_prefetch_multiplier": 1,
    }


celery_app = Celery("wakeline", include=TASK_MODULES)
# Passed as a function, so that importing a task reads no settings.
celery_app.add_defaults(build_celery_config)
