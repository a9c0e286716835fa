"""Paintings and rug designs. Each fills one image and does not repeat."""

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
from pelmet_library.materials.canvas import TileCanvas, create_curve
from pelmet_library.materials.motifs import draw_frond
from pelmet_library.materials.noise import TILE_X, TILE_Y, create_fractal_noise, create_noise

# The colour, mean height and relief of each wash, from the horizon to the foreground.
LANDSCAPE_WASHES = [
    ("#a9b0aa", 0.46, 0.03),
    ("#77837a", 0.54, 0.026),
    ("#3f4a42", 0.62, 0.016),
    ("#c2a571", 0.67, 0.014),
    ("#9a6846", 0.78, 0.024),
    ("#5d5b42", 0.88, 0.026),
]


def _calculate_border_distance() -> Field:
    return 0.5 - np.maximum(np.abs(TILE_X - 0.5), np.abs(TILE_Y - 0.5))


def create_landscape_painting(random: Generator) -> Pixels:
    clouds = 0.4 + 0.28 * create_fractal_noise(random, 2, 4, falloff=1.8) - 0.6 * TILE_Y
    painting = mix_colors(parse_color("#e7dfcf"), parse_color("#aab2b0"), clouds)
    for color, height, relief in LANDSCAPE_WASHES:
        ridge = create_fractal_noise(random, 1.3, 1.3, falloff=2.3)[:1]
        brush_marks = create_fractal_noise(random, 4, 22, falloff=1.5)
        depth = TILE_Y - height - relief * (ridge - ridge.mean()) + 0.004 * brush_marks
        coverage = smoothstep(0, 0.012, depth) * (0.9 - 1.6 * depth + 0.13 * brush_marks)
        painting = mix_colors(painting, parse_color(color), coverage)
    return scale_brightness(painting, 1 + 0.018 * create_fractal_noise(random, 40, 120))


def create_fern_study(random: Generator) -> Pixels:
    canvas = TileCanvas("#e4dac3")
    draw_frond(
        canvas,
        random,
        create_curve(0.5 + 0.78j, -1.75, 0.46, -0.5, count=160),
        parse_color("#a3a783"),
    )
    draw_frond(
        canvas,
        random,
        create_curve(0.48 + 0.8j, -1.62, 0.62, 0.55, count=160),
        parse_color("#485f42"),
    )
    paper = scale_brightness(canvas.get_pixels(), 1 + 0.012 * create_fractal_noise(random, 6, 6))
    distance = _calculate_border_distance()
    bevelled = scale_brightness(paper, 1 - 0.2 * smoothstep(0.137, 0.13, distance))
    return mix_colors(bevelled, parse_color("#f1eee6"), smoothstep(0.131, 0.129, distance))


def create_mirror_reflection() -> Pixels:
    wall = mix_colors(parse_color("#e6e8e5"), parse_color("#adb0ab"), 0.6 * TILE_X + 0.5 * TILE_Y)
    # Level lines on the reflected side wall converge towards the right.
    level = (TILE_Y - 0.62) / (1.25 - TILE_X)
    wall = scale_brightness(wall, 1 + 0.08 * smoothstep(0.68, 0.72, TILE_X))
    window = smoothstep(0.47, 0.44, TILE_X) * smoothstep(0.4, 0.37, np.abs(level + 0.07))
    panes = smoothstep(0, 0.03, np.abs(TILE_X - 0.26))
    panes *= smoothstep(0, 0.025, np.abs((level + 0.07) % 0.26 - 0.13))
    return mix_colors(wall, parse_color("#fbfeff"), window * (0.3 + 0.7 * panes))


def create_lattice_rug(random: Generator) -> Pixels:
    x = TILE_X + 0.004 * create_noise(random, 9, 9) + 0.0022 * create_noise(random, 190, 150)
    y = TILE_Y + 0.005 * create_noise(random, 9, 9)
    distance = np.abs(np.abs(x * 6 % 1 - 0.5) + np.abs(y * 3 % 1 - 0.5) - 0.5)
    lines = smoothstep(0.04, 0.012, distance) * (0.72 + 0.16 * create_noise(random, 70, 70))
    colors = mix_colors(parse_color("#e2dacb"), parse_color("#5d5348"), lines)
    return scale_brightness(colors, 1 + 0.05 * create_fractal_noise(random, 150, 100, falloff=2))


def create_jute_rug(random: Generator) -> Pixels:
    braids = np.sin(2 * np.pi * TILE_Y * 60) * np.sin(2 * np.pi * TILE_X * 100)
    fibres = create_noise(random, 12, 130) + create_noise(random, 200, 200)
    border = smoothstep(0.016, 0.013, np.abs(_calculate_border_distance() - 0.06))
    colors = mix_colors(parse_color("#c9b99c"), parse_color("#877359"), 0.8 * border)
    return scale_brightness(colors, 1 + 0.11 * braids + 0.045 * fibres)


def create_kilim_rug(random: Generator) -> Pixels:
    # Flat weaving quantises diagonals into steps.
    x, y = np.floor(TILE_X * 200) / 200, np.floor(TILE_Y * 96) / 96
    band_position = np.abs(x * 5 % 1 - 0.5)
    diamond = band_position * 1.5 + np.abs(y * 4 % 1 - 0.5)
    colors = parse_color("#a5674b")
    for radius, color in (
        (0.46, "#dccfb6"),
        (0.38, "#414d58"),
        (0.24, "#c39f68"),
        (0.1, "#dccfb6"),
    ):
        colors = mix_colors(colors, parse_color(color), smoothstep(radius + 0.01, radius, diamond))
    for start, color in ((0.37, "#dccfb6"), (0.41, "#74473a"), (0.47, "#c39f68")):
        colors = mix_colors(
            colors, parse_color(color), smoothstep(start, start + 0.004, band_position)
        )
    faded = mix_colors(
        colors, parse_color("#c9b69c"), 0.16 + 0.09 * create_fractal_noise(random, 50, 4)
    )
    return scale_brightness(faded, 1 + 0.05 * create_noise(random, 320, 120))
