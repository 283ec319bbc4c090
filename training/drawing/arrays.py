"""Names for the kinds of array that are passed around."""

from typing import TypeAlias

import numpy as np
from numpy.typing import NDArray

Grey: TypeAlias = NDArray[np.uint8]
"""A picture or a mask, from 0 to 255."""

Floats: TypeAlias = NDArray[np.floating]

Points: TypeAlias = NDArray[np.floating]
"""One (x, y), or rows of them, as shares of the frame unless said otherwise."""

Quad: TypeAlias = NDArray[np.floating]
"""Four points: a sheet's own top left, top right, bottom right and bottom left."""
