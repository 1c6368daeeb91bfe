"""Photo files: PHOTO_DIRECTORY/accounts/<account id>/<photo id>.jpg. Sync holds their records."""

import asyncio
import os
import shutil
from contextlib import suppress
from pathlib import Path
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os

from wakeline.settings import get_settings


class PhotoDirectoryNotSetError(RuntimeError):
    pass


def get_photo_directory() -> Path:
    directory = get_settings().photo_directory
    if directory is None:
        raise PhotoDirectoryNotSetError("PHOTO_DIRECTORY is not set")
    return directory


def get_incoming_directory() -> Path:
    return get_photo_directory() / "incoming"


def get_accounts_directory() -> Path:
    return get_photo_directory() / "accounts"


def get_photo_path(account_id: UUID, photo_id: UUID) -> Path:
    return get_accounts_directory() / str(account_id) / f"{photo_id}.jpg"


async def write_incoming_file(content: bytes) -> Path:
    """Write under a temporary name, so that no reader sees half a photo."""
    await aiofiles.os.makedirs(get_incoming_directory(), exist_ok=True)
    path = get_incoming_directory() / uuid4().hex
    async with aiofiles.open(path, "wb") as file:
        await file.write(content)
        await file.flush()
        # After the response, the phone does not upload the photo again.
        await asyncio.to_thread(os.fsync, file.fileno())
    return path


def delete_photo_files(account_id: UUID, photo_ids: list[UUID]) -> None:
    with suppress(PhotoDirectoryNotSetError):
        for photo_id in photo_ids:
            get_photo_path(account_id, photo_id).unlink(missing_ok=True)


def delete_account_files(account_id: UUID) -> None:
    with suppress(PhotoDirectoryNotSetError, FileNotFoundError):
        shutil.rmtree(get_accounts_directory() / str(account_id))
