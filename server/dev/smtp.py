"""A local SMTP server that prints each message and stores it as an .eml file."""

import email
import email.policy
import signal
from pathlib import Path
from typing import Annotated
from uuid import uuid4

import typer
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.processes import LOOPBACK_HOST


class DirectoryHandler:
    def __init__(self, output_directory: Path) -> None:
        self.output_directory = output_directory

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        content = envelope.original_content or b""
        self.output_directory.mkdir(parents=True, exist_ok=True)
        path = self.output_directory / f"{uuid4()}.eml"
        path.write_bytes(content)
        message = email.message_from_bytes(content, policy=email.policy.default)
        print(f"Stored {path}\n{message}", flush=True)
        return "250 OK"


def run_smtp_server(
    port: Annotated[int, typer.Option(help="Loopback port to listen on.")],
    output_directory: Annotated[Path, typer.Option(help="Directory for the .eml files.")] = Path(
        "../out/mail"
    ),
) -> None:
    """Accept mail on a loopback port until interrupted."""
    Controller(DirectoryHandler(output_directory), hostname=LOOPBACK_HOST, port=port).start()
    print(f"SMTP stand-in on {LOOPBACK_HOST}:{port}, storing in {output_directory}", flush=True)
    signal.pause()


if __name__ == "__main__":
    typer.run(run_smtp_server)
