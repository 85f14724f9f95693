alter table pm_plans add column archived boolean not null default false;
