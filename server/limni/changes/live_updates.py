"""Forwards PostgreSQL's change notifications to the Socket.IO clients of this process."""

import logging
from collections.abc import Iterator
from typing import Any

import psycopg
from flask import Flask
from flask_socketio import SocketIO

from limni.changes.connections import open_connection
from limni.changes.models import CHANGE_CHANNEL, Resource
from limni.config import Settings

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
# Clients send nothing but the protocol's own packets.
MAX_MESSAGE_BYTES = 1024


def register_live_updates(app: Flask, settings: Settings) -> None:
    allowed_origins = [settings.public_url, *settings.cors_origins]

    def is_origin_allowed(origin: str | None, environ: dict[str, Any]) -> bool:
        # React Native sends the origin of the URL that it connects to, or no origin.
        host = environ.get("HTTP_HOST")
        return origin in (None, f"http://{host}", f"https://{host}", *allowed_origins)

    options: dict[str, Any] = {
        "async_mode": "gevent",
        "transports": ["websocket"],
        "cors_allowed_origins": is_origin_allowed,
        "max_http_buffer_size": MAX_MESSAGE_BYTES,
    }
    SocketIO(app, **options)


def _listen_for_changes(database_url: str) -> Iterator[str]:
    """Yield the resource of each committed change, until the connection fails."""
    with open_connection(database_url) as connection:
        connection.execute(f"LISTEN {CHANGE_CHANNEL}")
        # Notifications sent before LISTEN are lost, so any resource may have changed.
        yield from Resource
        for notification in connection.notifies():
            yield notification.payload


def _forward_changes(socketio: SocketIO, database_url: str) -> None:
    while True:
        try:
            for resource in _listen_for_changes(database_url):
                socketio.emit("changed", {"resource": resource})
        except psycopg.Error as error:
            logger.error("Live updates lost the database and will reconnect: %s", error)
        socketio.sleep(RECONNECT_DELAY_SECONDS)


def start_change_listener(app: Flask) -> None:
    """Start this process's one LISTEN task. Call it after the fork."""
    settings: Settings = app.extensions["settings"]
    socketio: SocketIO = app.extensions["socketio"]
    socketio.start_background_task(_forward_changes, socketio, settings.database_url)
