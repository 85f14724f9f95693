create index stock_moves_by_user on stock_moves (org_id, user_id, position);
