from tests.ingestion.support import build_page


def queue_page(upstream, *observations, next_url=None):
    upstream.expect_oneshot_request("/observations_tr").respond_with_json(
        build_page(*observations, next_url=next_url), status=206 if next_url else 200
    )


def build_next_url(upstream):
    return upstream.url_for("/observations_tr?cursor=2")


def list_parameter_values(upstream, name):
    return [request.args.get(name) for request, _ in upstream.log]
