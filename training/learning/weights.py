"""A network's weights as one flat vector, to share between processes and to store."""

import math
from pathlib import Path

import keras
import numpy as np
import tensorflow as tf

from drawing.arrays import Floats


def flatten(variables: list[keras.Variable]) -> tf.Tensor:
    return tf.concat([tf.reshape(variable, [-1]) for variable in variables], axis=0)


def all_variables(network: keras.Model) -> list[keras.Variable]:
    """The trained weights, and then the normalisation's running statistics."""
    return [*network.trainable_weights, *network.non_trainable_weights]


def sizes(variables: list[keras.Variable]) -> list[int]:
    return [math.prod(variable.shape) for variable in variables]


def assign(network: keras.Model, flat: tf.Tensor) -> None:
    variables = all_variables(network)
    for variable, part in zip(variables, tf.split(flat, sizes(variables)), strict=True):
        variable.assign(tf.reshape(part, variable.shape))


def save_checkpoint(network: keras.Model, path: Path) -> None:
    """Stores half precision, as the shipped model does."""
    halves: list[Floats] = [weights.astype(np.float16) for weights in network.get_weights()]
    np.savez_compressed(path, *halves)


def load_checkpoint(network: keras.Model, path: Path) -> None:
    with np.load(path) as stored:
        network.set_weights([weights.astype(np.float32) for weights in stored.values()])
