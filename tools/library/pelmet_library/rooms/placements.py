"""Projects a room's true geometry into normalised photo coordinates."""

from math import hypot

from bpy_extras.object_utils import world_to_camera_view
from mathutils import Vector

from pelmet_library.blender.scene import SENSOR_WIDTH_MM, Triple, get_scene, update_world_matrices
from pelmet_library.rooms.layout import Room
from pelmet_library.rooms.window import create_head_points

WIDTH_PX, HEIGHT_PX = 1600, 1200
FULL_FRAME_DIAGONAL_MM = 43.27
DEPTH_STEP_M = 0.05


def _project_point(point: Triple) -> dict[str, float]:
    scene = get_scene()
    assert scene.camera is not None
    projected = world_to_camera_view(scene, scene.camera, Vector(point))
    return {"x": round(projected.x, 4), "y": round(1 - projected.y, 4)}


def _describe_rectangle(corners: list[Triple]) -> dict[str, object]:
    """`corners` run clockwise in the photo from the top left."""
    top_left, top_right, _, bottom_left = map(Vector, corners)
    return {
        "corners": [_project_point(corner) for corner in corners],
        "widthM": round((top_right - top_left).length, 2),
        "heightM": round((bottom_left - top_left).length, 2),
    }


def _describe_wall_area(left_x: float, right_x: float, height: float) -> dict[str, object]:
    return _describe_rectangle(
        [(left_x, 0, height), (right_x, 0, height), (right_x, 0, 0), (left_x, 0, 0)]
    )


def _get_level_corners(room: Room, z: float) -> list[Triple]:
    """Return the room-wide rectangle at height `z` from the window wall to the photo's edge."""
    y = 0.0
    while any(0 < _project_point((x, y, z))["y"] < 1 for x in (room.left_x, room.right_x)):
        y -= DEPTH_STEP_M
    return [(room.left_x, 0, z), (room.right_x, 0, z), (room.right_x, y, z), (room.left_x, y, z)]


def describe_room(room: Room) -> dict[str, object]:
    """Return the entry of sampleRooms.json for `room`, whose camera must be the active one."""
    scene = get_scene()
    scene.render.resolution_x, scene.render.resolution_y = WIDTH_PX, HEIGHT_PX
    update_world_matrices()
    sensor_diagonal_mm = SENSOR_WIDTH_MM * hypot(1, HEIGHT_PX / WIDTH_PX)
    curtain_width, curtain_drop = room.curtain_size
    sill = [(side * room.window.width / 2, 0, room.window.sill_height) for side in (1, -1)]
    window_outline = [*create_head_points(room.window, arch_point_count=13), *sill]
    return {
        "id": room.id,
        "widthPx": WIDTH_PX,
        "heightPx": HEIGHT_PX,
        "focalLength35Mm": round(
            room.camera.lens_mm * FULL_FRAME_DIAGONAL_MM / sensor_diagonal_mm, 1
        ),
        "curtain": _describe_wall_area(-curtain_width / 2, curtain_width / 2, curtain_drop),
        "wall": _describe_wall_area(room.left_x, room.right_x, room.height),
        "floor": _describe_rectangle(_get_level_corners(room, 0)),
        "ceiling": _describe_rectangle(_get_level_corners(room, room.height)[::-1]),
        "windowOutline": [_project_point(point) for point in window_outline],
    }
