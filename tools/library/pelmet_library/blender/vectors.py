"""Arithmetic on arrays whose last axis is x, y and z."""

import numpy as np
from numpy.typing import ArrayLike, NDArray
from scipy import interpolate, ndimage

Vectors = NDArray[np.floating]
Scalars = NDArray[np.floating]

UP = np.array([0.0, 0.0, 1.0])

_NOISE_LATTICE = np.random.default_rng(7).normal(0, 1.5, (32, 32, 32))


def create_column(*values: float) -> Scalars:
    return np.array(values, np.float64)[:, None]


def stack_vectors(x: ArrayLike, y: ArrayLike, z: ArrayLike) -> Vectors:
    """Broadcast the coordinates against each other: a row and a column give a grid."""
    return np.stack(np.broadcast_arrays(x, y, z), axis=-1).astype(np.float64)


def normalize_vectors(vectors: Vectors) -> Vectors:
    return vectors / np.linalg.norm(vectors, axis=-1, keepdims=True).clip(1e-9)


def sample_noise(points: Vectors) -> Scalars:
    """Return smooth noise, mostly from -1 to 1, with features about one unit across."""
    coordinates = np.moveaxis(points, -1, 0)
    return ndimage.map_coordinates(_NOISE_LATTICE, coordinates, mode="grid-wrap", prefilter=False)


def sample_vector_noise(points: Vectors) -> Vectors:
    return stack_vectors(*(sample_noise(points + offset) for offset in (0, 11.3, 21.7)))


def sample_creases(points: Vectors) -> Scalars:
    """Return narrow, broken ridges from 0 to about 1, like the creases of cloth."""
    ridges = np.exp(-np.abs(sample_noise(points + 0.5 * sample_vector_noise(points * 0.6))) * 5)
    return ridges * (0.4 + sample_noise(points * 0.8 + 5)).clip(0)


def interpolate_path(control_points: ArrayLike, count: int = 48) -> Vectors:
    """Return a smooth path through `control_points`, which may have any dimension."""
    points = np.array(control_points, np.float64)
    steps = np.linalg.norm(np.diff(points, axis=0), axis=1) ** 0.5
    knots = np.concatenate([[0], np.cumsum(steps)])
    spline = interpolate.CubicSpline(knots, points, bc_type="natural")
    return spline(np.linspace(0, knots[-1], count))
