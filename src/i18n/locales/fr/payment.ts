import type { Translation } from '../../types';
import type { payment as english } from '../en/payment';

export const payment: Translation<typeof english> = {};
