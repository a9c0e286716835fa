from uuid import uuid4

from sqlalchemy import text

from pelmet.core.limits import MAX_RECORDS_PER_BATCH
from pelmet.sync.account_state import SELECT_RECORDS
from tests.support.factories import build_customer


def test_lookup_uses_the_primary_key_for_an_account_newer_than_the_statistics(
    api_client, session_factory
):
    for _ in range(4):
        api_client.post_push([build_customer() for _ in range(MAX_RECORDS_PER_BATCH)])

    with session_factory() as session:
        session.execute(text("ANALYZE records"))
        plan_lines = session.scalars(
            text(f"EXPLAIN {SELECT_RECORDS}"), {"owner_id": uuid4(), "ids": str(uuid4())}
        ).all()

    assert "pk_records" in "".join(plan_lines)
