from tsuzuri.api.errors import ApiError


class StatementError(ApiError):
    """The file as a whole cannot be read."""


class StatementTooLargeError(StatementError):
    status_code = 413
    code = "statement_too_large"


class TooManyRowsError(StatementError):
    status_code = 413
    code = "statement_too_many_rows"


class NotCsvError(StatementError):
    code = "statement_not_csv"


class MalformedCsvError(StatementError):
    code = "statement_malformed"


class UnknownFormatError(StatementError):
    code = "statement_format_unknown"


class ForeignCurrencyError(StatementError):
    code = "statement_foreign_currency"


class EmptyStatementError(StatementError):
    code = "statement_empty"


class AmbiguousDateError(StatementError):
    code = "statement_date_ambiguous"


class UndatedLinesError(StatementError):
    code = "statement_undated"
