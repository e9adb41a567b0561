"""The declarative base and the column types that the models share."""

import uuid
from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any

from sqlalchemy import CheckConstraint, DateTime, Double, Enum, Identity, MetaData, Text, func
from sqlalchemy.orm import DeclarativeBase, Mapped, declared_attr, mapped_column, registry

from limni.clock import get_current_time

UuidPrimaryKey = Annotated[
    uuid.UUID,
    mapped_column(primary_key=True, default=uuid.uuid4, server_default=func.gen_random_uuid()),
]
IntegerPrimaryKey = Annotated[int, mapped_column(Identity(), primary_key=True)]
TimestampDefaultNow = Annotated[
    datetime, mapped_column(default=get_current_time, server_default=func.now())
]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    registry = registry(
        metadata=metadata,
        type_annotation_map={str: Text, float: Double, datetime: DateTime(timezone=True)},
    )


class Versioned:
    """Adds a counter that each ORM update checks and increments, to detect a stale save."""

    version: Mapped[int] = mapped_column(server_default="1")

    @declared_attr.directive
    @classmethod
    def __mapper_args__(cls) -> dict[str, Any]:
        return {"version_id_col": cls.version}


def build_enum_type(enum_class: type[StrEnum], name: str) -> Enum:
    """Return the PostgreSQL enum type `name`, whose labels are the values of `enum_class`."""
    return Enum(enum_class, name=name, values_callable=lambda members: list(map(str, members)))


def build_finite_check(column: str) -> CheckConstraint:
    # PostgreSQL sorts NaN above Infinity, so the upper comparison rejects both.
    return CheckConstraint(
        f"{column} > '-Infinity' AND {column} < 'Infinity'", name=f"{column}_finite"
    )
