import pytest
import time_machine

from tests.dashboard.known_answers import NOW


@pytest.fixture(autouse=True)
def _freeze_clock():
    with time_machine.travel(NOW, tick=False):
        yield
