"""Pictures and mirrors, centred on the origin and hung on the plane y = 0."""

import numpy as np
from bpy.types import Material

from pelmet_library.blender.meshes import add_box, add_grid, add_lathe
from pelmet_library.blender.scene import transform_group
from pelmet_library.blender.shaders import create_printed_surface
from pelmet_library.blender.vectors import stack_vectors
from pelmet_library.materials.artworks import create_mirror_reflection
from pelmet_library.materials.noise import TileFactory

FRAME_WIDTH_M = 0.02
FRAME_DEPTH_M = 0.04


def add_framed_picture(
    width: float, height: float, create_artwork: TileFactory, frame: Material
) -> None:
    x, z = np.meshgrid([0, width], [0, height])
    artwork = create_printed_surface(create_artwork(np.random.default_rng(5)), width, height)
    add_grid(stack_vectors(x - width / 2, -0.025, z - height / 2), artwork, uvs=np.dstack([x, z]))
    for side in (-1, 1):
        add_box(
            (side * (width + FRAME_WIDTH_M) / 2, -FRAME_DEPTH_M / 2, 0),
            (FRAME_WIDTH_M, FRAME_DEPTH_M, height),
            frame,
            bevel=0.002,
        )
        add_box(
            (0, -FRAME_DEPTH_M / 2, side * (height + FRAME_WIDTH_M) / 2),
            (width + 2 * FRAME_WIDTH_M, FRAME_DEPTH_M, FRAME_WIDTH_M),
            frame,
            bevel=0.002,
        )


def add_round_mirror(frame: Material) -> None:
    radius = 0.4
    rim = [
        (radius + 0.012 * np.cos(angle), 0.03 + 0.012 * np.sin(angle))
        for angle in np.linspace(0, np.pi, 9)
    ]
    with transform_group(pitch=90):
        add_lathe([(radius + 0.012, 0), *rim, (radius - 0.012, 0.01)], frame)
    # A cut-out has no surroundings to reflect, so the glass shows a picture of a blurred room.
    glass = create_printed_surface(create_mirror_reflection(), 2 * radius, 2 * radius)
    disc = np.outer([0, radius], np.exp(1j * np.linspace(0, 2 * np.pi, 73)))
    add_grid(
        stack_vectors(disc.real, -0.028, disc.imag),
        glass,
        uvs=np.dstack([disc.real, disc.imag]) + radius,
    )
