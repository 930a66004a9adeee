import enum
import uuid
from datetime import UTC, datetime
from typing import Annotated

from sqlalchemy import BigInteger, Dialect, Enum, ForeignKey, MetaData, TypeDecorator
from sqlalchemy.dialects.mysql import CHAR, DATETIME, VARCHAR
from sqlalchemy.orm import DeclarativeBase, mapped_column

from tsuzuri.clock import get_now

UUID_TYPE = CHAR(36, charset="ascii", collation="ascii_bin")


class UtcDateTime(TypeDecorator[datetime]):
    """Stores aware datetimes as UTC, because MySQL's DATETIME has no time zone."""

    impl = DATETIME(fsp=6)
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value and value.astimezone(UTC).replace(tzinfo=None)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value and value.replace(tzinfo=UTC)


def create_binary_string_type(length: int) -> VARCHAR:
    """Return a VARCHAR compared by code point; the default collation equates ハハ and パパ."""
    return VARCHAR(length, charset="utf8mb4", collation="utf8mb4_0900_bin")


def generate_id() -> str:
    return str(uuid.uuid4())


def list_enum_values(enum_class: type[enum.StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map = {
        int: BigInteger,
        datetime: UtcDateTime,
        enum.StrEnum: Enum(
            enum.StrEnum, native_enum=False, length=32, values_callable=list_enum_values
        ),
    }


PrimaryKey = Annotated[str, mapped_column(UUID_TYPE, primary_key=True, default=generate_id)]
UserForeignKey = Annotated[
    str, mapped_column(UUID_TYPE, ForeignKey("users.id", ondelete="CASCADE"))
]
CreatedAt = Annotated[datetime, mapped_column(default=get_now)]
