from datetime import datetime

from tsuzuri.api.schema import ApiModel
from tsuzuri.connections.models import ConnectionStatus
from tsuzuri.institutions.schemas import InstitutionId
from tsuzuri.vault.credentials import Credentials


class ConnectionResponse(ApiModel):
    id: str
    institution_id: str
    institution_name: str
    status: ConnectionStatus
    last_sync_at: datetime | None
    next_sync_at: datetime | None
    credential_ref: str


class ConnectionCreate(Credentials):
    institution_id: InstitutionId
