from tsuzuri.api.errors import ApiError


class ImportStateError(ApiError):
    status_code = 409
    code = "import_state_conflict"
