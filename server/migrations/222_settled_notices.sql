-- Deciding a claim marks every manager's notice of it as read.
create index notices_of_claims on notices (org_id, record_id) where kind = 'correction_claimed';
