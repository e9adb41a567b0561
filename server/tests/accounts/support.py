import asyncio
import re
from concurrent.futures import ThreadPoolExecutor
from email import message_from_bytes, policy
from threading import Barrier

from flask.testing import FlaskClient

from limni.accounts.codes import issue_code
from limni.accounts.sessions import create_session
from limni.extensions import db

EMAIL = "camille@example.org"


class RecordingMailbox:
    """An aiosmtpd handler. `reply` and `delay_seconds` control its answer to DATA."""

    def __init__(self):
        self.messages = []
        self.reply = "250 OK"
        self.delay_seconds = 0

    async def handle_DATA(self, _server, _session, envelope):
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        await asyncio.sleep(self.delay_seconds)
        return self.reply

    def read_body(self, subtype="plain"):
        return self.messages[-1].get_body([subtype]).get_content()

    def read_code(self):
        return re.search(r"#code=(\S+)", self.read_body())[1]


def request_link(client, email=EMAIL, ip_address="192.0.2.1", **fields):
    return client.post(
        "/auth/request-link",
        json={"email": email, **fields},
        environ_base={"REMOTE_ADDR": ip_address},
    )


def verify_code(client, code):
    return client.post("/auth/verify", json={"code": code})


def create_code(email=EMAIL):
    code = issue_code(email)
    db.session.commit()
    return code


def build_headers(token):
    return {"Authorization": f"Bearer {token}"}


def sign_in(user):
    """Return the request headers of a new session of `user`."""
    token = create_session(user)
    db.session.commit()
    return build_headers(token)


def fetch_etag(client, headers):
    return client.get("/me/favourites", headers=headers).headers["ETag"]


def put_favourites(client, headers, site_ids, etag=None):
    items = [
        {"siteId": site_id, "position": position, "addedAt": "2027-06-05T07:41:00Z"}
        for position, site_id in enumerate(site_ids)
    ]
    if_match = etag or fetch_etag(client, headers)
    return client.put("/me/favourites", json=items, headers=headers | {"If-Match": if_match})


def fetch_site_ids(client, headers):
    return [item["siteId"] for item in client.get("/me/favourites", headers=headers).json]


def send_concurrently(app, send_request, arguments):
    """Call `send_request(client, argument)` for all `arguments` at once; return sorted statuses."""
    barrier = Barrier(len(arguments))

    def send_after_barrier(argument):
        barrier.wait()
        return send_request(FlaskClient(app), argument).status_code

    with ThreadPoolExecutor(len(arguments)) as executor:
        return sorted(executor.map(send_after_barrier, arguments))
