"""Writes a contact sheet of training scenes, with their corners marked."""

import random
from pathlib import Path

import cv2
import numpy as np

from arguments import scene_parser
from drawing.arrays import Grey
from material import load_material
from scenes.mix import any_scene
from scenes.scene import INPUT_SIZE, Scene

TILES_A_SIDE = 8
RED = (0, 0, 255)


def tile(scene: Scene) -> Grey:
    marked: Grey = cv2.cvtColor(scene.picture, cv2.COLOR_GRAY2BGR)
    for corner in (scene.corners * INPUT_SIZE).astype(int):
        cv2.circle(marked, corner, radius=2, color=RED, thickness=cv2.FILLED)
    return marked


def main() -> None:
    parser = scene_parser(__doc__)
    parser.add_argument("out", type=Path, help="the picture to write")
    arguments = parser.parse_args()

    random.seed(arguments.seed)
    material = load_material(arguments.material, arguments.fonts)
    rows = [
        np.hstack([tile(any_scene(material)) for _ in range(TILES_A_SIDE)])
        for _ in range(TILES_A_SIDE)
    ]
    cv2.imwrite(str(arguments.out), np.vstack(rows))


if __name__ == "__main__":
    main()
