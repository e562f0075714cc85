"""The application factory."""

from apiflask import APIFlask
from werkzeug.middleware.proxy_fix import ProxyFix

from tellspoon import health, limits
from tellspoon.auth import routes as auth_routes
from tellspoon.auth.apple import AppleClient, create_apple_client
from tellspoon.billing import routes as billing_routes
from tellspoon.billing.verifier import ReceiptVerifier
from tellspoon.config import Settings
from tellspoon.database import init_database
from tellspoon.errors import init_error_handlers
from tellspoon.friends import routes as friend_routes
from tellspoon.households import routes as household_routes
from tellspoon.jobs import init_celery
from tellspoon.json_provider import JsonProvider
from tellspoon.logs import init_logs
from tellspoon.mail import init_mail
from tellspoon.photos import routes as photo_routes
from tellspoon.plans import routes as plan_routes
from tellspoon.rate_limits import init_rate_limits
from tellspoon.recipes import routes as recipe_routes
from tellspoon.redis_client import init_redis
from tellspoon.shopping import routes as shopping_routes
from tellspoon.sync import routes as sync_routes
from tellspoon.sync.sockets import init_sockets
from tellspoon.users import routes as user_routes

BLUEPRINTS = [
    health.blueprint,
    auth_routes.blueprint,
    billing_routes.blueprint,
    friend_routes.blueprint,
    household_routes.blueprint,
    photo_routes.blueprint,
    plan_routes.blueprint,
    recipe_routes.blueprint,
    shopping_routes.blueprint,
    sync_routes.blueprint,
    user_routes.blueprint,
]


def create_app(
    settings: Settings,
    *,
    receipt_verifier: ReceiptVerifier | None = None,
    apple_client: AppleClient | None = None,
) -> APIFlask:
    """Build the app. Connections to PostgreSQL and Redis open on first use.

    Without `receipt_verifier`, purchases are unavailable. `apple_client` defaults to the one that
    `settings` describe.
    """
    app = APIFlask(
        "tellspoon",
        title="Tellspoon API",
        version="1.0.0",
        spec_path=None,
        docs_path=None,
        static_folder=None,  # type: ignore[arg-type]  # APIFlask's annotation omits Flask's None.
    )
    app.config["MAX_CONTENT_LENGTH"] = limits.JSON_BODY_BYTES
    app.json = JsonProvider(app)
    app.extensions["settings"] = settings
    app.extensions["receipt_verifier"] = receipt_verifier
    app.extensions["apple_client"] = apple_client or create_apple_client(settings)

    init_logs(app)
    init_error_handlers(app)
    init_database(app, settings)
    init_redis(app, settings)
    init_rate_limits(app, settings)
    init_mail(app, settings)
    init_celery(app, settings)
    init_sockets(app, settings)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)

    # Flask documents this assignment as the way to install middleware.
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=settings.trusted_proxy_count
    )
    return app
