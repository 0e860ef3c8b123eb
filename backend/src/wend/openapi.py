"""Renders the OpenAPI document from the views and their schemas."""

import json
import re
from typing import Any

from pydantic.alias_generators import to_camel

from wend.api import create_api
from wend.core.errors import ApiError

_NESTED_REFERENCE_PATTERN = re.compile(r"(#/components/schemas/)\w+\.")


def render_openapi_document() -> str:
    api = create_api()
    api.config.update(
        OPENAPI_VERSION="3.1.0",
        AUTO_OPERATION_ID=True,
        AUTO_404_RESPONSE=False,
        AUTO_AUTH_ERROR_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
    )
    document = _flatten_components(api.spec)
    _add_error_schema(document["components"]["schemas"])
    for path_item in document["paths"].values():
        for operation in path_item.values():
            _complete_operation(operation)
    return json.dumps(document, indent=2) + "\n"


def _flatten_components(document: object) -> Any:
    """Merge the `Parent.Child` copies that APIFlask makes of a nested schema into `Child`."""
    flattened = json.loads(_NESTED_REFERENCE_PATTERN.sub(r"\1", json.dumps(document)))
    schemas = flattened["components"]["schemas"]
    schemas_by_name = {name.rpartition(".")[2]: schema for name, schema in schemas.items()}
    flattened["components"]["schemas"] = dict(sorted(schemas_by_name.items()))
    return flattened


def _add_error_schema(schemas: dict[str, Any]) -> None:
    error_schema = ApiError.model_json_schema(ref_template="#/components/schemas/{model}")
    schemas.update(error_schema.pop("$defs"), ApiError=error_schema)


def _complete_operation(operation: dict[str, Any]) -> None:
    # APIFlask's id is `<method>_<blueprint>_<view>`, and blueprint names are single words.
    operation["operationId"] = to_camel(operation["operationId"].split("_", 2)[2])
    operation["responses"]["default"] = {
        "description": "Error",
        "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ApiError"}}},
    }
    for parameter in operation["parameters"]:
        if parameter["in"] == "path":
            parameter["schema"]["format"] = "uuid"
    if "requestBody" in operation:
        operation["requestBody"]["required"] = True
