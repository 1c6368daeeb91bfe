"""Alembic environment: connects to DATABASE_URL and loads every package's models."""

import importlib
from pathlib import Path

from alembic import context

import wakeline
from wakeline.database import Base, get_engine

for models_path in Path(wakeline.__file__).parent.glob("*/models.py"):
    importlib.import_module(f"wakeline.{models_path.parent.name}.models")

with get_engine().connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
