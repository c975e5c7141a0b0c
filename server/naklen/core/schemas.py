"""Base classes and field types shared by every request, response and feed model."""

from typing import Annotated
from urllib.parse import urlsplit

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel


class Schema(BaseModel):
    """camelCase in JSON, snake_case in Python."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


def validate_https_url(url: str) -> str:
    parts = urlsplit(url)
    if parts.scheme != "https" or not parts.hostname or "@" in parts.netloc:
        raise ValueError("must be an https:// URL with a host and no credentials")
    return "https" + url[len("https") :]


IDENTIFIER_PATTERN = r"^[a-z0-9][a-z0-9_-]{0,119}$"

Identifier = Annotated[str, StringConstraints(pattern=IDENTIFIER_PATTERN)]
ShortText = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, min_length=1, max_length=200, pattern=r"^[^\x00-\x1f]*$"
    ),
]
HttpsUrl = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=2000, pattern=r"^[^\x00-\x20\\]+$"),
    AfterValidator(validate_https_url),
]
HexColor = Annotated[str, StringConstraints(pattern=r"^#[0-9A-Fa-f]{6}$")]
# ISO 3166-1 alpha-2, a United Kingdom nation (GB-ENG), or the regions EU and WORLD.
CountryCode = Annotated[str, StringConstraints(pattern=r"^([A-Z]{2}(-[A-Z]{3})?|WORLD)$")]
Count = Annotated[int, Field(ge=0, le=9999)]
