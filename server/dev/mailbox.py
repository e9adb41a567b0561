"""Development SMTP server: stores each message as an .eml file and prints its links."""

import argparse
import re
import signal
import time
from email import message_from_bytes, policy
from pathlib import Path

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session


class MailboxHandler:
    def __init__(self, directory: Path) -> None:
        self.directory = directory

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:
        content = envelope.original_content or b""
        (self.directory / f"{time.time_ns()}.eml").write_bytes(content)
        body = message_from_bytes(content, policy=policy.default).get_body(["plain"])
        for link in re.findall(r"https?://\S+", body.get_content() if body else ""):
            print(link)
        return "250 OK"


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, required=True)
    parser.add_argument("--directory", type=Path, required=True)
    arguments = parser.parse_args()
    arguments.directory.mkdir(parents=True, exist_ok=True)
    Controller(MailboxHandler(arguments.directory), "127.0.0.1", arguments.port).start()
    signal.pause()


if __name__ == "__main__":
    main()
