"""Saves dictations over HTTP as the app's outbox does: each is resent until it is acknowledged."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from functools import partial
from threading import Event

import requests

from dev.processes import TIMEOUT_SECONDS, wait_until
from tests.device import build_envelope, build_recipe, generate_id

WRITER_COUNT = 6


class Outbox:
    def __init__(self, api_url, user, token):
        self.token = token
        self.acknowledged_recipes = []
        # The status code of each failed attempt, or None if it had no response.
        self.failure_statuses = []
        self._api_url = api_url
        self._user = user

    def send_dictation(self, recipe_id=None, envelope=None):
        body = (envelope or build_envelope()) | {"recipe": build_recipe(source="dictated")}
        return self._send_request("PUT", f"/recipes/{recipe_id or generate_id()}", json=body)

    @contextmanager
    def write_continuously(self):
        """Save dictations in several threads, from before the block until after it."""
        is_stopped = Event()
        with ThreadPoolExecutor(WRITER_COUNT) as executor:
            writers = [executor.submit(self._write_until, is_stopped) for _ in range(WRITER_COUNT)]
            try:
                self.wait_for_acknowledgements()
                yield
                self.wait_for_acknowledgements()
            finally:
                is_stopped.set()
        for writer in writers:
            writer.result()

    def wait_for_acknowledgements(self):
        expected_count = len(self.acknowledged_recipes) + 3 * WRITER_COUNT
        wait_until(lambda: len(self.acknowledged_recipes) >= expected_count)

    def pull_pages(self, cursor=0):
        query = {"scopeId": self._user.id, "cursor": cursor}
        page = self._send_request("GET", "/changes", params=query).json()
        return [page, *self.pull_pages(page["cursor"])] if page["hasMore"] else [page]

    def _write_until(self, is_stopped):
        while not is_stopped.is_set():
            wait_until(partial(self._attempt_save, generate_id(), build_envelope()))

    def _attempt_save(self, recipe_id, envelope):
        try:
            response = self.send_dictation(recipe_id, envelope)
            response.raise_for_status()
        except requests.RequestException as error:
            self.failure_statuses.append(getattr(error.response, "status_code", None))
            return False
        self.acknowledged_recipes.append(response.json()["recipe"])
        return True

    def _send_request(self, method, path, **options):
        headers = {"Authorization": f"Bearer {self.token}"}
        return requests.request(
            method, self._api_url + path, headers=headers, timeout=TIMEOUT_SECONDS, **options
        )
