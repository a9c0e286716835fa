"""Mesh primitives. A model stands on z = 0 and faces -y."""

from math import radians
from typing import cast

import bpy
import numpy as np
from bpy.types import BevelModifier, Material, Mesh, Object
from numpy.typing import ArrayLike, NDArray

from pelmet_library.blender.scene import ORIGIN, Triple, add_object
from pelmet_library.blender.vectors import Scalars, Vectors, normalize_vectors, stack_vectors

Quads = NDArray[np.int64]

BOX_CORNERS = np.array([(x, y, z) for x in (-0.5, 0.5) for y in (-0.5, 0.5) for z in (-0.5, 0.5)])
BOX_QUADS = np.array(
    [(0, 1, 3, 2), (4, 6, 7, 5), (0, 4, 5, 1), (2, 3, 7, 6), (0, 2, 6, 4), (1, 5, 7, 3)]
)


def _project_texture_coordinates(vertices: Vectors, quads: Quads) -> Scalars:
    """Project each quad along its normal's main axis, with the grain along the mesh's length."""
    corners = vertices[quads]
    normals = np.cross(corners[:, 2] - corners[:, 0], corners[:, 3] - corners[:, 1])
    axes_by_extent = np.argsort(np.ptp(vertices, axis=0))
    plane_axes = np.array([axes_by_extent[axes_by_extent != axis] for axis in range(3)])
    quad_axes = plane_axes[np.abs(normals).argmax(1)]
    piece_offset = 0.37 * len(bpy.data.meshes)
    return np.take_along_axis(corners, quad_axes[:, None, :], axis=2) + piece_offset


def get_mesh(instance: Object) -> Mesh:
    assert isinstance(instance.data, Mesh)
    return instance.data


def _add_mesh(
    vertices: Vectors, quads: Quads, material: Material, vertex_uvs: Scalars | None = None
) -> Object:
    mesh = bpy.data.meshes.new("mesh")
    mesh.from_pydata(vertices.tolist(), [], quads.tolist())
    mesh.materials.append(material)
    mesh.shade_smooth()
    uvs = _project_texture_coordinates(vertices, quads) if vertex_uvs is None else vertex_uvs[quads]
    mesh.uv_layers.new().data.foreach_set("uv", uvs.astype(np.float32).ravel())
    return add_object(mesh)


def add_grid(
    points: Vectors, material: Material, is_closed: bool = False, uvs: Scalars | None = None
) -> Object:
    """Add surfaces of shape (..., row, column, 3). `is_closed` joins each row into a ring."""
    indices = np.arange(points.size // 3).reshape(points.shape[:-1])
    if is_closed:
        indices = np.concatenate([indices, indices[..., :1]], axis=-1)
    lower, upper = indices[..., :-1, :], indices[..., 1:, :]
    quads = np.stack([lower[..., :-1], lower[..., 1:], upper[..., 1:], upper[..., :-1]], axis=-1)
    vertex_uvs = None if uvs is None else uvs.reshape(-1, 2)
    return _add_mesh(points.reshape(-1, 3), quads.reshape(-1, 4), material, vertex_uvs)


def add_box(center: Triple, size: Triple, material: Material, bevel: float = 0.003) -> None:
    box = _add_mesh(BOX_CORNERS * size + center, BOX_QUADS, material)
    modifier = cast(BevelModifier, box.modifiers.new("bevel", "BEVEL"))
    modifier.width = bevel
    modifier.segments = 3
    modifier.harden_normals = True


def add_lathe(
    profile: ArrayLike,
    material: Material,
    location: Triple = ORIGIN,
    rib_count: int = 0,
    rib_depth: float = 0,
) -> None:
    """Revolve (radius, height) pairs about z. `rib_depth` is a fraction of the radius."""
    radii, heights = np.array(profile, np.float64).T[..., None]
    angles = np.linspace(0, 2 * np.pi, max(72, 8 * rib_count), endpoint=False)
    radii = radii * (1 + rib_depth * np.abs(np.sin(angles * rib_count / 2)))
    points = stack_vectors(radii * np.cos(angles), radii * np.sin(angles), heights) + location
    lathe = add_grid(points, material, is_closed=True)
    get_mesh(lathe).set_sharp_from_angle(angle=radians(35))


def add_disc(center: Triple, radius: float, thickness: float, material: Material) -> None:
    bevel = min(0.008, thickness / 2.5)
    half = thickness / 2
    corner = [
        (radius - bevel * (1 - np.cos(angle)), half - bevel * (1 - np.sin(angle)))
        for angle in np.linspace(0, np.pi / 2, 5)
    ]
    upper_half = [*corner, (radius - 1.5 * bevel, half), (0, half)]
    lower_half = [(distance, -height) for distance, height in reversed(upper_half)]
    add_lathe(lower_half + upper_half, material, center)


def create_tube_points(paths: Vectors, radii: Scalars, side_count: int) -> Vectors:
    tangents = normalize_vectors(np.gradient(paths, axis=-2))
    # An oblique reference is never parallel to an upright or level tube.
    sides = normalize_vectors(np.cross(tangents, (0.61, 0.53, 0.59)))[..., None, :]
    angles = np.linspace(0, 2 * np.pi, side_count, endpoint=False)[:, None]
    rings = sides * np.cos(angles) + np.cross(tangents[..., None, :], sides) * np.sin(angles)
    return paths[..., None, :] + rings * radii[..., None, None]


def add_tube(path: ArrayLike, radii: list[float], material: Material) -> None:
    """Add a capped tube whose `radii` are spaced evenly along `path`."""
    points = np.array(path, np.float64)
    path_radii = np.interp(np.linspace(0, 1, len(points)), np.linspace(0, 1, len(radii)), radii)
    rings = create_tube_points(points, path_radii, 16)
    start_cap, end_cap = np.broadcast_to(points[[0, -1], None, None], (2, *rings[:1].shape))
    tube = add_grid(np.concatenate([start_cap, rings, end_cap]), material, is_closed=True)
    get_mesh(tube).set_sharp_from_angle(angle=radians(50))
