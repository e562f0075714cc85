import time
from contextlib import closing
from http.client import HTTPConnection
from signal import SIGCONT, SIGSTOP

import pytest
import requests
import socketio

from dev.processes import TIMEOUT_SECONDS, wait_until
from tests.device import generate_id


def assert_each_acknowledged_write_is_stored_once(outbox):
    pages = outbox.pull_pages()
    stored_recipes = {recipe["id"]: recipe for page in pages for recipe in page["recipes"]}
    assert stored_recipes == {recipe["id"]: recipe for recipe in outbox.acknowledged_recipes}
    assert all(recipe["ingredients"] and recipe["steps"] for recipe in stored_recipes.values())
    assert pages[-1]["user"]["dictationCount"] == len(stored_recipes)


def request_code(api):
    body = {"email": f"{generate_id()}@example.com"}
    return requests.post(f"{api.url}/auth/code", json=body, timeout=TIMEOUT_SECONDS)


def test_each_write_is_stored_once_after_workers_are_killed(api, outbox):
    with outbox.write_continuously():
        for worker in api.list_workers():
            worker.kill()

    assert_each_acknowledged_write_is_stored_once(outbox)


def test_each_write_is_stored_once_after_a_postgres_crash(postgres, outbox):
    with outbox.write_continuously(), postgres.simulate_outage():
        wait_until(lambda: 503 in outbox.failure_statuses)

    assert_each_acknowledged_write_is_stored_once(outbox)


def test_first_request_after_a_postgres_restart_succeeds(postgres, outbox):
    outbox.send_dictation()

    with postgres.simulate_outage():
        pass

    assert outbox.send_dictation().status_code == 200


def test_socket_is_rejected_while_postgres_is_down_so_that_the_app_retries(
    api, postgres, outbox, listener
):
    with postgres.simulate_outage(), pytest.raises(socketio.exceptions.ConnectionError):
        listener.connect(api.url, {"token": outbox.token})

    assert listener.connection_errors == [{"message": "server_error"}]


def test_writes_succeed_during_a_redis_crash(redis, outbox):
    with outbox.write_continuously(), redis.simulate_outage():
        outbox.wait_for_acknowledgements()

    assert outbox.failure_statuses == []
    assert_each_acknowledged_write_is_stored_once(outbox)


def test_recipe_saves_while_redis_does_not_respond(redis, outbox, request):
    redis.process.send_signal(SIGSTOP)
    request.addfinalizer(lambda: redis.process.send_signal(SIGCONT))

    assert outbox.send_dictation().status_code == 200


def test_workers_resubscribe_to_change_events_after_a_redis_restart(
    api, api_settings, redis, outbox, listener
):
    listener.connect(api.url, {"token": outbox.token})
    channel = f"{api_settings.redis_key_prefix}:socketio"
    other_host = socketio.RedisManager(redis.url, channel, write_only=True)

    def is_event_delivered():
        other_host.emit("changed", (), to=listener.client.get_sid())
        return not listener.events.empty()

    with redis.simulate_outage():
        pass

    wait_until(is_event_delivered)
    assert listener.wait_for_event() == ("changed",)


def test_sign_in_fails_with_its_reason_while_redis_is_down(api, redis):
    with redis.simulate_outage():
        response = request_code(api)

    assert (response.status_code, response.json()["reason"]) == (503, "sign_in_unavailable")


def test_sign_in_recovers_after_a_redis_restart(api, redis):
    with redis.simulate_outage():
        request_code(api)

    wait_until(lambda: request_code(api).ok)
    assert request_code(api).status_code == 204


def test_idle_connection_stays_open_beyond_the_default_keep_alive_of_two_seconds(api):
    with closing(HTTPConnection(api.url.removeprefix("http://"))) as connection:
        connection.request("GET", "/health")
        connection.getresponse().read()

        time.sleep(3)
        connection.request("GET", "/health")

        assert connection.getresponse().status == 204
