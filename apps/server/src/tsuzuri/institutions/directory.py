from functools import cache
from pathlib import Path

from tsuzuri.adapters import Adapters
from tsuzuri.api.errors import NotFoundError
from tsuzuri.data_files import read_csv_rows
from tsuzuri.institutions.banks import load_banks
from tsuzuri.institutions.institution import Institution, InstitutionKind

NON_BANKS_PATH = Path(__file__).with_name("non_banks.csv")


def load_non_banks() -> list[Institution]:
    return [
        Institution(
            id=row["id"],
            name=row["name"],
            kind=InstitutionKind(row["kind"]),
            aliases=tuple(row["aliases"].split("|")),
            is_popular=row["is_popular"] == "1",
        )
        for row in read_csv_rows(NON_BANKS_PATH)
    ]


@cache
def load_built_in_directory() -> dict[str, Institution]:
    return {institution.id: institution for institution in [*load_banks(), *load_non_banks()]}


def get_directory(adapters: Adapters) -> dict[str, Institution]:
    """Return every institution by id, in display order."""
    return load_built_in_directory() | {
        institution.id: institution for institution in adapters.additional_institutions
    }


def get_institution(adapters: Adapters, *, institution_id: str) -> Institution:
    institution = get_directory(adapters).get(institution_id)
    if institution is None:
        raise NotFoundError(f"Institution {institution_id} does not exist")
    return institution


def is_linkable(adapters: Adapters, institution: Institution) -> bool:
    connector = adapters.institution_connector
    return connector is not None and connector.supports_institution(institution)
