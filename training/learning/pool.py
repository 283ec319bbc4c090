"""Recent scenes. Drawing one costs half as much as learning from it, so each is used again."""

from collections import deque
from dataclasses import dataclass
from random import choices

from material import Material
from scenes.mix import any_scene
from scenes.scene import Scene

FRESH_IN_A_BATCH = 10
REPLAYED_IN_A_BATCH = 14
FIRST_SIZE = 200
FULL_SIZE = 2500

LEAST_WEIGHT = 0.04
MOST_WEIGHT = 0.5
"""Hard scenes come round more often, but hopeless ones must not crowd out the rest."""


@dataclass
class Lesson:
    scene: Scene
    last_error: float = MOST_WEIGHT


class Pool:
    def __init__(self, material: Material) -> None:
        self._material = material
        self._lessons = deque(self._draw(FIRST_SIZE), maxlen=FULL_SIZE)

    def next_batch(self) -> list[Lesson]:
        errors = (lesson.last_error for lesson in self._lessons)
        weights = [min(LEAST_WEIGHT + error, MOST_WEIGHT) for error in errors]
        replayed = choices(self._lessons, weights, k=REPLAYED_IN_A_BATCH)
        fresh = self._draw(FRESH_IN_A_BATCH)
        self._lessons.extend(fresh)
        return fresh + replayed

    def _draw(self, count: int) -> list[Lesson]:
        return [Lesson(any_scene(self._material)) for _ in range(count)]
