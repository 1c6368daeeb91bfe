from dataclasses import replace

import pytest
from anyascii import anyascii
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from wakeline.catalog.ports import load_port_catalog
from wakeline.ports.destinations import DestinationResolver

PORTS = load_port_catalog()
PORTS_BY_ID = {port.id: port for port in PORTS}
RESOLVER = DestinationResolver(PORTS)

ALASKA = (57.5, -134.0)
FLORIDA = (25.5, -79.5)
ANTILLES = (16.5, -63.0)
MEDITERRANEAN = (41.0, 6.0)
NORTH_SEA = (58.0, 4.0)
NOVA_SCOTIA = (44.0, -62.0)
TASMAN_SEA = (-35.0, 155.0)
MID_ATLANTIC = (26.0, -40.0)
NO_POSITION = (None, None)

MINOR_PORT = replace(PORTS_BY_ID["USJNU"], aliases=(), terminals=(), cruise_tier=0)
HURON = replace(MINOR_PORT, id="USHUB", name="Huron", lat=41.4, lon=-82.55)
VICTORIA_TEXAS = replace(MINOR_PORT, id="USVCT", name="Victoria", lat=28.7, lon=-96.96)
DIRECTORY_RESOLVER = DestinationResolver([*PORTS, HURON, VICTORIA_TEXAS])

AIS_TEXT = st.text(st.characters(min_codepoint=32, max_codepoint=95), max_size=20)
LATITUDES = st.floats(-90, 90)
LONGITUDES = st.floats(-180, 180)


def resolve_port_id(text, position, resolver=RESOLVER):
    port = resolver.resolve_destination(text, *position)
    return port and port.id


@pytest.mark.parametrize("text", ["BSNAS", "BS NAS", "BS - NAS", "bs-nas", "BHS NAS", "NAS BS"])
def test_resolves_a_code_in_any_layout(text):
    assert resolve_port_id(text, FLORIDA) == "BSNAS"


@pytest.mark.parametrize(
    "text",
    [
        "USKTN > CAVAN",
        "US KTN=>CA VAN",
        "USKTN-CAVAN",
        "US XX1 CA VAN",
        ">CAVAN",
        "TO CAVAN",
        "SITKA-VANCOUVER",
        "SITKA TO VANCOUVER",
        "SIT>KTN>YVR",
        "CAVAN VIA VICTORIA",
    ],
)
def test_resolves_the_last_leg_of_a_route(text):
    assert resolve_port_id(text, ALASKA) == "CAVAN"


@pytest.mark.parametrize("text", ["USKTN > US XX1", "USKTN >", "USKTN-USXX1", "USKTN<>CAVAN"])
def test_never_takes_the_origin_for_the_destination(text):
    assert resolve_port_id(text, ALASKA) is None


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("ST.THOMAS", "VICHA"),
        ("SAINT MAARTEN", "SXPHI"),
        ("FT LAUDERDALE", "USPEF"),
        ("US FLL", "USPEF"),
        ("PTO PLATA", "DOPOP"),
        ("SXM", "SXPHI"),
    ],
)
def test_resolves_aliases_and_abbreviated_words(text, expected):
    assert resolve_port_id(text, ANTILLES) == expected


@pytest.mark.parametrize(
    "text",
    [
        "MIAMI, FL",
        "MIAMI FLORIDA USA",
        "US MIAMI",
        "PORT OF MIAMI",
        "MIAMI TERMINAL A",
        "MIAMI (BUNKERING)",
        "MIAMI@@@@@",
    ],
)
def test_ignores_words_around_the_name(text):
    assert resolve_port_id(text, FLORIDA) == "USMIA"


@pytest.mark.parametrize("text", ["TO TBU", "NUKUALOFA, TO"])
def test_reads_to_as_the_country_code_of_tonga(text):
    assert resolve_port_id(text, (-25.0, -178.0)) == "TOTBU"


def test_resolves_two_names_of_one_port():
    assert resolve_port_id("MAHOGANY BAY ROATAN", FLORIDA) == "HNRTB"


@pytest.mark.parametrize(
    ("text", "expected"),
    [("CIVITAVECHIA", "ITCVV"), ("BARCLEONA", "ESBCN"), ("SANTA CRUZ DE TENERI", "ESSCT")],
)
def test_resolves_misspelt_and_truncated_names(text, expected):
    assert resolve_port_id(text, (39.0, 3.0)) == expected


@pytest.mark.parametrize(("text", "expected"), [("IT GEN", "ITGOA"), ("FR MSL", "FRMRS")])
def test_resolves_an_invented_code_of_a_nearby_port(text, expected):
    assert resolve_port_id(text, MEDITERRANEAN) == expected


def test_rejects_an_invented_code_of_a_distant_port():
    assert resolve_port_id("IT GEN", FLORIDA) is None


def test_forgives_a_wrong_country_for_a_nearby_port():
    assert resolve_port_id("US YVR", ALASKA) == "CAVAN"


@pytest.mark.parametrize(
    ("text", "position", "expected"),
    [
        ("SYDNEY", NOVA_SCOTIA, "CASYD"),
        ("SYDNEY", TASMAN_SEA, "AUSYD"),
        ("FALMOUTH", FLORIDA, "JMFMH"),
        ("FALMOUTH", NORTH_SEA, "GBFAL"),
    ],
)
def test_chooses_between_namesakes_by_position(text, position, expected):
    assert resolve_port_id(text, position) == expected


def test_chooses_between_namesakes_by_country():
    assert resolve_port_id("CARTAGENA, SPAIN", MID_ATLANTIC) == "ESCAR"


@pytest.mark.parametrize("position", [MID_ATLANTIC, NO_POSITION])
def test_rejects_namesakes_that_are_equally_plausible(position):
    assert resolve_port_id("CARTAGENA", position) is None


def test_resolves_a_hub_across_an_ocean():
    assert resolve_port_id("BARCELONA", FLORIDA) == "ESBCN"


def test_resolves_a_unique_name_without_a_position():
    assert resolve_port_id("JUNEAU", NO_POSITION) == "USJNU"


@pytest.mark.parametrize(
    "text",
    ["", "@@@@", "AT SEA", "FOR ORDERS", "CANADA", "GLACIER BAY, AK", "VICTORIA PILOT", "US"],
)
def test_rejects_text_that_names_no_port(text):
    assert resolve_port_id(text, (52.0, -129.0)) is None


def test_rejects_another_harbour_on_a_known_island():
    assert resolve_port_id("DESHAIES, GUADELOUPE", ANTILLES) is None


def test_rejects_the_code_of_a_distant_minor_port():
    assert resolve_port_id("US HUB", ALASKA, DIRECTORY_RESOLVER) is None


def test_resolves_the_code_of_a_nearby_minor_port():
    assert resolve_port_id("US HUB", (42.0, -82.0), DIRECTORY_RESOLVER) == "USHUB"


def test_prefers_a_nearby_minor_port_to_a_distant_cruise_namesake():
    assert resolve_port_id("VICTORIA", (28.5, -96.5), DIRECTORY_RESOLVER) == "USVCT"


def test_rejects_text_over_the_length_limit():
    assert resolve_port_id("A " * 5000 + "> MIAMI", FLORIDA) is None


def test_rejects_text_over_the_word_limit():
    assert resolve_port_id("MIAMI" + " A" * 10, FLORIDA) is None


def test_resolves_every_catalog_port_by_its_name_as_ais_carries_it():
    unresolved = [
        port.name
        for port in PORTS
        if resolve_port_id(anyascii(port.name).upper()[:20], (port.lat, port.lon)) != port.id
    ]

    assert unresolved == []


def test_resolves_every_catalog_port_by_its_code():
    coded_ports = [port for port in PORTS if not port.id.startswith("X-")]

    unresolved = [
        port.id for port in coded_ports if resolve_port_id(port.id, (port.lat, port.lon)) != port.id
    ]

    assert unresolved == []


@seed(3)
@settings(max_examples=500, deadline=None, database=None)
@given(AIS_TEXT | st.text(max_size=45), LATITUDES, LONGITUDES)
def test_any_text_gives_a_known_port_or_none(text, lat, lon):
    assert resolve_port_id(text, (lat, lon)) in {None, *PORTS_BY_ID}


@seed(3)
@settings(max_examples=300, deadline=None, database=None)
@given(st.from_regex(r"[A-Z0-9 ,.-]{0,14}", fullmatch=True), LATITUDES, LONGITUDES)
def test_the_origin_never_changes_the_destination(origin, lat, lon):
    assert resolve_port_id(f"{origin}>ESBCN", (lat, lon)) == "ESBCN"


@pytest.mark.parametrize(("text", "expected_id"), [("BODOE", "NOBOO"), ("FLAAM", "NOFLA")])
def test_resolves_a_digraph_for_a_diacritic(text, expected_id):
    assert resolve_port_id(text, NORTH_SEA) == expected_id


def test_ignores_a_nordic_word_for_harbour():
    assert resolve_port_id("STOCKHOLM HAMN", NORTH_SEA) == "SESTO"
