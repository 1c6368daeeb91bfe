"""The imports that the settings name."""

import logging

from wakeline.imports.errors import ImportFileError
from wakeline.imports.jobs import ImportJob, ImportKind
from wakeline.imports.service import run_import
from wakeline.settings import get_settings
from wakeline.worker import celery_app

logger = logging.getLogger(__name__)


@celery_app.task
def import_port_index() -> None:
    """Import PORT_INDEX_SOURCE, if it is set."""
    if source := get_settings().port_index_source:
        _run_and_log(ImportJob(kind=ImportKind.PORTS, source=source), "PORT_INDEX_SOURCE")


@celery_app.task
def run_periodic_imports() -> None:
    """Run PERIODIC_IMPORTS in order. A failed import does not stop the later ones."""
    for index, job in enumerate(get_settings().periodic_imports):
        _run_and_log(job, f"PERIODIC_IMPORTS[{index}] ({job.kind})")


def _run_and_log(job: ImportJob, label: str) -> None:
    try:
        result = run_import(job)
    except ImportFileError as error:
        logger.error("%s: nothing was imported: %s", label, error)
        return
    for line in result.describe():
        logger.info("%s: %s", label, line)
