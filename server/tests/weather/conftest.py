import json
import time
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread
from urllib.parse import parse_qsl, urlsplit

import pytest

CURRENT = {"time": "2027-03-04T12:15", "interval": 900}
FORECAST = {"temperature_2m": 26.4, "wind_speed_10m": 14.2, "wind_direction_10m": 68}


class ScriptedUpstream(ThreadingHTTPServer):
    """An Open-Meteo server whose replies, by path, and delay a test sets."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), ScriptedHandler)
        self.replies = {
            "/v1/forecast": (200, json.dumps({"current": CURRENT | FORECAST})),
            "/v1/marine": (200, json.dumps({"current": CURRENT | {"wave_height": 1.2}})),
        }
        self.delay_seconds = 0
        self.forecast_queries = []


class ScriptedHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        url = urlsplit(self.path)
        if url.path == "/v1/forecast":
            self.server.forecast_queries.append(dict(parse_qsl(url.query)))
        time.sleep(self.server.delay_seconds)
        status, body = self.server.replies[url.path]
        self.send_response(status)
        self.end_headers()
        self.wfile.write(body.encode())


@pytest.fixture
def upstream(override_settings):
    with ScriptedUpstream() as server:
        Thread(target=server.serve_forever, args=(0.01,)).start()
        url = f"http://127.0.0.1:{server.server_port}"
        override_settings(WEATHER_FORECAST_URL=url, WEATHER_MARINE_URL=url)
        yield server
        server.shutdown()
