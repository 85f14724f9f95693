/** A new organization with one person in each of these roles. */
export async function staffedWith(server, ...roles) {
  const organization = await server.organization({ duty_phone: '+1 212 555 0110' });
  const people = await Promise.all(roles.map(async (role) => [role, await organization.add(role)]));
  return { ...organization, ...Object.fromEntries(people) };
}
