"""Writes openapi.json from the registered routes: `python -m hodi.openapi [--check]`."""

import json
import re
from pathlib import Path
from typing import Any

import click
from flask import Flask
from pydantic.alias_generators import to_camel
from pydantic.json_schema import GenerateJsonSchema, JsonSchemaMode, models_json_schema

from hodi.api.routing import OPERATION_BY_ENDPOINT, Operation, ResponseContent
from hodi.api.schema import ErrorResponse, Schema
from hodi.app import register_blueprints

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"
PATH_PARAMETER = re.compile(r"<uuid:\w+>")
REFERENCE_TEMPLATE = "#/components/schemas/{model}"

SchemaKey = tuple[type[Schema], JsonSchemaMode]
JsonObject = dict[str, Any]


class UntitledJsonSchema(GenerateJsonSchema):
    """Omits the title that Pydantic derives from each field's name."""

    def field_title_should_be_set(self, schema: object) -> bool:
        return False


def list_schema_keys() -> list[SchemaKey]:
    keys: list[SchemaKey] = [(ErrorResponse, "serialization")]
    for operation in OPERATION_BY_ENDPOINT.values():
        for schema in (operation.body_schema, operation.query_schema):
            if schema:
                keys.append((schema, "validation"))
        for content in operation.responses.values():
            if isinstance(content, type):
                keys.append((content, "serialization"))
    return keys


def describe_response(content: ResponseContent, references: dict[Any, JsonObject]) -> JsonObject:
    if content is None:
        return {"description": "No content"}
    if isinstance(content, tuple):
        file_schema = {"schema": {"type": "string", "format": "binary"}}
        return {"description": "File", "content": dict.fromkeys(content, file_schema)}
    schema = references[content, "serialization"]
    return {"description": content.__name__, "content": {"application/json": {"schema": schema}}}


def describe_query(schema: JsonObject) -> list[JsonObject]:
    return [
        {
            "name": name,
            "in": "query",
            "required": name in schema.get("required", []),
            "schema": field,
        }
        for name, field in schema["properties"].items()
    ]


def describe_operation(
    operation: Operation, path: str, references: dict[Any, JsonObject], schemas: JsonObject
) -> JsonObject:
    parameters: list[JsonObject] = []
    if "{id}" in path:
        id_schema = {"type": "string", "format": "uuid"}
        parameters.append({"name": "id", "in": "path", "required": True, "schema": id_schema})
    if operation.query_schema:
        parameters += describe_query(schemas[operation.query_schema.__name__])
    responses = [*operation.responses.items(), ("default", ErrorResponse)]
    description: JsonObject = {
        "security": [] if operation.is_public else [{"accessToken": []}],
        "parameters": parameters,
        "responses": {
            str(status): describe_response(content, references) for status, content in responses
        },
    }
    if operation.body_schema:
        content = {"application/json": {"schema": references[operation.body_schema, "validation"]}}
        description["requestBody"] = {"required": True, "content": content}
    return description


def build_openapi_document() -> JsonObject:
    app = Flask(__name__, static_folder=None)
    register_blueprints(app)
    references, definitions = models_json_schema(
        list_schema_keys(), ref_template=REFERENCE_TEMPLATE, schema_generator=UntitledJsonSchema
    )
    schemas = definitions["$defs"]
    paths: dict[str, JsonObject] = {}
    for rule in sorted(app.url_map.iter_rules(), key=lambda rule: (rule.rule, rule.endpoint)):
        operation = OPERATION_BY_ENDPOINT[rule.endpoint]
        path = PATH_PARAMETER.sub("{id}", rule.rule)
        tag, view_name = rule.endpoint.split(".")
        paths.setdefault(path, {})[operation.method.lower()] = {
            "operationId": to_camel(view_name),
            "tags": [tag],
            **describe_operation(operation, path, references, schemas),
        }
    return {
        "openapi": "3.1.0",
        "info": {"title": "Hodi API", "version": "1"},
        "paths": paths,
        "components": {
            "schemas": schemas,
            "securitySchemes": {"accessToken": {"type": "http", "scheme": "bearer"}},
        },
    }


@click.command()
@click.option("--check", is_flag=True, help="Fail if openapi.json is out of date; write nothing.")
def write_openapi_document(check: bool) -> None:
    text = json.dumps(build_openapi_document(), indent=2) + "\n"
    if not check:
        OPENAPI_PATH.write_text(text, encoding="utf-8")
    elif OPENAPI_PATH.read_text(encoding="utf-8") != text:
        raise click.ClickException("openapi.json is out of date. Run `npm run generate:api`.")


if __name__ == "__main__":
    write_openapi_document()
