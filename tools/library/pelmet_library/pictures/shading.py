"""Texture mapping and studio lighting shared by the catalogue pictures."""

from collections.abc import Callable

import numpy as np
from numpy.random import Generator
from scipy import ndimage

from pelmet_library.images import Field, Pixels, create_coordinates, smoothstep
from pelmet_library.materials.noise import sample_field

PictureFactory = Callable[[Generator, Pixels], Pixels]

PICTURE_SIZE_PX = 960
PICTURE_X, PICTURE_Y = create_coordinates(PICTURE_SIZE_PX)
LIGHT_DIRECTION = np.array([-0.62, -0.3, 0.72], np.float32)
LIGHT_FALLOFF = 1.1 - 0.14 * PICTURE_X - 0.1 * PICTURE_Y


def sample_tile(tile: Pixels, x: Field, y: Field) -> Pixels:
    return np.dstack([sample_field(tile[..., channel], x, y) for channel in range(3)])


def calculate_normals(height: Field) -> Pixels:
    slope_y, slope_x = np.gradient(height * PICTURE_SIZE_PX)
    normals = np.dstack([-slope_x, -slope_y, np.ones_like(height)])
    return normals / np.linalg.norm(normals, axis=2, keepdims=True)


def _calculate_light_visibility(height: Field) -> Field:
    """Return the visible fraction of a large light on the left, from the horizon's slope."""
    max_distance_px = 160
    padded = np.pad(height, ((0, 0), (max_distance_px, 0)), "edge")
    horizon_slope = np.zeros_like(height)
    for distance_px in range(4, max_distance_px, 6):
        rise = padded[:, max_distance_px - distance_px : -distance_px] - height
        horizon_slope = np.maximum(horizon_slope, rise * PICTURE_SIZE_PX / distance_px)
    return smoothstep(1.7, 0.25, horizon_slope)


def calculate_light(height: Field) -> Field:
    """Return linear irradiance on `height`, given in picture widths. A plane gets about 1."""
    normals = calculate_normals(height)
    direct = (normals @ LIGHT_DIRECTION).clip(0) / LIGHT_DIRECTION[2]
    depth = (ndimage.uniform_filter(height, 150, mode="nearest") - height).clip(0)
    ambient = (0.7 + 0.3 * normals[..., 2]) * np.exp(-14 * ndimage.uniform_filter(depth, 15))
    return (0.47 * ambient + 0.6 * direct * _calculate_light_visibility(height)) * LIGHT_FALLOFF


def calculate_highlight(height: Field, shininess: float) -> Field:
    half_vector = LIGHT_DIRECTION + np.array([0, 0, 1], np.float32)
    half_vector /= np.linalg.norm(half_vector)
    return (calculate_normals(height) @ half_vector).clip(0) ** shininess
