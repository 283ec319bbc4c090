"""Lays a flat thing, such as a page, a folder or a table top, into a scene."""

from collections.abc import Callable
from random import choice

import cv2
import numpy as np

from drawing.arrays import Grey, Quad
from drawing.dice import chance, log_uniform
from drawing.geometry import side_lengths
from drawing.images import WHITE, resize
from scenes.canvas import blank, blend
from scenes.scene import CANVAS_SIZE
from scenes.warp import Warp

MOST_SHRINKAGE = 1.7
"""Warping skips pixels when it shrinks more than this, so the sheet is halved first."""


def lay(
    canvas: Grey,
    sheet: Grey,
    quad: Quad,
    *,
    bend: float = 0,
    roundness: float = 0,
    height: float | None = None,
    shadow: float | None = None,
    damage: Callable[[Grey, Grey], None] | None = None,
) -> Grey:
    """Draws `sheet` into `quad`, and returns its mask with whole sides and square corners.

    `roundness` is the corners' radius as a share of the short side. `damage` may change the
    sheet and its alpha. `height` and `shadow` default to those of paper on a desk.
    """
    if not cv2.isContourConvex(quad.astype(np.float32)):
        return blank()  # Part of it lies behind the camera.
    sheet = _near_drawn_size(sheet, quad)
    warp = Warp(quad, sheet.shape[1], sheet.shape[0], bend)
    solid = np.full_like(sheet, WHITE)
    mask = alpha = warp.apply(solid)
    if roundness or damage:
        _round_corners(solid, radius=int(roundness * min(sheet.shape)))
        if damage:
            damage(sheet, solid)
        alpha = warp.apply(solid)
    if shadow is None:
        shadow = log_uniform(0.06, 0.7) if chance(0.85) else 0
    if height is None:
        height = log_uniform(1, choice([2, 8]))
    blend(canvas, warp.apply(sheet, cv2.BORDER_REPLICATE), alpha, shadow, height)
    return mask


def mask_of(quad: Quad) -> Grey:
    return Warp(quad, CANVAS_SIZE, CANVAS_SIZE).apply(blank(WHITE))


def _near_drawn_size(sheet: Grey, quad: Quad) -> Grey:
    drawn_width, drawn_height = side_lengths(quad)[:2] * CANVAS_SIZE + 1
    while sheet.shape[1] > MOST_SHRINKAGE * drawn_width:
        sheet = resize(sheet, sheet.shape[1] // 2, sheet.shape[0])
    while sheet.shape[0] > MOST_SHRINKAGE * drawn_height:
        sheet = resize(sheet, sheet.shape[1], sheet.shape[0] // 2)
    return sheet


def _round_corners(alpha: Grey, radius: int) -> None:
    from_centre = np.arange(radius, 0, -1)
    outside = np.hypot.outer(from_centre, from_centre) > radius + 0.5
    for quarter_turns in range(4):
        np.rot90(alpha, quarter_turns)[:radius, :radius][outside] = 0
