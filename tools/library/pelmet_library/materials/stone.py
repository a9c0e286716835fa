"""Natural and cast stone, without joints."""

import numpy as np
from numpy.random import Generator

from pelmet_library.images import (
    Field,
    Pixels,
    mix_colors,
    parse_color,
    scale_brightness,
    smoothstep,
)
from pelmet_library.materials.canvas import TileCanvas, scatter_points
from pelmet_library.materials.noise import (
    TILE_X,
    TILE_Y,
    create_cell_edge_distance,
    create_fractal_noise,
    create_noise,
    emboss_field,
    sample_field,
)


def _create_veins(random: Generator, cell_count: int, width: float) -> Field:
    x = TILE_X + 0.026 * create_fractal_noise(random, 2.5, 2.5, falloff=2.05)
    y = TILE_Y + 0.026 * create_fractal_noise(random, 2.5, 2.5, falloff=2.05)
    # An integer shear stretches the cells diagonally and keeps the tile periodic.
    distance = create_cell_edge_distance(random, cell_count, 2 * x + y, x + y)
    local_width = width * np.exp(0.7 * create_fractal_noise(random, 5, 5, falloff=1.8))
    strength = smoothstep(-1.1, 1.2, create_noise(random, 3, 3))
    core = np.exp(-((distance / local_width) ** 2))
    halo = np.exp(-distance / (5 * local_width))
    return strength * (0.62 * core + 0.38 * halo)


def create_marble(
    random: Generator, ground_color: str, vein_color: str, accent_color: str
) -> Pixels:
    clouds = create_fractal_noise(random, 5, 5, falloff=1.35)
    crystals = 1 + 0.22 * create_fractal_noise(random, 50, 50)
    vein_weight = 0.07 + 0.045 * clouds + 0.34 * _create_veins(random, 60, 0.022)
    vein_weight += 0.85 * _create_veins(random, 7, 0.026)
    colors = mix_colors(parse_color(ground_color), parse_color(vein_color), vein_weight * crystals)
    return mix_colors(colors, parse_color(accent_color), 0.6 * _create_veins(random, 12, 0.012))


def create_travertine(random: Generator, light_color: str, dark_color: str) -> Pixels:
    x = TILE_X + 0.005 * create_fractal_noise(random, 3, 4, falloff=2)
    bands = sample_field(create_fractal_noise(random, 14, 0.7, falloff=1.2), x, TILE_Y)
    darkness = 0.42 + 0.19 * bands + 0.07 * create_fractal_noise(random, 50, 25, falloff=1.1)
    colors = mix_colors(parse_color(light_color), parse_color(dark_color), darkness)
    pits = smoothstep(2.1, 2.9, create_fractal_noise(random, 170, 50, falloff=2.4) + 0.45 * bands)
    return scale_brightness(colors, 1 - 0.16 * pits - 0.16 * emboss_field(pits))


def create_honed_stone(random: Generator, light_color: str, dark_color: str) -> Pixels:
    darkness = 0.5 + 0.19 * create_fractal_noise(random, 4, 4, falloff=1.2)
    colors = mix_colors(parse_color(light_color), parse_color(dark_color), darkness)
    inclusions = create_fractal_noise(random, 130, 130, falloff=2.4)
    flecks = smoothstep(2.3, 3, inclusions) - smoothstep(2.2, 3, -inclusions)
    return scale_brightness(colors, 1 + 0.11 * flecks)


def create_terrazzo(random: Generator, ground_color: str, chip_colors: list[str]) -> Pixels:
    canvas = TileCanvas(ground_color)
    sand = random.random(7000) + 1j * random.random(7000)
    chips = scatter_points(random, 900)
    # Early best-candidate points are the furthest apart, so they take the largest chips.
    chip_radii = (0.25 / np.sqrt(np.arange(len(chips)) + 60)).tolist()
    for center, radius in zip([*sand, *chips], [0.0028] * len(sand) + chip_radii, strict=True):
        corner_count = random.integers(4, 8)
        turns = (np.arange(corner_count) + random.uniform(-0.35, 0.35, corner_count)) / corner_count
        outline = np.exp(2j * np.pi * turns) * random.uniform(0.75, 1.1, corner_count)
        outline = outline.real + 1j * outline.imag * random.uniform(0.55, 1)
        outline *= radius * random.uniform(0.5, 1.1) * np.exp(2j * np.pi * random.random())
        color = parse_color(random.choice(chip_colors)) * random.uniform(0.94, 1.05)
        canvas.fill_polygon(center + outline, color, random.uniform(0.7, 1))
    mottling = create_fractal_noise(random, 60, 60, falloff=1)
    return scale_brightness(canvas.get_pixels(), 1 + 0.022 * mottling)
