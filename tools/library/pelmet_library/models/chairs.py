"""Chairs and stools."""

import numpy as np
from bpy.types import Material

from pelmet_library.blender.meshes import add_box, add_disc, add_grid, add_lathe, add_tube
from pelmet_library.blender.scene import transform_group
from pelmet_library.blender.shaders import create_finish, create_metal, create_pile_fabric
from pelmet_library.blender.upholstery import add_cushion, add_pillow
from pelmet_library.blender.vectors import interpolate_path, sample_vector_noise, stack_vectors


def add_barrel_chair(fabric: Material, velvet_slug: str) -> None:
    add_disc((0, 0, 0.03), 0.33, 0.06, create_finish("american-walnut"))
    base = [(0, 0.06), (0.3, 0.06), (0.36, 0.09), (0.372, 0.17), (0.36, 0.26), (0.3, 0.28)]
    seat = [(0.3, 0.27), (0.365, 0.29), (0.385, 0.35), (0.35, 0.42), (0.2, 0.452), (0, 0.458)]
    add_lathe(interpolate_path(base), fabric, (0, -0.03, 0))
    add_lathe(interpolate_path(seat), fabric, (0, -0.04, 0))

    # The back is a rounded section swept round the seat and closed at both ends.
    sweep = np.sin(np.linspace(-np.pi / 2, np.pi / 2, 240))[:, None]
    closure = (1 - np.abs(sweep) ** 22) ** 0.5
    section = np.linspace(0, 2 * np.pi, 140, endpoint=False)
    across = np.sign(np.cos(section)) * np.abs(np.cos(section)) ** 0.55
    upward = np.sign(np.sin(section)) * np.abs(np.sin(section)) ** 0.6
    half_height = 0.35 - 0.065 * sweep**2
    radii = 0.375 + 0.085 * across * closure + 0.02 * upward * closure
    heights = 0.055 + half_height * (1 + upward * closure**0.3)
    points = stack_vectors(radii * np.sin(2.15 * sweep), radii * np.cos(2.15 * sweep), heights)
    points += 0.003 * sample_vector_noise(points * 7) + 0.0012 * sample_vector_noise(points * 110)
    add_grid(points, fabric, is_closed=True)
    add_pillow((0, 0.14, 0.585), (0.45, 0.32), create_pile_fabric(velvet_slug), pitch=68)


def add_lounge_chair(cover: Material, wood: Material) -> None:
    """Add a low timber-framed armchair with loose cushions."""
    for x in (-0.33, 0.33):
        add_tube(np.linspace((x, -0.37, 0), (x, -0.3, 0.55), 9), [0.013, 0.023, 0.017], wood)
        add_tube(np.linspace((x, 0.44, 0), (x, 0.25, 0.51), 9), [0.013, 0.023, 0.017], wood)
        with transform_group((x, -0.02, 0.54), pitch=-4):
            add_box((0, 0, 0), (0.068, 0.7, 0.026), wood, bevel=0.012)
            add_box((0, 0.02, -0.27), (0.024, 0.66, 0.05), wood, bevel=0.008)
        add_tube([(x * 0.9, 0.27, 0.24), (x * 0.9, 0.46, 0.76)], [0.019, 0.014], wood)
    add_box((0, -0.325, 0.285), (0.66, 0.026, 0.05), wood, bevel=0.008)
    add_box((0, 0.32, 0.24), (0.66, 0.026, 0.05), wood, bevel=0.008)
    add_tube([(-0.3, 0.45, 0.73), (0.3, 0.45, 0.73)], [0.016], wood)
    add_cushion((0, -0.06, 0.35), (0.59, 0.6, 0.105), cover, softness=1.1, pitch=-6)
    add_cushion((0, 0.3, 0.615), (0.57, 0.48, 0.09), cover, crown=0.04, softness=1.3, pitch=70)


def add_dining_chair(seat_cover: Material, wood: Material) -> None:
    """Add a spindle-back chair with a steam-bent top rail."""
    angles = np.linspace(-1.85, 1.85, 41)
    rail = stack_vectors(
        0.265 * np.sin(angles), 0.27 * np.cos(angles), 0.72 + 0.04 * np.cos(angles)
    )
    add_tube(rail, [0.012, 0.017, 0.021, 0.017, 0.012], wood)
    for top in rail[14:27:3]:
        add_tube([(top[0] * 0.75, 0.19, 0.42), top], [0.008, 0.006], wood)
    for side, top in ((-1, rail[8]), (1, rail[-9])):
        back_leg = interpolate_path([(side * 0.21, 0.24, 0), (side * 0.205, 0.17, 0.42), top])
        add_tube(back_leg, [0.012, 0.019, 0.013], wood)
        add_tube([(side * 0.23, -0.21, 0), (side * 0.205, -0.18, 0.43)], [0.012, 0.02], wood)
        add_tube([(side * 0.215, -0.19, 0.24), (side * 0.203, 0.19, 0.24)], [0.009], wood)
    add_box((0, 0, 0.415), (0.45, 0.42, 0.036), wood, bevel=0.014)
    add_cushion(
        (0, -0.015, 0.447), (0.41, 0.37, 0.03), seat_cover, crown=0.014, softness=0.2, radius=0.014
    )


def add_fluted_stool(fabric: Material) -> None:
    add_disc((0, 0, 0.025), 0.235, 0.05, create_metal())
    side = [(0.22, 0.05), (0.24, 0.07), (0.243, 0.2), (0.24, 0.33), (0.22, 0.35)]
    top = [(0.22, 0.34), (0.255, 0.355), (0.258, 0.39), (0.22, 0.425), (0.1, 0.442), (0, 0.444)]
    add_lathe(interpolate_path(side), fabric, rib_count=22, rib_depth=0.075)
    add_lathe(interpolate_path(top), fabric)
