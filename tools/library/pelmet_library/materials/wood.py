"""Flat-sawn timber with its grain along the tile's height."""

import numpy as np
from numpy.random import Generator

from pelmet_library.images import Pixels, mix_colors, parse_color, scale_brightness, smoothstep
from pelmet_library.materials.noise import (
    TILE_X,
    TILE_Y,
    create_fractal_noise,
    create_noise,
    sample_field,
)

RINGS_PER_TILE = 84


def create_wood(random: Generator, light_color: str, dark_color: str) -> Pixels:
    # Where the noise gradient cancels the ring gradient, the rings open into cathedral arches.
    rings = TILE_X * RINGS_PER_TILE + 4.2 * create_noise(random, 7, 1.3)
    rings += 0.3 * create_noise(random, 26, 6) + 0.09 * create_noise(random, 260, 26)
    phase = rings - np.floor(rings)
    earlywood = smoothstep(0.3, 0.88, phase) * smoothstep(1, 0.88, phase)

    x = TILE_X + 0.004 * create_noise(random, 6, 2.5)
    streaks = sample_field(create_fractal_noise(random, 26, 1.2, falloff=1.25), x, TILE_Y)
    pores = smoothstep(0.5, 2, sample_field(create_noise(random, 620, 42), x, TILE_Y))
    ring_contrast = 0.26 + 0.07 * create_noise(random, 10, 3)
    darkness = 0.27 + 0.115 * streaks + earlywood * ring_contrast + pores * (0.16 + 0.4 * earlywood)
    colors = mix_colors(parse_color(light_color), parse_color(dark_color), darkness)
    return scale_brightness(colors, 1 + 0.016 * create_noise(random, 9, 3))
