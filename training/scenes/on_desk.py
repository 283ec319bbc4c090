"""A made-up document on a desk, built up from the table to whatever lies on top."""

from collections.abc import Callable
from random import choice, gauss, randint, uniform

import numpy as np

from documents.sheet import PAPER
from drawing.arrays import Grey
from drawing.dice import chance, log_uniform, weighted
from drawing.images import adjust, straighten
from material import Material
from scenes import bindings, clutter, hands, neighbours, surfaces, wear
from scenes.camera import photograph
from scenes.framing import place
from scenes.furniture import table_under
from scenes.habits import DOCUMENTS, Habits
from scenes.laying import lay
from scenes.scene import Scene

DARKEST_WHITE_DESK = 110
WHITE_ON_WHITE_SHARE = 0.4
FLUSH_STACK_SHARE = 0.6
"""Stacks that lie so flat that little but the print shows which sheet is on top."""
REACHING_HAND_SHARE = 0.05


def document_on_desk(material: Material) -> Scene:
    habits = weighted(DOCUMENTS)
    return photograph(_Desk(material, habits).draw(), dim_share=habits.in_dim_light)


class _Desk:
    def __init__(self, material: Material, habits: Habits) -> None:
        self.material = material
        self.habits = habits
        document = habits.draw(material)
        self.page = place(document.shape[1], document.shape[0], weighted(habits.framings))
        self.busy = chance(habits.on_busy_desk)
        self.bound = chance(habits.bound)
        self.open = self.bound and chance(0.7) and bindings.facing_page_is_cut_off(self.page)
        self.on_folder = chance(habits.on_folder)
        self.stacked = not self.bound and chance(habits.stacked * (3 if self.busy else 1))
        self.flush = self.stacked and chance(FLUSH_STACK_SHARE)
        self.canvas = table_under(material, self.page, self._table_top())
        self.paper = self._paper_level()
        self.sheet = adjust(document, gain=self.paper / PAPER)

    def draw(self) -> Scene:
        self._add_surroundings()
        self._add_paper_underneath()
        mask = self._add_page()
        self._add_things_on_top()
        return Scene(self.canvas, mask, self.page)

    def _table_top(self) -> Grey:
        if chance(0.55 if self.busy else self.habits.on_pale_desk):
            return surfaces.pale_surface(self.material)
        if chance(self.habits.on_dark_desk):
            return surfaces.dark_surface(self.material)
        return surfaces.any_surface(self.material)

    def _paper_level(self) -> float:
        desk = float(np.median(straighten(self.canvas, self.page, width=16, height=16)))
        if desk > DARKEST_WHITE_DESK and chance(WHITE_ON_WHITE_SHARE):
            level = desk + gauss(7, 10)
        else:
            level = uniform(min(max(desk, 150), 205), 250)
        return level * uniform(0.45, 0.9) if chance(self.habits.tinted) else level

    def _add_surroundings(self) -> None:
        if chance(self.habits.on_newspaper):
            neighbours.add_newspaper(self.material, self.canvas, self.paper)
        if chance(0.5 if self.busy else 0.08):
            neighbours.add_other_document(self.material, self.canvas, self.page, self.paper)
        count = randint(3, 6) if self.busy else choice([0, 0, 0, 1, 2, 3])
        clutter.scatter_around(self.material, self.canvas, count)
        if self.on_folder:
            neighbours.add_folder(self.material, self.canvas, self.page, self.open)
        if chance(self.habits.by_pale_neighbour):
            neighbours.add_pale_neighbour(self.canvas, self.page, self.paper)
        if chance(self.habits.over_card):
            neighbours.add_card_behind(self.material, self.canvas, self.page, self.paper)

    def _add_paper_underneath(self) -> None:
        if self.stacked:
            tone_spread = 0.006 if self.flush else 0.025
            neighbours.add_stack(self.canvas, self.sheet, self.page, tone_spread)
        elif chance(self.habits.thick):
            bindings.add_thickness(self.canvas, self.page, self.paper)
        if self.open:
            self.sheet = bindings.shade_gutter(self.sheet)
            bindings.add_facing_page(self.canvas, self.sheet, self.page)

    def _add_page(self) -> Grey:
        bend = 0.0
        if chance(self.habits.bent) and not self.flush:
            bend = self.habits.strongest_bend * log_uniform(0.1, 1)
        return lay(
            self.canvas,
            wear.crease(self.sheet, bend) if bend else self.sheet,
            self.page,
            bend=bend,
            roundness=uniform(0.02, 0.08) if chance(self.habits.rounded) else 0,
            shadow=uniform(0.01, 0.14) if self.flush else None,
            damage=self._damage(),
        )

    def _damage(self) -> Callable[[Grey, Grey], None] | None:
        if chance(self.habits.dog_eared):
            return choice([wear.fold_corner, wear.staple_corner])
        return wear.tear_ends if chance(self.habits.torn) else None

    def _add_things_on_top(self) -> None:
        if self.bound and chance(self.habits.spiral_if_bound):
            bindings.add_spiral(self.canvas, self.page)
        elif self.on_folder and chance(0.25):
            bindings.add_clip(self.canvas, self.page)
        if self.busy or chance(0.08):
            count = randint(2, 5) if self.busy else randint(1, 2)
            clutter.scatter_over(self.material, self.canvas, self.page, count)
        if chance(self.habits.held):
            for _ in range(choice([1, 1, 2])):
                hands.add_thumb(self.canvas, self.page)
        elif chance(REACHING_HAND_SHARE):
            hands.add_reaching_hand(self.canvas, self.page)
