"""Geometric patterns, as flat artwork for `printing`."""

import numpy as np
from numpy.random import Generator

from pelmet_library.images import Pixels, mix_colors, parse_color, smoothstep
from pelmet_library.materials.noise import TILE_X, TILE_Y, create_fractal_noise, create_noise


def create_ikat(random: Generator, ground_color: str, ink_color: str, accent_color: str) -> Pixels:
    # Each bundle of dyed warp threads slips along its length, which feathers the edges.
    bundle_count = 192
    bundle_index = (TILE_X * bundle_count).astype(np.int32)
    slip = random.normal(0, 0.004, bundle_count).astype(np.float32)[bundle_index]
    y = TILE_Y + slip + 0.005 * create_noise(random, 500, 5)
    distance = np.abs(TILE_X * 3 % 1 - 0.5) + np.abs(y * 2 % 1 - 0.5)
    ring = np.abs(distance - 0.5)
    ink_weight = smoothstep(0.075, 0.055, np.abs(ring - 0.13)) + smoothstep(0.41, 0.43, ring)
    accent_weight = smoothstep(0.055, 0.035, np.abs(ring - 0.31))
    colors = mix_colors(parse_color(ground_color), parse_color(accent_color), accent_weight)
    dye_strength = 0.9 + 0.07 * create_noise(random, 300, 8)
    return mix_colors(colors, parse_color(ink_color), ink_weight * dye_strength)


def create_ogee_trellis(random: Generator, ground_color: str, ink_color: str) -> Pixels:
    x = (TILE_X + 0.0006 * create_noise(random, 40, 40)) * 4
    y = TILE_Y * 3
    wave = 0.215 * np.cos(2 * np.pi * y)
    slope = np.hypot(1, np.sin(2 * np.pi * y))
    distance = np.abs(np.abs(x % 1 - 0.5) - 0.25 - wave) / slope
    ink_weight = smoothstep(0.014, 0.009, np.abs(distance - 0.026))
    for offset in (0, 0.5):
        point = ((x + offset) % 1 - 0.5) + 1j * ((y + offset + 0.5) % 1 - 0.5)
        petal_radius = 0.16 * np.abs(np.cos(4 * np.angle(point))) ** 0.5
        rosette = smoothstep(0, 0.012, petal_radius - np.abs(point))
        ink_weight += rosette * smoothstep(0.008, 0.014, np.abs(np.abs(point) - 0.038))
    return mix_colors(parse_color(ground_color), parse_color(ink_color), ink_weight)


def create_fans(random: Generator, ground_color: str, ink_color: str) -> Pixels:
    fans_per_row = 4
    x, y = TILE_X * fans_per_row, TILE_Y * fans_per_row + 0.25
    row_index = np.floor(y * 2)
    # Rows of discs overlap like scales: a pixel belongs to the next row's disc if it is inside it.
    upper = ((x + row_index / 2) % 1 - 0.5) + 1j * (y - row_index / 2)
    lower = ((x + (row_index + 1) / 2) % 1 - 0.5) + 1j * (y - (row_index + 1) / 2)
    point = np.where(np.abs(lower) < 0.5, lower, upper)
    from_base = point - 0.5j
    ray_spacing = 0.105
    ray_phase = (np.angle(from_base * 1j) / ray_spacing + 0.5) % 1 - 0.5
    rays = smoothstep(0.0075, 0.003, np.abs(ray_phase) * ray_spacing * np.abs(from_base))
    radius = np.abs(point)
    rims = smoothstep(0.48, 0.485, radius) + smoothstep(0.007, 0.003, np.abs(radius - 0.445))
    lustre = 0.8 + 0.1 * create_fractal_noise(random, 5, 5)
    ink_weight = np.maximum(rims, rays * (radius < 0.445)) * lustre
    return mix_colors(parse_color(ground_color), parse_color(ink_color), ink_weight)


def create_brushed_stripe(random: Generator, ground_color: str, ink_color: str) -> Pixels:
    x = TILE_X + 0.0008 * create_fractal_noise(random, 12, 8, falloff=1.7)
    distance = np.abs(x * 5 % 1 - 0.5)
    stripes = smoothstep(0.21, 0.2, distance) + smoothstep(0.016, 0.008, np.abs(distance - 0.27))
    bristles = 0.78 + 0.11 * create_fractal_noise(random, 120, 2.5, falloff=1.2)
    return mix_colors(parse_color(ground_color), parse_color(ink_color), stripes * bristles)
