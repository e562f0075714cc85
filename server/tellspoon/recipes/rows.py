"""Moves a recipe's ingredients or steps to and from PostgreSQL as one JSON array.

That is several times faster than a result row, or a set of parameters, for each element.
"""

from collections.abc import Sequence
from functools import cache
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import JSON, Insert, ScalarSelect, bindparam, column, delete, func, insert, select

from tellspoon.database import session
from tellspoon.recipes.models import Ingredient, Recipe, RecipeRow, Step
from tellspoon.schemas import Schema


def select_rows_as_json(model: type[RecipeRow], schema: type[Schema]) -> ScalarSelect[object]:
    """Build the subquery for the ordered rows of a `Recipe`, in the JSON form of `schema`."""
    rows = (
        select(*(getattr(model, name).label(to_camel(name)) for name in schema.model_fields))
        .where(model.recipe_id == Recipe.id)
        .order_by(model.position)
        .correlate(Recipe)
        .subquery()
    )
    json_array = func.coalesce(func.json_agg(rows.table_valued()), func.json_build_array())
    return select(json_array).scalar_subquery()


def insert_rows(model: type[RecipeRow], recipe_id: UUID, rows: Sequence[Schema]) -> None:
    records = [dict(row, recipe_id=recipe_id, position=index) for index, row in enumerate(rows)]
    session.execute(_build_insert(model), {"records": records})


def delete_rows(recipe_ids: Sequence[UUID]) -> None:
    for model in (Ingredient, Step):
        session.execute(delete(model).where(model.recipe_id.in_(recipe_ids)))


@cache
def _build_insert(model: type[RecipeRow]) -> Insert:
    columns = model.__table__.columns
    records = (
        func.json_to_recordset(bindparam("records", type_=JSON))
        .table_valued(*(column(name, definition.type) for name, definition in columns.items()))
        .render_derived(with_types=True)
    )
    return (
        insert(model)
        .from_select(columns.keys(), select(records))
        .execution_options(dml_strategy="raw")
    )
