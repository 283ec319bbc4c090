"""How often each kind of scene is drawn."""

from collections.abc import Callable, Mapping

from drawing.dice import weighted
from material import Material
from scenes.all_paper import close_up, imported
from scenes.no_page import no_page
from scenes.on_desk import document_on_desk
from scenes.real import real_photo
from scenes.scene import Scene

SCENE_KINDS: Mapping[Callable[[Material], Scene], float] = {
    document_on_desk: 61,
    real_photo: 15,
    no_page: 13,
    close_up: 7,
    imported: 4,
}


def any_scene(material: Material) -> Scene:
    return weighted(SCENE_KINDS)(material)
