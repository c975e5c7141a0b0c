from typing import Annotated

from fastapi import APIRouter, Path, Response, UploadFile
from pydantic import Field

from naklen.core.dependencies import AppServices, DatabaseSession, create_operator_router
from naklen.core.schemas import Identifier, Schema
from naklen.media import service
from naklen.media.images import IMAGE_MEDIA_TYPE
from naklen.media.service import ImageOwner

IMAGE_HEADERS = {
    "Cache-Control": "public, max-age=31536000, immutable",
    "X-Content-Type-Options": "nosniff",
}

router = APIRouter(prefix=service.MEDIA_PATH_PREFIX, tags=["media"])
operator_router = create_operator_router()


class StoredImage(Schema):
    url: str = Field(description="Relative to the API's address")


@router.get("/{key}", response_class=Response, responses={200: {"content": {IMAGE_MEDIA_TYPE: {}}}})
def get_image(
    key: Annotated[str, Path(pattern=service.KEY_PATTERN)], services: AppServices
) -> Response:
    """The image that a `logoUrl` or `crestUrl` names."""
    content = service.load_image(services.media_storage, key)
    return Response(content, headers=IMAGE_HEADERS, media_type=IMAGE_MEDIA_TYPE)


@operator_router.put("/images/{owner}/{id}")
def set_image(
    owner: ImageOwner,
    id: Identifier,
    file: UploadFile,
    services: AppServices,
    session: DatabaseSession,
) -> StoredImage:
    """Set a logo or crest: PNG, JPEG, WebP or GIF, at most 5 MiB and 4096x4096 pixels."""
    return StoredImage(url=service.set_image(session, services.media_storage, owner, id, file.file))


@operator_router.delete("/images/{owner}/{id}", status_code=204)
def remove_image(owner: ImageOwner, id: Identifier, session: DatabaseSession) -> None:
    """Remove a logo or crest; the app draws its own again."""
    service.set_image_path(session, owner, id, None)
