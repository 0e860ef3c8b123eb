"""The entry point of gunicorn."""

import gc

from wend.production import create_production_app
from wend.services.container import get_services

app = create_production_app()

with app.app_context():
    get_services().region_catalog.warm_up()

# Full collections would otherwise traverse every object of the loaded libraries during requests.
gc.freeze()
