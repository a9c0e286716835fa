"""Window joinery."""

import numpy as np
from bpy.types import Material

from pelmet_library.blender.meshes import add_box, add_grid, add_tube, get_mesh
from pelmet_library.blender.scene import Pair, transform_group
from pelmet_library.blender.shaders import create_metal, create_paint
from pelmet_library.blender.vectors import Vectors, stack_vectors
from pelmet_library.rooms.layout import Window

TRIM_COLOR = "#eeebe4"
FRAME_Y = 0.16
GLAZING_BAR_WIDTH_M = 0.02


def create_head_points(window: Window, arch_point_count: int = 49) -> Vectors:
    """Return the top edge of the opening, from left to right."""
    radius = window.width / 2
    if not window.is_arched:
        return stack_vectors((-radius, radius), 0, window.top_height)
    angles = np.linspace(np.pi, 0, arch_point_count)
    return stack_vectors(radius * np.cos(angles), 0, window.spring_height + radius * np.sin(angles))


def _add_frame(extent_x: Pair, extent_z: Pair, width: float, depth: float, paint: Material) -> None:
    (left, right), (bottom, top) = extent_x, extent_z
    for x in (left + width / 2, right - width / 2):
        add_box((x, FRAME_Y, (bottom + top) / 2), (width, depth, top - bottom), paint)
    for z in (bottom + width / 2, top - width / 2):
        add_box(((left + right) / 2, FRAME_Y, z), (right - left - 2 * width, depth, width), paint)


def _add_fanlight(window: Window, paint: Material) -> None:
    radius = window.width / 2
    hub_radius = 0.42 * radius
    angles = np.linspace(0, np.pi, 49)[:, None]
    with transform_group((0, FRAME_Y, window.spring_height)):
        for outer_radius, width in ((radius, 0.06), (hub_radius, GLAZING_BAR_WIDTH_M)):
            radii = outer_radius - np.array([0, width, width, 0])
            depths = np.array([-0.025, -0.025, 0.025, 0.025])
            arch = stack_vectors(radii * np.cos(angles), depths, radii * np.sin(angles))
            get_mesh(add_grid(arch, paint, is_closed=True)).shade_flat()
        for roll in (-45, 0, 45):
            with transform_group(roll=roll):
                add_box(
                    (0, 0, (radius + hub_radius) / 2 - 0.01),
                    (GLAZING_BAR_WIDTH_M, 0.03, radius - hub_radius),
                    paint,
                )


def _add_architrave(window: Window) -> None:
    trim = create_paint(TRIM_COLOR)
    for offset, width, depth in ((0, 0.07, 0.03), (0.07, 0.022, 0.056)):
        top = window.top_height + offset
        half_width = window.width / 2 + offset
        add_box((0, 0, top + width / 2 - 0.001), (2 * (half_width + width), depth, width), trim)
        for side in (-1, 1):
            center = (side * (half_width + width / 2 - 0.001), 0, (window.sill_height + top) / 2)
            add_box(center, (width, depth, top - window.sill_height), trim)


def add_window(window: Window) -> None:
    paint = create_paint(window.frame_color, 0.4)
    half_width, frame_width = window.width / 2, 0.032
    _add_frame(
        (-half_width, half_width),
        (window.sill_height, window.spring_height),
        frame_width,
        0.08,
        paint,
    )
    bottom, top = window.sill_height + frame_width, window.spring_height - frame_width
    edges = np.linspace(
        frame_width - half_width, half_width - frame_width, window.casement_count + 1
    )
    for left, right in zip(edges[:-1], edges[1:], strict=True):
        _add_frame((left, right), (bottom, top), 0.036, 0.05, paint)
        for z in np.linspace(bottom, top, window.pane_row_count + 1)[1:-1]:
            add_box(
                ((left + right) / 2, FRAME_Y, z), (right - left, 0.03, GLAZING_BAR_WIDTH_M), paint
            )
    handle_z = bottom + 0.42 * (top - bottom)
    for x in edges[len(edges) // 2] + np.array([-0.02, 0.02]):
        add_tube(
            [(x, FRAME_Y - 0.045, handle_z - 0.07), (x, FRAME_Y - 0.045, handle_z + 0.07)],
            [0.007],
            create_metal(),
        )

    if window.sill_height > 0:
        add_box(
            (0, 0.05, window.sill_height - 0.014),
            (window.width + 0.24, 0.2, 0.036),
            create_paint(TRIM_COLOR),
            bevel=0.012,
        )
    if window.is_arched:
        _add_fanlight(window, paint)
    else:
        _add_architrave(window)
