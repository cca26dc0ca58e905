from io import BytesIO

from PIL import Image

from tests.support.authentication import create_auth_headers


def create_image_bytes(size=(64, 48), image_format="JPEG", **save_options):
    output = BytesIO()
    Image.new("RGB", size, "green").save(output, image_format, **save_options)
    return output.getvalue()


def upload_media(client, user, content=None, **form_fields):
    file = (BytesIO(create_image_bytes() if content is None else content), "photo.jpg")
    return client.post("/media", data={"file": file, **form_fields}, headers=create_auth_headers(user))
