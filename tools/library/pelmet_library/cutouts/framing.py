"""Frames a model with a level camera, so that its verticals match those of a room photo."""

from dataclasses import dataclass

import numpy as np
from scipy.spatial.transform import Rotation

from pelmet_library.blender.vectors import Scalars, Vectors, stack_vectors
from pelmet_library.images import smoothstep

WALL_AXIS, FLOOR_AXIS = 1, 2
BORDER_FRACTION = 0.015


@dataclass(frozen=True)
class View:
    yaw: float  # Degrees by which the camera stands to the model's right.
    eye_height: float  # Metres above the model's origin.
    distance: float
    shadow_reach: float  # Metres beyond the model's footprint at which the shadow ends.
    support_axis: int = FLOOR_AXIS  # The normal of the plane that receives the shadow.
    footprint_height: float = np.inf  # Foliage and shades above it do not widen the footprint.

    @property
    def rotation(self) -> Rotation:
        return Rotation.from_euler("z", self.yaw, degrees=True)

    @property
    def unrotated_eye(self) -> tuple[float, float, float]:
        return (0, -self.distance, self.eye_height)


@dataclass(frozen=True)
class Frame:
    """The image rectangle at the model's distance, in metres from the camera's axis."""

    center_x: float
    center_z: float
    width: float
    height: float


def _project_points(points: Vectors, view: View) -> Scalars:
    from_eye = view.rotation.apply(points, inverse=True) - view.unrotated_eye
    return from_eye[:, [0, 2]] * view.distance / from_eye[:, [1]]


def _get_footprint(vertices: Vectors, view: View) -> tuple[Vectors, Vectors]:
    """Return directions in the supporting plane, and the footprint's extreme point in each."""
    angles = np.linspace(0, 2 * np.pi, 32, endpoint=False)
    directions = np.insert([np.cos(angles), np.sin(angles)], view.support_axis, 0, axis=0).T
    low_vertices = vertices[vertices[:, 2] < view.footprint_height]
    extremes = low_vertices[(directions @ low_vertices.T).argmax(1)]
    extremes[:, view.support_axis] = 0
    return directions, extremes


def calculate_frame(vertices: Vectors, view: View) -> Frame:
    directions, extremes = _get_footprint(vertices, view)
    shadow_outline = extremes + view.shadow_reach * directions
    projected = _project_points(np.vstack([vertices, shadow_outline]), view)
    size = np.ptp(projected, axis=0)
    return Frame(*(projected.min(0) + size / 2), *(size + 2 * BORDER_FRACTION * size.max()))


def calculate_shadow_fade(
    vertices: Vectors, view: View, frame: Frame, width_px: int, height_px: int
) -> Scalars:
    """Return a weight per pixel: 1 within the footprint and 0 from `view.shadow_reach` on."""
    x = frame.center_x + frame.width * np.linspace(-0.5, 0.5, width_px)
    z = frame.center_z + frame.height * np.linspace(0.5, -0.5, height_px)[:, None]
    rays = view.rotation.apply(stack_vectors(x, view.distance, z).reshape(-1, 3))
    eye = view.rotation.apply(view.unrotated_eye)
    hits = eye - rays * eye[view.support_axis] / rays[:, [view.support_axis]]
    distance = np.zeros(len(hits))
    for direction, extreme in zip(*_get_footprint(vertices, view), strict=True):
        distance = np.maximum(distance, hits @ direction - extreme @ direction)
    return smoothstep(view.shadow_reach, 0, distance).reshape(height_px, width_px)
