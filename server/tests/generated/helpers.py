"""The settings and the assertion that the generated tests share."""

import os

from hypothesis import HealthCheck, Phase, settings

from naklen.core.errors import ErrorResponse

# Requests change the database, so a failing example cannot be replayed for shrinking.
generation_settings = settings(
    max_examples=int(os.environ.get("GENERATED_EXAMPLE_COUNT", "10")),
    derandomize=True,
    deadline=None,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)


def assert_success_or_client_error(response):
    assert response.status_code < 500, response.text
    if response.status_code >= 400:
        assert ErrorResponse.model_validate_json(response.content).error.message
