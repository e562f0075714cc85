import pytest

from tests.authorization.matrix import HOUSEHOLD, ROWS
from tests.authorization.scenario import PRIVATE_TEXT, Role, Scenario

ALLOWED_CASES = [(row, role) for row in ROWS for role in Role if role in row.allowed_roles]
REJECTED_CASES = [(row, role) for row in ROWS for role in Role if role not in row.allowed_roles]


def get_case_id(value):
    return getattr(value, "request_line", str(value))


@pytest.fixture
def scenario(factory, sign_in, role):
    return Scenario(factory, sign_in, role)


@pytest.fixture
def caller_client(scenario, sign_in, client):
    return sign_in(scenario.caller) if scenario.caller else client


@pytest.fixture
def response(scenario, caller_client, row):
    method, path = row.request_line.format(scenario).split()
    return caller_client.open(path, method=method, json=row.build_body(scenario), buffered=True)


@pytest.mark.parametrize(("row", "role"), ALLOWED_CASES, ids=get_case_id)
def test_allowed_role_is_served(response, row):
    assert response.status_code == row.allowed_status


@pytest.mark.parametrize(("row", "role"), REJECTED_CASES, ids=get_case_id)
def test_other_role_is_rejected_without_content(response, role):
    assert response.status_code in ({401} if role == Role.ANONYMOUS else {403, 404, 409})
    assert PRIVATE_TEXT not in response.text


@pytest.mark.parametrize("role", Role)
@pytest.mark.parametrize(
    ("path", "build_removal", "record_name"),
    [
        ("/plan-entries/batch", Scenario.build_plan_removal, "planEntries"),
        ("/shopping-items/batch", Scenario.build_shopping_removal, "shoppingItems"),
    ],
)
def test_personal_batch_changes_only_the_callers_records(
    scenario, caller_client, sign_in, role, path, build_removal, record_name
):
    caller_client.post(path, json=build_removal(scenario, household=None))

    changes = sign_in(scenario.owner).get(f"/changes?scopeId={scenario.owner.id}").json
    assert len(changes[record_name]) == (0 if role == Role.OWNER else 1)


@pytest.mark.parametrize("role", Role)
def test_only_members_see_the_invite_code(scenario, caller_client, role):
    response = caller_client.get("/household")

    assert (scenario.household.invite_code in response.text) == (role in HOUSEHOLD)


def test_every_route_has_a_row(app, factory, sign_in):
    scenario = Scenario(factory, sign_in, Role.OWNER)
    router = app.url_map.bind("localhost")

    request_lines = [row.request_line.format(scenario).split() for row in ROWS]
    endpoints = {router.match(path.split("?")[0], method)[0] for method, path in request_lines}

    assert endpoints == {rule.endpoint for rule in app.url_map.iter_rules()}
