"""Floor, table and pendant lamps."""

import numpy as np
from bpy.types import Material

from pelmet_library.blender.meshes import add_disc, add_lathe, add_tube
from pelmet_library.blender.scene import transform_group
from pelmet_library.blender.shaders import create_lit_fabric, create_metal, create_paint
from pelmet_library.models.ornaments import add_vessel


def add_pleated_floor_lamp() -> None:
    brass = create_metal()
    add_disc((0, 0, 0.012), 0.15, 0.024, brass)
    add_tube([(0, 0, 0), (0, 0, 1.45)], [0.01], brass)
    for height in (0.045, 0.75):
        add_disc((0, 0, height), 0.017, 0.05, brass)
    add_lathe(
        [(0.25, 1.29), (0.11, 1.58)], create_lit_fabric("ivory-linen"), rib_count=44, rib_depth=0.06
    )


def add_tripod_lamp(wood: Material) -> None:
    for yaw in (15, 135, 255):
        with transform_group(yaw=yaw):
            add_tube([(0, 0.32, 0), (0, 0.025, 1.14)], [0.011, 0.017], wood)
    add_disc((0, 0, 1.14), 0.046, 0.04, create_metal())
    add_tube([(0, 0, 1.14), (0, 0, 1.3)], [0.012], create_metal())
    add_lathe([(0.25, 1.22), (0.225, 1.52)], create_lit_fabric("oatmeal-linen"))


def add_table_lamp(ceramic: Material) -> None:
    add_vessel("jar", 0.27, ceramic)
    add_disc((0, 0, 0.272), 0.05, 0.01, create_metal())
    add_tube([(0, 0, 0.27), (0, 0, 0.36)], [0.011], create_metal())
    add_lathe(
        [(0.19, 0.315), (0.105, 0.53)],
        create_lit_fabric("ivory-linen"),
        rib_count=40,
        rib_depth=0.05,
    )


def add_lantern_pendant() -> None:
    """Add a ribbed paper lantern whose ceiling rose ends at z = 0.9."""
    latitudes = np.linspace(-1.35, 1.4, 260)
    ribs = 1 - 0.014 * np.abs(np.sin(latitudes * 26))
    profile = np.column_stack(
        [0.3 * ribs * np.cos(latitudes), 0.21 + 0.21 * ribs * np.sin(latitudes)]
    )
    add_lathe(profile, create_lit_fabric("ivory-linen-voile"))
    add_disc((0, 0, 0.42), 0.055, 0.014, create_metal())
    add_tube([(0, 0, 0.42), (0, 0, 0.89)], [0.0035], create_paint("#2a2724"))
    add_disc((0, 0, 0.888), 0.055, 0.024, create_metal())
