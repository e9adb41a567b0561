"""Serve the stub upstreams on loopback."""

import argparse
import logging

from werkzeug.serving import make_server

from dev.upstreams import DEFAULT_PORT
from dev.upstreams.app import create_stub_app


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev.upstreams", description=__doc__)
    parser.add_argument("--port", type=int, default=DEFAULT_PORT)
    port = parser.parse_args().port

    # The access log would print the positions in routing URLs.
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    server = make_server("127.0.0.1", port, create_stub_app(), threaded=True)
    print(f"Stub upstreams: http://127.0.0.1:{port}", flush=True)
    server.serve_forever()


if __name__ == "__main__":
    main()
