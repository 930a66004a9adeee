from typing import Annotated, Literal

from pydantic import AfterValidator, EmailStr, Field, SecretStr, StringConstraints

from tsuzuri.api.schema import ApiModel
from tsuzuri.users.models import Language


def require_ascii_local_part(address: str) -> str:
    """The mail queue does not use SMTPUTF8, so it could not deliver to any other `address`."""
    if not address.rpartition("@")[0].isascii():
        raise ValueError("the part before @ must be ASCII")
    return address


Email = Annotated[EmailStr, AfterValidator(str.lower)]
NewEmail = Annotated[Email, AfterValidator(require_ascii_local_part)]
NewPassword = Annotated[SecretStr, Field(min_length=10, max_length=128)]
Password = Annotated[SecretStr, Field(min_length=1, max_length=128)]
Code = Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$")]


class SignupRequest(ApiModel):
    email: NewEmail
    password: NewPassword
    terms_consent: Literal[True]
    aggregation_consent: Literal[True]
    bank_data_consent: Literal[True]
    language: Language = Language.JA


class LoginRequest(ApiModel):
    email: Email
    password: Password


class TokenResponse(ApiModel):
    token: str


class PasswordResetRequest(ApiModel):
    email: Email


class PasswordResetConfirmation(ApiModel):
    email: Email
    code: Code
    new_password: NewPassword


class PasswordChangeRequest(ApiModel):
    current_password: Password
    new_password: NewPassword


class EmailChangeRequest(ApiModel):
    new_email: NewEmail
    password: Password


class EmailConfirmation(ApiModel):
    code: Code
