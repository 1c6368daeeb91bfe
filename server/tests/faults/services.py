"""Processes that a test may kill. Each is a child of the test run, on a private loopback port."""

import os
import subprocess
import sys

from dev.processes import LOOPBACK_HOST, SERVER_DIRECTORY, find_free_port, is_port_open, wait_until


class Service:
    """A restartable process. A restart keeps its port, data and environment variables."""

    def __init__(self, command, port=None):
        self.port = port
        self._command = command
        self._variables = dict(os.environ)
        self._process = None

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *exception_info):
        self.kill()

    @property
    def is_running(self):
        return self._process.poll() is None

    def start(self):
        self._process = subprocess.Popen(self._command, cwd=SERVER_DIRECTORY, env=self._variables)

    def wait_until_listening(self):
        wait_until(lambda: not self.is_running or is_port_open(self.port))
        assert self.is_running, f"{self._command} exited with status {self._process.returncode}"

    def kill(self):
        """Send SIGKILL, so that no handler or clean-up runs."""
        self._process.kill()
        self._process.wait()


def create_mysql_service(directory):
    """Initialise a data directory. The durability settings are MySQL's defaults."""
    command = [
        os.environ.get("MYSQLD_PATH", "mysqld"),
        "--no-defaults",
        # mysqld requires this option when it runs as root, and ignores it otherwise.
        "--user=root",
        f"--datadir={directory}/data",
        "--log-error-verbosity=1",
    ]
    subprocess.run([*command, "--initialize-insecure"], check=True)
    port = find_free_port()
    # The socket path is relative to the data directory: an absolute one can exceed 103 bytes.
    options = [f"--port={port}", f"--bind-address={LOOPBACK_HOST}", "--socket=mysql.sock"]
    return Service([*command, *options, "--mysqlx=OFF", "--skip-log-bin"], port)


def create_redis_service(directory):
    """Return a server without persistence, which loses every key when it is killed."""
    port = find_free_port()
    options = ["--port", str(port), "--bind", LOOPBACK_HOST, "--dir", str(directory)]
    return Service(["redis-server", *options, "--save", "", "--loglevel", "warning"], port)


def create_wakeline_service(command_name):
    return Service([sys.executable, "-m", "wakeline", command_name])


def create_api_service():
    port = find_free_port()
    return Service([sys.executable, "-m", "wakeline", "api", "--port", str(port)], port)
