-- The server recognizes a team that is named after a member by comparing it with the default name.
UPDATE "teams"
SET "name" = "users"."display_name" || '’s team'
FROM "memberships"
JOIN "users" ON "users"."id" = "memberships"."user_id"
WHERE "memberships"."team_id" = "teams"."id" AND "teams"."name" = "users"."display_name" || '''s team';
