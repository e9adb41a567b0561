"""Flask extension instances, which `create_app` binds to the application."""

from flask_jwt_extended import JWTManager
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from flask_mail import Mail
from flask_sqlalchemy import SQLAlchemy

from limni.database import Base

db = SQLAlchemy(
    metadata=Base.metadata,
    engine_options={
        "pool_pre_ping": True,
        "pool_size": 5,
        "max_overflow": 5,
        "pool_timeout": 10,
        # Statement parameters include e-mail addresses, which must stay out of the logs.
        "hide_parameters": True,
        "connect_args": {"connect_timeout": 5, "options": "-c timezone=UTC"},
    },
)
jwt = JWTManager()
limiter = Limiter(get_remote_address, headers_enabled=True, in_memory_fallback_enabled=True)
mail = Mail()
