import time

from fastapi import APIRouter

from wakeline.api.authentication import AccountId
from wakeline.database import open_session
from wakeline.photos.files import delete_photo_files
from wakeline.sync.schemas import SyncRequest, SyncResponse
from wakeline.sync.service import sync_changes

MAX_BODY_BYTES = 1024 * 1024

router = APIRouter(prefix="/sync", tags=["sync"], max_body_size=MAX_BODY_BYTES)


@router.put("")
def sync_rows(account_id: AccountId, request: SyncRequest) -> SyncResponse:
    """Merge the device's changes and return the rows after its cursor. Safe to repeat."""
    now = time.time_ns() // 1_000_000
    with open_session() as session, session.begin():
        response, deleted_photo_ids = sync_changes(session, account_id, request, now)
    delete_photo_files(account_id, deleted_photo_ids)
    return response
