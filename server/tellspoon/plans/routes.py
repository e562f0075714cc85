from apiflask import APIBlueprint

from tellspoon.auth.bearer import bearer_auth, get_current_user_id
from tellspoon.plans import service
from tellspoon.plans.schemas import PlanMutation, PlanMutationResult

blueprint = APIBlueprint("plans", __name__)


@blueprint.post("/plan-entries/batch")
@blueprint.auth_required(bearer_auth)
@blueprint.input(PlanMutation, arg_name="mutation")
@blueprint.output(PlanMutationResult)
def apply_plan_mutation(mutation: PlanMutation) -> PlanMutationResult:
    """Add, move and remove plan entries atomically.

    Moving a removed entry, adding an id that was used before, and adding a deleted recipe change
    nothing.
    """
    return service.apply_plan_mutation(get_current_user_id(), mutation)
