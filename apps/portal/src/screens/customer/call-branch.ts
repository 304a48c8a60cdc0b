import { openAddress } from '../../platform/open-address';

export function callBranch(phone: string): void {
  openAddress(`tel:${phone.replace(/[^\d+]/g, '')}`);
}
