"""Where a page lies in the frame of a hand-held camera."""

import math
from enum import Enum, auto
from random import betavariate, choice, gauss, uniform

import cv2
import numpy as np

from drawing.arrays import Quad
from drawing.dice import any_angle, chance, normal, weighted
from drawing.geometry import CENTRED_SQUARE, area, extent, turn


class Framing(Enum):
    FAR = auto()
    ORDINARY = auto()
    CROPPED = auto()
    """What the detector's second look sees: the page with a margin, stretched to a square."""
    BRIMMING = auto()
    """Sides that just fit in the frame, or just miss it."""
    OVERFLOWING = auto()


# The share of the frame that the page spans, in the direction in which it spans most.
SPANS = {
    Framing.FAR: (0.23, 0.58),
    Framing.ORDINARY: (0.5, 0.96),
    Framing.CROPPED: (0.64, 0.87),
    Framing.BRIMMING: (0.92, 1.06),
    Framing.OVERFLOWING: (1.0, 1.3),
}
FRAME_SHAPES = {3 / 4: 6, 9 / 16: 4, 9 / 19.5: 0.7, 1.0: 1}
STEEPEST_TILT = math.radians(58)
SMALLEST_AREA = 0.025


def place(width: int, height: int, framing: Framing) -> Quad:
    """The corners of a sheet of this size."""
    near = framing in (Framing.BRIMMING, Framing.OVERFLOWING)
    quad = _in_perspective(width, height, careful=near)
    if framing is Framing.CROPPED:
        quad = quad / extent(quad) * (1 + normal(0.04, 2))
    else:
        quad = _squeezed_into_square(quad, frame_suits_page=chance(0.9 if near else 0.65))
    quad = (quad - quad.min(axis=0)) * uniform(*SPANS[framing]) / extent(quad).max()
    quad = quad * max(1, math.sqrt(SMALLEST_AREA / area(quad)))
    position = np.array([betavariate(4, 4), betavariate(4, 4)])
    slip = normal(0.045 if framing is Framing.OVERFLOWING else 0.01, 2)
    placed: Quad = quad + (1 - extent(quad)) * position + slip
    return placed


def _in_perspective(width: int, height: int, careful: bool) -> Quad:
    flat = CENTRED_SQUARE * (width, height) / max(width, height)
    if chance(0.04 if careful else 0.25):
        angle = any_angle()
    else:
        angle = gauss(0, choice([0.03, 0.06 if careful else 0.15]))
        angle += math.pi / 2 if chance(0.2) else 0
    pitch = gauss(0, choice([0.2, 0.35 if careful else 0.6]))
    tilt = np.clip([pitch, gauss(0, 0.15), 0], -STEEPEST_TILT, STEEPEST_TILT)
    rotation, _ = cv2.Rodrigues(tilt)
    in_space = turn(flat, angle) @ rotation.T[:2]
    camera_distance = uniform(1.2, 3)
    seen: Quad = in_space[:, :2] / (in_space[:, 2:] + camera_distance)
    return seen


def _squeezed_into_square(quad: Quad, frame_suits_page: bool) -> Quad:
    """The model's input is square whatever the frame's shape."""
    width, height = extent(quad)
    upright_frame = (height > width) == frame_suits_page
    shape = weighted(FRAME_SHAPES)
    return quad * ((1, shape) if upright_frame else (shape, 1))
