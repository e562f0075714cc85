from apiflask import APIBlueprint, EmptySchema

blueprint = APIBlueprint("health", __name__)


@blueprint.get("/health")
@blueprint.output(EmptySchema, status_code=204)
def check_health() -> str:
    """Report that the API is reachable, without querying PostgreSQL or Redis."""
    return ""
