from alembic import command

from wakeline.migrate import build_alembic_config


def test_models_match_migrations(database):
    command.check(build_alembic_config())
