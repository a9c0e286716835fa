"""Prints flat artwork on cloth or paper."""

from numpy.random import Generator

from pelmet_library.images import Pixels, scale_brightness
from pelmet_library.materials.noise import (
    TileFactory,
    create_fractal_noise,
    create_noise,
    emboss_field,
)
from pelmet_library.materials.weaves import create_linen


def print_on_linen(random: Generator, create_artwork: TileFactory) -> Pixels:
    artwork = create_artwork(random)
    weave = create_linen(random, "#d8d8d8", "#d0d0d0").mean(2)
    relief = weave / weave.mean() - 1
    # Raised threads take less dye, so the weave also shows in dark areas.
    return scale_brightness(artwork, 1 + 0.5 * relief) + 0.2 * relief[..., None]


def print_on_paper(random: Generator, create_artwork: TileFactory) -> Pixels:
    artwork = create_artwork(random)
    ink_density = 0.008 * create_fractal_noise(random, 40, 30, falloff=1.1)
    paper_tooth = 0.012 * emboss_field(create_noise(random, 330, 330))
    return artwork + (ink_density + paper_tooth)[..., None]
