"""Real WebSockets to two gunicorn workers. Writes happen in a third process: this one."""

import operator

import pytest
import requests
import socketio

from dev.processes import run_api_process
from tests.device import (
    build_envelope,
    build_plan_entry,
    build_recipe,
    build_shopping_item,
    generate_id,
)
from tests.listener import Listener


class DrainableListener(Listener):
    def __init__(self, app):
        super().__init__()
        self._emitter = app.extensions["socketio"]

    def drain_events(self):
        """Return the events emitted so far: those that arrive before a marker emitted now."""
        marker = generate_id()
        self._emitter.emit(marker, to=self.client.get_sid())
        return list(iter(self.wait_for_event, (marker,)))


@pytest.fixture(scope="module")
def worker_urls(settings, database_url):
    with (
        run_api_process(settings, "--workers=1") as first_process,
        run_api_process(settings, "--workers=1") as second_process,
    ):
        yield [first_process.url, second_process.url]


@pytest.fixture(autouse=True)
def _emit_in_order(app, monkeypatch):
    """Publish this process's events inside the request, so that they precede a later marker."""
    monkeypatch.setattr(app.extensions["socketio"], "start_background_task", operator.call)


@pytest.fixture
def connect_socket(app, worker_urls):
    listeners = []

    def connect_socket(device, worker_index=0):
        listener = DrainableListener(app)
        listeners.append(listener)
        listener.connect(worker_urls[worker_index], {"token": device.token})
        return listener

    yield connect_socket
    for listener in listeners:
        listener.client.disconnect()


def test_edit_on_one_worker_reaches_a_member_on_another_without_content(
    device, paid_device, shared_household, connect_socket, worker_urls
):
    listener = connect_socket(device, worker_index=1)

    requests.put(
        f"{worker_urls[0]}/recipes/{generate_id()}",
        json=build_envelope() | {"recipe": build_recipe(householdId=str(shared_household.id))},
        headers={"Authorization": f"Bearer {paid_device.token}"},
    ).raise_for_status()

    assert listener.wait_for_event() == ("changed",)


def test_plan_and_shopping_changes_reach_a_member(
    factory, device, paid_device, shared_household, connect_socket
):
    recipe = factory.create_recipe(device.user, shared_household)
    listener = connect_socket(device)

    paid_device.change_plan(shared_household, added=[build_plan_entry(recipe)])
    paid_device.change_shopping_list(shared_household, upserted=[build_shopping_item()])

    assert listener.drain_events() == [("changed",), ("changed",)]


def test_personal_change_reaches_only_the_devices_of_that_user(
    device, paid_device, shared_household, create_device, connect_socket
):
    own_listener = connect_socket(create_device(device.user))
    member_listener = connect_socket(paid_device)

    device.create_recipe()

    assert own_listener.drain_events() == [("changed",)]
    assert member_listener.drain_events() == []


def test_change_of_a_user_without_sessions_sends_no_event(factory, device, connect_socket):
    listener = connect_socket(device)

    factory.create_recipe(factory.create_user())

    assert listener.drain_events() == []


def test_rejected_mutation_sends_no_event(factory, paid_device, connect_socket):
    recipe = factory.create_recipe(paid_device.user)
    listener = connect_socket(paid_device)

    paid_device.change_plan(added=[build_plan_entry(recipe) for _ in range(7)])

    assert listener.drain_events() == []


def test_removed_member_receives_no_event_after_that_of_the_removal(
    device, paid_device, shared_household, connect_socket
):
    listener = connect_socket(device)

    paid_device.client.delete(f"/household/members/{device.user.id}")
    removal_events = listener.drain_events()
    paid_device.create_recipe(householdId=shared_household.id)

    assert removal_events == [("changed",)]
    assert listener.drain_events() == []


def test_revoked_session_receives_nothing(device, create_device, connect_socket):
    listener = connect_socket(device)
    device.client.delete("/auth/session")

    create_device(device.user).create_recipe()

    assert listener.drain_events() == []


def test_revoked_session_cannot_connect(device, connect_socket):
    device.client.delete("/auth/session")

    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_socket(device)


@pytest.mark.parametrize("auth", [None, "token", {"token": 1}, {"token": "x"}, {"token": "\ud83e"}])
def test_connection_without_a_valid_token_is_rejected(worker_urls, auth):
    listener = Listener()

    with pytest.raises(socketio.exceptions.ConnectionError):
        listener.connect(worker_urls[0], auth)

    assert listener.connection_errors == [{"message": "unauthorized"}]
