import { EVERYONE, type Expectation } from './expectations';

const files = import.meta.glob('./cases/*.ts', { eager: true, import: 'default' });
export const expectations: Record<string, Expectation | Expectation[]> = Object.assign(
  {},
  ...Object.values(files),
);

/** What the cases arrange their records at: a site with a person in each role. */
export async function staffed(server, organization, site = organization.site) {
  const people = await Promise.all(
    EVERYONE.slice(1).map(async (role) => [role, await organization.add(role, { sites: [site] })]),
  );
  return { server, organization, site, admin: organization.admin, ...Object.fromEntries(people) };
}

export const isForMembers = (name) => Array.isArray([expectations[name]].flat()[0]?.roles);

/** A call to the endpoint that would succeed, by the first of `preferred` who may make it. */
export async function arrangeCall(place, name, preferred = EVERYONE) {
  const cases = [expectations[name]].flat();
  const role = preferred.find((each) => cases.some(({ roles }) => roles.includes(each)));
  const { arrange } = cases.find(({ roles }) => roles.includes(role));
  return { name, role, input: {}, ...(await arrange?.(place, place[role])) };
}
