from dataclasses import dataclass, replace
from functools import partialmethod

from flask import Flask

from dev.inbox import DevInbox


@dataclass
class ApiClient:
    """One device. It is safe to use from several threads."""

    app: Flask
    inbox: DevInbox
    tokens: dict | None = None

    def send_request(self, method, path, json=None, **options):
        if json is not None:
            options["json"] = json
        if self.tokens:
            options["headers"] = {"Authorization": f"Bearer {self.tokens['accessToken']}"}
        return self.app.test_client().open(path, method=method, **options)

    get = partialmethod(send_request, "GET")
    post = partialmethod(send_request, "POST")
    put = partialmethod(send_request, "PUT")
    delete = partialmethod(send_request, "DELETE")

    def use_tokens(self, response):
        """Return a client that is signed in with the token pair of `response`."""
        assert response.status_code == 200, response.json
        return replace(self, tokens=response.json)

    def request_code(self, email):
        assert self.post("/auth/code", {"email": email}).status_code == 204
        return self.inbox.codes_by_email[email.strip().lower()]

    def verify_code(self, email, code):
        return self.post("/auth/verify", {"email": email, "code": code})

    def sign_in(self, email):
        return self.use_tokens(self.verify_code(email, self.request_code(email)))

    def sign_in_again(self):
        """Replace the tokens, which a test has outlived by advancing the clock."""
        self.tokens = self.use_tokens(self.refresh_tokens()).tokens

    def refresh_tokens(self):
        return self.post("/auth/refresh", {"refreshToken": self.tokens["refreshToken"]})

    def submit_receipt(self, receipt):
        return self.post("/me/subscription", {"receipt": receipt})

    def put_favourite(self, favourite):
        return self.put(f"/favourites/{favourite['id']}", favourite)

    def put_recording(self, recording):
        return self.put(f"/recordings/{recording['id']}", recording)

    def delete_item(self, collection, item, updated_at=None):
        query = {"updatedAt": updated_at} if updated_at else {}
        return self.delete(f"/{collection}/{item['id']}", query_string=query)

    def list_items(self, collection, cursor=""):
        """Return the items of every page after `cursor`."""
        page = self.get(f"/{collection}", query_string={"cursor": cursor}).json
        later_items = self.list_items(collection, page["nextCursor"]) if page["hasMore"] else []
        return page["items"] + later_items

    def connect_socket(self):
        auth = self.tokens and {"token": self.tokens["accessToken"]}
        return self.app.extensions["socketio"].test_client(self.app, auth=auth)
