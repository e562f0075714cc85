from flask import Response
from flask.json.provider import DefaultJSONProvider
from pydantic_core import to_json


class JsonProvider(DefaultJSONProvider):
    """Encodes responses with Pydantic's faster encoder, and rejects excessively nested input."""

    def response(self, *args: object, **kwargs: object) -> Response:
        return Response(to_json(self._prepare_response_obj(args, kwargs)), mimetype=self.mimetype)

    def loads(self, s: str | bytes, **kwargs: object) -> object:
        try:
            return super().loads(s, **kwargs)
        except RecursionError as error:
            raise ValueError("The JSON document is nested too deeply.") from error
