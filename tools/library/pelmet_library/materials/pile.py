"""Fabrics whose surface is pile or loops."""

import numpy as np
from numpy.random import Generator

from pelmet_library.images import Pixels, parse_color, scale_brightness
from pelmet_library.materials.noise import (
    TILE_X,
    TILE_Y,
    create_fractal_noise,
    create_noise,
    emboss_field,
    sample_field,
)


def create_velvet(random: Generator, color: str, crush: float = 0.03) -> Pixels:
    x = TILE_X + 0.012 * create_noise(random, 7, 7)
    y = TILE_Y + 0.012 * create_noise(random, 7, 7)
    pile_direction = sample_field(create_fractal_noise(random, 22, 10), x, y)
    tufts = create_noise(random, 420, 260)
    return scale_brightness(parse_color(color), 1 + crush * pile_direction + 0.028 * tufts)


def create_boucle(random: Generator, color: str) -> Pixels:
    # The contour lines of smooth noise form closed curls.
    loops = np.exp(-(((create_noise(random, 105, 105) - 0.5) / 0.7) ** 2))
    height = 0.75 * loops + 0.2 * create_noise(random, 60, 70)
    fibres = create_noise(random, 500, 500)
    shading = 0.17 * (height - height.mean()) + 0.3 * emboss_field(height) + 0.016 * fibres
    return scale_brightness(parse_color(color), 1 + shading)
