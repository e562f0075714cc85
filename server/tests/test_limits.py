import math
import re
from pathlib import Path

from pydantic.alias_generators import to_snake

from tellspoon import limits

APP_LIMITS_PATH = Path(__file__).parents[2] / "src/utils/limits.ts"


def test_limits_equal_those_of_the_app():
    app_limits = {
        to_snake(name).upper(): math.prod(int(factor) for factor in product.split("*"))
        for name, product in re.findall(r"(\w+): ([\d_ *]+),", APP_LIMITS_PATH.read_text())
    }
    shared_names = app_limits.keys() & vars(limits).keys()

    assert "TITLE_LENGTH" in shared_names
    assert {name: getattr(limits, name) for name in shared_names} == {
        name: app_limits[name] for name in shared_names
    }
