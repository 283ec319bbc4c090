"""Scores .tflite files on seeded scenes that no run trains on, as a second opinion to real photos.

The score is the overlap (IoU) of the page map with the truth, before any sides are fitted.
"""

import random
from collections import defaultdict
from pathlib import Path

import numpy as np
import tensorflow as tf

from arguments import scene_parser
from drawing.dice import weighted
from drawing.images import WHITE
from learning.examples import target_maps
from material import Material, load_material
from scenes.mix import SCENE_KINDS
from scenes.scene import Scene

SCENE_COUNT = 1500
GOOD_OVERLAP = 0.9
TIGHT_OVERLAP = 0.95


def scenes_by_kind(material: Material) -> dict[str, list[Scene]]:
    scenes = defaultdict(list)
    for _ in range(SCENE_COUNT):
        draw = weighted(SCENE_KINDS)
        scenes[draw.__name__].append(draw(material))
    return scenes


def overlap(model: tf.lite.Interpreter, scene: Scene) -> float:
    luma = scene.picture[np.newaxis, ..., np.newaxis].astype(np.float32) / WHITE
    model.set_tensor(model.get_input_details()[0]["index"], luma)
    model.invoke()
    found = model.get_tensor(model.get_output_details()[0]["index"])[0, ..., 0] > 0.5
    truth = target_maps(scene)[..., 0] > 0.5
    union = np.count_nonzero(found | truth)
    return float(np.count_nonzero(found & truth) / union) if union else 1.0


def main() -> None:
    parser = scene_parser(__doc__)
    parser.add_argument("models", type=Path, nargs="+")
    arguments = parser.parse_args()

    random.seed(f"{arguments.seed}/validation")
    kinds = scenes_by_kind(load_material(arguments.material, arguments.fonts))
    for path in arguments.models:
        model = tf.lite.Interpreter(str(path), num_threads=1)
        model.allocate_tensors()
        print(path)
        for kind, scenes in sorted(kinds.items()):
            scores = np.array([overlap(model, scene) for scene in scenes])
            good, tight = np.mean(scores >= GOOD_OVERLAP), np.mean(scores >= TIGHT_OVERLAP)
            figures = f"good {good:6.1%}  tight {tight:6.1%}  IoU {scores.mean():.3f}"
            print(f"  {kind:17} {len(scenes):4} scenes  {figures}")


if __name__ == "__main__":
    main()
