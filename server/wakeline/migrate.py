"""Runs the Alembic migrations in `server/migrations`."""

from pathlib import Path

from alembic import command
from alembic.config import Config

PYPROJECT_PATH = Path(__file__).parents[1] / "pyproject.toml"


def build_alembic_config() -> Config:
    return Config(toml_file=PYPROJECT_PATH)


def upgrade_database() -> None:
    command.upgrade(build_alembic_config(), "head")
