"""Pebble-grain leather."""

from numpy.random import Generator

from pelmet_library.images import Pixels, parse_color, scale_brightness, smoothstep
from pelmet_library.materials.noise import (
    TILE_X,
    TILE_Y,
    create_cell_edge_distance,
    create_fractal_noise,
    create_noise,
    emboss_field,
)


def create_leather(random: Generator, color: str) -> Pixels:
    x = TILE_X + 0.0014 * create_noise(random, 50, 50)
    y = TILE_Y + 0.0014 * create_noise(random, 50, 50)
    grain = smoothstep(0, 0.5, create_cell_edge_distance(random, 14000, x, y))
    creases = smoothstep(0, 0.09, create_cell_edge_distance(random, 500, x, y))
    height = grain * (0.6 + 0.4 * creases)
    patina = create_fractal_noise(random, 7, 7)
    shading = 0.07 * (height - height.mean()) + 0.16 * emboss_field(height) + 0.028 * patina
    return scale_brightness(parse_color(color), 1 + shading)
