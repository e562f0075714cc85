from apiflask import APIBlueprint

from tellspoon.auth.bearer import bearer_auth, get_current_user_id
from tellspoon.sync import service
from tellspoon.sync.schemas import ChangePage, ChangeQuery

blueprint = APIBlueprint("sync", __name__)


@blueprint.get("/changes")
@blueprint.auth_required(bearer_auth)
@blueprint.input(ChangeQuery, location="query", arg_name="query")
@blueprint.output(ChangePage)
def get_changes(query: ChangeQuery) -> ChangePage:
    """Read one page of the records and tombstones of a scope after a cursor."""
    return service.load_changes(get_current_user_id(), query.scope_id, query.cursor)
