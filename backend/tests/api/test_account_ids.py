from uuid import UUID, uuid4

from sqlalchemy import delete

from tests.api.support.helpers import run_task
from wend.core.database import db
from wend.retention.tasks import delete_expired_credentials
from wend.users.models import UserRow


def find_deleted_ids(anonymous_client, *user_ids):
    return anonymous_client.post("/auth/deleted-accounts", {"userIds": user_ids}).json[
        "deletedUserIds"
    ]


def remove_accounts_without_deletion(app):
    with app.app_context():
        db.session.execute(delete(UserRow))
        db.session.commit()


def test_only_deleted_accounts_are_reported(anonymous_client, walker, subscriber):
    deleted_id, active_id = (client.get("/me").json["id"] for client in (walker, subscriber))
    walker.delete("/me")

    assert find_deleted_ids(anonymous_client, deleted_id, active_id, str(uuid4())) == [deleted_id]


def test_deletion_is_reported_years_later(app, anonymous_client, walker, clock):
    user_id = walker.get("/me").json["id"]
    walker.delete("/me")
    clock.advance(days=1_000)
    run_task(app, delete_expired_credentials)

    assert find_deleted_ids(anonymous_client, user_id) == [user_id]


def test_deletion_is_reported_after_a_change_of_the_secret_key(app, anonymous_client, walker):
    user_id = walker.get("/me").json["id"]
    walker.delete("/me")
    app.secret_key = "another secret key that only the tests use"

    assert find_deleted_ids(anonymous_client, user_id) == [user_id]


def test_account_keeps_its_user_id_after_a_change_of_the_secret_key(app, anonymous_client, walker):
    user_id = walker.get("/me").json["id"]
    app.secret_key = "another secret key that only the tests use"

    assert anonymous_client.sign_in("walker@example.com").get("/me").json["id"] == user_id


def test_address_of_a_deleted_account_gets_a_new_user_id(anonymous_client, walker):
    user_id = walker.get("/me").json["id"]
    walker.delete("/me")

    assert anonymous_client.sign_in("walker@example.com").get("/me").json["id"] != user_id


def test_address_of_a_lost_account_gets_its_user_id_again(app, anonymous_client, walker):
    user_id = walker.get("/me").json["id"]
    remove_accounts_without_deletion(app)

    assert anonymous_client.sign_in("walker@example.com").get("/me").json["id"] == user_id


def test_lost_account_returns_with_a_new_epoch(app, anonymous_client, walker):
    epoch = walker.get("/recordings").json["epoch"]
    remove_accounts_without_deletion(app)

    assert anonymous_client.sign_in("walker@example.com").get("/recordings").json["epoch"] != epoch


def test_sign_in_that_races_a_deletion_does_not_reuse_the_user_id(
    anonymous_client, walker, monkeypatch
):
    user_id = UUID(walker.get("/me").json["id"])
    walker.delete("/me")
    monkeypatch.setattr("wend.auth.codes.derive_user_id", lambda _email: user_id)

    response = anonymous_client.verify_code(
        "walker@example.com", anonymous_client.request_code("walker@example.com")
    )

    assert response.status_code == 401
