export const roles = ['admin', 'supervisor', 'technician', 'guard', 'occupant'] as const;
export type Role = (typeof roles)[number];

export const managerRoles = ['admin', 'supervisor'] as const satisfies Role[];
export const staffRoles = [...managerRoles, 'technician', 'guard'] as const satisfies Role[];

export const isManager = (role: Role) => role === 'admin' || role === 'supervisor';
export const isStaff = (role: Role) => role !== 'occupant';
