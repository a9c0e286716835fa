"""Scene setup, lights, cameras and path tracing. Lengths are in metres and angles in degrees."""

from collections.abc import Iterator
from contextlib import contextmanager
from math import radians
from typing import Any, cast

import bpy
import numpy as np
from bpy.types import ID, AreaLight, NodeSocketColor, Object, Scene, SunLight
from mathutils import Vector

from pelmet_library.images import Pixels, encode_srgb
from pelmet_library.paths import DRAFT_DIRECTORY

Pair = tuple[float, float]
Triple = tuple[float, float, float]

ORIGIN: Triple = (0, 0, 0)
THREAD_COUNT = 2
SENSOR_WIDTH_MM = 36
HIGHLIGHT_KNEE = 0.55


def get_scene() -> Scene:
    assert bpy.context.scene is not None
    return bpy.context.scene


def _get_cycles_settings() -> Any:  # noqa: ANN401
    """Cycles is an add-on, so Blender's type stubs do not describe its settings."""
    return get_scene().cycles


def update_world_matrices() -> None:
    """Blender recalculates `matrix_world` only when it evaluates the view layer."""
    get_scene().view_layers[0].update()


def reset_scene() -> None:
    bpy.ops.wm.read_factory_settings(use_empty=True)
    scene = get_scene()
    scene.world = bpy.data.worlds.new("world")
    scene.render.engine = "CYCLES"  # type: ignore[assignment]  # The stubs omit add-on engines.
    scene.render.threads_mode = "FIXED"
    scene.render.threads = THREAD_COUNT
    scene.render.image_settings.file_format = "OPEN_EXR"
    scene.render.image_settings.color_mode = "RGBA"
    cycles = _get_cycles_settings()
    cycles.max_bounces = 4
    cycles.diffuse_bounces = 3
    cycles.glossy_bounces = 2
    cycles.caustics_reflective = False
    cycles.caustics_refractive = False
    cycles.sample_clamp_indirect = 5
    cycles.use_light_tree = False
    cycles.use_adaptive_sampling = False
    # Prefiltering the albedo would blur weave and grain.
    cycles.denoising_prefilter = "NONE"


def set_sky_color(linear_color: Triple) -> None:
    node_tree = bpy.data.worlds["world"].node_tree
    assert node_tree is not None
    color_input = cast(NodeSocketColor, node_tree.nodes["Background"].inputs["Color"])
    color_input.default_value = (*linear_color, 1)


def add_object(data: ID | None, location: Triple = ORIGIN) -> Object:
    instance = bpy.data.objects.new("object", data)
    instance.location = location
    get_scene().collection.objects.link(instance)
    return instance


@contextmanager
def transform_group(
    location: Triple = ORIGIN, yaw: float = 0, pitch: float = 0, roll: float = 0, scale: float = 1
) -> Iterator[None]:
    """Move and rotate every object added inside the block: pitch about x, roll y, then yaw z."""
    existing_objects = set(bpy.data.objects)
    yield
    children = [item for item in set(bpy.data.objects) - existing_objects if not item.parent]
    parent = add_object(None, location)
    parent.rotation_euler = (radians(pitch), radians(roll), radians(yaw))
    parent.scale = (scale, scale, scale)
    for child in children:
        child.parent = parent


def add_area_light(
    location: Triple,
    target: Triple,
    size: Pair,
    power_w: float,
    linear_color: Triple = (1, 1, 1),
) -> None:
    light = cast(AreaLight, bpy.data.lights.new("area", "AREA"))
    light.shape = "RECTANGLE"
    light.size, light.size_y = size
    light.energy = power_w
    light.color = linear_color
    instance = add_object(light, location)
    instance.visible_camera = False
    instance.rotation_euler = (
        (Vector(target) - Vector(location)).to_track_quat("-Z", "Y").to_euler()
    )


def add_sun(direction: Triple, strength: float, linear_color: Triple) -> None:
    light = cast(SunLight, bpy.data.lights.new("sun", "SUN"))
    light.energy = strength
    light.color = linear_color
    light.angle = radians(1.6)
    add_object(light).rotation_euler = Vector(direction).to_track_quat("-Z", "Y").to_euler()


def add_level_camera(location: Triple, yaw: float, lens_mm: float, shift: Pair) -> None:
    """Add a camera that looks along +y at yaw 0. `shift` is in image widths."""
    camera = bpy.data.cameras.new("camera")
    camera.sensor_fit = "HORIZONTAL"
    camera.sensor_width = SENSOR_WIDTH_MM
    camera.lens = lens_mm
    camera.shift_x, camera.shift_y = shift
    instance = add_object(camera, location)
    instance.rotation_euler = (radians(90), 0, radians(yaw))
    get_scene().camera = instance


def render_scene(name: str, width_px: int, height_px: int, sample_count: int) -> Pixels:
    """Return the denoised image as linear RGBA with premultiplied alpha."""
    scene = get_scene()
    scene.render.resolution_x = width_px
    scene.render.resolution_y = height_px
    scene.render.filepath = str(DRAFT_DIRECTORY / f"{name}.exr")
    _get_cycles_settings().samples = sample_count
    bpy.ops.render.render(write_still=True)
    pixels = np.empty(width_px * height_px * 4, np.float32)
    image = bpy.data.images.load(scene.render.filepath)
    # The stubs declare `Image.pixels` as one float.
    image.pixels.foreach_get(pixels)  # type: ignore[attr-defined]
    return pixels.reshape(height_px, width_px, 4)[::-1]


def apply_tone_curve(linear_colors: Pixels) -> Pixels:
    """Return sRGB that is exact below the knee and approaches white smoothly above it."""
    excess = (linear_colors - HIGHLIGHT_KNEE).clip(0) / (1 - HIGHLIGHT_KNEE)
    shoulder = (1 - HIGHLIGHT_KNEE) * (1 - (1 + excess / 2) ** -2)
    return encode_srgb(np.minimum(linear_colors, HIGHLIGHT_KNEE) + shoulder)
