import pytest

from wakeline.catalog.ships import ShipRecord
from wakeline.imports.jobs import ImportJob
from wakeline.imports.service import run_import
from wakeline.ships.service import upsert_ships


@pytest.fixture
def import_text(database, tmp_path):
    """A function that imports `content` from a file: `import_text("ships", "...", port="X")`."""

    def import_content(kind, content, **options):
        path = tmp_path / "import.csv"
        path.write_bytes(content if isinstance(content, bytes) else content.encode())
        return run_import(ImportJob(kind=kind, source=str(path), **options))

    return import_content


@pytest.fixture
def sea_lark(session):
    upsert_ships(session, [ShipRecord("1234567", "235000001", "Sea Lark", "Lark Line")])
    session.commit()
