"""Catalogue pictures of wall coverings and hard finishes. `span` is their width in tiles."""

import numpy as np
from numpy.random import Generator

from pelmet_library.images import Pixels, apply_light, mix_colors, parse_color, smoothstep
from pelmet_library.materials.noise import create_fractal_noise, sample_field
from pelmet_library.pictures.shading import (
    LIGHT_FALLOFF,
    PICTURE_X,
    PICTURE_Y,
    calculate_highlight,
    calculate_light,
    sample_tile,
)


def create_flat_picture(random: Generator, tile: Pixels, span: float = 0.7) -> Pixels:
    """Show the surface under a soft diagonal band of daylight."""
    band_distance = np.abs(PICTURE_X - 0.6 * PICTURE_Y - random.uniform(0.05, 0.2))
    daylight = 0.88 + 0.17 * smoothstep(0.45, 0.2, band_distance)
    colors = sample_tile(tile, PICTURE_X * span, PICTURE_Y * span)
    return apply_light(colors, daylight * LIGHT_FALLOFF)


def create_roll_picture(random: Generator, tile: Pixels, span: float = 0.8) -> Pixels:
    """Show a roll that lies on its own unrolled sheet."""
    roll_radius = 0.105
    across = PICTURE_X * 0.985 + PICTURE_Y * 0.174 - 0.92
    along = PICTURE_Y * 0.985 - PICTURE_X * 0.174
    gap = (np.abs(across) - roll_radius).clip(0)
    shadow = np.where(across > 0, 0.75 * np.exp(-gap / 0.09), 0.55 * np.exp(-gap / 0.022))
    sheet = apply_light(sample_tile(tile, PICTURE_X * span, PICTURE_Y * span), 1 - shadow)

    angle = np.arcsin((across / roll_radius).clip(-1, 1))
    roll = sample_tile(tile, angle * roll_radius * span + random.random(), along * span)
    roll = apply_light(roll, 0.3 + 0.85 * np.cos(angle + 0.45).clip(0))
    roll += 0.04 * np.exp(-(((angle + 0.4) / 0.3) ** 2))[..., None]
    coverage = smoothstep(roll_radius, roll_radius - 0.002, np.abs(across))
    return apply_light(mix_colors(sheet, roll, coverage), LIGHT_FALLOFF)


def create_laid_picture(
    random: Generator,
    tile: Pixels,
    piece_size: tuple[float, float],
    joint_color: str,
    joint_width: float = 0.004,
    stagger: float = 0,
    tone_variation: float = 0.07,
    unevenness: float = 0,
    span: float = 0.7,
) -> Pixels:
    """Show boards or tiles laid in columns. Sizes are in picture widths."""
    piece_width, piece_length = piece_size
    column = PICTURE_X / piece_width + 0.5
    row = PICTURE_Y / piece_length + 0.5 + stagger * np.floor(column)
    column_index, row_index = column.astype(np.int32), row.astype(np.int32)
    piece_values = random.random((4, column_index.max() + 1, row_index.max() + 1), np.float32)
    offset_x, offset_y, tone, tilt = piece_values[:, column_index, row_index]
    x, y = PICTURE_X * span + offset_x, PICTURE_Y * span + offset_y
    colors = apply_light(sample_tile(tile, x, y), 1 + tone_variation * (2 * tone - 1))

    ripples = unevenness * sample_field(create_fractal_noise(random, 9, 9, falloff=3.8), x, y)
    distance_x = (0.5 - np.abs(column % 1 - 0.5)) * piece_width
    distance_y = (0.5 - np.abs(row % 1 - 0.5)) * piece_length
    edge_distance = np.minimum(distance_x, distance_y) - joint_width / 2 + 0.8 * ripples
    face = smoothstep(-0.001, 0.001, edge_distance)
    slope = 9 * unevenness * (tilt - 0.3) * (column % 1 - 0.5)
    bevel = smoothstep(-joint_width, 2 * joint_width, edge_distance)
    height = bevel * (0.6 * joint_width + ripples + slope)
    picture = apply_light(
        mix_colors(parse_color(joint_color), colors, face), calculate_light(0.6 * height)
    )
    reflection = smoothstep(0.25, 0.7, calculate_highlight(1.6 * height, 22)) * face
    return mix_colors(picture, parse_color("#ffffff"), 220 * unevenness * reflection)
