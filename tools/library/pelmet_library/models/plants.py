"""House plants and cut branches."""

import numpy as np
from bpy.types import Material

from pelmet_library.blender.meshes import add_disc
from pelmet_library.blender.shaders import create_finish, create_matt_paint, create_paint
from pelmet_library.blender.vectors import UP, interpolate_path, normalize_vectors, stack_vectors
from pelmet_library.materials.motifs import GOLDEN_ANGLE
from pelmet_library.models.foliage import (
    add_branches,
    add_leaves,
    create_branches,
    create_leaf_material,
    sample_shoots,
)
from pelmet_library.models.ornaments import add_vessel


def _add_planter(height: float, slug: str) -> None:
    add_vessel("planter", height, create_finish(slug, 0.85))
    add_disc((0, 0, 0.85 * height), 0.44 * height, 0.02, create_matt_paint("#33281f"))


def add_olive_tree(planter_slug: str) -> None:
    random = np.random.default_rng(4)
    bark = create_finish("smoked-oak", 0.9)
    _add_planter(0.42, planter_slug)
    trunk = interpolate_path([(0, 0, 0.3), (0.025, 0, 0.7), (-0.02, 0.01, 1.1), (0.01, 0, 1.6)])[
        None
    ]
    limbs = create_branches(random, trunk, 13, 0.46, start=0.52, spread=1)
    twigs = create_branches(random, limbs, 6, 0.25)
    for branches, radius in ((trunk, 0.022), (limbs, 0.007), (twigs, 0.0025)):
        add_branches(branches, radius, bark)
    shoots = sample_shoots(random, twigs, 17, 0.15, 0.9)
    add_leaves(random, shoots, (0.072, 0.017), create_leaf_material("#465a35", "#93a07a"))


def add_kentia_palm(planter_slug: str) -> None:
    random = np.random.default_rng(2)
    leaf = create_leaf_material("#284a24", "#4f7336", 0.38)
    _add_planter(0.36, planter_slug)
    for index, height in enumerate(np.linspace(1.62, 0.85, 12)):
        outward = stack_vectors(np.cos(index * GOLDEN_ANGLE), np.sin(index * GOLDEN_ANGLE), 0)
        reach = random.uniform(0.32, 0.42) + 0.018 * index
        profile = [
            (0.04, 0.3),
            (0.2 * reach, 0.62 * height),
            (0.6 * reach, 0.94 * height),
            (1.15 * reach, height),
        ]
        rachis = interpolate_path([outward * distance + UP * z for distance, z in profile], 40)
        add_branches(rachis[None], 0.006, create_paint("#55682f"))
        tangents = normalize_vectors(np.gradient(rachis, axis=0))[19:]
        spreads = np.linspace(1.5, 0.25, len(tangents))[:, None]
        for side in (-1, 1):
            directions = tangents + side * spreads * np.cross(outward, UP) - 0.3 * UP
            directions = normalize_vectors(directions + random.normal(0, 0.07, directions.shape))
            add_leaves(random, (rachis[19:], directions), (0.26, 0.024), leaf)


def add_vase_of_branches(ceramic: Material) -> None:
    random = np.random.default_rng(11)
    bark = create_matt_paint("#55432f")
    add_vessel("jar", 0.28, ceramic)
    tips = [(-0.24, 0.02, 0.62), (-0.07, -0.05, 0.74), (0.1, 0.04, 0.68), (0.26, -0.04, 0.56)]
    stems = np.array(
        [interpolate_path([(0, 0, 0.15), (0.2 * x, 0.2 * y, 0.34), (x, y, z)]) for x, y, z in tips]
    )
    twigs = create_branches(random, stems, 5, 0.16, start=0.55, spread=0.7)
    add_branches(stems, 0.004, bark)
    add_branches(twigs, 0.0018, bark)
    shoots = sample_shoots(random, twigs, 8, 0.2, 1.3)
    add_leaves(random, shoots, (0.045, 0.028), create_leaf_material("#566c4a", "#93a27c"), 8)
