"""File storage, and its implementation on S3."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Annotated, Protocol

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError
from pydantic import BaseModel, Field, SecretStr

# An attempt fails inside the app's 10 s timeout. The app and the tasks do the retrying.
_CLIENT_CONFIG = Config(
    connect_timeout=2,
    read_timeout=5,
    retries={"total_max_attempts": 1},
    # By default, boto3 sends `aws-chunked` checksums, which some S3-compatible stores reject.
    request_checksum_calculation="when_required",
    response_checksum_validation="when_required",
)


class StorageError(Exception):
    """The storage service was unreachable or rejected the operation."""


class MissingFileError(StorageError):
    """The storage service answered that it has no file with the key."""


class FileStorage(Protocol):
    """Every method raises `StorageError` on failure."""

    def write_file(self, key: str, content: bytes) -> None: ...

    def read_file(self, key: str) -> bytes: ...

    def list_keys(self, key_prefix: str) -> Iterator[str]: ...

    def delete_files(self, key_prefix: str) -> None:
        """Delete every file whose key starts with `key_prefix`; there may be none."""


class S3Settings(BaseModel):
    bucket: Annotated[str, Field(min_length=1)]
    access_key_id: Annotated[str, Field(min_length=1)]
    secret_access_key: Annotated[SecretStr, Field(min_length=1)]
    region: str = "us-east-1"
    endpoint_url: str | None = None


class S3FileStorage:
    def __init__(self, settings: S3Settings) -> None:
        self._bucket = settings.bucket
        self._client = boto3.client(
            "s3",
            region_name=settings.region,
            endpoint_url=settings.endpoint_url,
            aws_access_key_id=settings.access_key_id,
            aws_secret_access_key=settings.secret_access_key.get_secret_value(),
            config=_CLIENT_CONFIG,
        )

    def write_file(self, key: str, content: bytes) -> None:
        with _translate_errors("write"):
            self._client.put_object(Bucket=self._bucket, Key=key, Body=content)

    def read_file(self, key: str) -> bytes:
        with _translate_errors("read"):
            try:
                return self._client.get_object(Bucket=self._bucket, Key=key)["Body"].read()
            except self._client.exceptions.NoSuchKey as error:
                raise MissingFileError(f"there is no file {key}") from error

    def list_keys(self, key_prefix: str) -> Iterator[str]:
        with _translate_errors("list"):
            paginator = self._client.get_paginator("list_objects_v2")
            for page in paginator.paginate(Bucket=self._bucket, Prefix=key_prefix):
                yield from (item["Key"] for item in page.get("Contents", []))

    def delete_files(self, key_prefix: str) -> None:
        with _translate_errors("delete"):
            for key in self.list_keys(key_prefix):
                self._client.delete_object(Bucket=self._bucket, Key=key)


@contextmanager
def _translate_errors(operation: str) -> Iterator[None]:
    try:
        yield
    except (BotoCoreError, ClientError) as error:
        raise StorageError(f"S3 {operation} failed") from error
