alter type request_status add value 'withdrawn';
alter type request_step add value 'withdrawn';

-- A withdrawn request takes its notices with it.
create index notices_of_new_requests on notices (org_id, record_id) where kind in ('request_new', 'request_urgent');
