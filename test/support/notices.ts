/** A person's inbox, newest first. */
export const noticesOf = async (person, extras = {}) => (await person.call('listNotices', {}, extras)).items;
