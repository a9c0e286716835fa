"""Sofas."""

import numpy as np
from bpy.types import Material

from pelmet_library.blender.meshes import add_box, add_grid, add_tube
from pelmet_library.blender.scene import transform_group
from pelmet_library.blender.shaders import (
    create_fabric,
    create_finish,
    create_metal,
    create_pile_fabric,
)
from pelmet_library.blender.upholstery import add_cushion, add_pillow
from pelmet_library.blender.vectors import stack_vectors

FLUTE_WIDTH_M = 0.125


def add_loose_cushion_sofa(fabric: Material, velvet_slug: str, pattern_slug: str) -> None:
    """Add a deep sofa, 2.2 m wide, with scatter cushions in two accent fabrics."""
    wood = create_finish("american-walnut")
    add_cushion((0, 0, 0.19), (1.84, 0.92, 0.18), fabric, crown=0, softness=0.4, radius=0.025)
    add_cushion((0, 0.41, 0.42), (1.86, 0.62, 0.14), fabric, crown=0.01, softness=0.4, pitch=87)
    for side in (-1, 1):
        add_cushion(
            (side * 1.01, 0, 0.355),
            (0.51, 0.96, 0.18),
            fabric,
            crown=0.012,
            softness=0.7,
            radius=0.05,
            roll=90,
        )
        add_cushion(
            (side * 0.455, -0.09, 0.365),
            (0.9, 0.8, 0.15),
            fabric,
            crown=0.04,
            softness=1.3,
            radius=0.045,
        )
        add_cushion(
            (side * 0.45, 0.25, 0.65),
            (0.88, 0.44, 0.14),
            fabric,
            crown=0.065,
            softness=2,
            radius=0.05,
            pitch=75,
        )
        add_pillow(
            (side * 0.69, 0.03, 0.665),
            (0.52, 0.5),
            create_pile_fabric(velvet_slug),
            pitch=68,
            yaw=-side * 27,
        )
        for y in (-0.4, 0.4):
            add_tube([(side, y, 0), (side, y, 0.12)], [0.022, 0.032], wood)
    add_pillow((0.4, -0.1, 0.605), (0.52, 0.36), create_fabric(pattern_slug), pitch=62, yaw=-14)


def add_bench_sofa(cover: Material, pillow_slug: str) -> None:
    """Add a slim three-seat sofa, 2.1 m wide, on a timber frame."""
    wood = create_finish("american-walnut")
    add_box((0, 0, 0.2), (2.04, 0.8, 0.04), wood, bevel=0.008)
    add_cushion((0, 0, 0.27), (1.88, 0.82, 0.1), cover, crown=0, softness=0.3, radius=0.02)
    add_cushion((0, 0.38, 0.48), (1.92, 0.52, 0.1), cover, crown=0.01, softness=0.3, pitch=84)
    for x in (-0.62, 0, 0.62):
        add_cushion((x, -0.07, 0.385), (0.61, 0.72, 0.12), cover, crown=0.035, softness=1.1)
        add_cushion((x, 0.25, 0.64), (0.61, 0.4, 0.11), cover, crown=0.055, softness=1.6, pitch=76)
    for side in (-1, 1):
        add_cushion(
            (side * 0.99, 0, 0.42),
            (0.4, 0.85, 0.1),
            cover,
            crown=0.014,
            softness=0.5,
            roll=90 + side * 4,
        )
        for y in (-0.32, 0.32):
            add_tube([(side * 0.95, y * 1.1, 0), (side * 0.9, y, 0.2)], [0.013, 0.026], wood)
    add_pillow((-0.68, -0.01, 0.645), (0.46, 0.45), create_fabric(pillow_slug), pitch=66, yaw=30)


def _add_flute(height: float, fabric: Material) -> None:
    """Add one padded channel that leans towards +y."""
    latitudes = np.linspace(-np.pi / 2, np.pi / 2, 48)[:, None]
    progress = 0.5 + 0.5 * np.sin(latitudes)
    girth = (1 - np.abs(np.sin(latitudes)) ** 9) ** 0.5 * (0.92 + 0.2 * progress)
    angles = np.linspace(0, 2 * np.pi, 32, endpoint=False)
    x = 0.62 * FLUTE_WIDTH_M * girth * np.cos(angles)
    y = 0.066 * girth * np.sin(angles) + 0.07 * progress**2
    add_grid(stack_vectors(x, y, progress * height), fabric, is_closed=True)


def add_fluted_seat(fabric: Material, seat_width: float, pillow_slug: str) -> None:
    """Add a sofa or chair whose channelled back curves round into its arms."""
    corner_radius, arm_length, back_y = 0.27, 0.37, 0.33
    half_width = seat_width / 2 + 0.035
    straight_length = half_width - corner_radius
    half_length = straight_length + corner_radius * np.pi / 2 + arm_length
    flute_count = round(2 * half_length / FLUTE_WIDTH_M) + 1
    for position in np.linspace(-half_length, half_length, flute_count):
        side, distance = np.sign(position), abs(position)
        angle = np.clip((distance - straight_length) / corner_radius, 0, np.pi / 2)
        x = min(distance, straight_length) + corner_radius * np.sin(angle)
        y = (
            back_y
            - corner_radius * (1 - np.cos(angle))
            - max(0, distance - half_length + arm_length)
        )
        with transform_group((side * x, y, 0.16), yaw=-side * np.degrees(angle)):
            _add_flute(0.68 - 0.22 * (distance / half_length) ** 2.4, fabric)
    add_cushion(
        (0, -0.04, 0.24), (seat_width, 0.68, 0.14), fabric, crown=0, softness=0.2, radius=0.04
    )
    add_cushion(
        (0, -0.06, 0.375), (seat_width - 0.03, 0.68, 0.13), fabric, softness=0.7, radius=0.05
    )
    for side in (-1, 1):
        for inset, y in ((0.02, -0.3), (0.08, 0.24)):
            x = side * (seat_width / 2 - inset)
            add_tube([(x + side * 0.03, y * 1.1, 0), (x, y, 0.2)], [0.008, 0.017], create_metal())
    pillow_x = -max(0, seat_width / 2 - 0.33)
    add_pillow(
        (pillow_x, 0.12, 0.59),
        (0.47, 0.33),
        create_fabric(pillow_slug),
        pitch=66,
        yaw=-25 * pillow_x,
    )
