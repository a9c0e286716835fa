"""Cushions, pillows and draped cloth."""

from typing import cast

import bpy
import numpy as np
from bpy.types import Material, SmoothModifier, SolidifyModifier

from pelmet_library.blender.meshes import add_grid, add_tube
from pelmet_library.blender.scene import Pair, Triple, transform_group
from pelmet_library.blender.vectors import (
    UP,
    Vectors,
    normalize_vectors,
    sample_creases,
    sample_noise,
    sample_vector_noise,
    stack_vectors,
)

FACE_RING_COUNT = 36
PIPING_RADIUS_M = 0.004
CLOTH_STEP_M = 0.011


def _get_noise_offset() -> float:
    """Return a repeatable offset that differs for each mesh of the scene."""
    return 3.71 * len(bpy.data.meshes)


def _create_cube_rings() -> Vectors:
    """Return the surface of the cube from -1 to 1 as square rings, from bottom to top."""
    steps = np.sin(np.linspace(-1.1, 1.1, 72, endpoint=False)) / np.sin(1.1)
    square = np.concatenate([(steps - 1j) * 1j**side for side in range(4)])
    face_scales = np.sin(np.linspace(0.001, 1.2, FACE_RING_COUNT)) / np.sin(1.2)
    side_heights = np.linspace(-1, 1, 22)[1:-1]
    scales = np.concatenate([face_scales, np.ones_like(side_heights), face_scales[::-1]])
    heights = np.concatenate([-np.ones(FACE_RING_COUNT), side_heights, np.ones(FACE_RING_COUNT)])
    rings = scales[:, None] * square
    return stack_vectors(rings.real, rings.imag, heights[:, None])


def add_piping(ring: Vectors, material: Material) -> None:
    add_tube(np.vstack([ring, ring[:1]]), [PIPING_RADIUS_M], material)


def add_cushion(
    center: Triple,
    size: Triple,
    material: Material,
    crown: float = 0.03,
    softness: float = 1,
    radius: float = 0.035,
    pitch: float = 0,
    roll: float = 0,
) -> None:
    """Add a piped box cushion whose top and bottom bulge by `crown` metres."""
    cube = _create_cube_rings()
    u, v, w = np.moveaxis(cube, -1, 0)
    half_size = np.array(size) / 2
    core = np.clip(cube * half_size, radius - half_size, half_size - radius)
    normals = normalize_vectors(cube * half_size - core)
    points = core + normals * (radius + 0.008 * softness * (1 - w**2))[..., None]
    points[..., 2] += crown * w * ((1 - np.abs(u) ** 2.6) * (1 - np.abs(v) ** 2.6)).clip(0) ** 0.65

    noise_points = points + _get_noise_offset()
    seam_distances = (1 - np.abs(cube)) * half_size
    puckers = sample_noise(noise_points * (42, 6, 8)) * np.exp(-seam_distances[..., 1] / 0.05)
    puckers += sample_noise(noise_points * (6, 42, 8)) * np.exp(-seam_distances[..., 0] / 0.05)
    puckers *= (0.5 + sample_noise(noise_points * 6)).clip(0)
    relief = 0.004 * puckers + 0.0045 * sample_creases(noise_points * (4, 9, 6))
    points += softness * (
        normals * relief[..., None] + 0.006 * sample_vector_noise(noise_points * 4.5)
    )
    with transform_group(center, pitch=pitch, roll=roll):
        add_grid(points, material, is_closed=True)
        add_piping(points[FACE_RING_COUNT - 1], material)
        add_piping(points[-FACE_RING_COUNT], material)


def add_pillow(
    center: Triple, size: Pair, material: Material, pitch: float = 70, yaw: float = 0
) -> None:
    """Add a knife-edge feather pillow. It lies flat at `pitch` 0."""
    steps = np.sin(np.linspace(-np.pi / 2, np.pi / 2, 80))
    u, v = np.meshgrid(steps, steps)
    fill = ((1 - u**2) * (1 - v**2)).clip(0) ** 0.47
    top_dent = 0.07 * np.exp(-((u / 0.35) ** 2)) * v.clip(0) ** 2
    x = u * (1 - 0.08 * (1 - v**2)) * size[0] / 2
    y = (v * (1 - 0.08 * (1 - u**2)) - top_dent) * size[1] / 2
    sides = []
    for side in (1, -1):
        noise_points = stack_vectors(x, y, side) + _get_noise_offset()
        puckers = (
            sample_noise(noise_points * (38, 6, 1)) * v**4
            + sample_noise(noise_points * (6, 38, 1)) * u**4
        )
        relief = 0.013 * puckers + 0.009 * sample_creases(noise_points * (10, 6, 1))
        sides.append(
            stack_vectors(x, y, side * fill * (0.19 * min(size) * (1 - 0.22 * v) + relief))
        )
    points = np.array(sides)
    points += 0.011 * sample_vector_noise(points * 5 + _get_noise_offset())
    front = points[0]
    seam = np.vstack([front[0, :-1], front[:-1, -1], front[-1, :0:-1], front[:0:-1, 0]])
    with transform_group(center, yaw=yaw, pitch=pitch):
        add_grid(points, material, uvs=np.array([np.dstack([u, v]) * size / 2] * 2))
        add_piping(seam, material)


def add_draped_cloth(
    support_size: Triple,
    extent_x: Pair,
    extent_y: Pair,
    material: Material,
    thickness: float,
    lift: float = 0,
) -> None:
    """Drape cloth over a box centred on the origin. Layers `lift` metres apart share folds."""
    bend_radius = 0.09
    x, y = np.meshgrid(np.arange(*extent_x, CLOTH_STEP_M), np.arange(*extent_y, CLOTH_STEP_M))
    flat = stack_vectors(x, y, 0)
    spread = flat + 0.03 * sample_vector_noise(flat * 2.2 + 90 * lift) * (1, 1, 0)
    limit = np.array([support_size[0] / 2 - bend_radius, support_size[1] / 2 - bend_radius, 0])
    anchors = np.clip(spread, -limit, limit)
    overhang = np.linalg.norm(spread - anchors, axis=-1, keepdims=True)
    outward = normalize_vectors(spread - anchors)
    bend = np.minimum(overhang / bend_radius, np.pi / 2)
    drop = overhang - bend * bend_radius
    normals = outward * np.sin(bend) + UP * np.cos(bend)

    folds = 0.13 + 0.13 * sample_noise((anchors + 0.3 * outward) * 9)[..., None]
    skewed = spread + 0.5 * spread[..., [1, 0, 2]] * (1, -1, 0)
    relief = 0.022 * sample_noise(spread * 4.5) + 0.028 * sample_creases(skewed * (2.2, 5, 1))
    relief += 0.011 * sample_creases(spread * (11, 6, 1) + 9)
    points = anchors + normals * (bend_radius + lift + relief[..., None])
    points += drop * (outward * folds - UP) + UP * (support_size[2] - bend_radius)
    cloth = add_grid(points, material, uvs=flat[..., :2])
    cast(SolidifyModifier, cloth.modifiers.new("thickness", "SOLIDIFY")).thickness = thickness
    cast(SmoothModifier, cloth.modifiers.new("rounded hem", "SMOOTH")).iterations = 2
