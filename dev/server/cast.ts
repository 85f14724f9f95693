import type { Sent } from '@keyround/core/api/contract';
import { Actor } from './actor';
import { tokenIn } from './mailbox';
import type { Stage } from './stage';

export type Person = Actor & { id: string; email: string };

async function followMailedLink(stage: Stage, email: string, name: string): Promise<Person> {
  const token = tokenIn(await stage.mailbox.take(email));
  const actor = new Actor(stage.url, await stage.visitor.call('verifySignIn', { token }));
  const { id } = await actor.call('editMe', { name, phone: '+1 212 555 0100' });
  return Object.assign(actor, { id, email });
}

export async function signUp(stage: Stage, email: string, name: string) {
  await stage.visitor.call('sendMagicLink', { email });
  return followMailedLink(stage, email, name);
}

export async function joinByInvite(
  stage: Stage,
  admin: Actor,
  { name, ...invite }: Sent<'createInvite'> & { name: string },
) {
  await admin.call('createInvite', invite);
  return followMailedLink(stage, invite.email, name);
}
