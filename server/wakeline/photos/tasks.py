import time
from uuid import UUID

from sqlalchemy import select

from wakeline.accounts.models import Account
from wakeline.database import open_session
from wakeline.photos import files
from wakeline.settings import get_settings
from wakeline.sync.models import StoredRow
from wakeline.worker import celery_app

MAX_INCOMING_AGE_SECONDS = 3600


@celery_app.task
def delete_orphaned_photos() -> None:
    """Delete the files that remain when an API process dies between a commit and its clean-up."""
    if get_settings().photo_directory is None:
        return
    for path in files.get_incoming_directory().glob("*"):
        if time.time() - path.stat().st_mtime > MAX_INCOMING_AGE_SECONDS:
            path.unlink()
    for directory in files.get_accounts_directory().glob("*"):
        account_id = UUID(directory.name)
        with open_session() as session:
            if session.get(Account, account_id) is None:
                files.delete_account_files(account_id)
                continue
            deleted_ids = session.scalars(
                select(StoredRow.id).filter_by(account_id=account_id, kind="photo", is_deleted=True)
            )
            files.delete_photo_files(account_id, list(deleted_ids))
