from datetime import timedelta

from wend.services.storage import MissingFileError, StorageError


class FakeClock:
    def __init__(self, now):
        self.now = now

    def __call__(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)


class MemoryFileStorage:
    """Fails its next `failure_count` operations, and runs `after_write` after each write."""

    def __init__(self):
        self.files = {}
        self.failure_count = 0
        self.after_write = lambda: None

    def write_file(self, key, content):
        self._raise_if_failing()
        self.files[key] = content
        self.after_write()

    def read_file(self, key):
        self._raise_if_failing()
        if key not in self.files:
            raise MissingFileError(key)
        return self.files[key]

    def list_keys(self, key_prefix):
        self._raise_if_failing()
        return [key for key in self.files if key.startswith(key_prefix)]

    def delete_files(self, key_prefix):
        self._raise_if_failing()
        for key in [key for key in self.files if key.startswith(key_prefix)]:
            self.files.pop(key, None)

    def _raise_if_failing(self):
        if self.failure_count > 0:
            self.failure_count -= 1
            raise StorageError("the storage is down")
