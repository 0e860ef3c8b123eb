from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from wend.auth.bearer import bearer_auth, get_current_user_id
from wend.core.request_bodies import MAX_RECORDING_BODY_BYTES, limit_body_size
from wend.quotas.write_rates import limit_writes
from wend.recordings import service
from wend.recordings.schemas import (
    RecordingDetail,
    RecordingInput,
    RecordingPage,
    RecordingVersion,
)
from wend.sync.deletion_time import read_deletion_time
from wend.sync.schemas import DeletionQuery, PageQuery

blueprint = APIBlueprint("recordings", __name__, url_prefix="/recordings")


@blueprint.get("")
@blueprint.auth_required(bearer_auth)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(RecordingPage)
def list_recordings(query: PageQuery) -> RecordingPage:
    """List the recordings that changed after the cursor, without their points."""
    return service.list_recordings(get_current_user_id(), query.cursor)


@blueprint.get("/<uuid:id>")
@blueprint.auth_required(bearer_auth)
@blueprint.output(RecordingDetail)
def get_recording(id: UUID) -> Response:
    """Return a recording with its points."""
    return Response(service.get_recording(get_current_user_id(), id), mimetype="application/json")


@blueprint.put("/<uuid:id>")
@blueprint.auth_required(bearer_auth)
@limit_body_size(MAX_RECORDING_BODY_BYTES)
@limit_writes
@blueprint.input(RecordingInput, arg_name="body")
@blueprint.output(RecordingVersion)
def put_recording(id: UUID, body: RecordingInput) -> RecordingVersion:
    """Merge the recording, its name and its notes, and return the stored version."""
    return RecordingVersion(service.save_recording(get_current_user_id(), id, body))


@blueprint.delete("/<uuid:id>")
@blueprint.auth_required(bearer_auth)
@limit_writes
@blueprint.input(DeletionQuery, location="query", arg_name="query")
@blueprint.output(RecordingVersion)
def delete_recording(id: UUID, query: DeletionQuery) -> RecordingVersion:
    """Delete the recording unless a newer version exists, and return the stored version."""
    updated_at = read_deletion_time(query)
    return RecordingVersion(service.delete_recording(get_current_user_id(), id, updated_at))
