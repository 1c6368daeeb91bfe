"""The OpenAPI document, from which the app's API client is generated."""

from typing import Any

from fastapi import FastAPI

from wakeline.api.authentication import PUBLIC_PATHS


def build_openapi_document(app: FastAPI) -> dict[str, Any]:
    """Add what FastAPI cannot infer: the bearer scheme, and 422 responses raised by handlers."""
    document = app.openapi()
    document["components"]["securitySchemes"] = {"bearer": {"type": "http", "scheme": "bearer"}}
    document["security"] = [{"bearer": []}]
    for path in PUBLIC_PATHS & document["paths"].keys():
        for operation in document["paths"][path].values():
            operation["security"] = []
    error_properties = document["components"]["schemas"]["HTTPValidationError"]["properties"]
    error_properties["detail"] = {"anyOf": [error_properties["detail"], {"type": "string"}]}
    return document
