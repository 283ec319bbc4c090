"""What holds a page in a book, a notebook or a clipboard. The spine is the page's left side."""

from random import choice, randint, uniform

import cv2
import numpy as np

from drawing.arrays import Grey, Quad
from drawing.dice import any_direction, log_uniform
from drawing.geometry import beside, extent, on_plane
from drawing.images import adjust, light
from scenes.canvas import add_line, shaded
from scenes.laying import lay
from scenes.scene import INPUT_SIZE

LAYERS_IN_A_BLOCK = 3
FACING_PAGE_PROBE = np.array([[-0.7, 0.5]])
"""A facing page that shows as far as this point would make the whole spread the document."""


def facing_page_is_cut_off(page: Quad) -> bool:
    return bool(np.abs(on_plane(page, FACING_PAGE_PROBE) - 0.5).max() > 0.5)


def add_facing_page(canvas: Grey, sheet: Grey, page: Quad) -> None:
    gap = choice([0, uniform(0, 0.04)])
    lift = uniform(-0.06, 0.06)
    outline = np.array([[-1, lift], [-gap, 0], [-gap, 1], [-1, 1 + choice([lift, -lift])]])
    facing = adjust(cv2.flip(sheet, -1), gain=uniform(0.85, 1.06))
    lay(canvas, facing, on_plane(page, outline), bend=0.015)


def shade_gutter(sheet: Grey) -> Grey:
    from_spine = np.linspace(0, 1, sheet.shape[1])[np.newaxis]
    return light(sheet, 1 - uniform(0.05, 0.45) * np.exp(-from_spine / log_uniform(0.01, 0.1)))


def add_thickness(canvas: Grey, page: Quad, paper: float) -> None:
    """The edges of the pages underneath, as a thick pad shows them from an angle."""
    drop = any_direction() * extent(page) * log_uniform(0.01, 0.07)
    edges = shaded(level=paper * uniform(0.5, 0.95), spread=5, size=INPUT_SIZE)
    lay(canvas, edges, page + drop, shadow=uniform(0.3, 0.8), height=5)
    for layer in range(LAYERS_IN_A_BLOCK - 1, 0, -1):
        lay(canvas, edges, page + drop * layer / LAYERS_IN_A_BLOCK, shadow=0.1, height=1)


def add_spiral(canvas: Grey, page: Quad) -> None:
    hole = uniform(0.008, 0.04)
    overhang = uniform(0.015, 0.09)
    slant = uniform(-0.015, 0.015)
    ring = np.array([[hole, 0], [-overhang / 2, slant - 0.004], [-overhang, slant]])
    level = choice([randint(10, 70), randint(10, 70), randint(70, 240)])
    width = extent(page).max() * uniform(1.2, 4)
    for down in np.linspace(0.03, 0.97, randint(14, 40)):
        wire = on_plane(page, ring + np.array([0, down]))
        add_line(canvas, wire[[0, 0]], width + 2, level=40)
        add_line(canvas, wire, width, level)


def add_clip(canvas: Grey, page: Quad) -> None:
    half_width = uniform(0.08, 0.3)
    quad = beside(page, 0.5 - half_width, -0.08, 0.5 + half_width, uniform(0.015, 0.07))
    metal = shaded(level=uniform(15, 190), spread=uniform(5, 45), size=INPUT_SIZE // 2)
    lay(canvas, metal, quad, roundness=0.2, height=4)
