"""How long a run lasts, and how its learning rate falls."""

import time
from dataclasses import dataclass, field

WARM_UP_PICTURES = 3000


@dataclass(frozen=True)
class Plan:
    pictures: int
    minutes: float
    first_rate: float
    last_rate: float
    started: float = field(default_factory=time.time)

    def progress(self, pictures_seen: int) -> float:
        """From 0 to 1, by whichever limit is nearer, so a busy machine still ends settled."""
        minutes_spent = (time.time() - self.started) / 60
        return max(pictures_seen / self.pictures, minutes_spent / self.minutes)

    def rate(self, pictures_seen: int) -> float:
        warmth = min(1, pictures_seen / WARM_UP_PICTURES)
        fall = (self.first_rate - self.last_rate) * min(1, self.progress(pictures_seen))
        return warmth * (self.first_rate - fall)
