"""SOAP: Adam, run along the principal axes of each kernel's recent gradients.

Keras has no such optimiser.
"""

import numpy as np

from drawing.arrays import Floats

MOMENTUM = 0.85
VARIANCE_MEMORY = 0.99
WEIGHT_DECAY = 0.03
STEPS_BETWEEN_NEW_AXES = 20
EPSILON = 1e-10


class Soap:
    """The state for one tensor of weights. For biases and scales this is plain Adam."""

    def __init__(self, shape: tuple[int, ...]) -> None:
        self._is_kernel = len(shape) > 1
        # A kernel is taken as places x inputs x outputs.
        self._shape = (shape[0] * shape[1], *shape[2:]) if self._is_kernel else shape
        sizes = self._shape if self._is_kernel else ()
        self._covariances: list[Floats] = [np.zeros((size, size), np.float32) for size in sizes]
        self._axes: list[Floats] = [np.eye(size, dtype=np.float32) for size in sizes]
        self._mean: Floats = np.zeros(self._shape, np.float32)
        self._variance: Floats = np.zeros(self._shape, np.float32)
        self._steps = 0

    def descent(self, weights: Floats, gradient: Floats) -> Floats:
        """The change to make to the weights, at a learning rate of one."""
        gradient = gradient.reshape(self._shape)
        self._follow_axes(gradient)
        self._steps += 1
        self._mean += (gradient - self._mean) * (1 - MOMENTUM)
        squares = np.square(_rotate(gradient, self._axes))
        self._variance += (squares - self._variance) * (1 - VARIANCE_MEMORY)

        mean = _rotate(self._mean, self._axes) / (1 - MOMENTUM**self._steps)
        spread = np.sqrt(self._variance / (1 - VARIANCE_MEMORY**self._steps))
        # Just after the axes change, the remembered spread can be far too small.
        bounded = (mean / (spread + EPSILON)).clip(-1, 1)
        ascent = _rotate(bounded, [axes.T for axes in self._axes])
        decay = WEIGHT_DECAY if self._is_kernel else 0
        return -(ascent.reshape(weights.shape) + decay * weights)

    def _follow_axes(self, gradient: Floats) -> None:
        for dimension, covariance in enumerate(self._covariances):
            rows = np.moveaxis(gradient, dimension, 0).reshape(len(covariance), -1)
            covariance += (rows @ rows.T - covariance) * (1 - VARIANCE_MEMORY)
        if self._steps % STEPS_BETWEEN_NEW_AXES == 0:
            self._axes = [np.linalg.eigh(each).eigenvectors for each in self._covariances]


def _rotate(tensor: Floats, rotations: list[Floats]) -> Floats:
    # Each product moves the first dimension to the end, so one round restores their order.
    for rotation in rotations:
        tensor = np.tensordot(tensor, rotation, axes=(0, 0))
    return tensor
