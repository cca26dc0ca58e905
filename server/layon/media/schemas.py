from uuid import uuid4

from flask_smorest.fields import Upload
from marshmallow import fields

from layon.core.schemas import BaseSchema


class MediaUploadSchema(BaseSchema):
    media_key = fields.UUID(data_key="id", load_default=uuid4)
    file = Upload(required=True)


class MediaSchema(BaseSchema):
    media_key = fields.UUID(attribute="id", required=True)
