from typing import Annotated, Literal

from pydantic import AfterValidator, EmailStr, Field, SecretStr, StringConstraints

from tsuzuri.api.schema import ApiModel
from tsuzuri.users.models import Language

Email = Annotated[EmailStr, AfterValidator(str.lower)]
NewPassword = Annotated[SecretStr, Field(min_length=10, max_length=128)]
Password = Annotated[SecretStr, Field(min_length=1, max_length=128)]
Code = Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$")]


class SignupRequest(ApiModel):
    email: Email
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
    new_email: Email
    password: Password


class EmailConfirmation(ApiModel):
    code: Code
