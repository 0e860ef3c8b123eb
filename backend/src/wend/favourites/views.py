from uuid import UUID

from apiflask import APIBlueprint

from wend.auth.bearer import bearer_auth, get_current_user_id
from wend.core.request_bodies import MAX_ROUTE_BODY_BYTES, limit_body_size
from wend.favourites import service
from wend.favourites.schemas import FavouriteInput, FavouritePage, FavouriteVersion
from wend.quotas.write_rates import limit_writes
from wend.sync.deletion_time import read_deletion_time
from wend.sync.schemas import DeletionQuery, PageQuery

blueprint = APIBlueprint("favourites", __name__, url_prefix="/favourites")


@blueprint.get("")
@blueprint.auth_required(bearer_auth)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(FavouritePage)
def list_favourites(query: PageQuery) -> FavouritePage:
    """List the favourites that changed after the cursor."""
    return service.list_favourites(get_current_user_id(), query.cursor)


@blueprint.put("/<uuid:id>")
@blueprint.auth_required(bearer_auth)
@limit_body_size(MAX_ROUTE_BODY_BYTES)
@limit_writes
@blueprint.input(FavouriteInput, arg_name="body")
@blueprint.output(FavouriteVersion)
def put_favourite(id: UUID, body: FavouriteInput) -> FavouriteVersion:
    """Merge the favourite field by field, and return the stored version."""
    return FavouriteVersion(service.save_favourite(get_current_user_id(), id, body))


@blueprint.delete("/<uuid:id>")
@blueprint.auth_required(bearer_auth)
@limit_writes
@blueprint.input(DeletionQuery, location="query", arg_name="query")
@blueprint.output(FavouriteVersion)
def delete_favourite(id: UUID, query: DeletionQuery) -> FavouriteVersion:
    """Delete the favourite unless a newer version exists, and return the stored version."""
    updated_at = read_deletion_time(query)
    return FavouriteVersion(service.delete_favourite(get_current_user_id(), id, updated_at))
