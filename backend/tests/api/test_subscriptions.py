from dataclasses import replace

import pytest

from tests.api.support.factories import create_preferences, create_receipt, create_timestamp
from tests.api.support.helpers import get_error, run_concurrently
from wend.services.purchases import NoStorePurchaseVerifier


def test_verified_receipt_makes_a_subscriber(walker):
    user = walker.submit_receipt(create_receipt(period="annual")).json

    assert user == walker.get("/me").json
    assert user["tier"] == "subscriber"
    assert user["subscriptionStatus"] == "active"
    assert user["subscriptionPeriod"] == "annual"
    assert user["currentPeriodEnd"] == create_timestamp(days=30)


def test_receipt_can_be_submitted_again(subscriber):
    assert subscriber.submit_receipt(create_receipt()).json["tier"] == "subscriber"


def test_renewal_updates_the_accounts_own_purchase(subscriber):
    body = {"receipt": create_receipt(status="canceled"), "isRenewal": True}

    assert subscriber.post("/me/subscription", body).json["subscriptionStatus"] == "canceled"


def test_renewal_does_not_claim_a_purchase(walker):
    response = walker.post("/me/subscription", {"receipt": create_receipt(), "isRenewal": True})

    assert get_error(response) == (409, "receipt_in_use")
    assert walker.get("/me").json["tier"] == "free"


def test_unverified_receipt_changes_nothing(walker):
    assert get_error(walker.submit_receipt("forged")) == (400, "receipt_invalid")
    assert walker.get("/me").json["tier"] == "free"


def test_client_cannot_set_its_tier(walker):
    walker.put("/me/preferences", create_preferences(tier="subscriber"))

    assert walker.get("/me").json["tier"] == "free"


@pytest.mark.parametrize("status", ["canceled", "past_due"])
def test_tier_lasts_until_the_period_ends_whatever_the_status(subscriber, status):
    user = subscriber.submit_receipt(create_receipt(status=status)).json

    assert (user["tier"], user["subscriptionStatus"]) == ("subscriber", status)


def test_tier_lapses_without_a_background_task(subscriber, clock):
    clock.advance(days=30)
    subscriber.sign_in_again()

    assert subscriber.get("/me").json["tier"] == "free"


def test_receipt_of_an_ended_period_lapses_its_subscription(subscriber):
    receipt = create_receipt(currentPeriodEnd=create_timestamp())

    assert subscriber.submit_receipt(receipt).json["tier"] == "free"


def test_expired_older_purchase_does_not_end_the_current_one(subscriber):
    receipt = create_receipt(transactionId="older", currentPeriodEnd=create_timestamp(days=-90))

    assert subscriber.submit_receipt(receipt).json["tier"] == "subscriber"


def test_receipt_serves_one_account_under_concurrent_requests(anonymous_client):
    clients = [anonymous_client.sign_in(f"{index}@example.com") for index in range(4)]

    responses = run_concurrently(lambda client: client.submit_receipt(create_receipt()), clients)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


def test_receipt_is_released_when_its_account_is_deleted(subscriber, walker):
    subscriber.delete("/me")

    assert walker.submit_receipt(create_receipt()).json["tier"] == "subscriber"


class TestSecondAccountOnOneStoreAccount:
    @pytest.fixture
    def ended_receipt(self):
        return create_receipt(status="canceled", currentPeriodEnd=create_timestamp(days=-1))

    @staticmethod
    def prepare_purchase(client, receipt):
        return client.post("/me/subscription/prepare", {"receipt": receipt})

    def test_preparation_rejects_an_active_purchase(self, subscriber, walker):
        assert get_error(self.prepare_purchase(walker, create_receipt())) == (409, "receipt_in_use")

    def test_preparation_requires_no_payment_for_an_unbound_active_purchase(self, walker):
        assert self.prepare_purchase(walker, create_receipt()).json == {"isPaymentRequired": False}

    def test_preparation_leaves_the_second_account_unchanged(
        self, subscriber, walker, ended_receipt
    ):
        response = self.prepare_purchase(walker, ended_receipt)

        assert response.json == {"isPaymentRequired": True}
        assert walker.get("/me").json["subscriptionStatus"] == "none"

    @pytest.mark.parametrize("status", ["active", "past_due", "canceled"])
    def test_ended_purchase_moves_with_the_payment(self, subscriber, walker, status):
        ended_at = create_timestamp(days=-1)
        self.prepare_purchase(walker, create_receipt(status=status, currentPeriodEnd=ended_at))

        assert walker.submit_receipt(create_receipt()).json["tier"] == "subscriber"
        first_user = subscriber.get("/me").json
        assert (first_user["tier"], first_user["currentPeriodEnd"]) == ("free", ended_at)

    def test_first_account_does_not_receive_the_payment_as_a_renewal(
        self, subscriber, walker, ended_receipt
    ):
        self.prepare_purchase(walker, ended_receipt)
        subscriber.submit_receipt(ended_receipt)

        subscriber.post("/me/subscription", {"receipt": create_receipt(), "isRenewal": True})

        assert walker.submit_receipt(create_receipt()).json["tier"] == "subscriber"

    def test_first_account_can_resubscribe_after_a_cancelled_payment(
        self, subscriber, walker, ended_receipt
    ):
        self.prepare_purchase(walker, ended_receipt)

        assert subscriber.submit_receipt(create_receipt()).json["tier"] == "subscriber"

    def test_cancelled_ended_purchase_moves_without_preparation(
        self, subscriber, walker, ended_receipt
    ):
        subscriber.submit_receipt(ended_receipt)

        assert walker.submit_receipt(create_receipt()).json["tier"] == "subscriber"

    def test_unreported_renewal_does_not_move(self, subscriber, walker):
        subscriber.submit_receipt(create_receipt(currentPeriodEnd=create_timestamp(days=-1)))

        assert get_error(walker.submit_receipt(create_receipt())) == (409, "receipt_in_use")

    def test_restoring_an_ended_purchase_changes_nothing(self, subscriber, walker, ended_receipt):
        assert walker.submit_receipt(ended_receipt).json["subscriptionStatus"] == "none"


class TestWithoutStore:
    @pytest.fixture
    def services(self, services):
        return replace(services, purchase_verifier=NoStorePurchaseVerifier())

    def test_every_receipt_is_rejected(self, walker):
        assert get_error(walker.submit_receipt(create_receipt())) == (400, "receipt_invalid")
