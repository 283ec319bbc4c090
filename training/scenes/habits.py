"""How each kind of document tends to be photographed. Shares are from 0 to 1."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass, field

from documents.books import cover, spread
from documents.cards import card, ticket
from documents.notes import notes, slip
from documents.photographed import photographed_page
from documents.printed import magazine_page, office_page
from documents.receipts import receipt
from drawing.arrays import Grey
from material import Material
from scenes.framing import Framing

USUAL_FRAMINGS = {
    Framing.FAR: 22,
    Framing.ORDINARY: 33,
    Framing.CROPPED: 32,
    Framing.BRIMMING: 8,
    Framing.OVERFLOWING: 5,
}
RECEIPT_FRAMINGS = {
    Framing.FAR: 5,
    Framing.ORDINARY: 22,
    Framing.CROPPED: 16,
    Framing.BRIMMING: 37,
    Framing.OVERFLOWING: 20,
}


@dataclass(frozen=True, eq=False)
class Habits:
    draw: Callable[[Material], Grey]
    framings: Mapping[Framing, float] = field(default_factory=lambda: USUAL_FRAMINGS)
    strongest_bend: float = 0.02
    bent: float = 0.5
    on_pale_desk: float = 0.3
    on_dark_desk: float = 0.1
    on_busy_desk: float = 0.08
    on_newspaper: float = 0.015
    on_folder: float = 0.07
    by_pale_neighbour: float = 0.04
    over_card: float = 0
    stacked: float = 0.05
    bound: float = 0
    spiral_if_bound: float = 0.15
    thick: float = 0
    tinted: float = 0.04
    rounded: float = 0.02
    dog_eared: float = 0.08
    torn: float = 0
    held: float = 0.08
    in_dim_light: float = 0.06


RECEIPT = Habits(
    receipt,
    framings=RECEIPT_FRAMINGS,
    strongest_bend=0.04,
    bent=0.95,
    on_pale_desk=0.17,
    on_dark_desk=0.3,
    on_newspaper=0.07,
    on_folder=0.3,
    by_pale_neighbour=0.16,
    over_card=0.1,
    stacked=0.08,
    torn=0.4,
    held=0.12,
    in_dim_light=0.2,
)
NOTES = Habits(notes, on_folder=0.25, bound=0.55, spiral_if_bound=0.75, thick=0.3, rounded=0.15)
SLIP = Habits(slip, on_pale_desk=0.05, on_busy_desk=0, by_pale_neighbour=0, in_dim_light=0.25)
CARD = Habits(card, bent=0, stacked=0, tinted=0.25, rounded=0.85, dog_eared=0, held=0.25)

DOCUMENTS: Mapping[Habits, float] = {
    Habits(office_page, on_busy_desk=0.18, stacked=0.17, bound=0.12, thick=0.04): 25,
    Habits(magazine_page, on_pale_desk=0.5, on_busy_desk=0.18, stacked=0.15, bound=0.1): 9,
    Habits(photographed_page, on_busy_desk=0.18, stacked=0.17, bound=0.08): 7,
    RECEIPT: 28,
    NOTES: 13,
    SLIP: 9,
    CARD: 7,
    Habits(ticket, on_pale_desk=0.45, stacked=0.01, tinted=0.4): 6,
    Habits(cover, bent=0.1, thick=0.5, stacked=0, dog_eared=0): 2.5,
    Habits(spread, bent=0.8, thick=0.3, stacked=0, on_folder=0.2, rounded=0.15): 2.5,
}
