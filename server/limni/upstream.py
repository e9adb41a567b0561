"""The bounded HTTP GET that every call to an upstream service goes through."""

import ssl
from collections.abc import Collection, Mapping
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from functools import cache

import httpx

MAX_REDIRECT_COUNT = 5
REQUEST_HEADERS = {"User-Agent": "Limni", "Accept-Encoding": "gzip"}


class UpstreamError(Exception):
    """The upstream gave no usable response.

    Messages name the host, never the full URL, which may contain a token.
    """


class UpstreamStatusError(UpstreamError):
    """The upstream responded with a status outside 2xx."""

    def __init__(self, host: str, status_code: int, body: bytes) -> None:
        super().__init__(host, status_code, body)
        self.host = host
        self.status_code = status_code
        self.body = body

    def __str__(self) -> str:
        return f"{self.host} responded with HTTP {self.status_code}"


class HostNotAllowedError(UpstreamError):
    """The URL, or a redirect, names a host outside the allow-list."""


def fetch_url(
    url: str,
    *,
    timeout_seconds: float,
    max_bytes: int,
    params: Mapping[str, str | int | float] | None = None,
    allowed_hosts: Collection[str] | None = None,
) -> bytes:
    """Return the body of the 2xx response to a GET of `url`, or raise `UpstreamError`.

    `timeout_seconds` covers the whole exchange and `max_bytes` the decompressed body.
    `allowed_hosts` is checked before each request, redirects included; None allows any host.
    """
    host = "the upstream"
    try:
        with httpx.Client(
            headers=REQUEST_HEADERS, timeout=timeout_seconds, verify=_get_ssl_context()
        ) as client:
            request = client.build_request("GET", url, params=params)
            host = request.url.host or host
            # httpx applies its timeout to each socket operation, so a slow sender never trips
            # it. The future enforces the total; closing the client then ends the thread.
            executor = ThreadPoolExecutor(max_workers=1)
            future = executor.submit(_follow_redirects, client, request, max_bytes, allowed_hosts)
            executor.shutdown(wait=False)
            return future.result(timeout_seconds)
    except (TimeoutError, httpx.TimeoutException) as error:
        raise UpstreamError(f"request to {host} timed out after {timeout_seconds:g} s") from error
    except (httpx.HTTPError, httpx.InvalidURL, UnicodeError) as error:
        raise UpstreamError(f"request to {host} failed: {error}") from error


def is_host_allowed(host: str, allowed_hosts: Collection[str]) -> bool:
    return host.lower() in {allowed_host.lower() for allowed_host in allowed_hosts}


@cache
def _get_ssl_context() -> ssl.SSLContext:
    return httpx.create_ssl_context()


def _follow_redirects(
    client: httpx.Client,
    request: httpx.Request,
    max_bytes: int,
    allowed_hosts: Collection[str] | None,
) -> bytes:
    for _ in range(MAX_REDIRECT_COUNT + 1):
        host = request.url.host
        if allowed_hosts is not None and not is_host_allowed(host, allowed_hosts):
            raise HostNotAllowedError(f"host {host!r} is not in FETCH_ALLOWED_HOSTS")
        with closing(client.send(request, stream=True)) as response:
            if response.next_request is None:
                body = _read_body(response, max_bytes)
                if not response.is_success:
                    raise UpstreamStatusError(host, response.status_code, body)
                return body
            request = response.next_request
    raise UpstreamError(f"{request.url.host} redirected more than {MAX_REDIRECT_COUNT} times")


def _read_body(response: httpx.Response, max_bytes: int) -> bytes:
    host = response.url.host
    encodings = response.headers.get_list("Content-Encoding", split_commas=True)
    # With nested encodings, one chunk can expand to gigabytes before its size is checked.
    if len(encodings) > 1:
        raise UpstreamError(f"response from {host} has nested Content-Encoding {encodings}")
    body = bytearray()
    for chunk in response.iter_bytes():
        body += chunk
        if len(body) > max_bytes:
            raise UpstreamError(f"response from {host} exceeds {max_bytes} bytes")
    return bytes(body)
