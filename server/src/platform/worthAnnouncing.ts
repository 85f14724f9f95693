const MAX_ANNOUNCED_SINGLY = 100;

/** Of many records changed at once, one from each site: a screen fetches its list again at the first hint. */
export const worthAnnouncing = <Changed extends { id: string; site_id?: string }>(records: Changed[]) =>
  records.length <= MAX_ANNOUNCED_SINGLY
    ? records
    : [...new Map(records.map((record) => [record.site_id, record])).values()];
