import type { TransactionType } from '../../api';
import { Avatar, IconBadge } from './IconBadge';
import { transactionIcons } from './transactionAppearance';

/** Reports whether the type pays, or is paid by, someone known by name. */
export function isPersonalPayment(type: TransactionType): boolean {
  return type === 'transfer' || type === 'request_pay';
}

interface CounterpartyBadgeProps {
  type: TransactionType;
  name: string | undefined;
  size?: number;
}

/** The initials of a personal payment's counterparty, or else the type's icon. */
export function CounterpartyBadge({
  type,
  name,
  size,
}: CounterpartyBadgeProps) {
  return name && isPersonalPayment(type) ? (
    <Avatar name={name} size={size} />
  ) : (
    <IconBadge {...transactionIcons[type]} size={size} />
  );
}
