"""The view through the window: a terrace, a lawn, flowering borders and trees."""

import bpy
import numpy as np
from bpy.types import Material, Object
from numpy.random import Generator

from pelmet_library.blender.meshes import add_box, add_grid
from pelmet_library.blender.scene import add_object
from pelmet_library.blender.shaders import (
    add_color_mix,
    add_node,
    create_finish,
    parse_linear_color,
    set_surface,
)
from pelmet_library.blender.vectors import (
    UP,
    create_column,
    interpolate_path,
    normalize_vectors,
    sample_noise,
    stack_vectors,
)
from pelmet_library.models.foliage import add_branches, add_leaves, create_branches, sample_shoots
from pelmet_library.rooms.layout import WALL_THICKNESS_M

Planting = list[tuple[float, float, float]]  # The x, y and scale of each plant.

HAZE_COLOR = (1.0, 1.08, 1.1, 1)
HAZE_DISTANCE_M = 190


def _create_outdoor_material(dark_color: str, light_color: str) -> Material:
    """Return a mottled surface that fades into haze with distance."""
    material = bpy.data.materials.new("outdoor")
    position = add_node(material, "NewGeometry", {}).outputs["Position"]
    noise = add_node(
        material, "TexNoise", {"Vector": position, "Scale": 0.9, "Detail": 4, "Roughness": 0.8}
    )
    mottling = add_node(material, "MapRange", {0: noise.outputs[0], 1: 0.35, 2: 0.65}).outputs[0]
    color = add_color_mix(
        material, mottling, parse_linear_color(dark_color), parse_linear_color(light_color)
    )
    surface = add_node(material, "BsdfDiffuse", {"Color": color}).outputs[0]
    haze = add_node(material, "Emission", {"Color": HAZE_COLOR}).outputs[0]
    distance = add_node(material, "CameraData", {}).outputs["View Distance"]
    haze_weight = add_node(material, "MapRange", {0: distance, 2: HAZE_DISTANCE_M}).outputs[0]
    return set_surface(material, "MixShader", {0: haze_weight, 1: surface, 2: haze})


def _add_tree(random: Generator, leaf: Material) -> list[Object]:
    bark = _create_outdoor_material("#5d5446", "#8f8573")
    trunk = interpolate_path([(0, 0, 0), (0.08, 0, 1.4), (-0.06, 0.05, 2.8), (0.05, 0, 4.4)])[None]
    limbs = create_branches(random, trunk, 16, 1.9, start=0.36, spread=1.5)
    branches = create_branches(random, limbs, 6, 0.95)
    twigs = create_branches(random, branches, 6, 0.55, spread=1.4)
    leaves = add_leaves(random, sample_shoots(random, twigs, 30, 0.1, 2), (0.12, 0.075), leaf, 2)
    wood = ((trunk, 0.1), (limbs, 0.035), (branches, 0.012))
    return [leaves, *(add_branches(paths, radius, bark) for paths, radius in wood)]


def _add_shrub(random: Generator, leaf: Material, petal: Material) -> list[Object]:
    directions = normalize_vectors(random.normal(size=(7000, 3)))
    surface = directions * (0.5 + 0.12 * sample_noise(directions * 3))[:, None] + 0.35 * UP
    bases = surface - directions * random.uniform(0, 0.15, (len(surface), 1))
    leaf_directions = normalize_vectors(directions + random.normal(0, 0.9, directions.shape))
    leaves = add_leaves(random, (bases, leaf_directions), (0.07, 0.045), leaf, 2)
    flower_heads = np.repeat(surface[:70] + 0.03 * directions[:70], 100, axis=0) + 0.04 * directions
    return [leaves, add_leaves(random, (flower_heads, leaf_directions), (0.025, 0.025), petal, 2)]


def _distribute_plant(random: Generator, parts: list[Object], planting: Planting) -> None:
    """Replace `parts` with one randomly turned instance per entry of `planting`."""
    for x, y, scale in planting:
        yaw = random.uniform(0, 2 * np.pi)
        for part in parts:
            instance = add_object(part.data, (x, y, 0))
            instance.rotation_euler.z = yaw
            instance.scale = (scale, scale, scale)
    for part in parts:
        bpy.data.objects.remove(part)


def add_garden(seed: int) -> None:
    random = np.random.default_rng(seed)
    lawn = stack_vectors((-200, 200), create_column(WALL_THICKNESS_M, 250), 0.002)
    add_grid(lawn, _create_outdoor_material("#6f7d4e", "#939863"))
    paving = create_finish("grey-limestone", 0.9)
    for x in np.arange(-4, 4, 0.9):
        for y in WALL_THICKNESS_M + np.arange(0.3, 2.4, 0.6):
            add_box((x, y, 0), (0.89, 0.59, 0.02), paving)

    near_trees = [(-2.5, 7.5, 0.95), (3.9, 13, 1.05), (-7.5, 14, 1.2), (-4, 24, 1.2)]
    far_trees = [(x, random.uniform(42, 62), random.uniform(1.1, 1.9)) for x in range(-44, 24, 4)]
    _distribute_plant(
        random,
        _add_tree(random, _create_outdoor_material("#748848", "#aab26c")),
        near_trees + far_trees,
    )

    leaf = _create_outdoor_material("#506b3a", "#83984f")
    borders = [
        (side * random.uniform(1.5, 2.1) - 0.2, y, random.uniform(0.7, 1.1))
        for side in (-1, 1)
        for y in np.arange(3.2, 7, 0.9)
    ]
    borders += [
        (x, random.uniform(5, 6.5), random.uniform(1, 1.3)) for x in np.arange(-7, -2.5, 0.9)
    ]
    _distribute_plant(
        random, _add_shrub(random, leaf, _create_outdoor_material("#cfd3b4", "#e6e2d6")), borders
    )
    hedge = [(x, random.uniform(19, 22), random.uniform(1.4, 2.4)) for x in np.arange(-20, 12, 1.2)]
    hedge += [(x, random.uniform(60, 66), random.uniform(5, 8)) for x in range(-50, 26, 4)]
    _distribute_plant(random, _add_shrub(random, leaf, leaf), hedge)
