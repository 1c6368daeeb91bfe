import pytest

from dev.processes import LOOPBACK_HOST, find_free_port


@pytest.mark.parametrize(("method", "path"), [("POST", "/me/link-code"), ("GET", "/health")])
@pytest.mark.parametrize(("name", "scheme"), [("DATABASE_URL", "mysql"), ("REDIS_URL", "redis")])
def test_unreachable_backing_service_gives_503(
    client, override_settings, name, scheme, method, path
):
    override_settings(**{name: f"{scheme}://{LOOPBACK_HOST}:{find_free_port()}"})

    assert client.request(method, path).status_code == 503


def test_lone_surrogate_gives_422(client):
    response = client.post(
        "/accounts/link",
        content=rb'{"code": "\ud83d"}',
        headers={"Content-Type": "application/json"},
    )

    assert response.status_code == 422
