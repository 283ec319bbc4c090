"""Real print, lifted out of the labelled photos."""

from random import choice

import numpy as np

from documents.sheet import PAPER
from drawing.arrays import Grey
from drawing.geometry import grown, side_lengths
from drawing.images import adjust, straighten
from material import SINGLE_SHEETS, Material

TRIM = 0.02
"""Cut from each side, so that a loose label brings no desk along."""

PAPER_PERCENTILE = 95


def photographed_page(material: Material) -> Grey:
    photo = choice(material.photos_named(*SINGLE_SHEETS))
    corners = photo.corners
    lengths = side_lengths(corners * photo.image.shape[::-1])
    width = int(lengths[0])
    page = straighten(photo.image, grown(corners, -TRIM), width, int(width * np.sqrt(2)))
    return adjust(page, gain=PAPER / float(np.percentile(page[::4, ::4], PAPER_PERCENTILE)))
