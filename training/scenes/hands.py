"""Thumbs that hold a page, and arms that reach over it."""

from random import gauss, uniform

import numpy as np

from drawing.arrays import Grey, Points, Quad
from drawing.dice import chance
from drawing.geometry import any_point_on_outline, centre, extent, turn
from scenes.canvas import add_line, blank, paint
from scenes.scene import CANVAS_SIZE

SKIN_LEVELS = (50, 205)
# Each finger's angle from the line of the arm, and its reach in palm widths. The thumb is first.
FINGERS = ((-1.0, 1.0), (-0.33, 1.35), (-0.08, 1.45), (0.17, 1.35), (0.45, 1.15))


def add_thumb(canvas: Grey, page: Quad) -> None:
    grip = any_point_on_outline(page)
    outward = _outward(page, grip)
    width = extent(page).mean() * uniform(0.06, 0.16)
    tip = grip - outward * width * uniform(0, 1.2)
    knuckle = grip + outward * width * 2
    wrist = knuckle + turn(outward, gauss(0, 0.5))
    shape = add_line(blank(), np.array([tip, knuckle]), width * CANVAS_SIZE)
    add_line(shape, np.array([knuckle + outward * width, wrist]), 3 * width * CANVAS_SIZE)
    paint(canvas, shape, level=uniform(*SKIN_LEVELS))


def add_reaching_hand(canvas: Grey, page: Quad) -> None:
    crossing = any_point_on_outline(page)
    palm = crossing + (centre(page) - crossing) * uniform(-0.3, 0.9)
    width = extent(page).mean() * uniform(0.15, 0.33)
    paint(canvas, arm(palm, _outward(page, crossing), width), level=uniform(*SKIN_LEVELS))


def arm(palm: Points, towards_elbow: Points, width: float) -> Grey:
    """The shape of a forearm that ends in an open hand or a fist."""
    pixels = width * CANVAS_SIZE
    shape = add_line(blank(), np.array([palm, palm + towards_elbow * 2]), pixels * uniform(0.7, 1))
    add_line(shape, np.array([palm, palm + towards_elbow * width / 3]), pixels)
    if chance(0.75):
        splay = uniform(0.6, 1.3)
        for angle, reach in FINGERS:
            tip = palm - turn(towards_elbow, angle * splay) * width * reach * uniform(0.8, 1)
            add_line(shape, np.array([palm, tip]), pixels / 4)
    return shape


def _outward(page: Quad, point: Points) -> Points:
    away = point - centre(page)
    return turn(away / np.linalg.norm(away), gauss(0, 0.5))
