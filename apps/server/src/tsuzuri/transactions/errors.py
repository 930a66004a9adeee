from tsuzuri.api.errors import ApiError


class AmountOutOfRangeError(ApiError):
    code = "amount_out_of_range"


class KindSignMismatchError(ApiError):
    code = "kind_sign_mismatch"


class CategoryKindMismatchError(ApiError):
    code = "category_kind_mismatch"


class TransferAccountInvalidError(ApiError):
    code = "transfer_account_invalid"


class NotManualError(ApiError):
    code = "transaction_not_manual"


class TransactionDeletedError(ApiError):
    status_code = 410
    code = "transaction_deleted"
