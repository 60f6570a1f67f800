import pytest
from pydantic import ValidationError

from hodi.app import create_app


@pytest.fixture(autouse=True)
def environment(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgresql://127.0.0.1/hodi")
    monkeypatch.setenv("REDIS_URL", "redis://127.0.0.1")
    monkeypatch.delenv("SECRET_KEY", raising=False)


def test_the_server_does_not_start_without_a_secret_key():
    with pytest.raises(ValidationError, match="secret_key"):
        create_app()


def test_the_server_does_not_start_with_a_short_secret_key(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "a" * 31)

    with pytest.raises(ValidationError, match="secret_key"):
        create_app()
