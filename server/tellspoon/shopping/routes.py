from apiflask import APIBlueprint

from tellspoon.auth.bearer import bearer_auth, get_current_user_id
from tellspoon.shopping import service
from tellspoon.shopping.schemas import ShoppingMutation, ShoppingMutationResult

blueprint = APIBlueprint("shopping", __name__)


@blueprint.post("/shopping-items/batch")
@blueprint.auth_required(bearer_auth)
@blueprint.input(ShoppingMutation, arg_name="mutation")
@blueprint.output(ShoppingMutationResult)
def apply_shopping_mutation(mutation: ShoppingMutation) -> ShoppingMutationResult:
    """Upsert, check and remove shopping items atomically, in that order.

    An upsert keeps `isChecked` unless the quantity grew or the unit changed, and revives a removed
    item unchecked. Checking a removed item changes nothing.
    """
    return service.apply_shopping_mutation(get_current_user_id(), mutation)
