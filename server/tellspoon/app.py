"""The application factory."""

from apiflask import APIFlask
from werkzeug.middleware.proxy_fix import ProxyFix

from tellspoon import health, limits
from tellspoon.config import Settings
from tellspoon.database import init_database
from tellspoon.errors import init_error_handlers
from tellspoon.sync.sockets import init_sockets

BLUEPRINTS = [
    health.blueprint,
]


def create_app(settings: Settings) -> APIFlask:
    """Build the app. Connections to PostgreSQL and Redis open on first use."""
    app = APIFlask(
        "tellspoon",
        title="Tellspoon API",
        version="1.0.0",
        spec_path=None,
        docs_path=None,
        static_folder=None,
    )
    app.config.update(SECRET_KEY=settings.secret_key, MAX_CONTENT_LENGTH=limits.JSON_BODY_BYTES)
    app.extensions["settings"] = settings

    init_error_handlers(app)
    init_database(app, settings)
    init_sockets(app, settings)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)

    # Flask documents this assignment as the way to install middleware.
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=settings.trusted_proxy_count
    )
    return app
