"""The production entry point. Refuses to start if a required setting is missing."""

from tellspoon.app import create_app
from tellspoon.config import Settings

app = create_app(Settings())
