"""Bearer tokens: JWTs that name an account and are valid for as long as it exists."""

from time import monotonic
from uuid import UUID

import jwt
from starlette.concurrency import run_in_threadpool

from wakeline.accounts.service import UnauthorizedError, verify_account_exists

ALGORITHM = "HS256"
CACHE_LIFETIME_SECONDS = 30


class TokenAuthority:
    """Issues and verifies tokens, with a per-process cache of the verified ones.

    After a deletion, other API processes can serve public ship and port data to the token
    for up to `CACHE_LIFETIME_SECONDS`. Routes with user data check MySQL on every request.
    """

    def __init__(self, secret: str) -> None:
        self._key = jwt.Key.load(secret, ALGORITHM)
        self._account_ids_by_token: dict[str, UUID] = {}
        self._cache_expiry = 0.0

    def issue_token(self, account_id: UUID) -> str:
        return jwt.encode({"sub": str(account_id)}, self._key, ALGORITHM)

    async def verify_token(self, token: str) -> UUID:
        """Return the token's account id, or raise `UnauthorizedError`."""
        if monotonic() >= self._cache_expiry:
            self.clear_cache()
        cache = self._account_ids_by_token
        account_id = cache.get(token)
        if account_id is None:
            account_id = self.decode_token(token)
            await run_in_threadpool(verify_account_exists, account_id)
            # If the cache was cleared during the query, this writes to the discarded one.
            cache[token] = account_id
        return account_id

    def clear_cache(self) -> None:
        self._account_ids_by_token = {}
        self._cache_expiry = monotonic() + CACHE_LIFETIME_SECONDS

    def decode_token(self, token: str) -> UUID:
        try:
            claims = jwt.decode(token, self._key, [ALGORITHM], options={"require": ["sub"]})
            return UUID(claims["sub"])
        except (jwt.InvalidTokenError, ValueError):
            raise UnauthorizedError from None
