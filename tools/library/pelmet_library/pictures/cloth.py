"""Catalogue pictures of draped, hanging and padded cloth."""

import numpy as np
from numpy.random import Generator

from pelmet_library.images import Field, Pixels, apply_light, mix_colors, parse_color, smoothstep
from pelmet_library.pictures.shading import (
    PICTURE_X,
    PICTURE_Y,
    calculate_highlight,
    calculate_light,
    calculate_normals,
    sample_tile,
)


def _create_folds(random: Generator) -> Field:
    """Return the height of folds that fan out from a point beyond the top right corner."""
    offset_x, offset_y = PICTURE_X - random.uniform(0.75, 1.1), PICTURE_Y + 0.62
    radius = np.hypot(offset_x, offset_y)
    angle = np.arctan2(offset_x, offset_y) + random.uniform(0.06, 0.24) * (radius - 1) ** 2
    phases = random.uniform(0, 2 * np.pi, 4).tolist()
    fold = 15 * angle + 0.7 * np.sin(8 * angle + 1.5 * radius + phases[0]) + phases[1]
    # Crests are round and valleys are tight, and each fold leans away from the light.
    profile = np.sqrt(np.sin(fold + 0.22 * np.cos(2 * fold)) ** 2 + 0.1) - 0.75
    depth = 0.085 * radius * (0.85 + 0.25 * np.sin(6 * angle - 2.2 * radius + phases[2]))
    return depth * profile + 0.018 * np.sin(7 * angle + radius + phases[3])


def create_drape_picture(
    random: Generator, tile: Pixels, span: float = 0.62, sheen: float = 0
) -> Pixels:
    """`span` is the picture's width in tiles; `sheen` brightens cloth seen at a grazing angle."""
    height = _create_folds(random)
    x = PICTURE_X + 0.2 * PICTURE_Y - 0.12 * height
    y = PICTURE_Y - 0.2 * PICTURE_X + 0.36 * height
    colors = sample_tile(tile, x * span, y * span)
    grazing = sheen * (1 - calculate_normals(height)[..., 2] ** 2)
    colors = apply_light(colors, 1 - 0.35 * sheen + 1.7 * grazing) + 0.11 * grazing[..., None]
    light = 0.94 * calculate_light(height)
    # Light that bounces between the folds tints their shadows with the cloth's own colour.
    tint = (colors / colors.max(2, keepdims=True)) ** (0.5 * (1 - light).clip(0))[..., None]
    return apply_light(colors * tint, light)


def create_sheer_picture(random: Generator, tile: Pixels) -> Pixels:
    """Show two overlapping panels in front of a darker wall."""
    picture = mix_colors(parse_color("#b5ab9c"), parse_color("#857b6e"), PICTURE_Y)
    for edge_x in (0.9, 0.56):
        phases = random.uniform(0, 2 * np.pi, 3).tolist()
        x = PICTURE_X * (1.12 - 0.2 * PICTURE_Y) + 0.022 * np.sin(3.2 * PICTURE_Y + phases[0])
        fold = 34 * x + 1.5 * np.sin(11 * x + PICTURE_Y + phases[1]) + phases[2]
        colors = sample_tile(tile, 0.6 * x + 0.003 * np.sin(2 * fold), 0.6 * PICTURE_Y)
        thread_density = 1 + 4.5 * (colors.mean(2) / tile.mean() - 1)
        path_length = np.hypot(1, 2.2 * np.cos(fold) ** 3)
        opacity = 1 - np.exp(-0.62 * thread_density.clip(0.2) * path_length)
        hem = smoothstep(edge_x - 0.034, edge_x - 0.03, x)
        opacity = (opacity + 0.55 * hem * (1 - opacity)) * smoothstep(edge_x + 0.002, edge_x, x)
        picture = mix_colors(picture, apply_light(colors, 1 + 0.2 * np.cos(fold - 1)), opacity)
    return picture


def create_padded_picture(random: Generator, tile: Pixels, gloss: float = 0) -> Pixels:
    """Show the finish upholstered in vertical channels."""
    position = PICTURE_X * 3 + 0.5
    offset = np.abs(position % 1 * 2 - 1)
    phase = 70 * PICTURE_Y + 4 * np.sin(17 * PICTURE_Y + 2 * np.floor(position))
    puckers = 0.0011 * np.sin(phase + random.uniform(0, 6)) * offset**5
    height = 0.075 * (1.01 - offset**2.6) ** 0.6 + puckers
    colors = sample_tile(tile, 0.7 * PICTURE_X + 0.37 * np.floor(position), 0.7 * PICTURE_Y)
    highlight = gloss * calculate_highlight(height + 0.004 * colors.mean(2), 26)
    return apply_light(colors, calculate_light(height)) + highlight[..., None]
