"""Bearer authentication. Every HTTP path is private unless `PUBLIC_PATHS` lists it."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, HTTPException, Request
from fastapi.exception_handlers import http_exception_handler
from starlette.requests import HTTPConnection
from starlette.types import ASGIApp, Receive, Scope, Send

from wakeline.accounts.service import UnauthorizedError, verify_account_exists
from wakeline.accounts.tokens import TokenAuthority
from wakeline.api.errors import UNAVAILABLE_ERRORS, handle_unavailable_error
from wakeline.api.rate_limits import AccountRateLimit

PUBLIC_PATHS = frozenset(
    {"/accounts", "/accounts/link", "/accounts/recover", "/health", "/usage-events"}
)


def get_token_authority(connection: HTTPConnection) -> TokenAuthority:
    authority: TokenAuthority = connection.scope["state"]["token_authority"]
    return authority


def get_bearer_token(scope: Scope) -> str:
    for name, value in scope["headers"]:
        if name == b"authorization" and value[:7].lower() == b"bearer ":
            return str(value[7:], "latin-1")
    raise UnauthorizedError


class AuthenticationMiddleware:
    """Checks the token and the account's request rate before any of the body is read.

    This is middleware because a dependency runs after the body is parsed, and costs more.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        handler = self.app
        if scope["type"] == "http" and scope["path"] not in PUBLIC_PATHS:
            state = scope["state"]
            authority: TokenAuthority = state["token_authority"]
            rate_limit: AccountRateLimit = state["account_rate_limit"]
            try:
                state["account_id"] = await authority.verify_token(get_bearer_token(scope))
                rate_limit.enforce(state["account_id"])
            except HTTPException as error:
                handler = await http_exception_handler(Request(scope), error)
            except UNAVAILABLE_ERRORS as error:
                handler = await handle_unavailable_error(Request(scope), error)
        await handler(scope, receive, send)


def get_account_id(request: Request) -> UUID:
    """Return the caller's account id, confirmed in MySQL and not only in the token cache."""
    account_id: UUID = request.state.account_id
    verify_account_exists(account_id)
    return account_id


AccountId = Annotated[UUID, Depends(get_account_id)]
