"""Runs the API on a throwaway database, prints its URL, and stops when standard input closes."""

import sys

from dev.environment import create_temporary_environment
from dev.processes import run_http_server


def main() -> None:
    with (
        create_temporary_environment(),
        run_http_server("wakeline", "api", ACCOUNT_REQUESTS_PER_MINUTE="1000000") as base_url,
    ):
        print(base_url, flush=True)
        sys.stdin.read()


if __name__ == "__main__":
    main()
