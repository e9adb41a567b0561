"""gunicorn's settings. Pass the address with --bind and the worker count in WEB_CONCURRENCY."""

from gevent import monkey

# psycopg and the locks only cooperate with gevent if they are imported after this call.
monkey.patch_all()

wsgi_app = "limni:create_app()"
worker_class = "gevent"
# Each open app holds one websocket, which counts as a connection.
worker_connections = 5000
# Websockets never finish by themselves, so a shutdown with open apps lasts this many seconds.
graceful_timeout = 5
# Longer than a reverse proxy's usual 60 s, so that the proxy closes an idle connection first.
keepalive = 75
control_socket_disable = True


def on_starting(server):
    # gunicorn restarts a worker that exits, so only the master can stop on an invalid setting.
    from limni.config import load_settings

    load_settings()


def post_worker_init(worker):
    from limni.changes.live_updates import start_change_listener

    start_change_listener(worker.wsgi)
