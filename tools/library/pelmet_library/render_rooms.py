"""Path-traces the sample rooms and writes their true geometry to sampleRooms.json."""

import argparse
import json

from PIL import Image, ImageFilter
from scipy import ndimage

from pelmet_library.blender.scene import (
    add_level_camera,
    apply_tone_curve,
    render_scene,
    reset_scene,
)
from pelmet_library.images import Pixels, convert_to_image, save_jpeg
from pelmet_library.paths import DRAFT_DIRECTORY, SAMPLE_ROOM_DIRECTORY
from pelmet_library.rooms.arched_window import ARCHED_WINDOW
from pelmet_library.rooms.bedroom import BEDROOM
from pelmet_library.rooms.garden import add_garden
from pelmet_library.rooms.layout import Room
from pelmet_library.rooms.living_room import LIVING_ROOM
from pelmet_library.rooms.placements import HEIGHT_PX, WIDTH_PX, describe_room
from pelmet_library.rooms.shell import add_daylight, add_shell

ROOMS_BY_ID = {room.id: room for room in (LIVING_ROOM, BEDROOM, ARCHED_WINDOW)}
SAMPLE_COUNT = 16
DRAFT_SIZE_PX = (640, 480)
DRAFT_SAMPLE_COUNT = 6
BLOOM_STRENGTH = 0.08


def _start_scene(room: Room) -> None:
    reset_scene()
    camera = room.camera
    add_level_camera(camera.location, camera.yaw, camera.lens_mm, (0, camera.vertical_shift))


def _convert_to_photo(linear_pixels: Pixels) -> Image.Image:
    """Add the bloom, tone curve and sharpening of a camera."""
    colors = linear_pixels[..., :3]
    bloom_sigma_px = 0.012 * colors.shape[1]
    bloom = ndimage.gaussian_filter((colors - 0.8).clip(0, 3), (bloom_sigma_px, bloom_sigma_px, 0))
    photo = convert_to_image(apply_tone_curve(colors + BLOOM_STRENGTH * bloom))
    return photo.filter(ImageFilter.UnsharpMask(radius=1, percent=35, threshold=0))


def render_room(room: Room, is_draft: bool) -> None:
    _start_scene(room)
    room.add_furnishings()
    add_shell(room)
    add_garden(room.garden_seed)
    add_daylight(room)
    if is_draft:
        pixels = render_scene(room.id, *DRAFT_SIZE_PX, DRAFT_SAMPLE_COUNT)
    else:
        pixels = render_scene(room.id, WIDTH_PX, HEIGHT_PX, SAMPLE_COUNT)
    output_directory = DRAFT_DIRECTORY if is_draft else SAMPLE_ROOM_DIRECTORY
    save_jpeg(
        _convert_to_photo(pixels * room.camera.exposure),
        output_directory / f"{room.id}.jpg",
        quality=92,
    )


def write_room_geometry() -> None:
    descriptions = []
    for room in ROOMS_BY_ID.values():
        _start_scene(room)
        descriptions.append(describe_room(room))
    (SAMPLE_ROOM_DIRECTORY / "sampleRooms.json").write_text(
        json.dumps(descriptions, indent=2) + "\n"
    )


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--only", nargs="+", choices=ROOMS_BY_ID)
    parser.add_argument("--draft", action="store_true", help="write small images to build/library")
    arguments = parser.parse_args()
    for room_id in arguments.only or ROOMS_BY_ID:
        render_room(ROOMS_BY_ID[room_id], arguments.draft)
    if not arguments.draft:
        write_room_geometry()


if __name__ == "__main__":
    main()
