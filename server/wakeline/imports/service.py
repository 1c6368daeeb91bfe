"""Execution of an import."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from wakeline.database import get_engine, open_session
from wakeline.imports.errors import ImportFileError
from wakeline.imports.jobs import ImportJob, ImportKind
from wakeline.imports.ports import import_ports
from wakeline.imports.results import ImportResult
from wakeline.imports.schedule import import_schedule
from wakeline.imports.ships import import_ships
from wakeline.imports.sources import read_source
from wakeline.imports.webcams import import_webcams

LOCK_TIMEOUT_SECONDS = 45

IMPORTERS: dict[ImportKind, Callable[[Session, bytes, ImportJob], ImportResult]] = {
    ImportKind.PORTS: import_ports,
    ImportKind.SHIPS: import_ships,
    ImportKind.WEBCAMS: import_webcams,
    ImportKind.SCHEDULE: import_schedule,
}


def run_import(job: ImportJob) -> ImportResult:
    """Run `job` in one transaction. After an `ImportFileError` the stored data is unchanged."""
    content = read_source(job.source)
    with _hold_import_lock(), open_session() as session, session.begin():
        return IMPORTERS[job.kind](session, content, job)


@contextmanager
def _hold_import_lock() -> Iterator[None]:
    """Serialise imports. MySQL releases the lock if this process dies."""
    lock_name = func.md5(func.concat(func.database(), ":import"))
    with get_engine().connect() as connection:
        if not connection.scalar(select(func.get_lock(lock_name, LOCK_TIMEOUT_SECONDS))):
            raise ImportFileError(f"another import is still running after {LOCK_TIMEOUT_SECONDS} s")
        try:
            yield
        finally:
            connection.execute(select(func.release_lock(lock_name)))
