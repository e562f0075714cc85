from pydantic import Field

from tellspoon.schemas import Schema, Text


class ReceiptRequest(Schema):
    receipt: Text = Field(description="The store's opaque proof of a subscription.")
