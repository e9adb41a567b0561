from flask import Flask

from dev.upstreams import feeds, flood_service, routing, weather, webcams


def create_stub_app() -> Flask:
    app = Flask(__name__)
    for module in (feeds, flood_service, routing, weather, webcams):
        app.register_blueprint(module.blueprint)

    @app.get("/health")
    def get_health() -> dict[str, str]:
        return {"status": "ok"}

    return app
