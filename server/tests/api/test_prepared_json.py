import gzip

from fastapi import Request

from wakeline.api.prepared_json import PreparedJson

PREPARED = PreparedJson(b'["Noordam"]')


def build_response(headers):
    raw_headers = [(name.encode(), value.encode()) for name, value in headers.items()]
    return PREPARED.build_response(Request({"type": "http", "headers": raw_headers}))


def test_body_is_plain_by_default():
    assert build_response({}).body == b'["Noordam"]'


def test_body_is_gzipped_when_accepted():
    response = build_response({"accept-encoding": "gzip, deflate"})

    assert response.headers["content-encoding"] == "gzip"
    assert gzip.decompress(response.body) == b'["Noordam"]'


def test_current_etag_gives_304():
    etag = build_response({}).headers["etag"]

    assert build_response({"if-none-match": etag}).status_code == 304


def test_etag_of_other_content_gives_200():
    assert build_response({"if-none-match": PreparedJson(b"[]").etag}).status_code == 200
