import type { Translation } from '../../types';
import type { auth as english } from '../en/auth';

export const auth: Translation<typeof english> = {};
