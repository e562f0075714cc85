"""An SMTP server that prints each sign-in code, and keeps the last one of each address."""

import re
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from hashlib import sha256
from pathlib import Path
from ssl import SSLContext
from threading import Event

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.environment import Environment
from dev.processes import TIMEOUT_SECONDS

CODE_PATTERN = re.compile(rb"code is (\d+)")


class Mailbox:
    """Stores codes in files, so that the API process can read what the sink received."""

    def __init__(self, instance_directory: Path) -> None:
        self._directory = instance_directory / "mail"

    def read_code(self, email: str) -> str | None:
        path = self._get_path(email)
        return path.read_text() if path.exists() else None

    async def handle_DATA(  # noqa: N802  # aiosmtpd looks the hook up by this name.
        self, _server: SMTP, _session: Session, envelope: Envelope
    ) -> str:
        if match := CODE_PATTERN.search(envelope.original_content or b""):
            self._directory.mkdir(parents=True, exist_ok=True)
            for email in envelope.rcpt_tos:
                self._get_path(email).write_bytes(match[1])
                print(f"Sign-in code for {email}: {match[1].decode()}", flush=True)
        return "250 OK"

    def _get_path(self, email: str) -> Path:
        return self._directory / sha256(email.encode()).hexdigest()


@contextmanager
def run_smtp_server(
    handler: object,
    port: int,
    *,
    ssl_context: SSLContext | None = None,
    tls_context: SSLContext | None = None,
) -> Iterator[None]:
    """Serve `handler` on loopback. `ssl_context` enables implicit TLS, `tls_context` STARTTLS."""
    server = Controller(
        handler,
        "127.0.0.1",
        port,
        ready_timeout=TIMEOUT_SECONDS,
        ssl_context=ssl_context,
        tls_context=tls_context,
    )
    server.start()
    try:
        yield
    finally:
        server.stop()


def main() -> None:
    environment = Environment()
    mailbox = Mailbox(environment.instance_directory)
    with suppress(KeyboardInterrupt), run_smtp_server(mailbox, environment.smtp_port):
        print("Sign-in codes will appear here.", flush=True)
        Event().wait()


if __name__ == "__main__":
    main()
