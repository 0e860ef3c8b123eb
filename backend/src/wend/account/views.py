from apiflask import APIBlueprint

from wend.account import preferences, service
from wend.account.schemas import User
from wend.auth.bearer import bearer_auth, get_current_user_id
from wend.quotas.write_rates import limit_writes
from wend.subscriptions import service as subscription_service
from wend.subscriptions.schemas import PurchasePreparation, ReceiptSubmission, StoreReceipt
from wend.users.schemas import Preferences, PreferencesInput

blueprint = APIBlueprint("account", __name__, url_prefix="/me")


@blueprint.get("")
@blueprint.auth_required(bearer_auth)
@blueprint.output(User)
def get_me() -> User:
    """Return the signed-in user, with the current tier."""
    return service.get_user(get_current_user_id())


@blueprint.delete("")
@blueprint.auth_required(bearer_auth)
@blueprint.output({}, status_code=204)
def delete_me() -> str:
    """Delete the account with all its data, and end all its sessions."""
    service.delete_account(get_current_user_id())
    return ""


@blueprint.get("/preferences")
@blueprint.auth_required(bearer_auth)
@blueprint.output(Preferences)
def get_preferences() -> Preferences:
    """Return the user's preferences."""
    return preferences.get_preferences(get_current_user_id())


@blueprint.put("/preferences")
@blueprint.auth_required(bearer_auth)
@limit_writes
@blueprint.input(PreferencesInput, arg_name="body")
@blueprint.output(Preferences)
def put_preferences(body: PreferencesInput) -> Preferences:
    """Merge the preferences, and return the stored version."""
    return preferences.save_preferences(get_current_user_id(), body)


@blueprint.post("/subscription")
@blueprint.auth_required(bearer_auth)
@limit_writes
@blueprint.input(ReceiptSubmission, arg_name="body")
@blueprint.output(User)
def submit_receipt(body: ReceiptSubmission) -> User:
    """Apply a store receipt to the account."""
    subscription_service.apply_receipt(
        get_current_user_id(), body.receipt, is_renewal=body.is_renewal
    )
    return service.get_user(get_current_user_id())


@blueprint.post("/subscription/prepare")
@blueprint.auth_required(bearer_auth)
@limit_writes
@blueprint.input(StoreReceipt, arg_name="body")
@blueprint.output(PurchasePreparation)
def prepare_purchase(body: StoreReceipt) -> PurchasePreparation:
    """Check the store account's latest receipt before a payment, and release it if it has ended."""
    return subscription_service.prepare_purchase(get_current_user_id(), body.receipt)
