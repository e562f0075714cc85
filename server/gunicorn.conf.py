"""Production server settings: run `gunicorn` in this directory.

Gunicorn reads PORT, WEB_CONCURRENCY and GUNICORN_CMD_ARGS from the environment.
"""

import os

wsgi_app = "tellspoon.wsgi:app"
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))

# A threaded worker stops answering HTTP requests once WebSockets occupy all of its threads.
worker_class = "gevent"
worker_connections = 2000

# psycopg blocks the whole worker if it is imported before gevent patches the standard library.
preload_app = False

# Longer than the idle timeout of clients and load balancers, so that they close a connection first.
keepalive = 75

# The control socket has one default path per user, which several instances on a host would share.
control_socket_disable = True
