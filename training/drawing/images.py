"""Small operations on grey pictures."""

from random import randint, uniform

import cv2
import numpy as np

from drawing.arrays import Floats, Grey, Quad
from drawing.dice import chance, normal
from drawing.geometry import UNIT_SQUARE, homography

WHITE = 255


def to_grey(values: Floats) -> Grey:
    return np.clip(values, 0, WHITE).astype(np.uint8)


def resize(image: Grey, width: int, height: int, method: int = cv2.INTER_LINEAR) -> Grey:
    resized: Grey = cv2.resize(image, (width, height), interpolation=method)
    return resized


def blur(image: Grey, spread: float) -> Grey:
    blurred: Grey = cv2.GaussianBlur(image, (0, 0), spread)
    return blurred


def adjust(image: Grey, gain: float, offset: float = 0) -> Grey:
    adjusted: Grey = cv2.addWeighted(image, gain, image, 0, offset)
    return adjusted


def mix(first: Grey, second: Grey, share_of_second: float) -> Grey:
    mixed: Grey = cv2.addWeighted(first, 1 - share_of_second, second, share_of_second, 0)
    return mixed


def light(image: Grey, gains: Floats) -> Grey:
    """Multiplies a picture by a map of gains, which is stretched to fit."""
    stretched = cv2.resize(gains.astype(np.float32), image.shape[::-1])
    lit: Grey = cv2.multiply(image, stretched, dtype=cv2.CV_8U)
    return lit


def noise(width: int, height: int, cells_across: int, cells_down: int | None = None) -> Floats:
    """Smooth noise with a spread of about one."""
    cells = normal(1, cells_down or cells_across, cells_across)
    smooth: Floats = cv2.resize(cells, (width, height), interpolation=cv2.INTER_CUBIC)
    return smooth


def random_crop(image: Grey, width: int, height: int, smallest_share: float = 0.3) -> Grey:
    share = uniform(smallest_share, 1)
    rows, columns = (max(2, int(side * share * uniform(0.7, 1))) for side in image.shape)
    top = randint(0, image.shape[0] - rows)
    left = randint(0, image.shape[1] - columns)
    crop = image[top : top + rows, left : left + columns]
    return resize(cv2.transpose(crop) if chance(0.5) else crop, width, height)


def straighten(image: Grey, quad: Quad, width: int, height: int) -> Grey:
    """The part of a picture inside `quad`, as a rectangle."""
    # OpenCV counts from the middle of the first pixel, and shares count from its edge.
    source = quad * image.shape[::-1] - 0.5
    target = UNIT_SQUARE * (width, height) - 0.5
    flat: Grey = cv2.warpPerspective(
        image, homography(source, target), (width, height), borderMode=cv2.BORDER_REPLICATE
    )
    return flat
