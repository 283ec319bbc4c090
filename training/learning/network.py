"""A small U-Net: 192 x 192 luma from 0 to 1 in, 96 x 96 logits of page, outline and corners out."""

import keras
import tensorflow as tf
from keras import layers

from learning.blocks import (
    convolve,
    double,
    expanding_blocks,
    halve,
    relu,
    separable_blocks,
    weigh_by_whole_view,
)
from scenes.scene import INPUT_SIZE

MAP_COUNT = 3
FAINT_EDGE_GAIN = 30
FAINT_EDGE_REACH = 5
STARTING_LOGIT = -2


def build_network() -> keras.Model:
    luma = keras.Input((INPUT_SIZE, INPUT_SIZE, 1))

    at_96 = relu(convolve(_with_faint_edges(luma), channels=16, size=4, stride=2))
    at_48 = halve(at_96, channels=24)
    at_24 = separable_blocks(halve(at_48, channels=48), count=2)
    at_24 = expanding_blocks(at_24, count=1, size=3)
    at_12 = separable_blocks(halve(at_24, channels=80), count=3)
    at_12 = expanding_blocks(at_12, count=1, size=3, expansion=3)

    x = separable_blocks(halve(at_12, channels=128), count=2, size=5)
    x = expanding_blocks(x, count=1, size=5)
    x = weigh_by_whole_view(x, summary_channels=48)
    x = separable_blocks(x, count=2, size=5)
    x = expanding_blocks(x, count=2, size=5)

    x = double(x, at_12)
    x = relu(x + convolve(x, channels=80, size=3))
    x = expanding_blocks(separable_blocks(x, count=2), count=3, size=7)
    x = double(x, at_24)
    x = expanding_blocks(separable_blocks(x, count=2), count=1, size=7)
    x = relu(convolve(double(x, at_48), channels=16, size=3))
    return keras.Model(luma, _maps_at_twice_the_size(x))


def _with_faint_edges(luma: tf.Tensor) -> tf.Tensor:
    """Centres the luma, and adds a channel of boosted detail that shows white on white."""
    detail = luma - layers.AveragePooling2D(FAINT_EDGE_REACH, 1, "same")(luma)
    return layers.Concatenate()([luma * 4 - 2, keras.ops.tanh(detail * FAINT_EDGE_GAIN)])


def _maps_at_twice_the_size(x: tf.Tensor) -> tf.Tensor:
    """Each place predicts its own 2 x 2 cells, which costs far less than a level at full size."""
    bias = keras.initializers.Constant(STARTING_LOGIT)
    cells = layers.Conv2D(2 * 2 * MAP_COUNT, 1, bias_initializer=bias)(x)
    return layers.Lambda(lambda packed: tf.nn.depth_to_space(packed, 2))(cells)
