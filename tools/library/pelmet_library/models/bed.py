"""A dressed king-size bed with a panelled headboard."""

import numpy as np
from bpy.types import Material

from pelmet_library.blender.meshes import add_tube
from pelmet_library.blender.shaders import create_fabric, create_finish
from pelmet_library.blender.upholstery import add_cushion, add_draped_cloth, add_pillow

BEDDING_SIZE_M = (1.68, 2.12, 0.57)


def add_bed(upholstery: Material, throw_slug: str, pillow_slug: str) -> None:
    sheet, throw = create_fabric("white-voile"), create_fabric(throw_slug)
    for x in np.linspace(-0.75, 0.75, 6):
        add_cushion(
            (x, 1.04, 0.68), (0.3, 1.14, 0.08), upholstery, crown=0.025, softness=0.2, pitch=90
        )
    add_cushion((0, 0, 0.21), (1.6, 2.06, 0.2), upholstery, crown=0, softness=0.3)
    add_cushion((0, 0, 0.41), (1.52, 1.98, 0.2), sheet, crown=0.005, softness=0.6, radius=0.06)
    add_draped_cloth(BEDDING_SIZE_M, (-1.08, 1.08), (-1.26, 0.42), sheet, thickness=0.03)
    add_draped_cloth(BEDDING_SIZE_M, (-1.06, 1.06), (0.08, 0.46), sheet, thickness=0.04, lift=0.04)
    add_draped_cloth(
        BEDDING_SIZE_M, (-1.2, 1.2), (-0.92, -0.22), throw, thickness=0.012, lift=0.018
    )
    for side in (-1, 1):
        add_pillow((side * 0.39, 0.87, 0.73), (0.76, 0.52), sheet, pitch=64)
        add_pillow((side * 0.37, 0.69, 0.725), (0.58, 0.47), throw, pitch=60, yaw=-side * 4)
        for y in (-0.94, 0.94):
            add_tube(
                [(side * 0.72, y, 0), (side * 0.72, y, 0.12)],
                [0.02, 0.03],
                create_finish("natural-oak"),
            )
    add_pillow((0, 0.51, 0.71), (0.6, 0.34), create_fabric(pillow_slug), pitch=58)
