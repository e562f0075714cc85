from uuid import UUID

from apiflask.fields import UploadFile

from tellspoon.schemas import Schema


class PhotoUploadRequest(Schema):
    photo: UploadFile


class PhotoUploadResponse(Schema):
    photo_key: UUID
