from uuid import UUID

from apiflask import APIBlueprint

from tellspoon.auth.bearer import bearer_auth, get_current_user_id
from tellspoon.recipes import queries, service
from tellspoon.recipes.schemas import (
    RecipeMutation,
    RecipeMutationResult,
    RecipePhotoMutation,
    RecipeSchema,
    SaveRecipeMutation,
)

blueprint = APIBlueprint("recipes", __name__, url_prefix="/recipes")


@blueprint.get("/<uuid:recipe_id>")
@blueprint.auth_required(bearer_auth)
@blueprint.output(RecipeSchema)
def get_recipe(recipe_id: UUID) -> RecipeSchema:
    """Read a recipe. A friend receives it without the transcript."""
    return queries.load_recipe(get_current_user_id(), recipe_id)


@blueprint.put("/<uuid:recipe_id>")
@blueprint.auth_required(bearer_auth)
@blueprint.input(SaveRecipeMutation, arg_name="mutation")
@blueprint.output(RecipeMutationResult)
def save_recipe(recipe_id: UUID, mutation: SaveRecipeMutation) -> RecipeMutationResult:
    """Create, update or restore a recipe."""
    return service.save_recipe(get_current_user_id(), recipe_id, mutation)


@blueprint.post("/<uuid:recipe_id>/delete")
@blueprint.auth_required(bearer_auth)
@blueprint.input(RecipeMutation, arg_name="mutation")
@blueprint.output(RecipeMutationResult)
def delete_recipe(recipe_id: UUID, mutation: RecipeMutation) -> RecipeMutationResult:
    """Delete a recipe and its plan entries."""
    return service.delete_recipe(get_current_user_id(), recipe_id, mutation)


@blueprint.post("/<uuid:recipe_id>/undo-delete")
@blueprint.auth_required(bearer_auth)
@blueprint.input(RecipeMutation, arg_name="mutation")
@blueprint.output(RecipeMutationResult)
def undo_recipe_deletion(recipe_id: UUID, mutation: RecipeMutation) -> RecipeMutationResult:
    """Undo the deletion of a recipe, even above the free tier's limit.

    Only if another recipe has used the freed quota does the cookbook stop at 25 recipes.
    """
    return service.undo_recipe_deletion(get_current_user_id(), recipe_id, mutation)


@blueprint.put("/<uuid:recipe_id>/photo")
@blueprint.auth_required(bearer_auth)
@blueprint.input(RecipePhotoMutation, arg_name="mutation")
@blueprint.output(RecipeMutationResult)
def set_recipe_photo(recipe_id: UUID, mutation: RecipePhotoMutation) -> RecipeMutationResult:
    """Attach a photo that the caller uploaded, or remove the recipe's photo."""
    return service.set_recipe_photo(get_current_user_id(), recipe_id, mutation)
