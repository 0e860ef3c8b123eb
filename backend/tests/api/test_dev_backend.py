import pytest

from dev.app import create_dev_app
from wend.settings import DataSettings


@pytest.fixture(scope="module")
def dev_settings(tmp_path_factory):
    return DataSettings(data_directory=tmp_path_factory.mktemp("dev") / "var")


@pytest.fixture(scope="module")
def client(dev_settings):
    return create_dev_app(dev_settings).test_client()


def create_headers(token_response):
    return {"Authorization": f"Bearer {token_response.json['accessToken']}"}


def sign_in(client, email):
    client.post("/auth/code", json={"email": email})
    code = client.get("/dev/inbox", query_string={"email": email}).json["code"]
    return create_headers(client.post("/auth/verify", json={"email": email, "code": code}))


@pytest.mark.parametrize(
    ("email", "tier"), [("Walker@example.com", "free"), ("subscriber@example.com", "subscriber")]
)
def test_test_logins_are_seeded(client, email, tier):
    assert client.get("/me", headers=sign_in(client, email)).json["tier"] == tier


def test_bundled_region_is_imported(client):
    response = client.get("/regions", headers=sign_in(client, "walker@example.com"))

    assert [region["id"] for region in response.json["items"]] == ["helsinki"]


def test_session_survives_a_restart(client, dev_settings):
    headers = sign_in(client, "walker@example.com")

    assert create_dev_app(dev_settings).test_client().get("/me", headers=headers).status_code == 200


def test_native_token_signs_in(client):
    body = {"provider": "apple", "email": "walker@example.com", "nonce": "nonce"}
    id_token = client.post("/dev/native-token", json=body).json["idToken"]

    headers = create_headers(client.post("/auth/native", json={**body, "idToken": id_token}))

    assert client.get("/me", headers=headers).json["email"] == "walker@example.com"


def test_basemap_has_only_the_requested_kinds(client):
    response = client.get(
        "/dev/basemap?south=60.165&west=24.94&north=60.17&east=24.95&kinds=park,street"
    )

    kinds = {feature["properties"]["kind"] for feature in response.json["features"]}
    assert kinds == {"park", "street"}


def test_basemap_is_served_to_the_preview(client):
    response = client.get(
        "/dev/basemap?south=60.165&west=24.94&north=60.17&east=24.95",
        headers={"Origin": "http://localhost:8081"},
    )

    assert response.json["features"]
    assert response.headers["Access-Control-Allow-Origin"] == "http://localhost:8081"
