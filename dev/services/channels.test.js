import { describe } from 'vitest';
import { mailContract, pushContract, smsContract } from '../../test/contracts/channels.js';
import { createLocalMail, createLocalPush, createLocalSms } from './channels.js';

function rigFor(create) {
  const channel = create({ state: {}, clock: { now: () => 0 } });
  return { channel, delivered: channel.sent, setDown: channel.setDown };
}

describe('the local mail', () => mailContract(() => rigFor(createLocalMail)));

describe('the local SMS', () => smsContract(() => rigFor(createLocalSms)));

describe('the local push', () =>
  pushContract(async () => {
    const rig = rigFor(createLocalPush);
    await rig.channel.setDead('uninstalled', true);
    return { ...rig, tokens: { live: 'installed', dead: 'uninstalled' } };
  }));
