"""The route decorator: authentication, validation, serialization and OpenAPI metadata."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from functools import wraps
from typing import Any, Literal, TypeVar, get_type_hints

from flask import Blueprint, Response, request

from hodi.api.request_body import DEFAULT_MAX_BODY_BYTES, read_json_body
from hodi.api.schema import Schema

View = TypeVar("View", bound=Callable[..., Schema | Response | None])
# A JSON schema, the media types of a file, or no content.
ResponseContent = type[Schema] | tuple[str, ...] | None


@dataclass(frozen=True)
class Operation:
    """What the OpenAPI document says about one route."""

    method: str
    is_public: bool
    body_schema: type[Schema] | None
    query_schema: type[Schema] | None
    responses: Mapping[int, ResponseContent]


OPERATION_BY_ENDPOINT: dict[str, Operation] = {}


def create_json_response(content: str | bytes, status: int = 200) -> Response:
    return Response(content, status, mimetype="application/json")


def api_route(
    blueprint: Blueprint,
    method: Literal["GET", "POST", "PATCH"],
    path: str,
    *,
    guard: Callable[[], object] | None,
    status: int = 200,
    responses: Mapping[int, ResponseContent] | None = None,
    max_body_bytes: int = DEFAULT_MAX_BODY_BYTES,
) -> Callable[[View], View]:
    """Register a view. `guard` runs first; None makes the route public.

    Besides its path parameters, the view may declare `actor` (the result of `guard`), `body` and
    `query` (validated against their annotations). It returns a Schema (sent with `status`), None
    (204), or a Response, in which case `responses` documents it.
    """

    def register_view(view: View) -> View:
        hints = get_type_hints(view)

        @wraps(view)
        def handle_request(**arguments: Any) -> Response:
            actor = guard() if guard else None
            if "actor" in hints:
                arguments["actor"] = actor
            if "query" in hints:
                arguments["query"] = hints["query"].parse_input(request.args.to_dict())
            if "body" in hints:
                arguments["body"] = hints["body"].parse_input(read_json_body(max_body_bytes))
            result = view(**arguments)
            if isinstance(result, Schema):
                return create_json_response(result.model_dump_json(), status)
            return Response(status=204) if result is None else result

        blueprint.add_url_rule(path, view_func=handle_request, methods=[method])
        returns_nothing = hints["return"] is type(None)
        OPERATION_BY_ENDPOINT[f"{blueprint.name}.{view.__name__}"] = Operation(
            method=method,
            is_public=guard is None,
            body_schema=hints.get("body"),
            query_schema=hints.get("query"),
            responses=responses or ({204: None} if returns_nothing else {status: hints["return"]}),
        )
        return view

    return register_view
