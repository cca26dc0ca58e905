import json
from pathlib import Path

OPENAPI_DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
# By route, written as "<METHOD> <path template>".
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, path_item in OPENAPI_DOCUMENT["paths"].items()
    for method, operation in path_item.items()
    if method != "parameters"
}
