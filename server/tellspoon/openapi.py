"""Writes `openapi.json`, from which the app's API types are generated.

Run `python -m tellspoon.openapi`. It needs no database and no secret.
"""

import json
import re
import secrets
from pathlib import Path
from typing import Any

from apiflask import APIFlask
from pydantic.alias_generators import to_camel
from pydantic.json_schema import models_json_schema
from werkzeug.routing import Rule

from tellspoon.app import create_app
from tellspoon.config import Settings
from tellspoon.errors import ErrorResponse

DOCUMENT_PATH = Path(__file__).parents[1] / "openapi.json"
SCHEMA_PATH = "#/components/schemas/"

# APIFlask returns the document as untyped nested dictionaries.
JsonObject = dict[str, Any]


def build_document(app: APIFlask) -> JsonObject:
    """Return APIFlask's document with exact bodies, the API's errors and camelCase names."""
    app.config.update(
        AUTO_404_RESPONSE=False,
        AUTO_AUTH_ERROR_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
    )
    app.openapi_version = "3.1.0"
    document: JsonObject = json.loads(json.dumps(app.spec))
    _add_error_schemas(document)
    document["paths"] = _build_paths(app, document["paths"])
    return _rename_schemas(document)


def _add_error_schemas(document: JsonObject) -> None:
    _, definitions = models_json_schema(
        [(ErrorResponse, "validation")], ref_template=SCHEMA_PATH + "{model}"
    )
    document["components"]["schemas"].update(definitions["$defs"])


def _build_paths(app: APIFlask, generated_paths: JsonObject) -> JsonObject:
    paths: JsonObject = {}
    for rule in app.url_map.iter_rules():
        generated_path = re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", rule.rule)
        path = re.sub(r"(?<={)\w+", lambda name: to_camel(name[0]), generated_path)
        for method, operation in generated_paths[generated_path].items():
            if method.upper() in (rule.methods or ()):
                _complete_operation(operation, rule)
                paths.setdefault(path, {})[method] = operation
    return paths


def _complete_operation(operation: JsonObject, rule: Rule) -> None:
    operation["operationId"] = to_camel(rule.endpoint.rpartition(".")[2])
    for parameter in operation["parameters"]:
        if f"<uuid:{parameter['name']}>" in rule.rule:
            parameter["schema"]["format"] = "uuid"
        parameter["name"] = to_camel(parameter["name"])
    if "requestBody" in operation:
        operation["requestBody"]["required"] = True
    content = {"application/json": {"schema": {"$ref": SCHEMA_PATH + ErrorResponse.__name__}}}
    operation["responses"]["4XX"] = {"description": "Client error", "content": content}
    operation["responses"]["5XX"] = {"description": "Server error", "content": content}


def _rename_schemas(document: JsonObject) -> JsonObject:
    """Merge APIFlask's per-parent copies of nested schemas, and drop the suffix `Schema`."""
    renamed: JsonObject = json.loads(
        re.sub(
            rf"(?<={SCHEMA_PATH})[\w.]+",
            lambda name: _get_public_name(name[0]),
            json.dumps(document),
        )
    )
    schemas: JsonObject = {}
    for name, schema in renamed["components"]["schemas"].items():
        schema["title"] = _get_public_name(name)
        if schemas.setdefault(schema["title"], schema) != schema:
            raise ValueError(f"Two different schemas have the name {schema['title']}.")
    renamed["components"]["schemas"] = dict(sorted(schemas.items()))
    return renamed


def _get_public_name(schema_name: str) -> str:
    return schema_name.rpartition(".")[2].removesuffix("Schema")


def main() -> None:
    # The app serves no request here, so it opens no connection with these settings.
    settings = Settings(
        secret_key=secrets.token_hex(),
        database_url="postgresql://",
        redis_url="redis://",
        photo_directory=Path(),
        smtp_host="",
        mail_sender="",
    )
    document = build_document(create_app(settings))
    DOCUMENT_PATH.write_text(json.dumps(document, indent=2) + "\n")


if __name__ == "__main__":
    main()
