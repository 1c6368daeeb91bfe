from concurrent.futures import ThreadPoolExecutor

import pytest

from wakeline.catalog.ports import load_port_catalog
from wakeline.imports.csv_reader import CsvOptions
from wakeline.imports.errors import ImportFileError
from wakeline.imports.jobs import ImportJob
from wakeline.imports.service import run_import
from wakeline.ports.merge import merge_ports
from wakeline.ports.service import load_ports
from wakeline.ports.world_port_index import parse_world_port_index

HEADER = (
    "World Port Index Number,Main Port Name,UN/LOCODE,Country Code,Harbor Size,Latitude,Longitude"
)
FELIXSTOWE = "1.0,Felixstowe,GB FXT,United Kingdom,Medium,51.96,1.35"
GOOLE = "2.0,Goole,GBGOO,United Kingdom,Small,53.70,-0.87"
BOSTON = "3.0,Boston, ,United Kingdom,Small,52.97,-0.02"


def build_index(*rows):
    return "\n".join([HEADER, *rows])


def parse_ports(*rows):
    return parse_world_port_index(build_index(*rows).encode(), CsvOptions()).records


def list_imported_ids(session):
    return sorted(port.id for port in load_ports(session) if port.cruise_tier == 0)


def test_a_port_gets_its_country_time_zone_and_region():
    [port] = parse_ports(FELIXSTOWE)

    assert (port.id, port.country_code) == ("GBFXT", "GB")
    assert (port.time_zone, port.region) == ("Europe/London", "british-isles")


def test_a_port_without_a_code_is_identified_by_its_number():
    assert parse_ports(BOSTON)[0].id == "WPI-3"


def test_a_repeated_code_goes_to_the_larger_harbour():
    ports = parse_ports("9,Felixstowe Ferry,GBFXT,United Kingdom,Very Small,51.99,1.39", FELIXSTOWE)

    assert [port.id for port in ports] == ["WPI-9", "GBFXT"]


def test_the_code_of_a_foreign_namesake_is_not_used():
    assert parse_ports("7,St Petersburg,RULED,United States,Small,27.77,-82.62")[0].id == "WPI-7"


def test_an_offshore_terminal_takes_the_zone_of_its_country():
    ports = parse_ports("1,Bonny,,Nigeria,,4.45,7.17", "2,Offshore Terminal,,Nigeria,,3.1,6.8")

    assert ports[1].time_zone == "Africa/Lagos"


def test_an_edition_with_other_headers_is_read():
    content = "portNumber,portName,countryCode,latitude,longitude\n5,Goole,GB,53°42'N,0°52'W"

    [port] = parse_world_port_index(content.encode(), CsvOptions()).records

    assert (port.name, port.lat) == ("Goole", 53.7)


@pytest.mark.parametrize(
    "row",
    [
        pytest.param("1,Piraievs,GR PIR,Greece,Large,37.93,23.65", id="same code"),
        pytest.param("1,Port Canaveral,,United States,Small,28.15,-80.6", id="same name, 30 km"),
        pytest.param("1,Dodge Island,,United States,Small,25.777,-80.172", id="same position"),
        pytest.param("1,Puerto De Cozumel,,Mexico,Small,20.55,-86.92", id="similar name"),
    ],
)
def test_a_catalog_port_is_not_duplicated(row):
    catalog = load_port_catalog()

    assert merge_ports(catalog, parse_ports(row)) == catalog


def test_a_distant_namesake_of_a_catalog_port_is_kept():
    assert merge_ports(load_port_catalog(), parse_ports(BOSTON))[-1].id == "WPI-3"


def test_repeating_an_import_changes_nothing(import_text, session):
    for _ in range(2):
        import_text("ports", build_index(GOOLE, BOSTON))

    assert list_imported_ids(session) == ["GBGOO", "WPI-3"]


def test_concurrent_imports_both_succeed(database, tmp_path):
    path = tmp_path / "ports.csv"
    path.write_text(build_index(GOOLE, BOSTON))

    with ThreadPoolExecutor() as executor:
        results = executor.map(run_import, [ImportJob(kind="ports", source=str(path))] * 2)

    assert [result.row_count for result in results] == [2, 2]


def test_a_port_that_a_newer_file_lacks_is_removed(import_text, session):
    import_text("ports", build_index(GOOLE, BOSTON))

    import_text("ports", build_index(GOOLE))

    assert list_imported_ids(session) == ["GBGOO"]


def test_a_port_with_a_webcam_is_never_removed(import_text, session):
    import_text("ports", build_index(GOOLE, BOSTON))
    import_text("webcams", "portId,title,streamUrl\nWPI-3,Dock,https://cameras.example/a.jpg")

    import_text("ports", build_index(GOOLE))

    assert list_imported_ids(session) == ["GBGOO", "WPI-3"]


@pytest.mark.parametrize("content", ["", HEADER, "<html>Sign in</html>", build_index(GOOLE)])
def test_an_empty_broken_or_truncated_file_erases_nothing(import_text, session, content):
    import_text("ports", build_index(FELIXSTOWE, GOOLE, BOSTON))

    with pytest.raises(ImportFileError):
        import_text("ports", content)

    assert list_imported_ids(session) == ["GBFXT", "GBGOO", "WPI-3"]


def test_allow_shrink_accepts_a_much_smaller_file(import_text, session):
    import_text("ports", build_index(FELIXSTOWE, GOOLE, BOSTON))

    import_text("ports", build_index(GOOLE), allow_shrink=True)

    assert list_imported_ids(session) == ["GBGOO"]
