"""Branches and leaves, shared by house plants and garden trees."""

import bpy
import numpy as np
from bpy.types import Material, Object
from numpy.random import Generator

from pelmet_library.blender.meshes import add_grid, create_tube_points
from pelmet_library.blender.shaders import add_color_mix, add_node, parse_linear_color, set_surface
from pelmet_library.blender.vectors import UP, Vectors, normalize_vectors

BRANCH_POINT_COUNT = 10


def create_leaf_material(dark_color: str, light_color: str, roughness: float = 0.5) -> Material:
    material = bpy.data.materials.new("leaf")
    leaf_value = add_node(material, "NewGeometry", {}).outputs["Random Per Island"]
    color = add_color_mix(
        material, leaf_value, parse_linear_color(dark_color), parse_linear_color(light_color)
    )
    return set_surface(material, "BsdfPrincipled", {"Base Color": color, "Roughness": roughness})


def sample_shoots(
    random: Generator, branches: Vectors, count: int, start: float, spread: float
) -> tuple[Vectors, Vectors]:
    """Return the bases and directions of `count` shoots per branch, from fraction `start` on."""
    point_count = branches.shape[1]
    indices = np.linspace(start * (point_count - 1), point_count - 1, count).round().astype(int)
    tangents = normalize_vectors(np.gradient(branches, axis=1))[:, indices].reshape(-1, 3)
    sideways = normalize_vectors(np.cross(tangents, random.normal(size=tangents.shape)))
    return branches[:, indices].reshape(-1, 3), normalize_vectors(tangents + spread * sideways)


def create_branches(
    random: Generator,
    parents: Vectors,
    count: int,
    length: float,
    start: float = 0.3,
    spread: float = 0.9,
) -> Vectors:
    """Return `count` paths per parent path, with shape (branch, point, 3)."""
    bases, directions = sample_shoots(random, parents, count, start, spread)
    turns = random.normal(0, 0.11, (len(bases), BRANCH_POINT_COUNT, 3)) + 0.025 * UP
    steps = normalize_vectors(directions[:, None] + turns.cumsum(1))
    steps *= random.uniform(0.6, 1.2, (len(bases), 1, 1)) * length / BRANCH_POINT_COUNT
    return bases[:, None] + steps.cumsum(1) - steps[:, :1]


def add_branches(branches: Vectors, base_radius: float, bark: Material) -> Object:
    radii = np.linspace(base_radius, 0.4 * base_radius, branches.shape[1])
    return add_grid(create_tube_points(branches, radii, 8), bark, is_closed=True)


def add_leaves(
    random: Generator,
    shoots: tuple[Vectors, Vectors],
    size: tuple[float, float],
    material: Material,
    segment_count: int = 6,
) -> Object:
    """Add an arched leaf of about `size` (length, width) on each shoot."""
    bases, directions = shoots
    length, width = size
    sides = normalize_vectors(np.cross(directions, UP + random.normal(0, 0.45, bases.shape)))
    normals = np.cross(sides, directions)
    along = np.linspace(0, 1, segment_count + 1)[:, None, None]
    across = np.linspace(-0.5, 0.5, 3)[None, :, None] * (np.sin(np.pi * along) + 0.002) ** 0.7
    offsets = directions[:, None, None] * along * length + sides[:, None, None] * across * width
    offsets += normals[:, None, None] * (0.35 * np.abs(across) * width - 0.22 * along**2 * length)
    scales = random.uniform(0.7, 1.15, (len(bases), 1, 1, 1))
    return add_grid(bases[:, None, None] + offsets * scales, material)
