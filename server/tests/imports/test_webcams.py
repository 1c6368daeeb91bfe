import pytest

from wakeline.webcams.service import load_port_webcams

HEADER = "portId,title,streamUrl,kind,refreshSec\n"
VALID_ROW = "USMIA,Pier,https://cameras.example/pier.m3u8,hls,0\n"
HTTP_ROW = "USMIA,Plain,http://cameras.example/a.jpg,image,30\n"


def list_webcams(client):
    return client.get("/ports/USMIA/webcams").json()


def test_a_port_lists_its_own_webcams_in_file_order(import_text, client):
    rows = "USJNU,Dock,https://cameras.example/1,,\nMiami,Bay,https://cameras.example/2,,"

    import_text("webcams", HEADER + VALID_ROW + rows)

    assert [webcam["title"] for webcam in list_webcams(client)] == ["Pier", "Bay"]


@pytest.mark.parametrize(
    ("path", "kind"), [("a.m3u8?t=1", "hls"), ("a.JPG", "image"), ("watch?v=a.jpg", "page")]
)
def test_a_missing_kind_follows_from_the_url(import_text, client, path, kind):
    import_text("webcams", f"title,url\nPier,https://cameras.example/{path}", port="USMIA")

    assert list_webcams(client)[0]["kind"] == kind


@pytest.mark.parametrize(
    ("row", "cause"),
    [
        (HTTP_ROW, "phones load only HTTPS"),
        ("USMIA,A,javascript:alert(1),page,", "not an HTTPS URL"),
        ("USMIA,A,https://user:word@cameras.example/,page,", "credentials"),
        ("USMIA,A,https://cameras.example/,rtsp,", "kind 'rtsp'"),
        ("USMIA,A,https://cameras.example/,image,0", "refreshSec '0'"),
        ("Atlantis,A,https://cameras.example/,page,", "--port-alias"),
        (VALID_ROW, "repeats an earlier row"),
    ],
)
def test_an_invalid_row_is_reported(import_text, row, cause):
    [skipped_row] = import_text("webcams", HEADER + VALID_ROW + row).skipped_rows

    assert cause in skipped_row.cause


def test_the_setting_allows_http(import_text, override_settings, client):
    override_settings(WEBCAMS_ALLOW_HTTP="true")

    import_text("webcams", HEADER + HTTP_ROW)

    assert list_webcams(client)[0]["streamUrl"] == "http://cameras.example/a.jpg"


def test_a_stored_http_webcam_is_hidden_without_the_setting(import_text, override_settings, client):
    override_settings(WEBCAMS_ALLOW_HTTP="true")
    import_text("webcams", HEADER + HTTP_ROW)

    override_settings(WEBCAMS_ALLOW_HTTP="false")

    assert list_webcams(client) == []


def test_repeating_an_import_keeps_the_ids(import_text, session):
    import_text("webcams", HEADER + VALID_ROW)
    expected = load_port_webcams(session, "USMIA")

    import_text("webcams", HEADER + VALID_ROW)

    assert load_port_webcams(session, "USMIA") == expected
