"""Rooms, desks and cloth without a document."""

from collections.abc import Callable, Mapping
from random import choice, randint, uniform

import numpy as np

from drawing.arrays import Grey
from drawing.dice import chance, weighted
from drawing.images import WHITE, adjust
from material import Material
from scenes.camera import photograph, shrink
from scenes.canvas import blank
from scenes.clutter import scatter_around
from scenes.framing import Framing, place
from scenes.furniture import add_doors, table_under
from scenes.scene import Scene
from scenes.surfaces import any_surface, ornament, pale_surface, room


def no_page(material: Material) -> Scene:
    scene = Scene(weighted(PLACES)(material), mask=blank(), corners=np.empty((0, 2)))
    return photograph(scene) if chance(0.6) else shrink(scene)


def _room(material: Material) -> Grey:
    """The panoramas are evenly exposed, so their contrast is raised towards a snapshot's."""
    contrast = uniform(1, 1.8)
    return adjust(room(material), gain=contrast, offset=(1 - contrast) * WHITE * uniform(0.3, 0.6))


def _desk(material: Material) -> Grey:
    table_top = pale_surface(material) if chance(0.25) else any_surface(material)
    canvas = table_under(material, place(3, 4, Framing.BRIMMING), table_top)
    scatter_around(material, canvas, count=choice([0, randint(1, 3), randint(3, 7)]))
    return canvas


def _doors(material: Material) -> Grey:
    canvas = choice([_room, pale_surface])(material)
    add_doors(material, canvas)
    return canvas


PLACES: Mapping[Callable[[Material], Grey], float] = {
    _room: 38,
    _desk: 34,
    _doors: 9,
    any_surface: 12,
    ornament: 7,
}
