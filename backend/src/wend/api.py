"""The HTTP surface: every blueprint, with no configuration or external system attached."""

from importlib.metadata import version

from apiflask import APIFlask

from wend import health
from wend.account import views as account_views
from wend.auth import views as auth_views
from wend.core.errors import register_error_handlers
from wend.core.request_bodies import DEFAULT_MAX_BODY_BYTES, JsonRequest, StrictJsonProvider
from wend.favourites import views as favourite_views
from wend.geocoding import views as geocoding_views
from wend.recordings import views as recording_views
from wend.routes import views as route_views


def create_api() -> APIFlask:
    api = APIFlask("wend", title="Wend API", version=version("wend"), enable_openapi=False)
    api.json = StrictJsonProvider(api)
    api.request_class = JsonRequest
    api.config["MAX_CONTENT_LENGTH"] = DEFAULT_MAX_BODY_BYTES
    register_error_handlers(api)
    api.register_blueprint(health.blueprint)
    api.register_blueprint(auth_views.blueprint)
    api.register_blueprint(account_views.blueprint)
    api.register_blueprint(route_views.blueprint)
    api.register_blueprint(geocoding_views.blueprint)
    api.register_blueprint(favourite_views.blueprint)
    api.register_blueprint(recording_views.blueprint)
    return api
