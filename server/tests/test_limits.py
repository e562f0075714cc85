import math
import re
from pathlib import Path

from pydantic.alias_generators import to_snake

from tellspoon import limits

APP_LIMITS_PATH = Path(__file__).parents[2] / "src/utils/limits.ts"
SERVER_ONLY_NAMES = {"JSON_BODY_BYTES"}


def test_limits_equal_those_of_the_app():
    app_limits = {
        to_snake(name).upper(): math.prod(int(factor) for factor in product.split("*"))
        for name, product in re.findall(r"(\w+): ([\d_ *]+),", APP_LIMITS_PATH.read_text())
    }
    server_limits = {
        name: value
        for name, value in vars(limits).items()
        if name.isupper() and name not in SERVER_ONLY_NAMES
    }

    assert app_limits == server_limits
