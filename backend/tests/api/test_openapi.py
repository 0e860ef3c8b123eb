import schemathesis
from click.testing import CliRunner
from hypothesis import HealthCheck, Phase, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from benchmarks.api.worst_cases.cases import CASES
from benchmarks.api.worst_cases.registry import find_uncovered_operations
from wend.cli import cli
from wend.settings import BACKEND_DIRECTORY

schema = schemathesis.openapi.from_path(BACKEND_DIRECTORY / "openapi.json")
schema.config.phases.coverage.enabled = False


def test_committed_document_is_current():
    result = CliRunner().invoke(cli, ["openapi", "--check"])

    assert result.exit_code == 0, result.output


@schema.parametrize()
@settings(
    max_examples=20,
    derandomize=True,
    deadline=None,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)
def test_generated_request_gets_a_documented_response_and_no_server_error(case, app, subscriber):
    headers = {"Authorization": f"Bearer {subscriber.tokens['accessToken']}"}

    response = case.call(app=app, headers=headers)

    case.validate_response(response, checks=[not_a_server_error, response_schema_conformance])


def test_every_operation_has_a_worst_case_benchmark():
    assert find_uncovered_operations(CASES) == []
