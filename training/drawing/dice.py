"""Random choices. All draw on the `random` module, so `random.seed` fixes every scene."""

import math
import random
from collections.abc import Mapping
from typing import TypeVar

import numpy as np

from drawing.arrays import Floats, Points

Option = TypeVar("Option")


def chance(probability: float) -> bool:
    return random.random() < probability


def log_uniform(low: float, high: float) -> float:
    return math.exp(random.uniform(math.log(low), math.log(high)))


def weighted(weights: Mapping[Option, float]) -> Option:
    return random.choices(list(weights), list(weights.values()))[0]


def array_generator() -> np.random.Generator:
    return np.random.default_rng(random.getrandbits(64))


def normal(spread: float, *shape: int) -> Floats:
    return array_generator().standard_normal(shape, dtype=np.float32) * np.float32(spread)


def any_angle() -> float:
    return random.uniform(0, math.tau)


def any_direction() -> Points:
    angle = any_angle()
    return np.array([math.cos(angle), math.sin(angle)])


def any_point() -> Points:
    return np.array([random.random(), random.random()])
