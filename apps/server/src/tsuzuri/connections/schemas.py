from datetime import datetime

from tsuzuri.api.schema import ApiModel
from tsuzuri.connections.models import ConnectionStatus


class ConnectionResponse(ApiModel):
    id: str
    institution_id: str
    institution_name: str
    status: ConnectionStatus
    last_sync_at: datetime | None
    credential_ref: str
