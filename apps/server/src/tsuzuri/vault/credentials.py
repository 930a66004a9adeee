from typing import Annotated

from pydantic import ConfigDict, Field, SecretStr

from tsuzuri.api.schema import ApiModel

Secret = Annotated[SecretStr, Field(min_length=1, max_length=256)]


class Credentials(ApiModel):
    """A website login. Any other field, such as a transfer password, is refused."""

    model_config = ConfigDict(extra="forbid", frozen=True, hide_input_in_errors=True)

    login_id: Secret
    password: Secret
