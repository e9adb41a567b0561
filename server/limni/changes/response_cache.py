"""Per-process cache of serialised, compressed responses, valid until their resource changes."""

import gzip
from collections import defaultdict
from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from functools import wraps
from http import HTTPStatus
from threading import Lock

from flask import Flask, Response, current_app, make_response, request
from werkzeug.http import generate_etag, quote_etag

from limni.changes.models import Resource
from limni.changes.revisions import RevisionReader
from limni.clock import get_current_time

View = Callable[[], object]
ExpiryQuery = Callable[[], datetime | None]

_cached_views: set[View] = set()


@dataclass(frozen=True)
class CacheEntry:
    revision: str | None
    expires_at: datetime | None
    etag: str
    body: bytes
    gzip_body: bytes

    def is_current(self, revision: str | None) -> bool:
        is_expired = self.expires_at is not None and self.expires_at <= get_current_time()
        return self.revision == revision and not is_expired


class ResponseCache:
    def __init__(self, revision_reader: RevisionReader) -> None:
        self.revision_reader = revision_reader
        self.entries: dict[View, CacheEntry] = {}
        self._build_locks: defaultdict[View, Lock] = defaultdict(Lock)

    def load_entry(
        self, view: View, resource: Resource | None, find_expiry: ExpiryQuery | None
    ) -> CacheEntry:
        entry = self.entries.get(view)
        if entry and entry.is_current(self._read_revision(resource)):
            return entry
        # After a change, every open app calls at once: one request rebuilds and the others wait.
        with self._build_locks[view]:
            # The revision is read before the data, so a commit in between causes another rebuild.
            revision = self._read_revision(resource)
            entry = self.entries.get(view)
            if not (entry and entry.is_current(revision)):
                entry = _build_entry(view, revision, find_expiry() if find_expiry else None)
                self.entries[view] = entry
            return entry

    def _read_revision(self, resource: Resource | None) -> str | None:
        return self.revision_reader.read_revision(resource) if resource else None


def _build_entry(view: View, revision: str | None, expires_at: datetime | None) -> CacheEntry:
    body = make_response(view()).get_data()
    # The ETag is a hash of the body, so every process and host gives the same one.
    return CacheEntry(revision, expires_at, generate_etag(body), body, gzip.compress(body))


def _build_conditional_response(entry: CacheEntry) -> Response:
    # The ETag is weak because Flask-Compress rewrites a strong one.
    headers = {"ETag": quote_etag(entry.etag, weak=True), "Cache-Control": "no-cache"}
    if request.if_none_match.contains_weak(entry.etag):
        return Response(status=HTTPStatus.NOT_MODIFIED, headers=headers)
    if request.accept_encodings["gzip"]:
        headers["Content-Encoding"] = "gzip"
        return Response(entry.gzip_body, headers=headers, content_type="application/json")
    return Response(entry.body, headers=headers, content_type="application/json")


def cache_view(
    view: View, resource: Resource | None, find_expiry: ExpiryQuery | None
) -> Callable[[], Response]:
    @wraps(view)
    def serve_cached_response() -> Response:
        cache: ResponseCache = current_app.extensions["response_cache"]
        return _build_conditional_response(cache.load_entry(view, resource, find_expiry))

    _cached_views.add(serve_cached_response)
    return serve_cached_response


def _dispatch_cached_view() -> Response | None:
    """Answer before the rate limit and CSRF hooks, which cost time and apply to no cached view."""
    view = current_app.view_functions.get(request.endpoint or "")
    if request.method != "GET" or view is None or view not in _cached_views:
        return None
    return make_response(view())


def register_response_cache(app: Flask, database_url: str) -> None:
    """Call it before registering any other `before_request` hook."""
    app.extensions["response_cache"] = ResponseCache(RevisionReader(database_url))
    app.before_request(_dispatch_cached_view)
