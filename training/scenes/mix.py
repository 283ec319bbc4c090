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
    real_photo: 16,
    no_page: 14,
    close_up: 6,
    imported: 3,
}


def any_scene(material: Material) -> Scene:
    return weighted(SCENE_KINDS)(material)
