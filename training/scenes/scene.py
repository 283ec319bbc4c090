"""What every kind of scene produces."""

from dataclasses import dataclass

from drawing.arrays import Grey, Points

INPUT_SIZE = 192
CANVAS_SIZE = 2 * INPUT_SIZE
"""Scenes are drawn at twice the model's input, and then shrunk as a photo would be."""


@dataclass(frozen=True)
class Scene:
    picture: Grey
    mask: Grey
    """The whole page, with square corners, including any part that something covers."""
    corners: Points
    """Four, which may lie outside the frame, or none."""
