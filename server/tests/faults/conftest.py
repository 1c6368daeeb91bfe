"""A private MySQL and Redis, so that the suite never kills or flushes a server it did not start."""

import pytest

from dev.processes import LOOPBACK_HOST
from tests.faults.services import create_mysql_service, create_redis_service


@pytest.fixture(scope="session")
def backing_services(tmp_path_factory):
    with (
        create_mysql_service(tmp_path_factory.mktemp("mysql")) as mysql,
        create_redis_service(tmp_path_factory.mktemp("redis")) as redis,
        pytest.MonkeyPatch.context() as patch,
    ):
        mysql.wait_until_listening()
        redis.wait_until_listening()
        patch.setenv("DATABASE_URL", f"mysql://root@{LOOPBACK_HOST}:{mysql.port}")
        patch.setenv("REDIS_URL", f"redis://{LOOPBACK_HOST}:{redis.port}")
        yield {"mysql": mysql, "redis": redis}
