"""Cycles materials. Meshes have texture coordinates in metres."""

from typing import Literal, cast

import bpy
import numpy as np
from bpy.types import (
    Image,
    Material,
    Node,
    NodeSocket,
    NodeTree,
    ShaderNodeMixRGB,
    ShaderNodeTexImage,
)

from pelmet_library.catalogue.materials import MATERIALS_BY_SLUG
from pelmet_library.images import Pixels, decode_srgb, parse_color
from pelmet_library.paths import CONTENT_DIRECTORY

InputValue = NodeSocket | float | tuple[float, ...]
Inputs = dict[str | int, InputValue]  # By socket name or index.


def parse_linear_color(hex_color: str, gain: float = 1) -> tuple[float, ...]:
    return (*decode_srgb(parse_color(hex_color)) * gain, 1)


def _get_node_tree(material: Material) -> NodeTree:
    assert material.node_tree is not None
    return material.node_tree


def add_node(material: Material, kind: str, inputs: Inputs) -> Node:
    node = _get_node_tree(material).nodes.new(f"ShaderNode{kind}")
    for name, value in inputs.items():
        if isinstance(value, NodeSocket):
            _get_node_tree(material).links.new(value, node.inputs[name])
        else:
            # Only the subclasses of NodeSocket declare `default_value`.
            node.inputs[name].default_value = value  # type: ignore[attr-defined]
    return node


def set_surface(material: Material, kind: str, inputs: Inputs) -> Material:
    output = _get_node_tree(material).nodes["Material Output"]
    _get_node_tree(material).links.new(
        add_node(material, kind, inputs).outputs[0], output.inputs[0]
    )
    assert material.cycles is not None
    material.cycles.emission_sampling = "NONE"
    return material


def add_color_mix(
    material: Material,
    weight: InputValue,
    first: InputValue,
    second: InputValue,
    mode: Literal["MIX", "MULTIPLY"] = "MIX",
) -> NodeSocket:
    node = add_node(material, "MixRGB", {0: weight, 1: first, 2: second})
    cast(ShaderNodeMixRGB, node).blend_type = mode
    return node.outputs[0]


def _add_image(material: Material, image: Image, width_m: float, height_m: float) -> NodeSocket:
    coordinates = add_node(material, "TexCoord", {}).outputs["UV"]
    scale = (1 / width_m, 1 / height_m, 1)
    mapping = add_node(material, "Mapping", {"Vector": coordinates, "Scale": scale})
    texture = add_node(material, "TexImage", {"Vector": mapping.outputs[0]})
    cast(ShaderNodeTexImage, texture).image = image
    return texture.outputs["Color"]


def _add_library_texture(material: Material, slug: str, scale: float) -> NodeSocket:
    path = CONTENT_DIRECTORY / "textures" / f"{slug}.jpg"
    image = bpy.data.images.load(str(path), check_existing=True)
    size_m = MATERIALS_BY_SLUG[slug].material_range.tile_size_m * scale
    return _add_image(material, image, size_m, size_m)


def create_paint(color: str, roughness: float = 0.5) -> Material:
    inputs: Inputs = {"Base Color": parse_linear_color(color), "Roughness": roughness}
    return set_surface(bpy.data.materials.new("paint"), "BsdfPrincipled", inputs)


def create_matt_paint(color: str) -> Material:
    inputs: Inputs = {"Color": parse_linear_color(color)}
    return set_surface(bpy.data.materials.new("matt paint"), "BsdfDiffuse", inputs)


def create_metal(color: str = "#d2b27c", roughness: float = 0.3) -> Material:
    inputs: Inputs = {
        "Base Color": parse_linear_color(color),
        "Roughness": roughness,
        "Metallic": 1,
    }
    return set_surface(bpy.data.materials.new("metal"), "BsdfPrincipled", inputs)


def create_finish(slug: str, roughness: float = 0.42, tone_variation: float = 0.1) -> Material:
    """Return library wood, stone or leather whose tone differs between separate pieces."""
    material = bpy.data.materials.new(slug)
    piece_value = add_node(material, "NewGeometry", {}).outputs["Random Per Island"]
    darkest_tone = (1 - tone_variation, 1 - 1.1 * tone_variation, 1 - 1.2 * tone_variation, 1)
    texture = _add_library_texture(material, slug, 1)
    color = add_color_mix(material, piece_value, texture, darkest_tone, "MULTIPLY")
    inputs: Inputs = {"Base Color": color, "Roughness": roughness, "Specular IOR Level": 0.35}
    return set_surface(material, "BsdfPrincipled", inputs)


def create_fabric(slug: str, scale: float = 1) -> Material:
    material = bpy.data.materials.new(slug)
    inputs: Inputs = {"Color": _add_library_texture(material, slug, scale), "Roughness": 0.4}
    return set_surface(material, "BsdfDiffuse", inputs)


def create_pile_fabric(slug: str) -> Material:
    """Return velvet, which is lighter at grazing angles and where its pile is brushed."""
    material = bpy.data.materials.new(slug)
    position = add_node(material, "NewGeometry", {}).outputs["Position"]
    noise_inputs: Inputs = {
        "Vector": position,
        "Scale": 9,
        "Detail": 4,
        "Roughness": 0.7,
        "Distortion": 1,
    }
    brushing = add_node(material, "TexNoise", noise_inputs).outputs[0]
    facing = add_node(material, "LayerWeight", {}).outputs["Facing"]
    pile_angle = add_color_mix(material, 0.5, facing, brushing)
    sheen = add_node(material, "MapRange", {0: pile_angle, 1: 0.3, 2: 0.85}).outputs[0]
    gain = add_color_mix(material, sheen, (0.62, 0.62, 0.62, 1), (2.3, 2.6, 2.9, 1))
    color = add_color_mix(material, 1, _add_library_texture(material, slug, 1), gain, "MULTIPLY")
    return set_surface(material, "BsdfDiffuse", {"Color": color})


def create_lit_fabric(slug: str) -> Material:
    """Return a lampshade fabric with a faint warm glow."""
    material = bpy.data.materials.new(slug)
    texture = _add_library_texture(material, slug, 1)
    glow = add_color_mix(material, 1, texture, (1, 0.72, 0.42, 1), "MULTIPLY")
    inputs: Inputs = {
        "Base Color": texture,
        "Roughness": 1,
        "Emission Color": glow,
        "Emission Strength": 0.16,
    }
    return set_surface(material, "BsdfPrincipled", inputs)


def create_printed_surface(pixels: Pixels, width_m: float, height_m: float) -> Material:
    image = bpy.data.images.new("print", pixels.shape[1], pixels.shape[0])
    rgba = np.dstack([pixels.clip(0, 1), np.ones(pixels.shape[:2])])
    # The stubs declare `Image.pixels` as one float.
    image.pixels.foreach_set(rgba[::-1].astype(np.float32).ravel())  # type: ignore[attr-defined]
    image.pack()
    material = bpy.data.materials.new("print")
    color = _add_image(material, image, width_m, height_m)
    return set_surface(material, "BsdfDiffuse", {"Color": color})
