"""No value in any field of a payload may fail the request, which would block the whole outbox."""

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from hodi.sync.handlers import HANDLERS
from tests.sync.phone import (
    advance_referral,
    build_facility,
    build_item,
    build_patient,
    build_referral,
    build_screening,
    build_task,
)

BOUNDARY_VALUES = [
    None,
    True,
    "",
    " ",
    "\x00",
    "\ud800",
    "x" * 5_000,
    -1,
    10**400,
    1e308,
    float("nan"),
    float("inf"),
    [],
    {},
    [None],
    ["\x00"],
    {"\ud800": 1},
    {"\x00": 1},
    {"weightKg": 10**400},
    {"weightKg": float("nan")},
    {"notes": "\x00"},
    "0000-01-01",
    "0001-01-01",
    "9999-12-31",
    "0001-01-01T00:00:00Z",
    "0001-01-01T00:00:00+14:00",
    "9999-12-31T23:59:59-12:00",
    "00000000-0000-0000-0000-000000000000",
]
JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text(st.characters()),
    lambda children: (
        st.lists(children, max_size=3) | st.dictionaries(st.text(), children, max_size=3)
    ),
    max_leaves=5,
)
ENTITY_TYPES = ["patient", "screening", "referral", "task", "facility"]


@pytest.fixture
def push_in_every_field(admin_phone, admin, patient, facility):
    builders = {
        "patient": build_patient,
        "screening": lambda: build_screening(patient.id),
        "referral": lambda: advance_referral(
            build_referral(patient.id, facility.id, admin), admin, "received"
        ),
        "task": lambda: build_task(admin, status="done"),
        "facility": build_facility,
    }

    def push_value(entity_type, value):
        fields = HANDLERS[entity_type, "upsert"].payload_schema.model_fields.values()
        payloads = [builders[entity_type]() | {field.alias: value} for field in fields]
        response = admin_phone.push_items(
            *(build_item(entity_type, payload) for payload in payloads)
        )
        return {result["status"] for result in response.json["results"]}

    return push_value


@pytest.mark.parametrize("entity_type", ENTITY_TYPES)
def test_boundary_values_are_answered_per_item(push_in_every_field, entity_type):
    for value in BOUNDARY_VALUES:
        assert push_in_every_field(entity_type, value) <= {200, 404, 422}


@settings(max_examples=40, deadline=None, derandomize=True, suppress_health_check=list(HealthCheck))
@given(entity_type=st.sampled_from(ENTITY_TYPES), value=JSON_VALUES)
def test_generated_values_are_answered_per_item(push_in_every_field, entity_type, value):
    assert push_in_every_field(entity_type, value) <= {200, 404, 422}
