"""Who may store and read a photo."""

from pathlib import Path
from uuid import UUID

from fastapi import HTTPException
from sqlalchemy.orm import Session

from wakeline.accounts.service import lock_account
from wakeline.database import open_session
from wakeline.photos.files import get_photo_path
from wakeline.settings import get_settings
from wakeline.sync.rows import has_live_photo


def require_photo_record(session: Session, account_id: UUID, photo_id: UUID) -> None:
    if not has_live_photo(session, account_id, photo_id):
        raise HTTPException(404, "Unknown photo")


def find_photo_path(account_id: UUID, photo_id: UUID) -> Path:
    with open_session() as session:
        require_photo_record(session, account_id, photo_id)
    return get_photo_path(account_id, photo_id)


def store_photo(account_id: UUID, photo_id: UUID, incoming_path: Path) -> None:
    """Move the file into the account's directory, or delete it if it is refused.

    The account lock orders this against deletions and against the account's other uploads.
    """
    path = get_photo_path(account_id, photo_id)
    quota_bytes = get_settings().photo_quota_bytes
    try:
        with open_session() as session, session.begin():
            lock_account(session, account_id)
            require_photo_record(session, account_id, photo_id)
            other_paths = [other for other in path.parent.glob("*.jpg") if other != path]
            if sum(each.stat().st_size for each in [incoming_path, *other_paths]) > quota_bytes:
                raise HTTPException(409, f"The account's photos would exceed {quota_bytes} bytes")
            path.parent.mkdir(parents=True, exist_ok=True)
            incoming_path.replace(path)
    finally:
        incoming_path.unlink(missing_ok=True)
