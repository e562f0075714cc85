"""Runs the commands of `dev/` as real processes, on their own ports and database."""

import os
import subprocess
import sys
import time
from pathlib import Path

import requests

START_TIMEOUT_SECONDS = 60
SERVER_DIRECTORY = Path(__file__).parents[1]


class Stack:
    def __init__(self, environment, log_path):
        self.environment = environment
        self.log_path = log_path
        self._processes = []

    def prepare(self, *arguments):
        """Run `dev.prepare` and return its exit code."""
        return self._spawn("dev.prepare", *arguments).wait()

    def start_api(self):
        self._spawn("dev.api", "--workers=1", "--access-logfile=-")
        self._wait_for_log("Booting worker")

    def start_worker(self):
        self._spawn("dev.worker", "--loglevel=INFO")
        self._wait_for_log(" ready.")

    def start_mail_sink(self):
        self._spawn("dev.mail_sink")
        self._wait_for_log("Sign-in codes will appear here")

    def send_request(self, method, path, body=None, token=None):
        return requests.request(
            method,
            f"http://127.0.0.1:{self.environment.api_port}{path}",
            json=body,
            headers={"Authorization": f"Bearer {token}"} if token else {},
            timeout=START_TIMEOUT_SECONDS,
        )

    def stop(self):
        for process in self._processes:
            process.terminate()
        for process in self._processes:
            process.wait()

    def _spawn(self, module, *arguments):
        variables = {name.upper(): str(value) for name, value in self.environment}
        with self.log_path.open("a") as log:
            process = subprocess.Popen(
                [sys.executable, "-m", module, *arguments],
                cwd=SERVER_DIRECTORY,
                env=os.environ | variables,
                stdout=log,
                stderr=log,
            )
        self._processes.append(process)
        return process

    def _wait_for_log(self, text):
        deadline = time.monotonic() + START_TIMEOUT_SECONDS
        while text not in (log := self.log_path.read_text()):
            assert time.monotonic() < deadline, f"{text!r} is not in the log:\n{log}"
            time.sleep(0.1)
