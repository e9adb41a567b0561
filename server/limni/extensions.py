"""Flask extension instances, which `create_app` binds to the application."""

from typing import Any

from flask_jwt_extended import JWTManager
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from flask_mail import Mail
from flask_sqlalchemy import SQLAlchemy

from limni.database import Base

CONNECT_ARGUMENTS: dict[str, Any] = {
    "connect_timeout": 5,
    # A database host that disappears without closing its connections is detected within 30 s.
    "keepalives_idle": 15,
    "keepalives_interval": 5,
    "tcp_user_timeout": 30_000,
    # Queries format times in the session's zone. JIT compilation costs more than they take.
    "options": "-c timezone=UTC -c jit=off",
}

db = SQLAlchemy(
    metadata=Base.metadata,
    engine_options={
        "pool_pre_ping": True,
        "pool_size": 5,
        "max_overflow": 5,
        "pool_timeout": 10,
        # Statement parameters include e-mail addresses, which must stay out of the logs.
        "hide_parameters": True,
        "connect_args": CONNECT_ARGUMENTS,
    },
)
jwt = JWTManager()
limiter = Limiter(get_remote_address, headers_enabled=True, in_memory_fallback_enabled=True)
mail = Mail()
