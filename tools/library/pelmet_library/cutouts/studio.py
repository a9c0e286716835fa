"""Lights a model and renders it with a transparent background and a soft shadow."""

import bpy
import numpy as np
from bpy.types import Object
from PIL import Image
from scipy import ndimage

from pelmet_library.blender.meshes import add_grid, get_mesh
from pelmet_library.blender.scene import (
    SENSOR_WIDTH_MM,
    add_area_light,
    add_level_camera,
    apply_tone_curve,
    get_scene,
    render_scene,
    reset_scene,
    set_sky_color,
    transform_group,
    update_world_matrices,
)
from pelmet_library.blender.shaders import create_matt_paint
from pelmet_library.blender.vectors import Vectors
from pelmet_library.catalogue.items import CutoutItem
from pelmet_library.cutouts.framing import Frame, View, calculate_frame, calculate_shadow_fade
from pelmet_library.images import Field, Pixels, convert_to_image

SHADOW_OPACITY = 0.72
# The shadow catcher reports a faint occlusion far from the model, which would show as a halo.
SHADOW_THRESHOLD = 0.05
SHADOW_DOWNSCALE = 4
SHADOW_SAMPLE_COUNT = 16


def _get_model_vertices() -> Vectors:
    update_world_matrices()
    vertices = []
    for instance in bpy.data.objects:
        if instance.type == "MESH":
            mesh = get_mesh(instance)
            coordinates = np.empty(3 * len(mesh.vertices), np.float32)
            mesh.vertices.foreach_get("co", coordinates)
            matrix = np.array(instance.matrix_world)
            vertices.append(coordinates.reshape(-1, 3) @ matrix[:3, :3].T + matrix[:3, 3])
    return np.vstack(vertices)


def _add_camera_and_lights(view: View, frame: Frame) -> None:
    set_sky_color((0.42, 0.42, 0.43))
    with transform_group(yaw=view.yaw):
        lens_mm = SENSOR_WIDTH_MM * view.distance / frame.width
        shift = (frame.center_x / frame.width, frame.center_z / frame.width)
        add_level_camera(view.unrotated_eye, 0, lens_mm, shift)
        add_area_light((-3.2, -1.3, 3.1), (0, 0, 0.5), (2, 2), 190, (1, 0.98, 0.95))
        add_area_light((2.6, -2, 2.4), (0, 0, 0.5), (2, 2), 22)


def _add_support(view: View) -> Object:
    corners = np.dstack(np.meshgrid([-6.0, 6.0], [-6.0, 6.0]))
    support = add_grid(
        np.insert(corners, view.support_axis, 0, axis=2), create_matt_paint("#c4beb4")
    )
    support.visible_camera = False
    return support


def _render_shadow(support: Object, width_px: int, height_px: int) -> Field:
    """Return the shadow of a uniform sky, which suits a room lit from either side."""
    for instance in bpy.data.objects:
        instance.visible_camera = instance == support
        instance.hide_render = instance.type == "LIGHT"
    support.is_shadow_catcher = True
    size_px = (width_px // SHADOW_DOWNSCALE, height_px // SHADOW_DOWNSCALE)
    occlusion = render_scene("shadow", *size_px, SHADOW_SAMPLE_COUNT)[..., 3]
    enlarged = Image.fromarray(occlusion).resize((width_px, height_px), Image.Resampling.BICUBIC)
    return SHADOW_OPACITY * (np.asarray(enlarged) - SHADOW_THRESHOLD).clip(0, 1)


def _unpremultiply_colors(pixels: Pixels) -> Pixels:
    # Colour is denoised and alpha is not, so their ratio at an edge needs a local average.
    averaged = ndimage.gaussian_filter(pixels, (0.9, 0.9, 0))
    edge_colors = averaged[..., :3] / averaged[..., 3:].clip(0.01)
    return np.where(pixels[..., 3:] < 0.99, edge_colors, pixels[..., :3])


def render_cutout(
    item: CutoutItem, pixel_count: int, sample_count: int
) -> tuple[Image.Image, Frame]:
    view = item.view
    reset_scene()
    item.add_model()
    vertices = _get_model_vertices()
    frame = calculate_frame(vertices, view)
    pixels_per_metre = (pixel_count / (frame.width * frame.height)) ** 0.5
    size_px = (round(frame.width * pixels_per_metre), round(frame.height * pixels_per_metre))
    _add_camera_and_lights(view, frame)
    support = _add_support(view) if view.shadow_reach > 0 else None
    get_scene().render.film_transparent = True

    pixels = render_scene("cutout", *size_px, sample_count)
    coverage = pixels[..., 3:].clip(0, 1)
    colors = apply_tone_curve(_unpremultiply_colors(pixels))
    alpha = coverage
    if support:
        fade = calculate_shadow_fade(vertices, view, frame, *size_px)
        alpha = coverage + (1 - coverage) * (fade * _render_shadow(support, *size_px))[..., None]
    return convert_to_image(np.dstack([colors * coverage / alpha.clip(1e-4), alpha])), frame
