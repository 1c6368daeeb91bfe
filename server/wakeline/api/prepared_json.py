"""JSON bodies that are serialised and compressed once, then served many times."""

import gzip
import hashlib

from fastapi import Request, Response

# Levels of gzip.
FASTEST_LEVEL = 1
BALANCED_LEVEL = 6


class PreparedJson:
    def __init__(self, body: bytes, compression_level: int = BALANCED_LEVEL) -> None:
        self.body = body
        self.gzipped_body = gzip.compress(body, compression_level, mtime=0)
        # Weak, because both encodings share it. Derived from the content, so that all API
        # processes agree on it.
        self.etag = f'W/"{hashlib.blake2b(body, digest_size=12).hexdigest()}"'
        self._headers = {
            "ETag": self.etag,
            "Cache-Control": "private, no-cache",
            "Vary": "Accept-Encoding",
        }
        self._gzip_headers = {**self._headers, "Content-Encoding": "gzip"}

    def build_response(self, request: Request) -> Response:
        if self.etag in request.headers.get("if-none-match", ""):
            return Response(status_code=304, headers=self._headers)
        if "gzip" in request.headers.get("accept-encoding", ""):
            return Response(self.gzipped_body, 200, self._gzip_headers, "application/json")
        return Response(self.body, 200, self._headers, "application/json")
