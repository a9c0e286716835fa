"""All-over botanical patterns, as flat artwork for `printing`."""

import numpy as np
from numpy.random import Generator

from pelmet_library.images import Color, Pixels, parse_color
from pelmet_library.materials.canvas import (
    Points,
    TileCanvas,
    create_curve,
    get_tangents,
    scatter_points,
)
from pelmet_library.materials.motifs import (
    create_blade_edges,
    draw_flower,
    draw_frond,
    draw_ginkgo_leaf,
    draw_leaf,
    draw_umbel,
    join_edges,
)

UPWARD_ANGLE = -np.pi / 2
STEM_CANDIDATE_COUNT = 1200


def _create_stem(random: Generator, center: complex, length: float, spread: float) -> Points:
    bend = random.choice([-1, 1]) * random.uniform(0.5, 1.1)
    angle = UPWARD_ANGLE + random.uniform(-spread, spread) - bend / 2
    stem = create_curve(0, angle, length, bend, random.normal(0, 0.15), count=160)
    return stem - stem.mean() + center


def _scatter_stems(random: Generator, count: int, length: float, spread: float) -> list[Points]:
    """Choose the stems that leave the smallest gaps, since a gap shows in every repeat."""
    centers = random.random(STEM_CANDIDATE_COUNT) + 1j * random.random(STEM_CANDIDATE_COUNT)
    candidates = np.array([_create_stem(random, center, length, spread) for center in centers])
    steps = np.linspace(0, 1, 24, endpoint=False)
    offsets = candidates[:, 8::16, None] - (steps + 1j * steps[:, None]).ravel()
    distances = np.abs(offsets - offsets.round()).min(1)
    gaps = np.ones(distances.shape[1])
    stems = []
    for _ in range(count):
        index = (np.minimum(gaps, distances) ** 3).sum(1).argmin()
        gaps = np.minimum(gaps, distances[index])
        stem = candidates[index]
        # Leaves point forwards, so the stem starts behind the area that they cover.
        stems.append(stem - 0.14 * (stem[-1] - stem[0]))
    return stems


def _tint_ground(ground_color: str, ink_color: str, strength: float) -> Color:
    return parse_color(ground_color) * (1 - strength) + parse_color(ink_color) * strength


def _draw_background_sprigs(canvas: TileCanvas, random: Generator, color: Color) -> None:
    for center in scatter_points(random, 130):
        stem = _create_stem(random, center, 0.1, np.pi)[::16]
        canvas.stroke_path(stem, color, 0.001)
        for index, tangent in enumerate(get_tangents(stem)):
            angle = np.angle(tangent) + 0.75 * (-1) ** index
            midrib = create_curve(stem[index], angle, 0.024, random.normal(0, 0.4), count=9)
            canvas.fill_polygon(join_edges(*create_blade_edges(midrib, 0.0042)), color)


def _draw_bough(
    canvas: TileCanvas,
    random: Generator,
    stem: Points,
    leaf_size: tuple[float, float],
    leaf_colors: list[str],
    line_color: Color,
) -> None:
    leaf_length, leaf_half_width = leaf_size
    angles = np.angle(get_tangents(stem))
    canvas.stroke_path(stem[::4], line_color, 0.0042)
    canvas.stroke_path(stem[::4], parse_color(leaf_colors[0]), 0.0022)
    for leaf_index, index in enumerate(range(len(stem) - 4, 10, -13)):
        side = 0 if leaf_index == 0 else (-1) ** leaf_index
        scale = random.uniform(0.78, 1.15)
        angle = angles[index] + side * random.uniform(0.6, 1)
        midrib = create_curve(
            stem[index], angle, leaf_length * scale, random.normal(-0.4 * side, 0.35)
        )
        color = parse_color(random.choice(leaf_colors))
        draw_leaf(canvas, midrib, leaf_half_width * scale, color, line_color)


def create_willow(
    random: Generator, ground_color: str, leaf_colors: list[str], line_color: str
) -> Pixels:
    canvas = TileCanvas(ground_color)
    _draw_background_sprigs(canvas, random, _tint_ground(ground_color, leaf_colors[0], 0.3))
    for stem in _scatter_stems(random, 32, 0.38, 1):
        _draw_bough(canvas, random, stem, (0.1, 0.0115), leaf_colors, parse_color(line_color))
    return canvas.get_pixels()


def create_flower_garden(
    random: Generator,
    ground_color: str,
    leaf_colors: list[str],
    flower_colors: list[tuple[str, str]],
) -> Pixels:
    """Each entry of `flower_colors` is a petal colour and a line colour."""
    canvas = TileCanvas(ground_color)
    leaf_line_color = parse_color(leaf_colors[0]) * 0.5
    _draw_background_sprigs(canvas, random, _tint_ground(ground_color, leaf_colors[0], 0.36))
    for stem in _scatter_stems(random, 44, 0.28, np.pi):
        _draw_bough(canvas, random, stem, (0.068, 0.013), leaf_colors, leaf_line_color)

    large_flower_count, small_flower_count = 10, 14
    centers = scatter_points(random, 64)
    for center in centers[large_flower_count + small_flower_count :]:
        angle = random.uniform(0, 2 * np.pi)
        for spread in np.linspace(-0.7, 0.7, 6):
            stalk = create_curve(center, angle + spread / 2, random.uniform(0.02, 0.05), spread)
            canvas.stroke_path(stalk, parse_color(leaf_colors[-1]), 0.001)
            canvas.fill_circle(stalk[-1], 0.0052, parse_color(flower_colors[-1][1]))
            canvas.fill_circle(stalk[-1] - 0.0007j, 0.004, parse_color(flower_colors[-1][0]))
    for index, center in enumerate(centers[: large_flower_count + small_flower_count]):
        radius = (0.088 if index < large_flower_count else 0.043) * random.uniform(0.85, 1.12)
        petal_color, line_color = map(parse_color, flower_colors[index % len(flower_colors)])
        draw_flower(canvas, random, center, radius, petal_color, line_color)
    return canvas.get_pixels()


def create_ferns(random: Generator, ground_color: str, layer_colors: list[str]) -> Pixels:
    canvas = TileCanvas(ground_color)
    stems = np.array(_scatter_stems(random, 8 * len(layer_colors), 0.36, 0.8))[::-1]
    for color, layer in zip(layer_colors, np.split(stems, len(layer_colors)), strict=True):
        for rachis in layer:
            draw_frond(canvas, random, rachis, parse_color(color))
    return canvas.get_pixels()


def create_cow_parsley(random: Generator, ground_color: str, ink_color: str) -> Pixels:
    canvas = TileCanvas(ground_color)
    for rachis in _scatter_stems(random, 24, 0.3, 0.7):
        draw_frond(canvas, random, rachis, parse_color(ground_color) * 0.93)
    heads = scatter_points(random, 40)[::-1]
    for head, prominence in zip(heads, np.linspace(0.25, 1, len(heads)), strict=True):
        stem = _create_stem(random, 0, 0.27, 0.25)[::4]
        color = _tint_ground(ground_color, ink_color, prominence)
        draw_umbel(canvas, random, stem - stem[-1] + head, 0.045 + 0.06 * prominence, color)
    return canvas.get_pixels()


def create_ginkgo(random: Generator, ground_color: str, leaf_colors: list[str]) -> Pixels:
    canvas = TileCanvas(ground_color)
    centers = scatter_points(random, 84)[::-1]
    for center, radius in zip(centers, np.linspace(0.06, 0.125, len(centers)), strict=True):
        color = parse_color(random.choice(leaf_colors))
        draw_ginkgo_leaf(canvas, random, center, radius, color, parse_color(ground_color))
    return canvas.get_pixels()
