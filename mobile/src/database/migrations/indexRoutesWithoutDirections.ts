/** Spares map matching from parsing every route. A query must repeat the WHERE term exactly. */
export const INDEX_ROUTES_WITHOUT_DIRECTIONS = `
  CREATE INDEX favourite_routes_without_directions ON favourite_routes (favourite_id)
  WHERE json_array_length(route_json, '$.instructions') = 0;
`;
