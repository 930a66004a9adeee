from typing import Annotated, Literal

from pydantic import AfterValidator, EmailStr, Field, SecretStr

from tsuzuri.api.schema import ApiModel
from tsuzuri.users.models import Language

Email = Annotated[EmailStr, AfterValidator(str.lower)]
NewPassword = Annotated[SecretStr, Field(min_length=10, max_length=128)]
Password = Annotated[SecretStr, Field(min_length=1, max_length=128)]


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
