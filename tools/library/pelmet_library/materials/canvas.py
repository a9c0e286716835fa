"""Vector drawing on a tile. A point is a complex number x + yj, in tiles."""

from collections.abc import Iterator
from math import floor

import numpy as np
from numpy.random import Generator
from numpy.typing import NDArray
from PIL import Image, ImageDraw

from pelmet_library.images import Color, Pixels, convert_to_pixels
from pelmet_library.materials.noise import TILE_SIZE_PX

Points = NDArray[np.complexfloating]

SUPERSAMPLING = 2
CANVAS_SIZE_PX = TILE_SIZE_PX * SUPERSAMPLING
MAX_STROKE_WIDTH = 0.02


def _encode_color(color: Color, opacity: float) -> tuple[int, ...]:
    return tuple(round(255 * min(1, max(0, value))) for value in (*color.tolist(), opacity))


def _list_tile_offsets(values: NDArray[np.floating]) -> range:
    return range(floor(values.min() - MAX_STROKE_WIDTH), floor(values.max() + MAX_STROKE_WIDTH) + 1)


def _wrap_points(points: Points) -> Iterator[list[float]]:
    """Yield the pixel coordinates of each periodic copy of `points` that touches the tile."""
    for offset_x in _list_tile_offsets(points.real):
        for offset_y in _list_tile_offsets(points.imag):
            copy = (points - complex(offset_x, offset_y)) * CANVAS_SIZE_PX
            yield np.column_stack([copy.real, copy.imag]).ravel().tolist()


class TileCanvas:
    """A canvas on which a shape that leaves one edge re-enters at the opposite edge."""

    def __init__(self, ground_color: str) -> None:
        self._image = Image.new("RGB", (CANVAS_SIZE_PX, CANVAS_SIZE_PX), ground_color)
        self._draw = ImageDraw.Draw(self._image, "RGBA")

    def fill_polygon(self, points: Points, color: Color, opacity: float = 1) -> None:
        for coordinates in _wrap_points(points):
            self._draw.polygon(coordinates, _encode_color(color, opacity))

    def fill_circle(self, center: complex, radius: float, color: Color) -> None:
        self.fill_polygon(center + radius * np.exp(2j * np.pi * np.arange(14) / 14), color)

    def stroke_path(self, points: Points, color: Color, width: float, opacity: float = 1) -> None:
        width_px = max(1, round(width * CANVAS_SIZE_PX))
        for coordinates in _wrap_points(points):
            self._draw.line(coordinates, _encode_color(color, opacity), width_px)

    def get_pixels(self) -> Pixels:
        return convert_to_pixels(self._image.reduce(SUPERSAMPLING))


def scatter_points(random: Generator, count: int) -> Points:
    """Spread points evenly over the periodic tile by best-candidate sampling."""
    points = random.random((1, 2))
    while len(points) < count:
        candidates = random.random((60, 2))
        offsets = (candidates[:, None] - points[None] + 0.5) % 1 - 0.5
        nearest_distances = np.linalg.norm(offsets, axis=2).min(1)
        points = np.vstack([points, candidates[nearest_distances.argmax()]])
    return points[:, 0] + 1j * points[:, 1]


def create_curve(
    start: complex, angle: float, length: float, bend: float, wave: float = 0, count: int = 28
) -> Points:
    """Return a path that turns by `bend` radians, plus an S-curve of `wave` radians."""
    progress = np.linspace(0, 1, count - 1)
    directions = np.exp(1j * (angle + bend * progress + wave * np.sin(2 * np.pi * progress)))
    return start + np.concatenate([[0], np.cumsum(directions)]) * length / (count - 1)


def get_tangents(path: Points) -> Points:
    steps = np.gradient(path)
    return steps / np.abs(steps)
