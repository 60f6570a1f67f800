"""The API's WSGI entry point."""

from hodi.app import create_app

app = create_app()
