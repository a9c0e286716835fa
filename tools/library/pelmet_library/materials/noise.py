"""Periodic noise. Frequencies are in cycles per tile, and every result tiles seamlessly."""

from collections.abc import Callable

import numpy as np
from numpy.random import Generator
from scipy import fft, ndimage
from scipy.spatial import KDTree

from pelmet_library.images import Field, Pixels, create_coordinates

TileFactory = Callable[[Generator], Pixels]

TILE_SIZE_PX = 1536
TILE_X, TILE_Y = create_coordinates(TILE_SIZE_PX)

_FREQUENCY_X = fft.rfftfreq(TILE_SIZE_PX, 1 / TILE_SIZE_PX).astype(np.float32)[None, :]
_FREQUENCY_Y = fft.fftfreq(TILE_SIZE_PX, 1 / TILE_SIZE_PX).astype(np.float32)[:, None]


def _synthesize_noise(random: Generator, amplitude: Field) -> Field:
    components = random.standard_normal((*amplitude.shape, 2), np.float32)
    spectrum = components.view(np.complex64)[..., 0] * np.where(amplitude > 1e-9, amplitude, 0)
    spectrum[0, 0] = 0
    noise = fft.irfft2(spectrum)
    return noise / noise.std()


def create_noise(random: Generator, frequency_x: float, frequency_y: float) -> Field:
    """Return smooth noise with mean 0 and standard deviation 1."""
    radius_squared = (_FREQUENCY_X / frequency_x) ** 2 + (_FREQUENCY_Y / frequency_y) ** 2
    return _synthesize_noise(random, np.exp(-radius_squared.clip(0, 40)))


def create_fractal_noise(
    random: Generator, frequency_x: float, frequency_y: float, falloff: float = 1.4
) -> Field:
    """Return noise whose amplitude above the given frequencies decays by the power `falloff`."""
    radius_squared = (_FREQUENCY_X / frequency_x) ** 2 + (_FREQUENCY_Y / frequency_y) ** 2
    return _synthesize_noise(random, (1 + radius_squared) ** (-falloff / 2))


def sample_field(field: Field, x: Field, y: Field) -> Field:
    """Sample a periodic field at coordinates given in tiles."""
    size_px = len(field)
    coordinates = [y % 1 * size_px - 0.5, x % 1 * size_px - 0.5]
    return ndimage.map_coordinates(field, coordinates, order=1, mode="grid-wrap")


def create_cell_edge_distance(random: Generator, cell_count: int, x: Field, y: Field) -> Field:
    """Return the distance from each (x, y) to a Voronoi cell edge, in cell diameters."""
    # SciPy's stubs reject the documented scalar `boxsize`.
    tree = KDTree(random.random((cell_count, 2)), boxsize=1)  # type: ignore[call-overload]
    distances, _ = tree.query(np.dstack(create_coordinates(TILE_SIZE_PX // 2)), k=2)
    edge_distance = (distances[..., 1] - distances[..., 0]) * cell_count**0.5
    return sample_field(edge_distance.astype(np.float32), x, y)


def blur_field(field: Field, sigma_px: float) -> Field:
    return ndimage.gaussian_filter(field, sigma_px, mode="wrap", truncate=3)


def emboss_field(height: Field) -> Field:
    """Return the change in brightness of `height` under light from the top left."""
    slope_x = np.roll(height, -1, 1) - np.roll(height, 1, 1)
    slope_y = np.roll(height, -1, 0) - np.roll(height, 1, 0)
    return (slope_x + slope_y) / 2
