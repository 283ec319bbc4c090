"""Converts a checkpoint into the .tflite file that the app ships."""

from argparse import ArgumentParser
from pathlib import Path

import keras
import tensorflow as tf

from learning.network import build_network
from learning.weights import load_checkpoint
from scenes.scene import INPUT_SIZE

MOST_BYTES = 2_000_000


def convert(network: keras.Model) -> bytes:
    """Weights are stored in half precision. Input, output and arithmetic stay float32."""
    luma = keras.Input((INPUT_SIZE, INPUT_SIZE, 1), batch_size=1)
    maps = keras.ops.sigmoid(network(luma))
    converter = tf.lite.TFLiteConverter.from_keras_model(keras.Model(luma, maps))
    converter.optimizations = [tf.lite.Optimize.DEFAULT]
    converter.target_spec.supported_types = [tf.float16]
    return bytes(converter.convert())


def main() -> None:
    parser = ArgumentParser(description=__doc__)
    parser.add_argument("checkpoint", type=Path)
    parser.add_argument("out", type=Path, help="the .tflite file to write")
    arguments = parser.parse_args()

    network = build_network()
    load_checkpoint(network, arguments.checkpoint)
    model = convert(network)
    if len(model) > MOST_BYTES:
        raise SystemExit(f"The model takes {len(model)} bytes, and the limit is {MOST_BYTES}.")
    arguments.out.write_bytes(model)


if __name__ == "__main__":
    main()
