"""Clients that write continuously, retry as the app does, and record what was acknowledged."""

import select
import time
from contextlib import contextmanager
from datetime import datetime
from io import BytesIO
from threading import Event, Thread

import httpx
from PIL import Image

from dev.processes import wait_until
from dev.quotes import build_quote_submission
from dev.sync_changes import build_creation, build_cruise, build_photo
from tests.ships.scenario import DAY, HOUR, IMO, START, encode_port_call

RETRY_DELAY_SECONDS = 0.1
PHOTO_SIZE = (800, 600)


class Workload:
    """Repeats `write_item` on a thread. `items` holds the results of the completed writes."""

    def __init__(self, client, interval_seconds=0):
        self.items = []
        self.retry_count = 0
        self.unexpected_statuses = []
        self._client = client
        self._interval_seconds = interval_seconds
        self._shutdown = Event()

    def write_item(self):
        raise NotImplementedError

    @contextmanager
    def run_in_background(self):
        thread = Thread(target=self._write_items, daemon=True)
        thread.start()
        try:
            yield self
        finally:
            self._shutdown.set()
        thread.join()

    def send_request(self, method, path, **options):
        """Repeat the request until it succeeds. A lost connection and a 503 are expected."""
        while True:
            try:
                response = self._client.request(method, path, **options)
                if response.is_success:
                    return response
                if response.status_code != 503:
                    self.unexpected_statuses.append((method, path, response.status_code))
            except httpx.TransportError:
                pass
            self.retry_count += 1
            time.sleep(RETRY_DELAY_SECONDS)

    def create_user(self):
        """Return the headers of a new account on its own network, which has its own limits."""
        headers = {"X-Forwarded-For": f"2001:db8:{len(self.items):x}::1"}
        token = self.send_request("POST", "/accounts", headers=headers).json()["token"]
        return {**headers, "Authorization": f"Bearer {token}"}

    def push_records(self, headers, *records, cursor=0):
        body = {"cursor": cursor, "changes": [build_creation(record) for record in records]}
        return self.send_request("PUT", "/sync", json=body, headers=headers).json()

    def _write_items(self):
        while not self._shutdown.wait(self._interval_seconds):
            self.items.append(self.write_item())


class SyncWorkload(Workload):
    """An item is an account's headers and the ids of its cruises."""

    def write_item(self):
        headers, cruises, cursor = self.create_user(), [], 0
        for _ in range(5):
            batch = [build_cruise() for _ in range(20)]
            cursor = self.push_records(headers, *batch, cursor=cursor)["cursor"]
            cruises += batch
        return headers, sorted(cruise["values"]["id"] for cruise in cruises)


class QuoteWorkload(Workload):
    """An item is a quote request's id."""

    def write_item(self):
        submission = build_quote_submission()
        self.send_request("POST", "/quotes", json=submission, headers=self.create_user())
        return submission["id"]


class PhotoWorkload(Workload):
    """An item is an account's headers and the URL path of its photo."""

    def write_item(self):
        headers, cruise = self.create_user(), build_cruise()
        photo = build_photo(cruise)
        self.push_records(headers, cruise, photo)
        file = BytesIO()
        Image.effect_noise(PHOTO_SIZE, 20).save(file, "JPEG")
        path = f"/photos/{photo['values']['id']}"
        self.send_request("PUT", path, files={"file": file.getvalue()}, headers=headers)
        return headers, path


class FeedWorkload(Workload):
    """An item is the arrival and departure time of a port call whose last fix the API has shown.

    NMEA has no acknowledgement. A call is sent again only if ingest's connection closed.
    """

    def __init__(self, client, feed):
        super().__init__(client)
        self._feed = feed
        self._connection = feed.accept_connection()
        self._headers = self.create_user()
        wait_until(lambda: client.get(f"/ships/{IMO}", headers=self._headers).is_success)

    def write_item(self):
        start = START + len(self.items) * DAY
        while not self._send_port_call(start):
            self.retry_count += 1
            self._connection = self._feed.accept_connection()
        return start + HOUR, start + 9 * HOUR

    def _send_port_call(self, start):
        """Return whether the API showed the call's last fix before the connection closed."""
        if self._is_disconnected():
            return False
        self._connection.sendall(encode_port_call(start))
        while self._fetch_fix_time() != start + 10 * HOUR:
            if self._is_disconnected():
                return False
            time.sleep(RETRY_DELAY_SECONDS)
        return True

    def _is_disconnected(self):
        # Ingest never writes, so the socket is readable only after it has closed.
        readable_sockets, _, _ = select.select([self._connection], [], [], 0)
        return bool(readable_sockets)

    def _fetch_fix_time(self):
        ship = self.send_request("GET", f"/ships/{IMO}", headers=self._headers).json()
        return ship["updatedAt"] and datetime.fromisoformat(ship["updatedAt"]).timestamp()
