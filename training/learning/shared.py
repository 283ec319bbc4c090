"""One copy of the weights, which every worker reads and adds its changes to."""

from multiprocessing.context import SpawnContext

import numpy as np

from drawing.arrays import Floats

STEPS_AVERAGED = 300
"""A running average of the weights is steadier, and more accurate, than the latest ones."""


class SharedWeights:
    def __init__(self, context: SpawnContext, weights: Floats) -> None:
        self._lock = context.Lock()
        self._latest = context.RawArray("f", weights.tolist())
        self._average = context.RawArray("f", weights.tolist())
        self._pictures_seen = context.RawValue("q", 0)

    @property
    def pictures_seen(self) -> int:
        return int(self._pictures_seen.value)

    def latest(self) -> Floats:
        with self._lock:
            return np.frombuffer(self._latest, np.float32).copy()

    def average(self) -> Floats:
        with self._lock:
            return np.frombuffer(self._average, np.float32).copy()

    def add(self, change: Floats, pictures: int) -> None:
        with self._lock:
            latest = np.frombuffer(self._latest, np.float32)
            average = np.frombuffer(self._average, np.float32)
            latest += change
            average += (latest - average) / STEPS_AVERAGED
            self._pictures_seen.value += pictures
