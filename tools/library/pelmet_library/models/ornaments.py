"""Ceramics and books that dress tables and rooms."""

import numpy as np
from bpy.types import Material

from pelmet_library.blender.meshes import add_box, add_lathe
from pelmet_library.blender.scene import ORIGIN, Triple, transform_group
from pelmet_library.blender.shaders import create_matt_paint, create_paint
from pelmet_library.blender.vectors import interpolate_path

# Radius and height, as fractions of the vessel's height.
VESSEL_PROFILES = {
    "jar": [
        (0.2, 0),
        (0.36, 0.2),
        (0.44, 0.52),
        (0.33, 0.8),
        (0.18, 0.91),
        (0.2, 1),
        (0.16, 0.98),
        (0.14, 0.85),
    ],
    "bottle": [
        (0.14, 0),
        (0.21, 0.18),
        (0.21, 0.45),
        (0.08, 0.7),
        (0.055, 0.88),
        (0.07, 1),
        (0.045, 0.98),
        (0.04, 0.85),
    ],
    "bowl": [(0.6, 0), (1.3, 0.35), (1.7, 1), (1.6, 0.98), (1.15, 0.42), (0, 0.2)],
    "planter": [
        (0.33, 0),
        (0.47, 0.3),
        (0.52, 0.65),
        (0.46, 0.93),
        (0.47, 1),
        (0.42, 0.99),
        (0.42, 0.8),
    ],
}
BOOK_THICKNESS_M = 0.028


def add_vessel(shape: str, height: float, material: Material, location: Triple = ORIGIN) -> None:
    add_lathe(interpolate_path(np.array(VESSEL_PROFILES[shape]) * height, 80), material, location)


def add_books(location: Triple, cover_colors: list[str], yaw: float = 0) -> None:
    paper = create_matt_paint("#e9e2d2")
    with transform_group(location, yaw=yaw):
        for index, color in enumerate(cover_colors):
            cover = create_paint(color, 0.7)
            width, depth = 0.29 - 0.025 * index, 0.22 - 0.018 * index
            with transform_group((0, 0, BOOK_THICKNESS_M * (index + 0.5)), yaw=7 * (-1) ** index):
                add_box(ORIGIN, (width - 0.008, depth - 0.008, 0.023), paper, bevel=0.001)
                add_box((0, -depth / 2, 0), (width, 0.004, BOOK_THICKNESS_M), cover, bevel=0.002)
                for z in (-0.0125, 0.0125):
                    add_box((0, 0, z), (width, depth, 0.003), cover, bevel=0.001)
