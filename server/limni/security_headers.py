from flask import Response


def set_security_headers(response: Response, *, sources: str, referrer_policy: str) -> None:
    """Restrict an HTML page to the Content-Security-Policy directives in `sources`."""
    response.headers["Content-Security-Policy"] = (
        f"{sources}; base-uri 'none'; frame-ancestors 'none'; object-src 'none'"
    )
    response.headers["Referrer-Policy"] = referrer_policy
    response.headers["X-Content-Type-Options"] = "nosniff"
