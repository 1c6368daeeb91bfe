import pytest

from wakeline.imports.cells import parse_coordinate, parse_optional_integer, parse_text
from wakeline.imports.columns import Column
from wakeline.imports.csv_reader import CsvOptions, SkippedRow, parse_csv
from wakeline.imports.errors import ImportFileError, RowError

COLUMNS = (Column("portId"), Column("name", ("title",)))


def parse(content, **options):
    def parse_row(row):
        return row["portId"], parse_text(row, "name", 20)

    return parse_csv(content, COLUMNS, parse_row, CsvOptions(**options))


@pytest.mark.parametrize(
    "text",
    [
        "portId,name\nESAGP,Málaga\n",
        "\ufeffportId,name\r\nESAGP,Málaga",
        "portId;name\rESAGP;Málaga\r",
        "Port ID\tTITLE\nESAGP\tMálaga\n",
        'name, port_id\n "Málaga", ESAGP \n',
        "sep=;\nPorts of call\n\nportId;name\n;\nESAGP;Málaga;;\n",
        "portId,name\nportId,name\nESAGP,Málaga\n",
    ],
)
def test_ordinary_spellings_of_a_file_give_the_same_record(text):
    assert parse(text.encode()).records == [("ESAGP", "Málaga")]


def test_a_skipped_row_has_its_line_in_the_file():
    content = b'Title\nportId,name\nA,"two\nlines"\n\nB,\n'

    assert parse(content).skipped_rows == [SkippedRow(6, "name is empty")]


def test_a_row_with_an_unquoted_delimiter_is_skipped():
    skipped_rows = parse(b"portId,name\nA,Miami\nB,Pier 1, north\n").skipped_rows

    assert skipped_rows == [SkippedRow(3, "the row has 3 cells and the header has 2")]


def test_a_column_is_found_under_the_header_that_the_options_give():
    assert parse(b"PUERTO,name\nA,B\n", headers={"portId": "PUERTO"}).records == [("A", "B")]


@pytest.mark.parametrize(
    ("content", "options", "message"),
    [
        (b"", {}, "the file is empty"),
        (b"portId,name\n", {}, "no valid row"),
        (b"portId,name\nA,\n", {}, "line 2: name is empty"),
        (b"PUERTO,name\nA,B\n", {}, "--column portId=HEADER"),
        (b"<html><body>Sign in</body></html>", {}, "--column portId=HEADER"),
        (b"portId,name\nA,M\xe1laga\n", {}, "line 2 is not valid utf-8.*--encoding"),
        ("portId,name\nA,B".encode("utf-16-le"), {}, "--encoding"),
        (b'portId,name\nA,B\nC,"D\nE,F\n', {}, "line 3: invalid CSV"),
        (b"portId,name\nA,B\n", {"encoding": "latin-99"}, "not a known encoding"),
        (b"portId,name\nA,B\n", {"headers": {"name": "NOM"}}, "name=NOM matches no header"),
        (b"portId,name\nA,B\n", {"headers": {"ship": "name"}}, "not a column of this import"),
    ],
)
def test_an_unusable_file_is_refused_with_its_cause(content, options, message):
    with pytest.raises(ImportFileError, match=message):
        parse(content, **options)


def test_a_file_past_the_row_limit_is_refused(monkeypatch):
    monkeypatch.setattr("wakeline.imports.csv_reader.MAX_ROW_COUNT", 2)

    with pytest.raises(ImportFileError, match="more than 2 rows"):
        parse(b"portId,name\n" + b"A,B\n" * 3)


@pytest.mark.parametrize(
    "text", ["130818", "130,818", "130.818", "130 818", "130818.0", "130.818,000", "1.30818E+05"]
)
def test_integers_are_read_as_spreadsheets_write_them(text):
    assert parse_optional_integer({"size": text}, "size", 0, 10**6) == 130_818


@pytest.mark.parametrize("text", ["12.5", "about 60", "NaN", "-4", "2.35E+05", "9999999"])
def test_an_inexact_or_out_of_range_integer_is_refused(text):
    with pytest.raises(RowError, match="is not an integer"):
        parse_optional_integer({"size": text}, "size", 0, 10**6)


@pytest.mark.parametrize("text", ["-74.25", "-74,25", "\u221274.25", "74°15'00\"W", "-7.425E+01"])
def test_coordinates_are_read_in_each_notation(text):
    assert parse_coordinate({"lon": text}, "lon", 180) == -74.25
