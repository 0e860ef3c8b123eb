import gzip
import json
from uuid import uuid4

import boto3
import pytest
from moto.server import ThreadedMotoServer

from benchmarks.api.processes import find_free_port
from tests.api.support.factories import create_recording
from tests.api.support.helpers import get_error
from wend.services.storage import S3FileStorage, S3Settings, StorageError


@pytest.fixture(scope="module")
def endpoint_url():
    server = ThreadedMotoServer("127.0.0.1", port=0, verbose=False)
    server.start()
    yield f"http://127.0.0.1:{server.get_host_and_port()[1]}"
    server.stop()


@pytest.fixture
def bucket(endpoint_url):
    s3 = boto3.resource(
        "s3",
        endpoint_url=endpoint_url,
        region_name="us-east-1",
        aws_access_key_id="test",
        aws_secret_access_key="test",
    )
    return s3.create_bucket(Bucket=uuid4().hex)


def create_storage(endpoint_url, bucket_name):
    return S3FileStorage(
        S3Settings(
            bucket=bucket_name,
            endpoint_url=endpoint_url,
            access_key_id="test",
            secret_access_key="test",
        )
    )


@pytest.fixture
def storage(endpoint_url, bucket):
    return create_storage(endpoint_url, bucket.name)


def test_points_are_stored_compressed(walker, bucket):
    recording = create_recording()

    walker.put_recording(recording)

    (file,) = bucket.objects.all()
    assert json.loads(gzip.decompress(file.get()["Body"].read())) == recording["points"]


def test_points_are_read_back(walker):
    recording = create_recording()

    walker.put_recording(recording)

    assert walker.get(f"/recordings/{recording['id']}").json["points"] == recording["points"]


def test_account_deletion_removes_only_that_users_files(walker, subscriber, bucket):
    for client in (walker, walker, subscriber):
        client.put_recording(create_recording())

    walker.delete("/me")

    (file,) = bucket.objects.all()
    assert subscriber.get("/me").json["id"] in file.key


def test_missing_file_raises_a_storage_error(storage):
    with pytest.raises(StorageError):
        storage.read_file("missing")


def test_unreachable_service_raises_a_storage_error():
    storage = create_storage(f"http://127.0.0.1:{find_free_port()}", "bucket")

    with pytest.raises(StorageError):
        storage.write_file("key", b"")


def test_recording_whose_file_is_missing_is_not_found(walker, bucket):
    recording = create_recording()
    walker.put_recording(recording)
    bucket.objects.delete()

    assert get_error(walker.get(f"/recordings/{recording['id']}")) == (404, "not_found")


def test_upload_has_no_optional_checksum(storage):
    header_names = []
    storage._client.meta.events.register(
        "before-send.s3.PutObject", lambda request, **_: header_names.extend(request.headers)
    )

    storage.write_file("key", b"content")

    assert header_names
    assert [name for name in header_names if "checksum" in name.lower()] == []


def test_keys_are_listed_by_prefix(storage):
    for key in ("users/a", "users/b", "other"):
        storage.write_file(key, b"")

    assert list(storage.list_keys("users/")) == ["users/a", "users/b"]


def test_upload_of_the_points_repairs_a_missing_file(walker, bucket):
    recording = create_recording()
    walker.put_recording(recording)
    bucket.objects.delete()

    walker.put_recording(recording)

    assert walker.get(f"/recordings/{recording['id']}").json["points"] == recording["points"]
