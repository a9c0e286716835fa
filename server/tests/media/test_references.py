from hypothesis import given, settings
from hypothesis import strategies as st

from pelmet.media.references import find_media_keys
from pelmet.sync.storable_json import encode_storable_json
from tests.support.api_client import ApiClient
from tests.support.factories import build_image, build_product, build_scheme, build_update

MEDIA_KEYS = [f"{character * 64}.png" for character in "abc"]
record_edits = st.tuples(
    st.integers(0, 1), st.lists(st.sampled_from(MEDIA_KEYS), max_size=3), st.booleans()
)
field_names = st.sampled_from(["photoKey", "thumbKey", "imageKeys", "notes", "layers"])
json_values = st.recursive(
    st.sampled_from([*MEDIA_KEYS, None, 1, "Key"]),
    lambda children: st.lists(children) | st.dictionaries(field_names, children),
    max_leaves=10,
)


def traverse_media_keys(value, field_name=""):
    if isinstance(value, dict):
        for child_name, child in value.items():
            yield from traverse_media_keys(child, child_name)
    elif isinstance(value, list):
        for child in value:
            yield from traverse_media_keys(child, field_name)
    elif field_name.endswith(("Key", "Keys")) and value in MEDIA_KEYS:
        yield value


def test_media_keys_are_found_at_any_depth():
    data = {"layers": [{"maskKey": MEDIA_KEYS[0], "params": {"imageKeys": MEDIA_KEYS[1:]}}]}

    assert find_media_keys(encode_storable_json(data)) == set(MEDIA_KEYS)


def test_adjacent_media_fields_are_all_found():
    data = {"imageKeys": MEDIA_KEYS[:1], "photoKey": MEDIA_KEYS[1], "thumbKey": MEDIA_KEYS[2]}

    assert find_media_keys(encode_storable_json(data)) == set(MEDIA_KEYS)


@given(data=st.dictionaries(field_names, json_values))
def test_search_of_the_json_text_equals_a_traversal_of_the_data(data):
    assert find_media_keys(encode_storable_json(data)) == set(traverse_media_keys(data))


def test_other_fields_and_malformed_keys_are_ignored():
    data = {"photoKey": "../photo.png", "maskKey": None, "notes": MEDIA_KEYS[0]}

    assert find_media_keys(encode_storable_json(data)) == set()


def test_text_that_resembles_a_media_field_is_ignored():
    data = {"notes": encode_storable_json({"photoKey": MEDIA_KEYS[0]})}

    assert find_media_keys(encode_storable_json(data)) == set()


def test_referenced_key_is_missing_until_it_is_uploaded(api_client):
    image = build_image()
    api_client.push_record(build_scheme(photoKey=image.key))
    assert api_client.pull_page()["missingMedia"] == [image.key]

    api_client.put_media(image)

    assert api_client.pull_page()["missingMedia"] == []


def test_key_uploaded_before_its_record_is_not_missing(api_client):
    image = build_image()
    api_client.put_media(image)

    api_client.push_record(build_scheme(photoKey=image.key))

    assert api_client.pull_page()["missingMedia"] == []


@settings(max_examples=20)
@given(edits=st.lists(record_edits, min_size=3, max_size=8))
def test_missing_media_equals_the_keys_of_live_records(http_client, edits):
    api_client = ApiClient.sign_up(http_client)
    products = [build_product(), build_product()]

    for index, image_keys, is_deleted in edits:
        update = build_update(products[index], imageKeys=image_keys) | {"deleted": is_deleted}
        products[index] = api_client.push_record(update)

    live_products = [product for product in products if not product["deleted"]]
    expected_keys = {key for product in live_products for key in product["data"]["imageKeys"]}
    assert set(api_client.pull_page()["missingMedia"]) == expected_keys
