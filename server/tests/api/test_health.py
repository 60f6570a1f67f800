import pytest


@pytest.fixture
def client_without_postgres(create_new_app, tmp_path, chw_client):
    """`tmp_path` holds no server's socket."""
    database_url = f"postgresql:///hodi?host={tmp_path}"
    client = create_new_app(database_url=database_url).test_client()
    client.environ_base = chw_client.environ_base
    return client


def test_health_reports_both_services(client):
    assert client.get("/health").json == {"postgres": True, "redis": True}


def test_health_stays_200_without_redis(create_new_app, tmp_path):
    app = create_new_app(redis_url=f"unix://{tmp_path}/absent")

    response = app.test_client().get("/health")

    assert (response.status_code, response.json["redis"]) == (200, False)


def test_health_is_503_without_postgres(client_without_postgres):
    assert client_without_postgres.get("/health").status_code == 503


def test_sync_is_503_without_postgres(client_without_postgres):
    assert client_without_postgres.get("/sync/pull").json["code"] == "service_unavailable"
