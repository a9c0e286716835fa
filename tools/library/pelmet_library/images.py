"""Image arithmetic and encoding. Colours are sRGB values from 0 to 1 unless named linear."""

from pathlib import Path

import numpy as np
from numpy.typing import NDArray
from PIL import Image

Color = NDArray[np.floating]  # Shape (3,).
Field = NDArray[np.floating]  # Shape (height, width).
Pixels = NDArray[np.floating]  # Shape (height, width, channel_count).

GAMMA = 2.2


def parse_color(hex_color: str) -> Color:
    return np.array(list(bytes.fromhex(hex_color.removeprefix("#"))), np.float32) / 255


def decode_srgb(values: Pixels) -> Pixels:
    return np.where(values < 0.04045, values / 12.92, ((values + 0.055) / 1.055) ** 2.4)


def encode_srgb(linear_values: Pixels) -> Pixels:
    clipped = linear_values.clip(0, 1)
    return np.where(clipped < 0.0031308, clipped * 12.92, 1.055 * clipped ** (1 / 2.4) - 0.055)


def smoothstep(start: float | Field, end: float | Field, values: Field) -> Field:
    fraction = np.clip((values - start) / (end - start), 0, 1)
    return fraction * fraction * (3 - 2 * fraction)


def mix_colors(first: Color | Pixels, second: Color | Pixels, weight: Field) -> Pixels:
    return first + (second - first) * weight.clip(0, 1)[..., None]


def scale_brightness(colors: Color | Pixels, factor: Field) -> Pixels:
    return colors * factor[..., None]


def apply_light(colors: Color | Pixels, linear_light: Field) -> Pixels:
    return scale_brightness(colors, linear_light.clip(0) ** (1 / GAMMA))


def create_coordinates(size_px: int) -> tuple[Field, Field]:
    """Return x and y of each pixel centre, as fractions of a square image."""
    centers = (np.arange(size_px, dtype=np.float32) + 0.5) / size_px
    x, y = np.meshgrid(centers, centers)
    return x, y


def convert_to_image(pixels: Pixels) -> Image.Image:
    return Image.fromarray((pixels.clip(0, 1) * 255 + 0.5).astype(np.uint8))


def convert_to_pixels(image: Image.Image) -> Pixels:
    return np.asarray(image, np.float32) / 255


def save_jpeg(image: Image.Image, path: Path, quality: int = 80) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    image.save(path, quality=quality, optimize=True, subsampling="4:4:4")
