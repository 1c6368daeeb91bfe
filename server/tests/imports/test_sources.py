from functools import partial
from http.server import SimpleHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread

import pytest

from wakeline.imports.errors import ImportFileError
from wakeline.imports.sources import read_source


@pytest.fixture
def base_url(tmp_path):
    (tmp_path / "list.csv").write_bytes(b"a,b\n1,2\n")
    handler = partial(SimpleHTTPRequestHandler, directory=tmp_path)
    with ThreadingHTTPServer(("127.0.0.1", 0), handler) as server:
        Thread(target=server.serve_forever, args=(0.01,)).start()
        yield f"http://127.0.0.1:{server.server_port}"
        server.shutdown()


def test_a_url_is_downloaded(base_url):
    assert read_source(f"{base_url}/list.csv") == b"a,b\n1,2\n"


def test_a_failed_download_names_the_status_and_not_the_url(base_url):
    with pytest.raises(ImportFileError, match=r"^the download failed with status 404$"):
        read_source(f"{base_url}/missing.csv?key=private")


def test_a_download_past_the_size_limit_is_refused(base_url, monkeypatch):
    monkeypatch.setattr("wakeline.imports.sources.MAX_FILE_BYTES", 4)

    with pytest.raises(ImportFileError, match="limit of 4 bytes"):
        read_source(f"{base_url}/list.csv")


def test_a_missing_file_is_named(tmp_path):
    with pytest.raises(ImportFileError, match=r"cannot read .*absent\.csv: No such file"):
        read_source(str(tmp_path / "absent.csv"))
