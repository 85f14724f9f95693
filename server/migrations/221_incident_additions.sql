-- What the reporter added later. Unlike a manager's note, everyone who may read the report reads it.
alter table incident_reviews add column addition boolean not null default false;
