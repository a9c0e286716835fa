"""Fringed rugs."""

import numpy as np

from pelmet_library.blender.meshes import add_grid, create_tube_points
from pelmet_library.blender.shaders import create_matt_paint, create_printed_surface
from pelmet_library.blender.vectors import sample_vector_noise, stack_vectors
from pelmet_library.materials.noise import TileFactory

PILE_HEIGHT_M = 0.014
FRINGE_LENGTH_M = 0.08


def add_rug(width: float, depth: float, create_design: TileFactory) -> None:
    random = np.random.default_rng(3)
    x, y = np.meshgrid(np.linspace(0, width, 220), np.linspace(0, depth, 160))
    edge_distance = np.minimum(np.minimum(x, width - x), np.minimum(y, depth - y))
    height = 0.003 + PILE_HEIGHT_M * (edge_distance / 0.02).clip(0, 1) ** 0.5
    points = stack_vectors(x - width / 2, y - depth / 2, height)
    points += sample_vector_noise(points * 3) * (0.008, 0.008, 0.001)
    points += 0.0016 * sample_vector_noise(points * 70)
    material = create_printed_surface(create_design(random), width, depth)
    add_grid(points, material, uvs=np.dstack([x, y]))

    for side, knots in ((-1, points[::2, 0]), (1, points[::2, -1])):
        directions = stack_vectors(
            side * random.uniform(0.8, 1.1, len(knots)), random.normal(0, 0.2, len(knots)), 0
        )
        tassels = np.linspace(knots, knots + FRINGE_LENGTH_M * directions, 3, axis=1)
        tubes = create_tube_points(tassels, np.array([0.006, 0.004, 0.005]), 6)
        add_grid(tubes, create_matt_paint("#ddd3bf"), is_closed=True)
