"""Sample users and recipes, written through the production services."""

import tomllib
from collections.abc import Sequence
from datetime import timedelta
from pathlib import Path
from uuid import UUID, uuid4

from sqlalchemy import select

from tellspoon.access import count_personal_recipes
from tellspoon.auth.service import get_or_create_user
from tellspoon.clock import get_current_time
from tellspoon.database import session
from tellspoon.friends.service import accept_request, send_request
from tellspoon.households.service import create_household, join_household
from tellspoon.plans.schemas import AddedPlanEntry, PlanMutation
from tellspoon.plans.service import apply_plan_mutation
from tellspoon.recipes.models import RecipeSource
from tellspoon.recipes.schemas import RecipeContent, RecipeInput, SaveRecipeMutation
from tellspoon.recipes.service import save_recipe
from tellspoon.shopping.schemas import ShoppingItemInput, ShoppingMutation
from tellspoon.shopping.service import apply_shopping_mutation
from tellspoon.users.models import Tier, User

TIER_DURATIONS = {Tier.TRIAL: timedelta(days=14), Tier.PRO: timedelta(days=365)}

# TOML has no null, so the sample files omit these fields.
OPTIONAL_FIELDS = dict.fromkeys(
    ["cookMin", "transcript", "quantity", "unit", "note", "timerSeconds"]
)

# Recipe titles by day, from Monday.
PERSONAL_WEEK = [
    ["Coconut red lentil dal"],
    ["Miso-glazed salmon", "Smashed cucumber salad"],
    ["Spaghetti cacio e pepe"],
    [],
    ["Tortilla de patatas"],
    ["Shakshuka with feta"],
    ["Sunday buttermilk pancakes", "Lemon and thyme roast chicken"],
]
HOUSEHOLD_WEEK = [
    ["Chickpea and spinach stew"],
    ["Sausage and pepper traybake"],
    ["Leek and potato soup"],
    [],
    ["Friday night fish tacos"],
    ["Slow beef ragù"],
    ["Leek and potato soup", "Apple and blackberry crumble"],
]

# Quantity, unit and name. The items have no recipe, so adding the sample week duplicates none.
HOUSEHOLD_SHOPPING_ITEMS = [
    (6, None, "bananas"),
    (2, None, "lemons"),
    (None, None, "sourdough bread"),
    (2, "l", "milk"),
    (12, None, "eggs"),
    (250, "g", "coffee"),
    (None, None, "dish soap"),
]


def seed_database() -> None:
    """Create the sample data, unless the database has users."""
    if session.scalar(select(User.id).limit(1)):
        return

    sam, alex, robin = (get_or_create_sample_user(handle) for handle in ("sam", "alex", "robin"))
    grant_tier(sam, Tier.PRO)
    robin.share_cookbook = True
    send_request(sam.id, "robin")
    accept_request(robin.id, sam.id)
    send_request(get_or_create_sample_user("priya").id, "sam")
    household = create_household(sam.id, "Maple Street kitchen")
    join_household(alex.id, household.invite_code)

    _save_cookbook("alex", alex)
    _save_cookbook("robin", robin)
    recipe_ids = _save_cookbook("sam", sam) | _save_cookbook("household", sam, household.id)
    _plan_current_week(sam, None, PERSONAL_WEEK, recipe_ids)
    _plan_current_week(sam, household.id, HOUSEHOLD_WEEK, recipe_ids)
    _fill_shopping_list(sam, household.id)


def get_or_create_sample_user(handle: str) -> User:
    user = session.scalar(select(User).filter_by(handle=handle))
    if user is None:
        user = get_or_create_user(email=f"{handle}@example.com")
        user.handle = handle
        user.display_name = handle.capitalize()
    return user


def grant_tier(user: User, tier: Tier) -> None:
    user.tier = tier
    user.tier_expires_at = None if tier == Tier.FREE else get_current_time() + TIER_DURATIONS[tier]


def fill_cookbook(user: User, recipe_count: int) -> None:
    """Add typed recipes until `user` has `recipe_count`, even beyond their quota."""
    original_tier = (user.tier, user.tier_expires_at)
    grant_tier(user, Tier.PRO)
    samples = _load_samples("sam")
    for index in range(count_personal_recipes(user.id), recipe_count):
        repetition, sample_index = divmod(index, len(samples))
        sample = samples[sample_index]
        title = f"{sample.title} {repetition + 1}" if repetition else sample.title
        _save_sample(sample.model_copy(update={"title": title, "transcript": None}), user, None)
    user.tier, user.tier_expires_at = original_tier


def _load_samples(cookbook_name: str) -> list[RecipeContent]:
    path = Path(__file__).parent / "sample_recipes" / f"{cookbook_name}.toml"
    recipes = tomllib.loads(path.read_text(encoding="utf-8"))["recipes"]
    for recipe in recipes:
        for name in ("ingredients", "steps"):
            recipe[name] = [OPTIONAL_FIELDS | row | {"id": uuid4()} for row in recipe[name]]
    return [RecipeContent.model_validate(OPTIONAL_FIELDS | recipe) for recipe in recipes]


def _save_cookbook(name: str, user: User, household_id: UUID | None = None) -> dict[str, UUID]:
    """Save a sample file so that its first recipe is the newest. Return the ids by title."""
    return {
        sample.title: _save_sample(sample, user, household_id)
        for sample in reversed(_load_samples(name))
    }


def _save_sample(sample: RecipeContent, user: User, household_id: UUID | None) -> UUID:
    recipe_id = uuid4()
    now = get_current_time()
    recipe = RecipeInput(
        **dict(sample),
        household_id=household_id,
        source=RecipeSource.DICTATED if sample.transcript else RecipeSource.MANUAL,
        copied_from_id=None,
        created_at=now,
    )
    mutation = SaveRecipeMutation(
        mutation_id=uuid4(), base_mutation_id=None, updated_at=now, sent_at=now, recipe=recipe
    )
    save_recipe(user.id, recipe_id, mutation)
    return recipe_id


def _plan_current_week(
    user: User,
    household_id: UUID | None,
    titles_by_day: Sequence[Sequence[str]],
    recipe_ids: dict[str, UUID],
) -> None:
    today = get_current_time().astimezone().date()
    entries = [
        AddedPlanEntry(
            id=uuid4(),
            date=today + timedelta(days=weekday - today.weekday()),
            position=position,
            recipe_id=recipe_ids[title],
        )
        for weekday, titles in enumerate(titles_by_day)
        for position, title in enumerate(titles)
    ]
    mutation = PlanMutation(
        mutation_id=uuid4(), household_id=household_id, added=entries, moved=[], removed_ids=[]
    )
    apply_plan_mutation(user.id, mutation)


def _fill_shopping_list(user: User, household_id: UUID) -> None:
    items = [
        ShoppingItemInput(
            id=uuid4(),
            quantity=quantity,
            unit=unit,
            name=name,
            note=None,
            language="en-US",
            recipe_id=None,
            recipe_title=None,
            week_start=None,
            is_cleared=False,
            is_edited=False,
            created_at=get_current_time(),
        )
        for quantity, unit, name in HOUSEHOLD_SHOPPING_ITEMS
    ]
    mutation = ShoppingMutation(
        mutation_id=uuid4(), household_id=household_id, upserted=items, checked=[], removed_ids=[]
    )
    apply_shopping_mutation(user.id, mutation)
