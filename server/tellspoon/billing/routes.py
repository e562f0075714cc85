from apiflask import APIBlueprint

from tellspoon.auth.bearer import bearer_auth, get_current_user_id
from tellspoon.billing import service
from tellspoon.billing.schemas import ReceiptRequest
from tellspoon.users.schemas import UserResponse

blueprint = APIBlueprint("billing", __name__, url_prefix="/billing")


@blueprint.post("/receipts")
@blueprint.auth_required(bearer_auth)
@blueprint.input(ReceiptRequest, arg_name="body")
@blueprint.output(UserResponse)
def redeem_receipt(body: ReceiptRequest) -> UserResponse:
    """Apply the receipt of a trial, a purchase, a renewal or a restored purchase."""
    return UserResponse.from_user(service.redeem_receipt(get_current_user_id(), body.receipt))
