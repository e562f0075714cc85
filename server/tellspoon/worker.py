"""The production entry point of Celery: `celery -A tellspoon.worker worker`, and one `beat`."""

from tellspoon.app import create_app
from tellspoon.config import Settings

celery = create_app(Settings()).extensions["celery"]
