"""The live-update server's entry point, for gunicorn's gevent worker."""

from hodi.config import Settings
from hodi.live.server import create_live_app

app = create_live_app(Settings())
