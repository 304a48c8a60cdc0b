import type { DeviceRequest } from '@portal/contract';
import { newId } from '../../db/ids';
import { transact } from '../../db/transact';
import type { Context } from '../../runtime/context';
import type { Caller } from '../caller';

const DEVICES_KEPT = 20;

/** Notes that a device was seen, and forgets an account's least recent ones beyond a few. */
export function registerDevice(ctx: Context, caller: Caller, device: DeviceRequest): Promise<void> {
  const seen = { platform: device.platform, lastSeen: ctx.clock.now() };
  const ownerType = caller.role === 'customer' ? 'customer' : 'staff';
  return transact(ctx.db, async trx => {
    await trx
      .insertInto('devices')
      .values({ id: newId(), ownerType, ownerId: caller.id, pushToken: device.pushToken, ...seen })
      .onConflict(conflict => conflict.columns(['ownerId', 'pushToken']).doUpdateSet(seen))
      .execute();
    const kept = trx
      .selectFrom('devices')
      .select('id')
      .where('ownerId', '=', caller.id)
      .orderBy('lastSeen', 'desc')
      .orderBy('id', 'desc')
      .limit(DEVICES_KEPT);
    await trx
      .deleteFrom('devices')
      .where('ownerId', '=', caller.id)
      .where('id', 'not in', kept)
      .execute();
  });
}
