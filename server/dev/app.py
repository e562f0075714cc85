"""The production app, with the fake store, the dev routes and CORS for the browser preview."""

from apiflask import APIFlask
from flask_cors import CORS

from dev import routes
from dev.environment import Environment, build_settings
from dev.receipts import FakeReceiptVerifier
from tellspoon.app import create_app


def create_dev_app() -> APIFlask:
    app = create_app(build_settings(Environment()), receipt_verifier=FakeReceiptVerifier())
    app.register_blueprint(routes.blueprint)
    CORS(app, expose_headers=["Retry-After"], max_age=3600)
    return app
