import pytest

from wakeline.catalog.ports import load_port_catalog
from wakeline.imports.ports import replace_imported_ports
from wakeline.ports.directory_entries import DirectoryEntry, build_port_records


def test_the_catalog_is_listed_before_any_import(client):
    assert len(client.get("/ports").json()) == len(load_port_catalog())


def test_an_imported_port_is_listed_after_the_catalog(session, client):
    ports = build_port_records([DirectoryEntry("GBGOO", "Goole", ("Hook",), "GB", 53.7, -0.87)])
    replace_imported_ports(session, ports, allow_shrink=False)
    session.commit()

    assert client.get("/ports").json()[-1] == {
        "id": "GBGOO",
        "name": "Goole",
        "aliases": ["Hook"],
        "country": "United Kingdom",
        "countryCode": "GB",
        "region": "british-isles",
        "lat": 53.7,
        "lon": -0.87,
        "timeZone": "Europe/London",
        "terminals": [],
        "cruiseTier": 0,
    }


def test_an_unchanged_directory_is_not_sent_again(client):
    etag = client.get("/ports").headers["ETag"]

    assert client.get("/ports", headers={"If-None-Match": etag}).status_code == 304


@pytest.mark.parametrize("resource", ["calls", "webcams"])
def test_an_unknown_port_is_not_found(client, resource):
    assert client.get(f"/ports/ZZZZZ/{resource}").status_code == 404
