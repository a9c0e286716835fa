"""Walls, ceiling, mouldings and daylight."""

import numpy as np
from bpy.types import Material

from pelmet_library.blender.meshes import add_box, add_grid, get_mesh
from pelmet_library.blender.scene import add_area_light, add_sun, set_sky_color
from pelmet_library.blender.shaders import create_matt_paint, create_paint
from pelmet_library.blender.vectors import Vectors, create_column, stack_vectors
from pelmet_library.rooms.layout import ROOM_DEPTH_M, WALL_THICKNESS_M, Room
from pelmet_library.rooms.window import TRIM_COLOR, add_window, create_head_points

# Projection from the wall and height. The cornice's heights are relative to the ceiling.
SKIRTING_PROFILE = [
    (0.02, 0),
    (0.02, 0.12),
    (0.013, 0.125),
    (0.015, 0.14),
    (0.006, 0.16),
    (0, 0.16),
]
CORNICE_PROFILE = [
    (0, -0.14),
    (0.014, -0.14),
    (0.014, -0.118),
    *(
        (0.115 - 0.09 * np.cos(angle), -0.118 + 0.09 * np.sin(angle))
        for angle in np.linspace(0, np.pi / 2, 12)
    ),
    (0.115, -0.016),
    (0.14, -0.016),
    (0.14, 0),
]
# A second window, in the right wall and outside the picture, admits the sun. Its patch of light
# stays plausible when the app draws closed curtains over the main window.
SIDE_WINDOW_Y = (-3.4, -1.6)
SIDE_WINDOW_Z = (0.5, 2.5)


def _add_flat_surface(points: Vectors, material: Material) -> None:
    get_mesh(add_grid(points, material)).shade_flat()


def _add_window_wall(room: Room, paint: Material) -> None:
    half_width, sill_height = room.window.width / 2, room.window.sill_height
    for extent in ((room.left_x, -half_width), (half_width, room.right_x)):
        _add_flat_surface(stack_vectors(extent, 0, create_column(0, room.height)), paint)
    _add_flat_surface(
        stack_vectors((-half_width, half_width), 0, create_column(-0.1, sill_height)), paint
    )
    head = create_head_points(room.window)
    _add_flat_surface(np.array([head, stack_vectors(head[:, 0], 0, room.height)]), paint)
    sill = stack_vectors((half_width, -half_width), 0, sill_height)
    opening = np.vstack([head, sill, head[:1]])
    _add_flat_surface(np.array([opening, opening + (0, WALL_THICKNESS_M, 0)]), paint)


def _add_right_wall(room: Room, paint: Material) -> None:
    (near_y, far_y), (bottom_z, top_z) = SIDE_WINDOW_Y, SIDE_WINDOW_Z
    for extent in ((-ROOM_DEPTH_M, near_y), (far_y, 0)):
        _add_flat_surface(stack_vectors(room.right_x, extent, create_column(0, room.height)), paint)
    for heights in (create_column(0, bottom_z), create_column(top_z, room.height)):
        _add_flat_surface(stack_vectors(room.right_x, SIDE_WINDOW_Y, heights), paint)
    for y in np.linspace(near_y, far_y, 4)[1:-1]:
        add_box((room.right_x, y, room.height / 2), (0.05, 0.09, room.height), paint)
    for z in np.linspace(bottom_z, top_z, 4)[1:-1]:
        add_box((room.right_x, (near_y + far_y) / 2, z), (0.03, far_y - near_y, 0.04), paint)


def _add_mouldings(room: Room) -> None:
    trim = create_paint(TRIM_COLOR)
    door_half_width = 0 if room.window.sill_height > 0 else room.window.width / 2
    mouldings = ((SKIRTING_PROFILE, 0, door_half_width), (CORNICE_PROFILE, room.height, 0))
    for profile, base_height, gap in mouldings:
        projection, height = np.array(profile).T[..., None]
        z = base_height + height
        for side, wall_x in ((-1, room.left_x), (1, room.right_x)):
            mitre = stack_vectors(wall_x - side * projection, -projection, z)
            window_wall_end = stack_vectors(side * gap, -projection, z)
            side_wall_end = stack_vectors(wall_x - side * projection, -ROOM_DEPTH_M, z)
            _add_flat_surface(np.hstack([window_wall_end, mitre, side_wall_end]), trim)


def add_shell(room: Room) -> None:
    paint = create_matt_paint(room.wall_color)
    extent_x, heights = (room.left_x, room.right_x), create_column(0, room.height)
    _add_window_wall(room, paint)
    _add_right_wall(room, paint)
    _add_flat_surface(stack_vectors(room.left_x, (-ROOM_DEPTH_M, 0), heights), paint)
    _add_flat_surface(stack_vectors(extent_x, -ROOM_DEPTH_M, heights), paint)
    ceiling = stack_vectors(extent_x, create_column(-ROOM_DEPTH_M, WALL_THICKNESS_M), room.height)
    _add_flat_surface(ceiling, create_matt_paint("#efeeeb"))
    _add_mouldings(room)
    add_window(room.window)


def add_daylight(room: Room) -> None:
    """Light the room from its windows, balanced so that the garden is not overexposed."""
    window = room.window
    daylight_color = (0.93, 0.98, 1.05)
    set_sky_color((1.25, 1.5, 1.85))
    add_sun(room.sun_direction, 6.2, (1, 0.9, 0.76))

    height = window.top_height - window.sill_height
    center_z = window.sill_height + height / 2
    add_area_light(
        (0, WALL_THICKNESS_M + 0.25, center_z + 0.15),
        (0, -3, center_z - 0.3),
        (window.width, height),
        9 * window.width * height,
        daylight_color,
    )
    side_y = sum(SIDE_WINDOW_Y) / 2
    add_area_light(
        (room.right_x + 0.06, side_y, 1.5), (0, side_y, 1.5), (1.8, 2), 78, daylight_color
    )
    add_area_light((0.2, -3.6, 1.9), (-0.8, 0, 2.3), (2, 1.2), 26, daylight_color)
