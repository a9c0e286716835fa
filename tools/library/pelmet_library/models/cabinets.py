"""Cabinets with reeded fronts."""

import numpy as np
from bpy.types import Material

from pelmet_library.blender.meshes import add_box, add_tube
from pelmet_library.blender.shaders import create_matt_paint, create_metal

SIDEBOARD_HEIGHT_M = 0.74
BEDSIDE_TABLE_HEIGHT_M = 0.52
DEPTH_M = 0.42
LEG_HEIGHT_M = 0.2
BOARD_THICKNESS_M = 0.022
REED_WIDTH_M = 0.024


def _add_cabinet(width: float, height: float, door_count: int, wood: Material) -> None:
    center_z = (height + LEG_HEIGHT_M) / 2
    inner_width = width - 2 * BOARD_THICKNESS_M
    inner_height = height - LEG_HEIGHT_M - 2 * BOARD_THICKNESS_M
    add_box(
        (0, 0, center_z), (inner_width, DEPTH_M - 0.04, inner_height), create_matt_paint("#2b2019")
    )
    for side in (-1, 1):
        add_box(
            (0, 0, center_z + side * (inner_height + BOARD_THICKNESS_M) / 2),
            (width, DEPTH_M, BOARD_THICKNESS_M),
            wood,
            bevel=0.005,
        )
        add_box(
            (side * (width - BOARD_THICKNESS_M) / 2, 0, center_z),
            (BOARD_THICKNESS_M, DEPTH_M, inner_height),
            wood,
        )
        for y in (-0.15, 0.15):
            x = side * (0.44 * width - 0.03)
            add_tube([(x + side * 0.025, y * 1.1, 0), (x, y, LEG_HEIGHT_M)], [0.011, 0.021], wood)

    door_width = inner_width / door_count
    reed_count = round(door_width / REED_WIDTH_M)
    front_y = -DEPTH_M / 2
    for door_index in range(door_count):
        left = door_index * door_width - inner_width / 2
        for x in np.linspace(left + 0.015, left + door_width - 0.015, reed_count):
            add_box(
                (x, front_y + 0.014, center_z),
                (REED_WIDTH_M - 0.001, 0.02, inner_height - 0.006),
                wood,
                bevel=0.008,
            )
        handle_x = left + (0.05 if door_index % 2 else door_width - 0.05)
        handle = np.linspace(
            (handle_x, front_y, center_z + 0.04), (handle_x, front_y - 0.025, center_z + 0.04), 4
        )
        add_tube(handle, [0.006, 0.006, 0.015, 0.014], create_metal())


def add_sideboard(wood: Material) -> None:
    _add_cabinet(1.5, SIDEBOARD_HEIGHT_M, 4, wood)


def add_bedside_table(wood: Material) -> None:
    _add_cabinet(0.48, BEDSIDE_TABLE_HEIGHT_M, 1, wood)
