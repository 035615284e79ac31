import type { Translation } from '../../types';
import type { bills as english } from '../en/bills';

export const bills: Translation<typeof english> = {};
