"""Trowelled plaster and ceramic glaze."""

import numpy as np
from numpy.random import Generator

from pelmet_library.images import Pixels, mix_colors, parse_color, scale_brightness, smoothstep
from pelmet_library.materials.noise import (
    TILE_X,
    TILE_Y,
    create_cell_edge_distance,
    create_fractal_noise,
    create_noise,
    emboss_field,
)

COAT_FREQUENCIES = [(5, 9), (9, 5), (8, 12), (14, 9)]


def create_plaster(random: Generator, color: str, contrast: float) -> Pixels:
    coats = np.zeros_like(TILE_X)
    for frequency_x, frequency_y in COAT_FREQUENCIES:
        # A trowel stroke starts at a sharp edge and thins out.
        stroke = create_fractal_noise(random, frequency_x, frequency_y, falloff=2.1)
        pressure = smoothstep(-0.6, 1.2, create_noise(random, 7, 7))
        coats += smoothstep(0, 0.14, stroke) * np.exp(-stroke.clip(0)) * pressure
    clouds = create_fractal_noise(random, 6, 6, falloff=1.3)
    shading = 1.5 * (coats - coats.mean()) + 0.7 * clouds + 1.6 * emboss_field(coats)
    return scale_brightness(parse_color(color), 1 + contrast * shading)


def create_glaze(random: Generator, thin_color: str, thick_color: str) -> Pixels:
    thickness = 0.5 + 0.2 * create_fractal_noise(random, 3, 2, falloff=2)
    colors = mix_colors(parse_color(thin_color), parse_color(thick_color), thickness)
    crazing = smoothstep(0.09, 0, create_cell_edge_distance(random, 2200, TILE_X, TILE_Y))
    specks = smoothstep(3, 3.8, create_noise(random, 240, 240))
    ripples = emboss_field(create_noise(random, 22, 22))
    return scale_brightness(colors, 1 - 0.05 * crazing - 0.18 * specks + 0.16 * ripples)
