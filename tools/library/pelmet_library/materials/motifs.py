"""Leaves and flowers in the manner of an engraved botanical plate."""

import numpy as np
from numpy.random import Generator

from pelmet_library.images import Color
from pelmet_library.materials.canvas import Points, TileCanvas, create_curve, get_tangents

HAIRLINE_WIDTH = 0.0007
GOLDEN_ANGLE = np.pi * (3 - 5**0.5)


def create_blade_edges(
    midrib: Points, half_width: float, taper: float = 0.8, pointedness: float = 0.95
) -> tuple[Points, Points]:
    """Return both edges of a blade. A `taper` below 1 moves its widest point towards the base."""
    progress = np.linspace(0, 1, len(midrib))
    profile = np.abs(np.sin(np.pi * progress**taper)) ** pointedness
    offsets = 1j * get_tangents(midrib) * half_width * profile
    return midrib + offsets, midrib - offsets


def join_edges(first_edge: Points, second_edge: Points) -> Points:
    return np.concatenate([first_edge, second_edge[::-1]])


def draw_leaf(
    canvas: TileCanvas, midrib: Points, half_width: float, color: Color, line_color: Color
) -> None:
    left_edge, right_edge = create_blade_edges(midrib, half_width)
    outline = join_edges(left_edge, right_edge)
    canvas.fill_polygon(outline, color)
    canvas.fill_polygon(join_edges(midrib, right_edge), line_color, 0.2)
    vein_color = color * 0.75 + 0.27
    for index in range(2, len(midrib) - 6, 3):
        for edge in (left_edge, right_edge):
            span = slice(index, index + 6)
            vein = midrib[span] + (edge[span] - midrib[span]) * np.linspace(0, 0.85, 6) ** 0.8
            canvas.stroke_path(vein, vein_color, HAIRLINE_WIDTH, 0.75)
    canvas.stroke_path(midrib[:-2], vein_color, 1.6 * HAIRLINE_WIDTH)
    canvas.stroke_path(outline, line_color, 1.4 * HAIRLINE_WIDTH)


def draw_flower(
    canvas: TileCanvas,
    random: Generator,
    center: complex,
    radius: float,
    petal_color: Color,
    line_color: Color,
) -> None:
    """Draw a double flower from its outer petals inwards, each shaded by hatching."""
    petal_count = 44
    tilt = 0.2 * radius * np.exp(2j * np.pi * random.random())
    for index in range(petal_count):
        depth = index / petal_count
        length = radius * (1 - 0.72 * depth) * random.uniform(0.9, 1.08)
        angle = index * GOLDEN_ANGLE + random.normal(0, 0.1)
        midrib = create_curve(center + tilt * depth, angle, length, random.normal(0, 0.3))
        left_edge, right_edge = create_blade_edges(midrib, 0.3 * length, 1.9, 0.5)
        outline = join_edges(left_edge, right_edge)
        ruffle = 0.028 * np.sin(np.arange(len(outline)) * 1.3 + random.uniform(0, 6))
        outline += (outline - midrib[0]) * ruffle
        canvas.fill_polygon(midrib[0] + (outline - midrib[0]) * 1.09, line_color, 0.25)
        canvas.fill_polygon(outline, petal_color * random.uniform(0.95, 1.04))
        canvas.fill_polygon(outline, line_color, 0.3 * depth)
        for fraction in np.linspace(0.12, 0.88, 7):
            hatch = left_edge + (right_edge - left_edge) * fraction
            canvas.stroke_path(hatch[: random.integers(18, 25)], line_color, HAIRLINE_WIDTH, 0.45)
        canvas.stroke_path(outline, line_color, 1.3 * HAIRLINE_WIDTH, 0.9)
    canvas.fill_circle(center + tilt, 0.13 * radius, line_color * 0.7)
    for index in range(30):
        offset = 0.026 * radius * index**0.5 * np.exp(1j * index * GOLDEN_ANGLE)
        canvas.fill_circle(center + tilt + offset, 0.014 * radius, petal_color * (1, 0.92, 0.7))


def draw_frond(canvas: TileCanvas, random: Generator, rachis: Points, color: Color) -> None:
    """Draw a twice-divided fern frond along `rachis`."""
    frond_length = np.abs(np.diff(rachis)).sum()
    angles = np.angle(get_tangents(rachis))
    canvas.stroke_path(rachis, color * 0.85, 0.0016)
    for pinna_index, progress in enumerate(1 - np.linspace(1, 0.02, 46) ** 1.35):
        index = int((0.13 + 0.87 * progress) * (len(rachis) - 1))
        side = (-1) ** pinna_index
        length = 0.21 * frond_length * np.sin(np.pi * (0.25 + 0.73 * progress))
        angle = angles[index] + side * (1.35 - 0.45 * progress) + random.normal(0, 0.05)
        pinna = create_curve(rachis[index], angle, length, -side * random.uniform(0.2, 0.6), 0, 12)
        pinna_color = color * random.uniform(0.93, 1.07)
        canvas.stroke_path(pinna, pinna_color, HAIRLINE_WIDTH)
        sizes = (0.13 * length + 0.002) * np.linspace(1, 0.1, len(pinna)) ** 0.6
        for base, tangent, size in zip(pinna, get_tangents(pinna), sizes, strict=True):
            lobe = np.array([0, 0.2 + 0.24j, 0.65 + 0.22j, 1.1, 0.65 - 0.22j, 0.2 - 0.24j]) * size
            canvas.fill_polygon(base + lobe * tangent * np.exp(1.05j), pinna_color)
            canvas.fill_polygon(base + lobe * tangent * np.exp(-1.05j), pinna_color * 0.93)


def draw_umbel(
    canvas: TileCanvas, random: Generator, stem: Points, radius: float, color: Color
) -> None:
    """Draw a cow parsley head at the end of `stem`."""
    canvas.stroke_path(stem, color, 0.0019)
    stem_angle = np.angle(get_tangents(stem)[-1])
    for spread in np.linspace(-1.3, 1.3, 13):
        length = radius * random.uniform(0.72, 1.05)
        ray = create_curve(stem[-1], stem_angle + spread, length, -0.4 * spread, count=10)
        canvas.stroke_path(ray, color, 1.3 * HAIRLINE_WIDTH)
        for floret_spread in np.linspace(-1.3, 1.3, 7):
            direction = np.exp(1j * (stem_angle + 0.6 * spread + floret_spread))
            floret = ray[-1] + direction * radius * random.uniform(0.12, 0.23)
            canvas.stroke_path(np.array([ray[-1], floret]), color, HAIRLINE_WIDTH)
            canvas.fill_circle(floret, radius * random.uniform(0.018, 0.032), color)


def draw_ginkgo_leaf(
    canvas: TileCanvas,
    random: Generator,
    center: complex,
    radius: float,
    color: Color,
    line_color: Color,
) -> None:
    angle = random.normal(-np.pi / 2, 1.1)
    base = center - 0.55 * radius * np.exp(1j * angle)
    spreads = np.linspace(-1, 1, 45)
    notch = 0.3 * np.exp(-np.abs(spreads - random.normal(0, 0.08)) / 0.05)
    ripple = 0.025 * np.sin(spreads * 13 + random.uniform(0, 6)) + 0.012 * np.sin(spreads * 31)
    lengths = radius * (1 - notch + ripple - 0.08 * spreads**2)
    flare = random.uniform(1, 1.45)
    veins = [
        create_curve(base, angle + 0.42 * spread, length, flare * spread, count=14)
        for spread, length in zip(spreads, lengths, strict=True)
    ]
    outline = np.concatenate([veins[0], [vein[-1] for vein in veins], veins[-1][::-1]])
    stalk = create_curve(base, angle + np.pi, 0.8 * radius, random.normal(0, 0.7))
    canvas.stroke_path(stalk, color * 0.85, 0.002)
    canvas.fill_polygon(outline, color)
    for vein in veins:
        canvas.stroke_path(vein[random.integers(1, 7) :], line_color, HAIRLINE_WIDTH, 0.6)
    canvas.stroke_path(outline, line_color, 1.4 * HAIRLINE_WIDTH)
