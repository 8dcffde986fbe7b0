-- Moves each room's search cursor back to its first mention, so that the indexer adds the mentioned names.
UPDATE "search_cursors" SET "rev" = "first_mentions"."rev" - 1
FROM (
	SELECT "room_id", min("rev") AS "rev" FROM "messages" WHERE strpos("body", '<@') > 0 GROUP BY "room_id"
) AS "first_mentions"
WHERE "search_cursors"."room_id" = "first_mentions"."room_id" AND "search_cursors"."rev" >= "first_mentions"."rev";
