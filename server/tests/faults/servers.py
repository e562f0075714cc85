"""PostgreSQL and Redis instances that belong to the tests, which crash them."""

import os
import shutil
import subprocess
from contextlib import contextmanager
from pathlib import Path
from signal import SIGKILL, SIGQUIT
from tempfile import TemporaryDirectory

from dev.processes import find_free_port, wait_until


class Server:
    def __init__(self, url, command, readiness_command, crash_signal, **process_options):
        self.url = url
        self._command = command
        self._readiness_command = readiness_command
        self._crash_signal = crash_signal
        self._process_options = process_options

    def __enter__(self):
        self._start()
        return self

    def __exit__(self, *_):
        self._crash()

    @contextmanager
    def simulate_outage(self):
        """Crash the server, and restart it after the block."""
        self._crash()
        try:
            yield
        finally:
            self._start()

    def _start(self):
        self.process = subprocess.Popen(self._command, **self._process_options)
        wait_until(lambda: subprocess.run(self._readiness_command).returncode == 0)

    def _crash(self):
        self.process.send_signal(self._crash_signal)
        self.process.wait()


@contextmanager
def run_postgres():
    binary_directory = Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip())
    port = find_free_port()
    address = ["-h", "127.0.0.1", "-p", str(port)]
    with TemporaryDirectory() as directory:
        options = {"cwd": directory, "env": {"PGDATA": directory, "LC_ALL": "C"}}
        # PostgreSQL refuses to run as root.
        if os.geteuid() == 0:
            options["user"] = "nobody"
            shutil.chown(directory, options["user"])
        initdb_arguments = ["--username=tellspoon", "--auth=trust", "--encoding=UTF8", "--no-sync"]
        subprocess.run([binary_directory / "initdb", *initdb_arguments], check=True, **options)
        with Server(
            url=f"postgresql://tellspoon@127.0.0.1:{port}/postgres",
            command=[binary_directory / "postgres", *address, "--unix_socket_directories="],
            readiness_command=[binary_directory / "pg_isready", *address],
            # Aborts every backend without a checkpoint, so the next start replays the WAL.
            crash_signal=SIGQUIT,
            **options,
        ) as server:
            yield server


def run_redis():
    port = str(find_free_port())
    return Server(
        url=f"redis://127.0.0.1:{port}",
        command=["redis-server", "--bind", "127.0.0.1", "--port", port, "--save", ""],
        readiness_command=["redis-cli", "-p", port, "ping"],
        crash_signal=SIGKILL,
    )
