from flask import Response, request
from isal import igzip

# A smaller body already fits in one packet.
MIN_COMPRESSED_BODY_BYTES = 1024
# At this level, ISA-L is five times faster than zlib. Higher levels gain nothing on ids.
COMPRESSION_LEVEL = 1


def compress_json_response(response: Response) -> Response:
    """Gzip a large JSON body. A phone pulls a hunt's roster after each change to it, over a mobile connection."""
    if not response.is_json or response.is_streamed or len(response.get_data()) < MIN_COMPRESSED_BODY_BYTES:
        return response
    response.vary.add("Accept-Encoding")
    if request.accept_encodings["gzip"]:
        response.set_data(igzip.compress(response.get_data(), COMPRESSION_LEVEL))
        response.content_encoding = "gzip"
    return response
