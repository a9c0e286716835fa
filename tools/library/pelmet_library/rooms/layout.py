"""The dimensions of a sample room. Its window wall is the plane y = 0, and the room is at y < 0."""

from collections.abc import Callable
from dataclasses import dataclass

from pelmet_library.blender.scene import Triple

ROOM_DEPTH_M = 6.2
WALL_THICKNESS_M = 0.26


@dataclass(frozen=True)
class Window:
    """An opening centred on x = 0."""

    width: float
    sill_height: float
    top_height: float
    casement_count: int
    pane_row_count: int
    frame_color: str
    is_arched: bool = False

    @property
    def spring_height(self) -> float:
        """The height at which the straight sides end."""
        return self.top_height - self.width / 2 if self.is_arched else self.top_height


@dataclass(frozen=True)
class Camera:
    location: Triple
    yaw: float
    lens_mm: float
    vertical_shift: float
    exposure: float = 1  # A gain on linear light.


@dataclass(frozen=True)
class Room:
    id: str
    left_x: float
    right_x: float
    height: float
    wall_color: str
    window: Window
    camera: Camera
    curtain_size: tuple[float, float]
    garden_seed: int
    sun_direction: Triple
    add_furnishings: Callable[[], None]
