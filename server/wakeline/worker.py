"""The Celery application and its periodic schedule."""

from datetime import timedelta
from typing import Any

from celery import Celery
from celery.schedules import crontab

from wakeline.redis_client import REDIS_TIMEOUT_SECONDS, build_redis_key
from wakeline.settings import get_settings

WEATHER_REFRESH_INTERVAL = timedelta(minutes=10)

TASK_MODULES = [
    "wakeline.imports.tasks",
    "wakeline.weather.tasks",
    "wakeline.quotes.tasks",
    "wakeline.photos.tasks",
]

BEAT_SCHEDULE: dict[str, dict[str, Any]] = {
    "import-port-index": {
        "task": "wakeline.imports.tasks.import_port_index",
        "schedule": crontab(hour=3, minute=0),
        "options": {"expires": 3600},
    },
    "run-periodic-imports": {
        "task": "wakeline.imports.tasks.run_periodic_imports",
        "schedule": crontab(hour="*/6", minute=30),
        "options": {"expires": 3600},
    },
    "refresh-weather": {
        "task": "wakeline.weather.tasks.refresh_weather",
        "schedule": WEATHER_REFRESH_INTERVAL,
        "options": {"expires": 300},
    },
    "delete-orphaned-photos": {
        "task": "wakeline.photos.tasks.delete_orphaned_photos",
        "schedule": crontab(hour=4, minute=0),
        "options": {"expires": 3600},
    },
    "send-due-quotes": {
        "task": "wakeline.quotes.tasks.send_due_quotes",
        "schedule": 5,
        "options": {"expires": 60},
    },
}


celery_app = Celery("wakeline", include=TASK_MODULES)
celery_app.conf.update(
    beat_schedule=BEAT_SCHEDULE,
    # The in-memory scheduler, which needs no state file.
    beat_scheduler="celery.beat:Scheduler",
    broker_connection_max_retries=None,
    broker_connection_retry_on_startup=True,
    task_ignore_result=True,
    worker_enable_remote_control=False,
    worker_hijack_root_logger=False,
    worker_prefetch_multiplier=1,
)


def configure_broker() -> None:
    """Apply the Redis settings. Not done at import, so that importing a task needs none."""
    celery_app.conf.update(
        broker_url=get_settings().redis_url,
        broker_transport_options={
            "global_keyprefix": build_redis_key("celery:"),
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        },
    )
