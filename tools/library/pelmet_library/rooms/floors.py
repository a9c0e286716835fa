"""Floors laid piece by piece."""

import numpy as np
from bpy.types import Material
from numpy.typing import NDArray

from pelmet_library.blender.meshes import add_grid
from pelmet_library.blender.shaders import create_finish, create_matt_paint
from pelmet_library.blender.vectors import create_column, stack_vectors
from pelmet_library.rooms.layout import ROOM_DEPTH_M

PlanPoints = NDArray[np.complexfloating]  # x + yj, in metres.

HALF_WIDTH_M = 4.5


def _add_pieces(
    centers: PlanPoints,
    size: tuple[float, float],
    angle: float,
    joint_width: float,
    material: Material,
) -> None:
    """Add rectangles of `size` (width, length), turned by `angle` radians from the y axis."""
    reach = max(size) / 2
    is_inside = (np.abs(centers.real) < HALF_WIDTH_M) & (
        np.abs(centers.imag + ROOM_DEPTH_M / 2) < ROOM_DEPTH_M / 2 + reach
    )
    x, y = np.meshgrid(*(np.array([-0.5, 0.5]) * (length - joint_width) for length in size))
    corners = centers[is_inside][:, None, None] + (x + 1j * y) * np.exp(1j * angle)
    uvs = np.dstack([x, y]) + np.random.default_rng(len(corners)).uniform(
        0, 5, (len(corners), 1, 1, 2)
    )
    add_grid(stack_vectors(corners.real, corners.imag, -0.001), material, uvs=uvs)


def _add_subfloor(color: str) -> None:
    points = stack_vectors((-HALF_WIDTH_M, HALF_WIDTH_M), create_column(-ROOM_DEPTH_M, 0), -0.002)
    add_grid(points, create_matt_paint(color))


def add_herringbone_floor(slug: str) -> None:
    width, length = 0.12, 0.6
    wood = create_finish(slug, 0.36, tone_variation=0.24)
    column, row = np.meshgrid(np.arange(-8, 8), np.arange(-45, 5))
    centers = (column * length + 1j * row * width) * 2**0.5
    _add_pieces(centers, (width, length), np.pi / 4, 0.002, wood)
    _add_pieces(centers + (length + 1j * width) / 2**0.5, (width, length), -np.pi / 4, 0.002, wood)
    _add_subfloor("#54402c")


def add_board_floor(slug: str) -> None:
    width, length = 0.19, 1.8
    column, row = np.meshgrid(np.arange(-25, 25), np.arange(-5, 2))
    centers = column * width + 1j * (row + column * 0.38 % 1) * length
    _add_pieces(centers, (width, length), 0, 0.003, create_finish(slug, 0.38, tone_variation=0.2))
    _add_subfloor("#54402c")


def add_chequered_floor(first_slug: str, second_slug: str) -> None:
    size = 0.4
    column, row = np.meshgrid(np.arange(-10, 10), np.arange(-14, 2))
    centers = (column + 1j * row) * size * 2**0.5
    for slug, offset in ((first_slug, 0), (second_slug, (1 + 1j) * size / 2**0.5)):
        _add_pieces(
            centers + offset,
            (size, size),
            np.pi / 4,
            0.005,
            create_finish(slug, 0.33, tone_variation=0.14),
        )
    _add_subfloor("#a39a8b")
