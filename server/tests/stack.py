"""Runs the commands of `dev/` as real processes, on their own ports and database."""

import os
import subprocess
import sys

import requests

from dev.processes import SERVER_DIRECTORY, TIMEOUT_SECONDS, wait_until

READY_MESSAGES = ["Booting worker", " ready.", "Sign-in codes will appear here"]


class Stack:
    def __init__(self, environment, log_path):
        self.log_path = log_path
        self._environment = environment
        self._processes = []

    def prepare(self):
        """Run `dev.prepare` and return its exit code."""
        return self._start_process("dev.prepare").wait()

    def start(self):
        self._start_process("dev.api", "--workers=1", "--access-logfile=-")
        self._start_process("dev.worker", "--loglevel=INFO")
        self._start_process("dev.mail_sink")
        wait_until(lambda: all(text in self.log_path.read_text() for text in READY_MESSAGES))

    def send_request(self, method, path, body=None, token=None):
        response = requests.request(
            method,
            f"http://127.0.0.1:{self._environment.api_port}{path}",
            json=body,
            headers={"Authorization": f"Bearer {token}"} if token else {},
            timeout=TIMEOUT_SECONDS,
        )
        response.raise_for_status()
        return response

    def stop(self):
        for process in self._processes:
            process.terminate()
        for process in self._processes:
            process.wait()

    def _start_process(self, module, *arguments):
        variables = {name.upper(): str(value) for name, value in self._environment}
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
