from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, HTTPException, Path, UploadFile
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import FileResponse

from wakeline.api.authentication import AccountId
from wakeline.api.rate_limits import RateLimit
from wakeline.photos.files import write_incoming_file
from wakeline.photos.images import InvalidImageError, convert_to_jpeg
from wakeline.photos.service import find_photo_path, store_photo
from wakeline.settings import get_settings

MAX_UPLOAD_BYTES = 10 * 1024 * 1024
UPLOAD_LIMIT = RateLimit("photo-uploads", "120/minute")

PhotoId = Annotated[UUID, Path(alias="photoId", description="The id of a synced photo record.")]


def require_photo_directory() -> None:
    if get_settings().photo_directory is None:
        raise HTTPException(503, "Photo storage is not configured")


router = APIRouter(
    prefix="/photos",
    tags=["photos"],
    dependencies=[Depends(require_photo_directory)],
    max_body_size=MAX_UPLOAD_BYTES,
)


@router.put("/{photoId}", status_code=204)
async def upload_photo(account_id: AccountId, photo_id: PhotoId, file: UploadFile) -> None:
    """Store a JPEG, PNG or WebP image of at most 10 MiB and 25 megapixels. Safe to repeat."""
    await run_in_threadpool(UPLOAD_LIMIT.enforce, account_id)
    await run_in_threadpool(find_photo_path, account_id, photo_id)
    try:
        content = await run_in_threadpool(convert_to_jpeg, file.file)
    except InvalidImageError as error:
        raise HTTPException(422, str(error)) from None
    await run_in_threadpool(store_photo, account_id, photo_id, await write_incoming_file(content))


@router.get(
    "/{photoId}", response_class=FileResponse, responses={200: {"content": {"image/jpeg": {}}}}
)
def download_photo(account_id: AccountId, photo_id: PhotoId) -> FileResponse:
    path = find_photo_path(account_id, photo_id)
    if not path.exists():
        raise HTTPException(404, "The photo has not been uploaded yet")
    return FileResponse(path, media_type="image/jpeg", headers={"Cache-Control": "no-store"})
