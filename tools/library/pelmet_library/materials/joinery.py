"""Wall and ceiling linings whose relief is part of the texture."""

import numpy as np
from numpy.random import Generator

from pelmet_library.images import (
    Pixels,
    mix_colors,
    parse_color,
    scale_brightness,
    smoothstep,
)
from pelmet_library.materials.noise import (
    TILE_SIZE_PX,
    TILE_X,
    TILE_Y,
    TileFactory,
    blur_field,
    create_fractal_noise,
    create_noise,
    emboss_field,
)

# The moulding's section: distance from the panel's edge in panel widths, and height.
MOULDING_DISTANCES = [0, 0.1, 0.106, 0.118, 0.13, 0.15, 0.156, 0.2, 0.235, 0.24]
MOULDING_HEIGHTS = [1, 1, 0.8, 0.88, 0.6, 0.25, 0, 0, 0.25, 0.36]


def _cut_boards(random: Generator, timber: Pixels, board_count: int) -> Pixels:
    boards = np.split(timber, board_count, axis=1)
    shuffled_boards = [
        np.roll(boards[index], random.integers(TILE_SIZE_PX), 0) * random.uniform(0.96, 1.04)
        for index in random.permutation(board_count)
    ]
    return np.hstack(shuffled_boards)


def create_slats(random: Generator, create_timber: TileFactory, slat_count: int) -> Pixels:
    offset = TILE_X * slat_count % 1 - 0.5
    edge_light = -np.sign(offset) * smoothstep(0.26, 0.35, np.abs(offset))
    boards = _cut_boards(random, create_timber(random), slat_count)
    slats = scale_brightness(boards, 1 + 0.2 * edge_light)
    felt = scale_brightness(parse_color("#26211d"), 1 + 0.1 * create_noise(random, 400, 400))
    return mix_colors(slats, felt, smoothstep(0.34, 0.39, np.abs(offset)))


def create_tongue_and_groove(random: Generator, create_timber: TileFactory) -> Pixels:
    board_count = 12
    # The half-board shift keeps the grooves off the tile's edge.
    height = smoothstep(0.005, 0.05, np.abs(TILE_X * board_count % 1 - 0.5))
    shading = 0.76 + 0.24 * height + 0.3 * emboss_field(height)
    return scale_brightness(create_timber(random), shading)


def create_fluting(random: Generator, create_surface: TileFactory, flute_count: int) -> Pixels:
    offset = (TILE_X * flute_count + 0.5) % 1 * 2 - 1
    slope = offset * smoothstep(1, 0.86, np.abs(offset))
    return scale_brightness(create_surface(random), 0.94 + 0.11 * slope + 0.08 * offset**2)


def create_panelling(random: Generator, color: str) -> Pixels:
    panel_count = 2
    distance_x = 0.5 - np.abs(TILE_X * panel_count % 1 - 0.5)
    distance_y = 0.5 - np.abs(TILE_Y * panel_count % 1 - 0.5)
    height = np.interp(np.minimum(distance_x, distance_y), MOULDING_DISTANCES, MOULDING_HEIGHTS)
    height = blur_field(height.astype(np.float32), 1)
    shadow = (np.roll(blur_field(height, 9), (12, 7), (0, 1)) - height).clip(0)
    brush_marks = create_noise(random, 400, 14)
    shading = 0.97 + 0.03 * height + 2.6 * emboss_field(height) - 0.17 * shadow
    return scale_brightness(parse_color(color), shading + 0.005 * brush_marks)


def create_painted_brick(random: Generator, color: str) -> Pixels:
    course_count, bricks_per_course = 16, 5
    course_index = (TILE_Y * course_count).astype(np.int32)
    position = (TILE_X * bricks_per_course + 0.25 + course_index % 2 / 2) % bricks_per_course
    distance_x = (0.5 - np.abs(position % 1 - 0.5)) / bricks_per_course
    distance_y = (0.5 - np.abs(TILE_Y * course_count % 1 - 0.5)) / course_count
    chips = 0.0011 * create_fractal_noise(random, 26, 26, falloff=1.8)
    face = smoothstep(0.002, 0.007, np.minimum(distance_x, distance_y) + chips)
    height = face + 0.12 * create_fractal_noise(random, 40, 60, falloff=1.8)
    tones = random.normal(0, 0.02, (course_count, bricks_per_course))
    brick_tone = tones[course_index, position.astype(np.int32)]
    shading = 0.88 + face * (0.12 + brick_tone) + 0.45 * emboss_field(height)
    return scale_brightness(parse_color(color), shading)
