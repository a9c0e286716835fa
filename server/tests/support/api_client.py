import json
from contextlib import contextmanager
from uuid import uuid4

PASSWORD = "correct horse battery"


def get_error(response):
    return response.status_code, response.json()["code"]


def post_sign_up(http_client, email, password=PASSWORD):
    return http_client.post("/auth/signup", json={"email": email, "password": password})


def post_sign_in(http_client, email, password=PASSWORD):
    return http_client.post("/auth/signin", json={"email": email, "password": password})


def post_refresh(http_client, refresh_token):
    return http_client.post("/auth/refresh", json={"refreshToken": refresh_token})


def post_reset_request(http_client, email):
    return http_client.post("/auth/password-reset/request", json={"email": email})


def post_reset_confirmation(http_client, email, code, password="new password"):
    body = {"email": email, "code": code, "password": password}
    return http_client.post("/auth/password-reset/confirm", json=body)


class ApiClient:
    """One signed-in device."""

    def __init__(self, http_client, session):
        self.http_client = http_client
        self.session = session
        self.user_id = session["user"]["id"]
        self.email = session["user"]["email"]
        self.access_token = session["accessToken"]
        self.refresh_token = session["refreshToken"]

    @classmethod
    def sign_up(cls, http_client):
        return cls(http_client, post_sign_up(http_client, f"{uuid4().hex}@example.com").json())

    def send_request(self, method, path, headers=None, **options):
        authorization = {"Authorization": f"Bearer {self.access_token}"}
        return self.http_client.request(
            method, path, headers=authorization | (headers or {}), **options
        )

    def post_push(self, records, **overrides):
        body = {"ownerId": self.user_id, "knownVersion": 0, "records": records, **overrides}
        # Unlike the HTTP client's encoder, `json.dumps` accepts NaN and lone surrogates.
        return self.send_request(
            "POST", "/sync/push", {"Content-Type": "application/json"}, content=json.dumps(body)
        )

    def get_push_result(self, record):
        return self.post_push([record]).json()["results"][0]

    def push_record(self, record):
        """Returns the record as the server stored it."""
        result = self.get_push_result(record)
        assert result["status"] == "accepted", result
        return {**record, "version": result["version"], "updatedAt": result["updatedAt"]}

    def get_pull(self, **overrides):
        params = {"ownerId": self.user_id, "knownVersion": 0, **overrides}
        return self.send_request("GET", "/sync", params=params)

    def pull_page(self, **overrides):
        return self.get_pull(**overrides).raise_for_status().json()

    def pull_records(self):
        return self.pull_page()["records"]

    def put_media(self, image):
        return self.send_request("PUT", f"/media/{image.key}", content=image.content)

    def get_media(self, key):
        return self.send_request("GET", f"/media/{key}")

    def delete_account(self, password=PASSWORD):
        return self.send_request("DELETE", "/account", json={"password": password})

    @contextmanager
    def connect_live(self):
        """Yields a WebSocket that is subscribed and whose initial message has been read."""
        with self.http_client.websocket_connect("/sync/live") as websocket:
            websocket.send_json({"accessToken": self.access_token})
            assert websocket.receive_json() == {"type": "changed"}
            yield websocket
