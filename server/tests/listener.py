from queue import Queue

import socketio

from dev.processes import TIMEOUT_SECONDS


class Listener:
    """The socket of one device."""

    def __init__(self):
        self.events = Queue()
        self.connection_errors = []
        self.client = socketio.Client(reconnection=False, handle_sigint=False)
        self.client.on("*", lambda *event: self.events.put(event))
        self.client.on("connect_error", self.connection_errors.append)

    def connect(self, url, auth):
        self.client.connect(url, auth=auth, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS)

    def wait_for_event(self):
        return self.events.get(timeout=TIMEOUT_SECONDS)
