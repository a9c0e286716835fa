import json
from uuid import NAMESPACE_URL, uuid5

import pytest

from pelmet.library.load import load_library
from tests.support.database import SERVER_DIRECTORY
from tests.support.factories import build_image

IMAGE = build_image()


def build_item(name, **overrides):
    return {
        "id": str(uuid5(NAMESPACE_URL, name)),
        "slug": name.lower(),
        "name": name,
        "category": "curtainFabric",
        "unit": "m",
        "fixedHeight": False,
        "tags": [],
        "imageFile": "swatch.png",
        "textureFile": "swatch.png",
        **overrides,
    }


def search_names(http_client, **params):
    return [item["name"] for item in http_client.get("/library", params=params).json()["items"]]


@pytest.fixture
def load_items(tmp_path, session_factory, media_directory):
    (tmp_path / "swatch.png").write_bytes(IMAGE.content)
    (tmp_path / "text.png").write_text("text")

    def load_manifest_items(*items):
        manifest_path = tmp_path / "manifest.json"
        manifest_path.write_text(json.dumps({"items": items}))
        with session_factory.begin() as session:
            load_library(session, manifest_path, media_directory)

    return load_manifest_items


def test_committed_manifest_loads(http_client, session_factory, media_directory):
    manifest_path = SERVER_DIRECTORY / "library-content" / "manifest.json"

    with session_factory.begin() as session:
        load_library(session, manifest_path, media_directory)

    expected_total = len(json.loads(manifest_path.read_bytes())["items"])
    assert http_client.get("/library").json()["total"] == expected_total


def test_loading_twice_changes_nothing(http_client, load_items):
    load_items(build_item("Linen"))
    expected_page = http_client.get("/library").json()

    load_items(build_item("Linen"))

    assert http_client.get("/library").json() == expected_page


def test_changed_manifest_replaces_the_items(http_client, load_items):
    load_items(build_item("Linen"), build_item("Velvet"))

    load_items(build_item("Oak"), build_item("Linen") | {"name": "Washed linen"})

    assert search_names(http_client) == ["Oak", "Washed linen"]


@pytest.mark.parametrize(
    ("invalid_item", "expected_message"),
    [
        (build_item("Oak", imageFile="absent.png"), "absent.png"),
        (build_item("Oak", imageFile="text.png"), "is not image/png"),
        (build_item("Oak", category="timber"), "items.1.category"),
        (build_item("Velvet"), "occurs 2 times"),
    ],
)
def test_invalid_manifest_leaves_the_library_unchanged(
    http_client, load_items, invalid_item, expected_message
):
    load_items(build_item("Linen"))

    with pytest.raises((OSError, ValueError), match=expected_message):
        load_items(build_item("Velvet"), invalid_item)

    assert search_names(http_client) == ["Linen"]


def test_image_of_a_removed_item_still_downloads(http_client, load_items):
    load_items(build_item("Linen"))

    load_items()

    assert http_client.get(f"/library/media/{IMAGE.key}").content == IMAGE.content


@pytest.mark.parametrize(
    ("params", "expected_names"),
    [
        ({"category": "", "q": ""}, ["Ivory bouclé", "Oak"]),
        ({"category": "flooring"}, ["Oak"]),
        ({"q": " BOUCLE "}, ["Ivory bouclé"]),
        ({"q": "warm oak"}, ["Oak"]),
        ({"q": "fl-20"}, ["Oak"]),
        ({"q": "oak", "category": "tile"}, []),
        ({"q": "%"}, []),
    ],
)
def test_search_filters_by_category_name_model_and_tag(
    http_client, load_items, params, expected_names
):
    load_items(
        build_item("Ivory bouclé", tags=["warm"]),
        build_item("Oak", category="flooring", model="FL-201", tags=["warm"]),
    )

    assert search_names(http_client, **params) == expected_names


def test_next_offset_leads_to_the_last_page(http_client, load_items):
    load_items(build_item("Linen"), build_item("Velvet"), build_item("Oak"))
    next_offset = http_client.get("/library", params={"limit": 2}).json()["nextOffset"]

    last_page = http_client.get("/library", params={"limit": 2, "offset": next_offset}).json()

    assert [item["name"] for item in last_page["items"]] == ["Oak"]
    assert "nextOffset" not in last_page
