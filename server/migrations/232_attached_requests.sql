alter type work_order_event_kind add value 'attached';
