"""The API's operations as its OpenAPI document lists them, so that no test misses a new route."""

import re
from dataclasses import dataclass

from tsuzuri.app import create_api

DOCUMENT = create_api().openapi()
# These name nothing that a user of this server owns.
EXTERNAL_ID_FIELDS = {"institution_id", "institutionId", "linkIds", "loginId"}


@dataclass(frozen=True)
class Operation:
    id: str
    method: str
    path: str
    definition: dict

    @property
    def parameters(self):
        return {parameter["name"]: parameter for parameter in self.definition.get("parameters", [])}

    @property
    def body_content(self):
        return self.definition.get("requestBody", {}).get("content", {})

    @property
    def body_fields(self):
        schemas = [resolve_reference(content["schema"]) for content in self.body_content.values()]
        return {name: field for schema in schemas for name, field in schema["properties"].items()}


def resolve_reference(schema):
    if "$ref" not in schema:
        return schema
    return DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]


def list_nested_field_names(schema):
    schema = resolve_reference(schema)
    properties = schema.get("properties", {})
    children = [*properties.values(), *schema.get("anyOf", []), schema.get("items")]
    nested_names = [name for child in children if child for name in list_nested_field_names(child)]
    return [*properties, *nested_names]


def is_record_id(name):
    return re.search(r"(^id|_id|Id)s?$", name) and name not in EXTERNAL_ID_FIELDS


def list_id_fields(operation):
    """Return each parameter or body field that is a record's id or contains one."""
    return [
        name
        for name, schema in (operation.parameters | operation.body_fields).items()
        if any(map(is_record_id, [name, *list_nested_field_names(schema)]))
    ]


OPERATIONS = {
    definition["operationId"]: Operation(definition["operationId"], method, path, definition)
    for path, path_item in DOCUMENT["paths"].items()
    for method, definition in path_item.items()
}


def send_request(client, operation, values):
    """Put each of `values` in the path, query or body, as `operation` declares it."""
    query = {
        name: values[name]
        for name, parameter in operation.parameters.items()
        if parameter["in"] == "query" and name in values
    }
    body = {name: value for name, value in values.items() if name not in operation.parameters}
    if "multipart/form-data" in operation.body_content:
        options = {"files": {"file": body.pop("file")}, "data": body}
    else:
        options = {"json": body or None}
    return client.request(
        operation.method, operation.path.format_map(values), params=query, **options
    )
