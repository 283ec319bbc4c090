"""Loads the openly licensed pictures and the fonts that scenes are made from."""

import json
from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np

from documents.fonts import Fonts, load_fonts
from drawing.arrays import Grey, Quad

# Sets of real photos, by the start of their file names.
SINGLE_SHEETS = ("smartdoc/bg1", "smartdoc/bg2", "smartdoc/bg3", "smartdoc/bg4")
STACKS = ("smartdoc/bg5",)
OBJECTS = ("books/", "cards/", "notebooks/")


@dataclass(frozen=True)
class Photo:
    """A real photo with a labelled document."""

    name: str
    image: Grey
    corners: Quad


@dataclass(frozen=True)
class Material:
    fonts: Fonts
    textures: list[Grey]
    rooms: list[Grey]
    cut_outs: list[Grey]
    """Objects, as blue, green, red and alpha."""
    photos: list[Photo]

    def photos_named(self, *prefixes: str) -> list[Photo]:
        return [photo for photo in self.photos if photo.name.startswith(prefixes)]


def load_material(folder: Path, fonts_folder: Path) -> Material:
    backgrounds = sorted((folder / "backgrounds").rglob("*.jpg"))
    objects = sorted((folder / "objects").glob("*.png"))
    return Material(
        photos=_load_photos(folder / "photos"),
        fonts=load_fonts(fonts_folder),
        textures=[_read(path) for path in backgrounds if path.parent.name != "rooms"],
        rooms=[_read(path) for path in backgrounds if path.parent.name == "rooms"],
        cut_outs=[_read(path, cv2.IMREAD_UNCHANGED) for path in objects],
    )


def _load_photos(folder: Path) -> list[Photo]:
    labels = json.loads((folder / "labels.json").read_text())
    return [
        Photo(label["file"], _read(folder / label["file"]), np.array(label["corners"]))
        for label in labels
    ]


def _read(path: Path, mode: int = cv2.IMREAD_GRAYSCALE) -> Grey:
    image: Grey | None = cv2.imread(str(path), mode)
    if image is None:
        raise ValueError(f"{path} is not a readable picture.")
    return image
