"""Where the simulated hunters go and what they write, in the drive "Les Ronciers" of the demo territory."""

from dataclasses import dataclass
from typing import NamedTuple

# One way, at about 1 m/s.
WALK_DURATION_S = 600
INITIAL_WALK_TIME_S = 60


class Coordinate(NamedTuple):
    lat: float
    lon: float


@dataclass(frozen=True)
class Track:
    start: Coordinate
    # None for a shooter, who stays at start.
    end: Coordinate | None = None
    fix_interval_s: int = 5
    first_fix_age_s: int = 0

    def get_coordinate(self, elapsed_s: float) -> Coordinate:
        """Return the position on a repeated walk from start to end and back."""
        if self.end is None:
            return self.start
        progress = 1 - abs((INITIAL_WALK_TIME_S + elapsed_s) / WALK_DURATION_S % 2 - 1)
        return Coordinate(
            self.start.lat + progress * (self.end.lat - self.start.lat),
            self.start.lon + progress * (self.end.lon - self.start.lon),
        )


@dataclass(frozen=True)
class ChatEntry:
    author: str
    path: str
    body: dict[str, object]


def build_message(author: str, text: str) -> ChatEntry:
    return ChatEntry(author, "/messages", {"text": text})


def build_sighting(author: str, count: int, species: str, coordinate: Coordinate) -> ChatEntry:
    return ChatEntry(author, "/reports", {"kind": "seen", "species": species, "count": count, **coordinate._asdict()})


TRACKS = {
    "claire": Track(Coordinate(46.710354, 5.661092), fix_interval_s=60, first_fix_age_s=10),
    "yann": Track(Coordinate(46.709515, 5.672293), fix_interval_s=60, first_fix_age_s=30),
    # Out of coverage except every 15 minutes, so his marker is grey two thirds of the time, and from the start.
    "henri": Track(Coordinate(46.706823, 5.675383), fix_interval_s=900, first_fix_age_s=360),
    "luc": Track(Coordinate(46.7026, 5.6623), Coordinate(46.7082, 5.6616)),
    "ines": Track(Coordinate(46.7026, 5.6675), Coordinate(46.7081, 5.6671)),
    "bastien": Track(Coordinate(46.7028, 5.6732), Coordinate(46.7078, 5.6727)),
}

# Played in a loop.
CHAT_SCRIPT = (
    build_message("claire", "Postée au gros chêne, angles marqués"),
    build_message("luc", "Les chiens sont découplés"),
    build_message("bastien", "Henri ne capte pas à la lisière, mais je le vois à son poste"),
    build_sighting("ines", 3, "wild_boar", Coordinate(46.7066, 5.6692)),
    build_message("luc", "Ça monte vers les postes 3 et 4"),
    build_message("yann", "Bien reçu"),
    build_message("claire", "Deux promeneurs sur le chemin, côté route"),
    build_message("claire", "Ils sont sortis du bois"),
    build_sighting("yann", 2, "roe_deer", Coordinate(46.7121, 5.6748)),
    build_message("ines", "Beaucoup de pieds frais autour de la souille"),
    build_message("luc", "Il me manque Taïga, collier orange"),
    build_message("bastien", "Elle est avec moi"),
    build_sighting("claire", 1, "red_fox", Coordinate(46.7131, 5.6634)),
    build_message("ines", "On se réaligne, attendez-moi dans les ronces"),
    build_message("yann", "Tout est calme à la coulée"),
    build_message("luc", "On reprend les chiens et on refait un passage"),
)
