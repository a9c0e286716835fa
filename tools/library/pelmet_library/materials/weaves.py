"""Woven cloth, simulated thread by thread from a weaving draft."""

from dataclasses import dataclass

import numpy as np
from numpy.random import Generator
from scipy import ndimage

from pelmet_library.images import (
    Field,
    Pixels,
    mix_colors,
    parse_color,
    scale_brightness,
    smoothstep,
)
from pelmet_library.materials.noise import TILE_X, TILE_Y, create_noise, emboss_field

THREAD_COUNT = 256
SAMPLES_PER_THREAD = 512

Sett = list[tuple[str, int]]  # The colour and thread count of each stripe in one repeat.


@dataclass(frozen=True)
class Yarn:
    sett: Sett
    coverage: float = 0.95  # Thread diameter divided by thread spacing.
    slub: float = 0.16  # Relative variation of the diameter.
    tone_variation: float = 0.035
    slub_length: float = 0.02  # In tiles.


def _create_thread_noise(random: Generator, thread_count: int, length: float) -> Field:
    white_noise = random.standard_normal((thread_count, SAMPLES_PER_THREAD), np.float32)
    noise = ndimage.gaussian_filter1d(white_noise, length * SAMPLES_PER_THREAD, mode="wrap")
    return noise / noise.std()


def _render_threads(
    random: Generator, yarn: Yarn, draft: Field, across: Field, along: Field
) -> tuple[Pixels, Field]:
    """Return colour and height of parallel threads; `draft[thread, crossing]` is 1 on top."""
    thread_count, crossing_count = draft.shape
    position = across * thread_count
    thread_index = np.floor(position).astype(np.int32) % thread_count
    sample_index = np.floor(along * SAMPLES_PER_THREAD).astype(np.int32) % SAMPLES_PER_THREAD

    slubs = np.exp(0.5 * _create_thread_noise(random, thread_count, yarn.slub_length)) * 1.7 - 1.9
    tones = 0.3 * slubs + 0.5 * _create_thread_noise(random, thread_count, yarn.slub_length * 2)
    tones += 0.5 * _create_thread_noise(random, thread_count, 0.003)
    thickness = 1 + yarn.slub * slubs[thread_index, sample_index]
    offset = (position - np.floor(position) - 0.5) * 2 / (yarn.coverage * thickness)
    profile = np.sqrt((1 - offset**2).clip(0))

    sample_crossings = np.arange(SAMPLES_PER_THREAD) * crossing_count // SAMPLES_PER_THREAD
    lift = ndimage.gaussian_filter1d(draft[:, sample_crossings], 0.6, mode="wrap")
    height = profile * (0.5 + 0.5 * lift[thread_index, sample_index]) * thickness**0.7

    repeat = [parse_color(color) for color, count in yarn.sett for _ in range(count)]
    colors = np.resize(repeat, (thread_count, 3))[thread_index]
    brightness = 1 + yarn.tone_variation * tones[thread_index, sample_index]
    return scale_brightness(colors, brightness), height


def _weave_cloth(
    random: Generator, warp: Yarn, weft: Yarn, draft: Field, relief: float = 0.24
) -> Pixels:
    x = TILE_X + 0.0006 * create_noise(random, 30, 12)
    y = TILE_Y + 0.0008 * create_noise(random, 10, 30)
    warp_colors, warp_height = _render_threads(random, warp, draft, x, y)
    weft_colors, weft_height = _render_threads(random, weft, 1 - draft.T, y, x)
    colors = mix_colors(weft_colors, warp_colors, smoothstep(-0.1, 0.1, warp_height - weft_height))
    height = np.maximum(warp_height, weft_height).clip(0, 1.1)
    shading = height - height.mean() + 0.4 * emboss_field(height)
    return scale_brightness(colors, 1 + relief * shading)


def _create_plain_draft(warp_count: int = THREAD_COUNT, weft_count: int = THREAD_COUNT) -> Field:
    return (np.indices((warp_count, weft_count)).sum(0) % 2).astype(np.float32)


def _create_twill_draft(band_width: int = THREAD_COUNT) -> Field:
    """Return a 2/2 twill whose diagonal reverses every `band_width` warp threads."""
    warp_index, weft_index = np.indices((THREAD_COUNT, THREAD_COUNT))
    step = np.where(warp_index // band_width % 2 == 0, warp_index, 1 - warp_index)
    return ((step + weft_index) % 4 < 2).astype(np.float32)


def create_linen(random: Generator, warp_color: str, weft_color: str) -> Pixels:
    # Dark dyes show more variation than pale ones.
    tone_variation = 0.026 / float(parse_color(warp_color).mean()) ** 0.8
    warp = Yarn([(warp_color, 1)], tone_variation=tone_variation)
    weft = Yarn([(weft_color, 1)], slub=0.2, tone_variation=tone_variation)
    return _weave_cloth(random, warp, weft, _create_plain_draft())


def create_sateen(random: Generator, color: str) -> Pixels:
    warp_index, weft_index = np.indices((380, 380))
    draft = ((2 * warp_index + weft_index) % 5 > 0).astype(np.float32)
    yarn = Yarn([(color, 1)], coverage=1.1, slub=0.05, tone_variation=0.008)
    return _weave_cloth(random, yarn, yarn, draft, relief=0.12)


def create_voile(random: Generator, warp_sett: Sett, slub: float) -> Pixels:
    warp = Yarn(warp_sett, coverage=0.6, slub=slub, tone_variation=0.008, slub_length=0.05)
    weft = Yarn(warp_sett[:1], coverage=0.5, slub=slub, tone_variation=0.008)
    return _weave_cloth(random, warp, weft, _create_plain_draft(), relief=0.13)


def create_herringbone(random: Generator, warp_color: str, weft_color: str) -> Pixels:
    warp = Yarn([(warp_color, 1)], coverage=1.1, slub=0.08, slub_length=0.006)
    weft = Yarn([(weft_color, 1)], coverage=1.1, slub=0.08, tone_variation=0.07, slub_length=0.006)
    return _weave_cloth(random, warp, weft, _create_twill_draft(band_width=16))


def create_ticking(random: Generator, ground_color: str, stripe_color: str) -> Pixels:
    sett = [(ground_color, 19), (stripe_color, 1), (ground_color, 2), (stripe_color, 7)]
    sett += [(ground_color, 2), (stripe_color, 1)]
    warp = Yarn(sett, coverage=1.2, slub=0.08, tone_variation=0.02)
    weft = Yarn([(ground_color, 1)], coverage=0.7, tone_variation=0.02)
    draft = (np.indices((THREAD_COUNT, THREAD_COUNT)).sum(0) % 4 > 0).astype(np.float32)
    return _weave_cloth(random, warp, weft, draft)


def create_check(random: Generator, sett: Sett) -> Pixels:
    yarn = Yarn(sett, coverage=1.05, slub=0.1, tone_variation=0.04, slub_length=0.008)
    return _weave_cloth(random, yarn, yarn, _create_twill_draft())


def create_grasscloth(random: Generator, fibre_color: str, thread_color: str) -> Pixels:
    warp = Yarn([(thread_color, 1)], coverage=0.17, slub=0.05)
    weft = Yarn([(fibre_color, 1)], slub=0.22, tone_variation=0.085, slub_length=0.06)
    return _weave_cloth(random, warp, weft, _create_plain_draft(72, 200), relief=0.3)


def create_slub_silk(random: Generator, warp_color: str, weft_color: str) -> Pixels:
    warp = Yarn([(warp_color, 1)], coverage=0.7, slub=0.03, tone_variation=0.008)
    weft = Yarn([(weft_color, 1)], slub=0.28, tone_variation=0.04, slub_length=0.05)
    return _weave_cloth(random, warp, weft, _create_plain_draft(384, 320), relief=0.16)
