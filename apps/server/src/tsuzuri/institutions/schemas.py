from typing import Annotated

from pydantic import StringConstraints

from tsuzuri.api.schema import ApiModel
from tsuzuri.institutions.institution import InstitutionKind

InstitutionId = Annotated[str, StringConstraints(pattern=r"^[0-9a-z_-]{1,64}$")]


class InstitutionResponse(ApiModel):
    id: str
    name: str
    kind: InstitutionKind
    code: str | None
    is_popular: bool
    is_partner: bool
    # False where no connector supports the institution. The app then asks for no password.
    is_linkable: bool


class InstitutionListResponse(ApiModel):
    institutions: list[InstitutionResponse]
    # The size of the whole directory, whatever the filters.
    directory_size: int
